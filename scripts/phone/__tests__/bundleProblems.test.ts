import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { findBundleProblems } from "../bundleProblems";

const exportDirectory = mkdtempSync(path.join(tmpdir(), "earshape-export-"));
afterAll(() => rmSync(exportDirectory, { recursive: true }));

function writeExport({
  sources = ["/index.ts"],
  assets = [],
  bundle = Buffer.from("c61fbc03c103191f60", "hex"),
}) {
  const metadata = { fileMetadata: { ios: { bundle: "index.hbc", assets } } };
  writeFileSync(path.join(exportDirectory, "metadata.json"), JSON.stringify(metadata));
  writeFileSync(path.join(exportDirectory, "index.hbc"), bundle);
  writeFileSync(path.join(exportDirectory, "index.hbc.map"), JSON.stringify({ sources }));
}

it("accepts app code and a library's own dev directory", () => {
  writeExport({ sources: ["/index.ts", "/src/App.tsx", "/node_modules/library/dev/index.js"] });

  expect(findBundleProblems(exportDirectory, "ios")).toEqual([]);
});

it.each(["dev/FakeBilling.ts", "test/fakes/FakeAudioPlayer.ts", "src/data/__tests__/builders.ts"])(
  "reports %s",
  (source) => {
    writeExport({ sources: ["/index.ts", `/${source}`] });

    expect(findBundleProblems(exportDirectory, "ios")).toEqual([`The ios bundle contains ${source}`]);
  },
);

it("reports a WebAssembly asset", () => {
  writeExport({ assets: [{ path: "assets/1f2e", ext: "wasm" }] });

  expect(findBundleProblems(exportDirectory, "ios")).toEqual([
    "The ios bundle contains the WebAssembly file assets/1f2e",
  ]);
});

it("reports a source map without the production entry", () => {
  writeExport({ sources: [] });

  expect(findBundleProblems(exportDirectory, "ios")).toEqual(["The ios bundle does not contain index.ts"]);
});

it("reports a bundle of plain JavaScript", () => {
  writeExport({ bundle: Buffer.from("var __BUNDLE_START_TIME__") });

  expect(findBundleProblems(exportDirectory, "ios")).toEqual(["The ios bundle is not Hermes bytecode"]);
});
