import { readFileSync } from "node:fs";
import path from "node:path";

import type { Platform } from "./expoCli";

const HERMES_MAGIC_HEX = "c61fbc03c103191f";
const ENTRY_SOURCE = "index.ts";
const DEVELOPMENT_SOURCE = /^(dev|test|scripts)\/|^(?!node_modules\/).*\/__tests__\//;

type ExportMetadata = {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string; ext: string }[] }>;
};

/** Returns the paths of a bundle's modules, relative to the repository's root. */
function readSources(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  return sources.map((source) => source.replace(/^\//, ""));
}

/** `exportDirectory` is the output of `expo export --source-maps`. */
export function findBundleProblems(exportDirectory: string, platform: Platform): string[] {
  const metadata: ExportMetadata = JSON.parse(
    readFileSync(path.join(exportDirectory, "metadata.json"), "utf8"),
  );
  const { bundle, assets } = metadata.fileMetadata[platform];
  const bundlePath = path.join(exportDirectory, bundle);
  const sources = readSources(bundlePath);

  const problems = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE.test(source)).map((source) => `contains ${source}`),
    ...assets
      .filter(({ ext }) => ext === "wasm")
      .map((asset) => `contains the WebAssembly file ${asset.path}`),
  ];
  if (!sources.includes(ENTRY_SOURCE)) problems.push(`does not contain ${ENTRY_SOURCE}`);
  if (readFileSync(bundlePath).toString("hex", 0, 8) !== HERMES_MAGIC_HEX)
    problems.push("is not Hermes bytecode");
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}
