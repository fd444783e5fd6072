import { execFileSync } from "node:child_process";
import { mkdtempSync, realpathSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { REPOSITORY_ROOT } from "../repositoryRoot";

export const PLATFORMS = ["ios", "android"] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs one of Expo's programs without network access, and returns its standard output. */
export function runExpoProgram(
  program: "expo" | "expo-modules-autolinking",
  args: string[],
  cwd: string,
): string {
  return execFileSync(path.join(REPOSITORY_ROOT, "node_modules/.bin", program), args, {
    cwd,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    maxBuffer: Infinity,
  });
}

/** Calls `findProblems` with an empty temporary directory, prints its result and sets the exit code. */
export function runCheck(successMessage: string, findProblems: (directory: string) => string[]): void {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), "earshape-check-")));
  try {
    const problems = findProblems(directory);
    console.log(problems.length === 0 ? successMessage : problems.join("\n"));
    process.exitCode = problems.length === 0 ? 0 : 1;
  } finally {
    rmSync(directory, { recursive: true });
  }
}
