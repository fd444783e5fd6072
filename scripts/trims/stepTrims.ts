import {
  applyLoudnessTrim,
  getCurvePosition,
  interpolateCurve,
  type LoudnessTrim,
} from "@/domain/course/loudnessTrim";
import type { PatchMatchStep, Step, TryStep } from "@/domain/course/steps";
import { getControlDefinition, setControlValue } from "@/domain/synth/controls";
import type { ControlId, ControlValue, PatchParams } from "@/domain/synth/patchParams";
import type { Sequence } from "@/domain/synth/sequence";
import { denormalizeValue } from "@/domain/synth/tapers";

import { sampleCurve } from "./sampleCurve";
import { findTrimGainDb } from "./trimGain";
import { roundTo } from "../content/generatedFiles";
import { listStepSounds } from "../content/stepSounds";

/** A curve that stays within this of zero is omitted. */
const NEGLIGIBLE_OFFSET_DB = 0.2;

/** In a step whose subject is loudness, these controls are left to change it. */
function isVolumeControl(controlId: ControlId): boolean {
  return controlId.endsWith(".level") || controlId.startsWith("ampEnv.");
}

function measureGains(patch: PatchParams, controlId: ControlId, sequence: Sequence): number[] {
  const definition = getControlDefinition(controlId);
  const measureDb = (value: ControlValue) =>
    findTrimGainDb(setControlValue(patch, controlId, value), sequence);
  switch (definition.kind) {
    case "switch":
      return [false, true].map(measureDb);
    case "choice":
      return definition.options.map(({ value }) => measureDb(value));
    case "number":
      // Loudness jumps at the intervals where two oscillators add in phase, so each semitone is measured.
      return definition.isInteger
        ? Array.from({ length: definition.max - definition.min + 1 }, (_, index) =>
            measureDb(definition.min + index),
          )
        : sampleCurve((position) => measureDb(denormalizeValue(definition, position)));
  }
}

function createCurveTrim(patch: PatchParams, controlIds: ControlId[], sequence: Sequence): LoudnessTrim {
  const curveEntries = controlIds.flatMap((controlId) => {
    const gainsDb = measureGains(patch, controlId, sequence);
    const originDb = interpolateCurve(gainsDb, getCurvePosition(patch, controlId));
    const curve = gainsDb.map((gainDb) => roundTo(gainDb - originDb, 1));
    return curve.some((offsetDb) => Math.abs(offsetDb) > NEGLIGIBLE_OFFSET_DB) ? [[controlId, curve]] : [];
  });
  return { gainDb: findTrimGainDb(patch, sequence), curves: Object.fromEntries(curveEntries) };
}

function listLeveledControls(step: TryStep | PatchMatchStep): ControlId[] {
  return step.controls.filter((controlId) => !(step.isLoudnessSubject && isVolumeControl(controlId)));
}

function createMatchTrim(step: PatchMatchStep): LoudnessTrim {
  const { targetPatch, startPatch, sequence } = step;
  const controlIds = listLeveledControls(step);
  const trim = createCurveTrim(targetPatch, controlIds, sequence);

  if (step.isLoudnessSubject) {
    // Puts the course's loudness midway between the target and the start.
    const startExcessDb = applyLoudnessTrim(startPatch, trim).gainDb - findTrimGainDb(startPatch, sequence);
    return { ...trim, gainDb: roundTo(trim.gainDb - startExcessDb / 2, 1) };
  }
  if (controlIds.length === 1) return trim;

  const getOrigin = (patch: PatchParams) =>
    Object.fromEntries(
      controlIds.map((controlId) => [controlId, roundTo(getCurvePosition(patch, controlId), 4)]),
    );
  const startTrim = { ...createCurveTrim(startPatch, controlIds, sequence), origin: getOrigin(startPatch) };
  return { ...trim, origin: getOrigin(targetPatch), startTrim };
}

/** Measures the trims of a step. Any trims that it already has are ignored. */
export function createStepTrims(step: Step): LoudnessTrim[] {
  if (step.kind === "patchMatch") return [createMatchTrim(step)];
  if (step.kind === "try")
    return [createCurveTrim(step.startPatch, listLeveledControls(step), step.sequence)];

  const gainsDb = listStepSounds(step).map(({ patch }) => findTrimGainDb(patch, step.sequence));
  const sharedGainDb = roundTo((Math.min(...gainsDb) + Math.max(...gainsDb)) / 2, 1);
  return gainsDb.map((gainDb) => ({ gainDb: step.isLoudnessSubject ? sharedGainDb : gainDb }));
}
