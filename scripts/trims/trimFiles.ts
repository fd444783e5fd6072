import { existsSync } from "node:fs";

import type { LoudnessTrim } from "@/domain/course/loudnessTrim";
import { SYNTH_LOUDNESS_LUFS } from "@/domain/course/mixLevels";
import type { Step } from "@/domain/course/steps";

import { createStepTrims } from "./stepTrims";
import { calculateHash } from "../content/generatedFiles";
import { readJsonFile } from "../content/readContent";
import { listStepSounds } from "../content/stepSounds";

/** The trims by step id, each with the hash of the sounds that it was measured on. */
export type TrimFile = Record<string, (LoudnessTrim & { sourceHash: string })[]>;

export function getTrimPath(unitId: string): string {
  return `content/generated/trims/${unitId}.json`;
}

export function readTrimFile(unitId: string): TrimFile {
  return existsSync(getTrimPath(unitId)) ? (readJsonFile(getTrimPath(unitId)) as TrimFile) : {};
}

/** Covers what a trim depends on, so that a change of wording leaves it current. */
function hashStepSounds(step: Step): string {
  const patches = listStepSounds(step).map(({ patch }) => ({ ...patch, gainDb: 0 }));
  const { tempoBpm, lengthBeats, notes } = step.sequence;
  const isLoudnessSubject = step.isLoudnessSubject ?? false;
  return calculateHash(
    JSON.stringify([
      SYNTH_LOUDNESS_LUFS,
      step.kind,
      patches,
      step.controls,
      isLoudnessSubject,
      tempoBpm,
      lengthBeats,
      notes,
    ]),
  );
}

export function areTrimsCurrent(step: Step, trimFile: TrimFile): boolean {
  return trimFile[step.id]?.[0]?.sourceHash === hashStepSounds(step);
}

/** Returns trims for exactly `steps`, and measures only the steps whose trims in `trimFile` are stale. */
export function updateTrims(steps: Step[], trimFile: TrimFile): TrimFile {
  const measureTrims = (step: Step) =>
    createStepTrims(step).map((trim) => ({ sourceHash: hashStepSounds(step), ...trim }));
  return Object.fromEntries(
    steps.map((step) => [step.id, areTrimsCurrent(step, trimFile) ? trimFile[step.id]! : measureTrims(step)]),
  );
}
