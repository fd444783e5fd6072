import { createPatch } from "@/domain/synth/patch";
import { createStepTrims } from "@/scripts/trims/stepTrims";
import { findTrimGainDb } from "@/scripts/trims/trimGain";
import { buildAbChoiceStep, buildIdentifyStep, buildMatchStep } from "@/test/builders/steps";

import { auditStep } from "../auditStep";

export const SINE = { osc1: { wavetable: "sine" } };

/** Two seconds long, with one note of 1.5 s. */
export function buildHeldNote(noteNumber = 69, durationBeats = 3) {
  return {
    tempoBpm: 120,
    lengthBeats: 4,
    notes: [{ startBeat: 0, durationBeats, noteNumber, velocity: 0.8 }],
  };
}

export function buildRoute(source, dest, amount) {
  return { mod: [{ source, dest, amount }] };
}

function buildTrimmedPatch(overrides, sequence) {
  const patch = createPatch(overrides);
  return { ...patch, gainDb: findTrimGainDb(patch, sequence) + (overrides.gainDb ?? 0) };
}

/** A is the correct sound. A `gainDb` in either patch adds to its trim. */
export function buildTrimmedAbChoice(
  measure,
  patchA,
  patchB,
  { sequence = buildHeldNote(), ...overrides } = {},
) {
  return buildAbChoiceStep({
    measure,
    sequence,
    patchA: buildTrimmedPatch(patchA, sequence),
    patchB: buildTrimmedPatch(patchB, sequence),
    ...overrides,
  });
}

/** The first of `patchesById` is the hidden sound. */
export function buildTrimmedIdentify(patchesById, reference) {
  const sequence = buildHeldNote();
  const options = Object.entries(patchesById).map(([id, patch]) => ({
    id,
    label: id,
    patch: buildTrimmedPatch(patch, sequence),
  }));
  const referencePatch = reference && buildTrimmedPatch(reference, sequence);
  return buildIdentifyStep({ sequence, options, correct: options[0].id, referencePatch });
}

export function buildTrimmedMatch(controls, target, overrides = {}) {
  const step = buildMatchStep(controls, target, { sequence: buildHeldNote(), ...overrides });
  return { ...step, trim: createStepTrims(step)[0] };
}

export function listFailureMessages(step, rule) {
  return auditStep(step, "act1", rule && [rule])
    .filter(({ isPassed }) => !isPassed)
    .map(({ message }) => message);
}
