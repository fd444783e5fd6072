import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { decodeWav } from "@/scripts/audio/wav";

import { runRenderCommand } from "../renderCommand";

let directory: string;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), "earshape-render-"));
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

function renderPatch(patchJson: string, ...args: string[]): string {
  fs.writeFileSync(path.join(directory, "patch.json"), patchJson);
  return runRenderCommand(["--patch", "patch.json", "--output", "out/note.wav", ...args], directory);
}

it("writes a WAV of the given length and sample rate", () => {
  renderPatch("{}", "--notes", "60, 64", "--seconds", "0.5", "--sample-rate", "44100");

  const { left, sampleRateHz } = decodeWav(fs.readFileSync(path.join(directory, "out/note.wav")));

  expect([left.length, sampleRateHz]).toEqual([22050, 44100]);
});

it("merges the patch over the init patch", () => {
  expect(renderPatch('{ "osc1": { "wavetable": "sine" }, "gainDb": -6 }')).toContain("(peak -24.9 dBFS)");
});

it.each([
  ['{ "filter": { "cutoffHz": 0 } }', "patch.json: filter.cutoffHz must be in [20, 20000], got 0"],
  ['{ "filtre": {} }', "patch.json: filtre is not a patch field"],
  ["{ oops", "patch.json: Expected property name"],
])("names the file and the fault of the patch %s", (patchJson, expectedMessage) => {
  expect(() => renderPatch(patchJson)).toThrow(expectedMessage);
});

it.each([
  ["--notes", "60,200", '--notes must be in [0, 127], got "200"'],
  ["--notes", "", '--notes must be in [0, 127], got ""'],
  ["--seconds", "1e9", '--seconds must be in [0.001, 600], got "1e9"'],
  ["--sample-rate", "44100.5", '--sample-rate must be an integer, got "44100.5"'],
])("rejects %s %j", (option, value, expectedMessage) => {
  expect(() => renderPatch("{}", option, value)).toThrow(expectedMessage);
});

it("requires an output file", () => {
  expect(() => runRenderCommand([], directory)).toThrow("--output is required");
});
