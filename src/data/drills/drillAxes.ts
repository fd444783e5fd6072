import { convertDifficultyToDifference } from "@/domain/drills/staircase";
import { setControlValue } from "@/domain/synth/controls";
import { PARAMETERS } from "@/domain/synth/parameters";
import { createPatch, mergePatch } from "@/domain/synth/patch";
import type { PatchOverrides, PatchParams } from "@/domain/synth/patchParams";
import { denormalizeValue } from "@/domain/synth/tapers";

import type { DrillPattern } from "./drillSequences";
import type { Category, ComparisonSkill, DrillSkill } from "./skillTypes";

// Every drill sound is a position on an axis, within a variant. Each axis of each variant has a generated gain curve.

/** In semitones. */
const KEY_SHIFTS = [-3, -2, -1, 0, 1, 2, 3];

/** One base patch on one pattern, in the keys that share the trims measured at `trimKeyShift`. */
export type DrillVariant = {
  id: string;
  basePatch: PatchOverrides;
  pattern: DrillPattern;
  keyShifts: number[];
  trimKeyShift: number;
};
/** A continuous change to a patch. `position` is in [0, 1]. */
export type DrillAxis = { id: string; applyPosition(patch: PatchParams, position: number): PatchParams };

export const REFERENCE_AXIS: DrillAxis = { id: "reference", applyPosition: (patch) => patch };

export function listVariants({ id, basePatches, patterns, hasTrimPerKey }: DrillSkill): DrillVariant[] {
  const keyGroups = hasTrimPerKey
    ? KEY_SHIFTS.map((keyShift) => ({ keyShifts: [keyShift], trimKeyShift: keyShift }))
    : [{ keyShifts: KEY_SHIFTS, trimKeyShift: 0 }];
  return basePatches.flatMap((basePatch, patchIndex) =>
    patterns.flatMap((pattern, patternIndex) =>
      keyGroups.map((keyGroup, groupIndex) => ({
        id: [id, patchIndex, patternIndex, groupIndex].join("."),
        basePatch,
        pattern,
        ...keyGroup,
      })),
    ),
  );
}

type DrillSound = { variant: DrillVariant; keyShift: number; axis: DrillAxis; position: number };

/** Returns the patch without its trim. The cutoff follows the key, so that each harmonic keeps its level. */
export function createDrillPatch({ variant, keyShift, axis, position }: DrillSound): PatchParams {
  const patch = axis.applyPosition(createPatch(variant.basePatch), position);
  const cutoffHz = Math.min(patch.filter.cutoffHz * 2 ** (keyShift / 12), PARAMETERS["filter.cutoffHz"].max);
  return mergePatch(patch, { filter: { cutoffHz } });
}

/** Runs from the skill's `minValue` to its `maxValue`, evenly in the skill's unit. */
export function createControlAxis({ controlId, minValue, maxValue, unit }: ComparisonSkill): DrillAxis {
  const range = {
    min: minValue,
    max: maxValue,
    taper: unit === "percent" ? "linear" : "logarithmic",
  } as const;
  return {
    id: controlId,
    applyPosition: (patch, position) => setControlValue(patch, controlId, denormalizeValue(range, position)),
  };
}

/** Returns the length of the skill's control axis, in the skill's unit. */
export function calculateAxisLength({ minValue, maxValue, unit }: ComparisonSkill): number {
  return unit === "percent" ? maxValue - minValue : Math.log2(maxValue / minValue);
}

/** Its position is the difficulty. */
export function createCategoryAxis({ range }: DrillSkill, { id, getOverrides }: Category): DrillAxis {
  return {
    id,
    applyPosition: (patch, position) =>
      mergePatch(patch, getOverrides(convertDifficultyToDifference(range, position))),
  };
}

export function listAxes(skill: DrillSkill): DrillAxis[] {
  if (skill.kind === "comparison") return [createControlAxis(skill)];
  const axes = skill.categories.map((category) => createCategoryAxis(skill, category));
  return skill.kind === "naming" && skill.hasReference ? [...axes, REFERENCE_AXIS] : axes;
}

export function getTrimKey(variant: DrillVariant, axis: DrillAxis): string {
  return `${variant.id}/${axis.id}`;
}
