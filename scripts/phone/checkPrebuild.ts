import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";

import { findLinkedPaths } from "./autolinking";
import { runCheck, runExpoProgram } from "./expoCli";
import { REPOSITORY_ROOT } from "../repositoryRoot";
import { findUnusedAndroidPermissions, findUnusedIosPermissions } from "./permissions";

const PREBUILD_INPUTS = ["app.config.js", "package.json", "assets/icons", "modules", "plugins", "src"];

/** Generates the native projects from a copy of the repository, so that an existing ios/ or android/ is kept. */
function runPrebuild(projectRoot: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), {
      recursive: true,
      filter: (source) => path.basename(source) !== "build",
    });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, "node_modules"), path.join(projectRoot, "node_modules"));
  runExpoProgram(
    "expo",
    ["prebuild", "--no-install", "--template", "./node_modules/expo/template.tgz"],
    projectRoot,
  );
}

function findLinkingProblems(projectRoot: string, linkedPaths: string[]): string[] {
  const modulesDirectory = path.join(projectRoot, "modules");
  const isLinked = (name: string) =>
    linkedPaths.some((linkedPath) => linkedPath.startsWith(path.join(modulesDirectory, name, path.sep)));
  return [
    ...readdirSync(modulesDirectory, { withFileTypes: true })
      .filter((entry) => entry.isDirectory() && !isLinked(entry.name))
      .map(({ name }) => `autolinking does not find modules/${name}`),
    ...linkedPaths
      .filter((linkedPath) => !existsSync(linkedPath))
      .map((linkedPath) => `autolinking refers to the missing ${path.relative(projectRoot, linkedPath)}`),
  ];
}

function findAndroidProblems(projectRoot: string): string[] {
  const linkedPaths = findLinkedPaths(projectRoot, "android");
  const manifests = ["android/app", "node_modules/react-native/ReactAndroid", ...linkedPaths]
    .map((gradleProject) => path.resolve(projectRoot, gradleProject, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, "utf8"));
  return [
    ...findLinkingProblems(projectRoot, linkedPaths),
    ...findUnusedAndroidPermissions(manifests).map(describeUnusedPermission),
  ];
}

function findIosProblems(projectRoot: string): string[] {
  const readAppFile = (name: string) => readFileSync(path.join(projectRoot, "ios/Earshape", name), "utf8");
  const unusedPermissions = findUnusedIosPermissions(
    readAppFile("Info.plist"),
    readAppFile("Earshape.entitlements"),
  );
  return [
    ...findLinkingProblems(projectRoot, findLinkedPaths(projectRoot, "ios")),
    ...unusedPermissions.map(describeUnusedPermission),
  ];
}

function describeUnusedPermission(name: string): string {
  return `the project asks for ${name}, which scripts/phone/permissions.ts does not list as used`;
}

runCheck("Both native projects link every local module and ask for no unused permission.", (projectRoot) => {
  runPrebuild(projectRoot);
  return [
    ...findIosProblems(projectRoot).map((problem) => `ios: ${problem}`),
    ...findAndroidProblems(projectRoot).map((problem) => `android: ${problem}`),
  ];
});
