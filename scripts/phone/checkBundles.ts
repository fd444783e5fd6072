import { findBundleProblems } from "./bundleProblems";
import { PLATFORMS, runCheck, runExpoProgram } from "./expoCli";
import { REPOSITORY_ROOT } from "../repositoryRoot";

runCheck("Both Hermes bundles are free of development and test code.", (exportDirectory) => {
  const platformArgs = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  const args = ["export", ...platformArgs, "--source-maps", "--output-dir", exportDirectory];
  runExpoProgram("expo", [...args, ...process.argv.slice(2)], REPOSITORY_ROOT);
  return PLATFORMS.flatMap((platform) => findBundleProblems(exportDirectory, platform));
});
