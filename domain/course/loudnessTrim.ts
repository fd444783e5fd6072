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
   * entry for each option, and a switch's has off and on. They are exact while only one control has left `origin`.
   */
  curves?: Partial<Record<ControlId, number[]>>;
  /** The curve position of each control in the patch around which the curves were measured. */
  origin?: Partial<Record<ControlId, number>>;
  /** A challenge starts several controls away from its target, so it has a second trim, measured around its start. */
  startTrim?: LoudnessTrim;
};

/** Returns a position in [0, 1]. */
export function getCurvePosition(patch: PatchParams, controlId: ControlId): number {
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

export function interpolateCurve(curve: number[], position: number): number {
  const exactIndex = position * (curve.length - 1);
  const lowerDb = curve[Math.floor(exactIndex)] ?? 0;
  const upperDb = curve[Math.ceil(exactIndex)] ?? lowerDb;
  return lowerDb + (upperDb - lowerDb) * (exactIndex % 1);
}

function calculateGainDb(patch: PatchParams, trim: LoudnessTrim): number {
  const curves = Object.entries(trim.curves ?? {}) as [ControlId, number[]][];
  const gainDb = curves.reduce(
    (sumDb, [controlId, curve]) => sumDb + interpolateCurve(curve, getCurvePosition(patch, controlId)),
    trim.gainDb,
  );
  return clamp(gainDb, PARAMETERS.gainDb.min, PARAMETERS.gainDb.max);
}

/** Sums how far each control is from the origin, except the furthest one, for which the curves are exact. */
function calculateUncertainty(patch: PatchParams, trim: LoudnessTrim): number {
  const origin = Object.entries(trim.origin ?? {}) as [ControlId, number][];
  const distances = origin.map(([controlId, originPosition]) => {
    const definition = getControlDefinition(controlId);
    const distance = Math.abs(getCurvePosition(patch, controlId) - originPosition);
    // The options of a choice have no order, so each is equally far from the others.
    return definition.kind === "choice" ? Math.min(distance * (definition.options.length - 1), 1) : distance;
  });
  return distances.reduce((sum, distance) => sum + distance, 0) - Math.max(0, ...distances);
}

export function applyLoudnessTrim(patch: PatchParams, trim: LoudnessTrim): PatchParams {
  const gainDb = calculateGainDb(patch, trim);
  const uncertainty = calculateUncertainty(patch, trim);
  if (!trim.startTrim || uncertainty <= 0) return { ...patch, gainDb };

  const startWeight = uncertainty / (uncertainty + calculateUncertainty(patch, trim.startTrim));
  const blendedDb = gainDb + startWeight * (calculateGainDb(patch, trim.startTrim) - gainDb);
  return { ...patch, gainDb: clamp(blendedDb, PARAMETERS.gainDb.min, PARAMETERS.gainDb.max) };
}
