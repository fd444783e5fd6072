import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { generateSpec } from "@/modules/synth/generateSpec";
import { CORE_COMPILER_FLAGS } from "@/scripts/engine/compilerFlags";
import { SYNTH_MODULE_DIRECTORY } from "@/scripts/engine/paths";

const BUILD_DIRECTORY = path.join(__dirname, "build");
const CODEGEN_DIRECTORY = path.join(BUILD_DIRECTORY, "codegen");
const REACT_COMMON_DIRECTORY = path.resolve(__dirname, "../../../node_modules/react-native/ReactCommon");
const SANITIZER_FLAGS = ["-fsanitize=thread", "-gline-tables-only"];

const REACT_NATIVE_SOURCES = [
  "jsc/JSCRuntime.cpp",
  "jsi/jsi/jsi.cpp",
  "react/bridging/LongLivedObject.cpp",
  "react/nativemodule/core/ReactCommon/TurboModule.cpp",
].map((source) => path.join(REACT_COMMON_DIRECTORY, source));

const SYNTH_SOURCES = ["core/Engine.cpp", "cpp/NativeSynthModule.cpp", "cpp/OutputController.cpp"].map(
  (source) => path.join(SYNTH_MODULE_DIRECTORY, source),
);

async function runTool(program: string, args: string[]): Promise<string> {
  return (await promisify(execFile)(program, args, { maxBuffer: Infinity })).stdout;
}

async function getJavaScriptCoreFlags(option: "--cflags" | "--libs"): Promise<string[]> {
  return (await runTool("pkg-config", [option, "javascriptcoregtk-4.1"])).trim().split(" ");
}

async function getCompilerFlags(): Promise<string[]> {
  const follyPrefix = process.env.FOLLY_PREFIX;
  if (!follyPrefix) {
    throw new Error("FOLLY_PREFIX must name a directory with include/folly. See docs/phone-builds.md.");
  }
  const libraryDirectories = [
    ...["", "jsi", "callinvoker", "react/nativemodule/core"].map((name) =>
      path.join(REACT_COMMON_DIRECTORY, name),
    ),
    path.join(CODEGEN_DIRECTORY, "jni/react/renderer/components/EarshapeSynthSpec"),
    path.join(follyPrefix, "include"),
  ];
  return [
    ...CORE_COMPILER_FLAGS,
    ...SANITIZER_FLAGS,
    ...["-O1", "-DNDEBUG", "-DGLOG_USE_GLOG_EXPORT"],
    ...["core", "cpp"].map((name) => `-I${path.join(SYNTH_MODULE_DIRECTORY, name)}`),
    ...libraryDirectories.flatMap((directory) => ["-isystem", directory]),
    ...(await getJavaScriptCoreFlags("--cflags")),
  ];
}

/** Returns the path of the object file, which is cached by the flags and the preprocessed source. */
async function compileSource(sourcePath: string, flags: string[]): Promise<string> {
  const preprocessedSource = await runTool("clang++", [...flags, "-E", sourcePath]);
  const cacheKey = createHash("sha1").update(flags.join()).update(preprocessedSource).digest("hex");
  const objectPath = path.join(BUILD_DIRECTORY, `${path.parse(sourcePath).name}-${cacheKey}.o`);
  if (!existsSync(objectPath)) await runTool("clang++", [...flags, "-c", sourcePath, "-o", objectPath]);
  return objectPath;
}

/** Builds host.cpp with the TurboModule under ThreadSanitizer, and returns the program's path. */
export async function buildHost(): Promise<string> {
  const flags = await getCompilerFlags();
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  generateSpec(CODEGEN_DIRECTORY);

  const objectPaths: string[] = [];
  for (const sourcePath of REACT_NATIVE_SOURCES) objectPaths.push(await compileSource(sourcePath, flags));
  // React Native's Android build treats these warnings as errors too.
  for (const sourcePath of [...SYNTH_SOURCES, path.join(__dirname, "host.cpp")]) {
    objectPaths.push(await compileSource(sourcePath, [...flags, "-Wall", "-Werror"]));
  }

  const hostPath = path.join(BUILD_DIRECTORY, "host");
  const libraryFlags = await getJavaScriptCoreFlags("--libs");
  await runTool("clang++", [...SANITIZER_FLAGS, ...objectPaths, ...libraryFlags, "-o", hostPath]);
  return hostPath;
}
