import fs from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { createPatch, INIT_PATCH } from "@/domain/synth/patch";
import type { PatchOverrides, PatchParams } from "@/domain/synth/patchParams";
import { findPatchErrors } from "@/domain/synth/patchValidation";
import { convertGainToDb, measurePeak } from "@/scripts/audio/levels";
import { encodeWav } from "@/scripts/audio/wav";

import { renderNotes } from "./renderOffline";

const MAX_SECONDS = 600;

const USAGE = `Usage: npm run render -- --output FILE [options]

Renders notes through the synth engine to a 32-bit float stereo WAV.

  --output FILE       The WAV file to write
  --patch FILE        A JSON patch, merged over the init patch
  --notes 60,64       MIDI note numbers, played together (default 60)
  --velocity 1        From 0 to 1
  --hold-seconds 1    How long the notes are held
  --seconds 2         The length of the file, at most ${MAX_SECONDS}
  --sample-rate 48000 From 8000 to 192000`;

const OPTIONS = {
  output: { type: "string" },
  patch: { type: "string" },
  notes: { type: "string", default: "60" },
  velocity: { type: "string", default: "1" },
  "hold-seconds": { type: "string", default: "1" },
  seconds: { type: "string", default: "2" },
  "sample-rate": { type: "string", default: "48000" },
  help: { type: "boolean", short: "h" },
} as const;

function parseNumber(option: string, text: string, min: number, max: number): number {
  const value = text.trim() === "" ? NaN : Number(text);
  if (value >= min && value <= max) return value;
  throw new RangeError(`--${option} must be in [${min}, ${max}], got "${text}"`);
}

function parseInteger(option: string, text: string, min: number, max: number): number {
  const value = parseNumber(option, text, min, max);
  if (Number.isInteger(value)) return value;
  throw new RangeError(`--${option} must be an integer, got "${text}"`);
}

function readPatch(filePath: string): PatchParams {
  let overrides: unknown;
  try {
    overrides = JSON.parse(fs.readFileSync(filePath, "utf8").trim());
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`);
  }
  const errors = findPatchErrors(overrides);
  if (errors.length > 0) throw new Error(errors.map((message) => `${filePath}: ${message}`).join("\n"));
  return createPatch(overrides as PatchOverrides);
}

/** Returns the text to print. Relative paths are resolved from `workingDirectory`. */
export function runRenderCommand(args: string[], workingDirectory: string): string {
  const { values } = parseArgs({ args, options: OPTIONS });
  if (values.help) return USAGE;
  if (!values.output) throw new Error(`--output is required\n\n${USAGE}`);

  const velocity = parseNumber("velocity", values.velocity, 0, 1);
  const durationSeconds = parseNumber("hold-seconds", values["hold-seconds"], 0, MAX_SECONDS);
  const noteTexts = values.notes.match(/[^\s,]+/g) ?? [values.notes];
  const audio = renderNotes({
    patch: values.patch === undefined ? INIT_PATCH : readPatch(path.resolve(workingDirectory, values.patch)),
    notes: noteTexts.map((text) => ({
      noteNumber: parseInteger("notes", text, 0, 127),
      velocity,
      durationSeconds,
    })),
    seconds: parseNumber("seconds", values.seconds, 0.001, MAX_SECONDS),
    sampleRateHz: parseInteger("sample-rate", values["sample-rate"], 8000, 192000),
  });

  const outputPath = path.resolve(workingDirectory, values.output);
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  fs.writeFileSync(outputPath, encodeWav(audio));
  const peakDb = convertGainToDb(Math.max(measurePeak(audio.left), measurePeak(audio.right)));
  return `Wrote ${outputPath} (peak ${peakDb.toFixed(1)} dBFS)`;
}
