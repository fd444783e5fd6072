import { clamp } from "../math";
import { getControlDefinition, getControlValue } from "../synth/controls";
import { PARAMETERS } from "../synth/parameters";
import type { ControlId, PatchParams } from "../synth/patchParams";
import { normalizeValue } from "../synth/tapers";

/** Generated gains that keep a sound at one loudness while its controls move. */
export type LoudnessTrim = {
  gainDb: number;
  /**
   * Offsets in dB that add to `gainDb`. A knob's curve has evenly spaced positions from 0 to 1, a choice's has one
   * entry for each option, and a switch's has off and on.
   */
  curves?: Partial<Record<ControlId, number[]>>;
};

function getCurvePosition(patch: PatchParams, controlId: ControlId): number {
  const definition = getControlDefinition(controlId);
  const value = getControlValue(patch, controlId);
  switch (definition.kind) {
    case "number":
      return normalizeValue(definition, Number(value));
    case "choice":
      return (
        definition.options.findIndex((option) => option.value === value) / (definition.options.length - 1)
      );
    case "switch":
      return Number(value);
  }
}

function interpolateCurve(curve: number[], position: number): number {
  const exactIndex = position * (curve.length - 1);
  const lowerDb = curve[Math.floor(exactIndex)] ?? 0;
  const upperDb = curve[Math.ceil(exactIndex)] ?? lowerDb;
  return lowerDb + (upperDb - lowerDb) * (exactIndex % 1);
}

export function applyLoudnessTrim(patch: PatchParams, trim: LoudnessTrim): PatchParams {
  const curves = Object.entries(trim.curves ?? {}) as [ControlId, number[]][];
  const gainDb = curves.reduce(
    (sumDb, [controlId, curve]) => sumDb + interpolateCurve(curve, getCurvePosition(patch, controlId)),
    trim.gainDb,
  );
  return { ...patch, gainDb: clamp(gainDb, PARAMETERS.gainDb.min, PARAMETERS.gainDb.max) };
}
