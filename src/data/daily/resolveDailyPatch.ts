import type { PatchMatchStep } from "@/domain/course/steps";
import { createSeededRandom, shuffleItems } from "@/domain/random";
import { CONTROL_IDS, setControlValue } from "@/domain/synth/controls";
import { createPatch } from "@/domain/synth/patch";
import type { PatchParams } from "@/domain/synth/patchParams";

import { getCyclicItem, type CycleDay } from "./dailyCycle";
import type { DailyFamily, FamilyControl } from "./familySchema";
import type { ContentSources } from "../course/resolveContent";

export type DailyPatch = {
  name: string;
  /** The act whose color the day takes. */
  actId: number;
  /** One sentence on what the target sounds like. It gives no value away. */
  description: string;
  backingTrackAsset: string;
  step: PatchMatchStep;
};

/** A prime, so that steps of this size visit every combination of a family's targets before one repeats. */
const COMBINATION_STRIDE = 7919;

/** The id of a family's trims, and the prefix of its step ids. */
export function getFamilyContentId(familyId: string): string {
  return `daily-${familyId}`;
}

/** Reads the combination index as a mixed-radix number, in which each digit selects one control's target. */
function createTargetPatch(family: DailyFamily, variationIndex: number): PatchParams {
  let patch = createPatch(family.basePatch);
  let combinationIndex = variationIndex * COMBINATION_STRIDE;
  for (const { id, targets } of family.controls) {
    patch = setControlValue(patch, id, getCyclicItem(targets, combinationIndex));
    combinationIndex = Math.floor(combinationIndex / targets.length);
  }
  return patch;
}

/** Returns the family's first control and a seeded choice of the others, in the order of the synth's panel. */
function selectControls({ controls }: DailyFamily, controlCount: number, seed: string): FamilyControl[] {
  return [...controls.slice(0, 1), ...shuffleItems(controls.slice(1), createSeededRandom(seed))]
    .slice(0, controlCount)
    .sort((left, right) => CONTROL_IDS.indexOf(left.id) - CONTROL_IDS.indexOf(right.id));
}

export function resolveDailyPatch(day: CycleDay, family: DailyFamily, sources: ContentSources): DailyPatch {
  const id = `${getFamilyContentId(day.familyId)}.${day.variationIndex}`;
  const name = `${getCyclicItem(family.adjectives, day.variationIndex)} ${family.noun}`;
  const targetPatch = createTargetPatch(family, day.variationIndex);
  const controls = selectControls(family, day.controlCount, id);
  const controlIds = controls.map((control) => control.id);
  const toleranceEntries = controls.flatMap((control) =>
    control.tolerance ? [[control.id, control.tolerance]] : [],
  );
  const choiceEntries = controls.flatMap((control) =>
    control.choices ? [[control.id, control.choices]] : [],
  );

  return {
    name,
    actId: family.actId,
    description: family.description,
    backingTrackAsset: family.backingTrackAsset,
    step: {
      id,
      kind: "patchMatch",
      title: name,
      sequence: sources.getSequence(family.sequence),
      controls: controlIds,
      gradedControls: controlIds,
      tolerance: Object.fromEntries(toleranceEntries),
      choices: Object.fromEntries(choiceEntries),
      targetPatch,
      startPatch: controls.reduce(
        (patch, control) => setControlValue(patch, control.id, control.start),
        targetPatch,
      ),
      trim: sources.trims[id]?.[0] ?? { gainDb: 0 },
      explanation: family.explanation,
    },
  };
}
