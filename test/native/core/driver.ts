import { execFile, execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { CORE_COMPILER_FLAGS } from "@/scripts/engine/compilerFlags";
import { CORE_DIRECTORY } from "@/scripts/engine/paths";

const BUILD_DIRECTORY = path.join(__dirname, "build");
const SOURCES = [path.join(__dirname, "driver.cpp"), path.join(CORE_DIRECTORY, "Engine.cpp")];
const COMMON_FLAGS = [
  ...CORE_COMPILER_FLAGS,
  `-I${CORE_DIRECTORY}`,
  "-pthread",
  "-Wall",
  "-Wextra",
  "-Werror",
];

/** Returns the scenario's stdout. Throws with its stderr when it fails, as it does on a sanitizer's report. */
export type RunScenario = (scenario: string, input?: string) => Buffer;

/** Compiles driver.cpp with the core. `launcher` is a command that runs the program, such as an emulator. */
export async function buildDriver(
  name: string,
  flags: string[],
  launcher: string[] = [],
): Promise<RunScenario> {
  const programPath = path.join(BUILD_DIRECTORY, name);
  fs.mkdirSync(BUILD_DIRECTORY, { recursive: true });
  await promisify(execFile)("clang++", [...COMMON_FLAGS, ...flags, ...SOURCES, "-o", programPath]);

  const [command, ...args] = [...launcher, programPath];
  return (scenario, input) => execFileSync(command, [...args, scenario], { input, maxBuffer: Infinity });
}
