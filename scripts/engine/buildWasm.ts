import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import type { Tree } from "@yowasp/clang";

import { devDependencies } from "@/package.json";

import { CORE_COMPILER_FLAGS } from "./compilerFlags";
import { CORE_DIRECTORY, SYNTH_MODULE_DIRECTORY, WASM_PATH } from "./paths";

const HASH_PATH = `${WASM_PATH}.sha256`;
const COMPILER_ARGUMENTS = [
  ...CORE_COMPILER_FLAGS,
  "-Icore",
  "-msimd128",
  // V8 checks for interrupts in every iteration, so the sample loops gain from more unrolling than the default.
  ...["-mllvm", "-unroll-partial-threshold=200"],
  "-fno-exceptions",
  "-fno-rtti",
  "-mexec-model=reactor",
  "-Wl,--strip-all,--stack-first,-z,stack-size=262144",
  "wasm/exports.cpp",
  "-o",
  "synth.wasm",
];

function readSourceTree(directory: string): Tree {
  const tree: Tree = {};
  for (const entry of fs.readdirSync(directory, { withFileTypes: true })) {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory() && entryPath !== path.dirname(WASM_PATH))
      tree[entry.name] = readSourceTree(entryPath);
    if (/\.(h|cpp)$/.test(entry.name)) tree[entry.name] = fs.readFileSync(entryPath, "utf8");
  }
  return tree;
}

/** A concurrent reader gets the old content or the new, never part of either. */
function writeFileAtomically(filePath: string, content: Uint8Array | string): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(temporaryPath, content);
  fs.renameSync(temporaryPath, filePath);
}

function isBuildFresh(sourceHash: string): boolean {
  return (
    fs.existsSync(WASM_PATH) && fs.existsSync(HASH_PATH) && fs.readFileSync(HASH_PATH, "utf8") === sourceHash
  );
}

async function buildWasm(): Promise<void> {
  const sources = {
    core: readSourceTree(CORE_DIRECTORY),
    wasm: readSourceTree(path.join(SYNTH_MODULE_DIRECTORY, "wasm")),
  };
  const buildInputs = [devDependencies["@yowasp/clang"], COMPILER_ARGUMENTS, sources];
  const sourceHash = createHash("sha256").update(JSON.stringify(buildInputs)).digest("hex");
  if (isBuildFresh(sourceHash)) return;

  // Progress goes to stderr, because callers such as `bench:engine --json` own stdout.
  console.error("Compiling the synth core to WebAssembly...");
  const { commands, runLLVM } = await import("@yowasp/clang");
  // A call without arguments loads the compiler, which would otherwise log its own progress.
  await runLLVM(undefined, {}, { fetchProgress: () => {} });
  const outputs = await commands["clang++"](COMPILER_ARGUMENTS, sources);
  writeFileAtomically(WASM_PATH, outputs?.["synth.wasm"] as Uint8Array);
  writeFileAtomically(HASH_PATH, sourceHash);
}

buildWasm().catch((error: Error) => {
  console.error(`build:wasm failed: ${error.message}`);
  process.exitCode = 1;
});
