import { createHash } from "node:crypto";

import { mergePatch } from "@/domain/synth/patch";
import { createRandomPatch } from "@/scripts/engine/randomPatch";
import { renderSequence } from "@/scripts/engine/renderOffline";
import { encodePatch, encodeSequenceNotes } from "@/src/services/audio/synthEncoding";

const FRAME_COUNT = 24000;
const JOB_BYTE_COUNT = 2 * FRAME_COUNT * Float32Array.BYTES_PER_ELEMENT;

/** Twelve overlapping notes from the lowest octave to the highest, so that voices are stolen. */
const SEQUENCE = {
  tempoBpm: 171,
  lengthBeats: 1,
  notes: Array.from({ length: 12 }, (_, index) => ({
    startBeat: index / 17,
    durationBeats: 0.6,
    noteNumber: (47 * index) % 128,
    velocity: 1 - index / 12,
  })),
};

/** Nearly every random patch is cross-modulated, so half of these have that switched off. */
const JOBS = Array.from({ length: 40 }, (_, seed) => ({
  seed,
  sampleRateHz: [48000, 44100, 16000, 96000, 8000][seed % 5],
  patch: mergePatch(createRandomPatch(seed), seed % 2 === 0 ? { fm: 0, ring: 0, hardSync: false } : {}),
}));

/** The input of the driver's `render` scenario. */
export const RENDER_JOBS_INPUT = JOBS.map(({ sampleRateHz, seed, patch }) => {
  const lists = [encodePatch(patch), encodeSequenceNotes(SEQUENCE.notes)].flatMap((list) => [
    list.length,
    ...list,
  ]);
  return [sampleRateHz, seed, FRAME_COUNT, SEQUENCE.tempoBpm, SEQUENCE.lengthBeats, ...lists].join(" ");
}).join("\n");

/** Returns a hash of each job's samples in the driver's output. */
export function hashNativeOutput(output: Buffer): string[] {
  return JOBS.map((_, index) =>
    createHash("sha1")
      .update(output.subarray(index * JOB_BYTE_COUNT, (index + 1) * JOB_BYTE_COUNT))
      .digest("hex"),
  );
}

export function hashWasmOutput(): string[] {
  return JOBS.map((job) => {
    const { left, right } = renderSequence({
      ...job,
      sequence: SEQUENCE,
      seconds: FRAME_COUNT / job.sampleRateHz,
    });
    return createHash("sha1").update(left).update(right).digest("hex");
  });
}
