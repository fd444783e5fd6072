import { execFile } from "node:child_process";
import { promisify } from "node:util";

/** Rejects, with the program's error output, when it cannot start or exits with a failure. */
export const runProgram = promisify(execFile);
