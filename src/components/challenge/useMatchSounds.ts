import { useEffect, useEffectEvent } from "react";

import { applyLoudnessTrim } from "@/domain/course/loudnessTrim";
import type { PatchMatchStep } from "@/domain/course/steps";
import { createComparePatch } from "@/domain/patch-match/comparison";
import type { ControlId, PatchParams } from "@/domain/synth/patchParams";
import { useSoundSwitch, type SoundSwitch } from "@/src/components/player/useSoundSwitch";
import type { StepPlayback } from "@/src/components/player/useStepPlayback";
import { usePlayback } from "@/src/hooks/usePlayback";
import type { PatchStore } from "@/src/stores/patchStore";

export type MatchSound = "target" | "attempt";

export const MATCH_SOUNDS: Record<string, MatchSound> = { Target: "target", Yours: "attempt" };

/** What the views of one challenge share. `store` holds the learner's patch. */
export type Challenge = {
  step: PatchMatchStep;
  store: PatchStore;
  stepPlayback: StepPlayback;
  overline: string;
};

type MatchSoundOptions = {
  initialSound: MatchSound;
  unheardSounds: readonly MatchSound[];
  /** When it is set, the attempt is the target with only this control at the learner's value. */
  isolatedControlId?: ControlId;
};

/** Switches between the target and the attempt. Moving a control always makes the attempt sound. */
export function useMatchSounds(
  { step, store, stepPlayback }: Challenge,
  { isolatedControlId, ...options }: MatchSoundOptions,
): SoundSwitch<MatchSound> {
  const { setPatch } = usePlayback();

  function getPatch(sound: MatchSound): PatchParams {
    const { patch } = store.getState();
    const attemptPatch = isolatedControlId
      ? createComparePatch(step.targetPatch, patch, isolatedControlId)
      : patch;
    return applyLoudnessTrim(sound === "target" ? step.targetPatch : attemptPatch, step.trim);
  }

  const sounds = useSoundSwitch(stepPlayback, { ...options, getPatch });

  const playEdit = useEffectEvent(() => {
    if (sounds.selectedSound === "attempt") setPatch(getPatch("attempt"));
    else sounds.selectSound("attempt");
  });

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.patch !== previousState.patch) playEdit();
      }),
    [store],
  );

  return sounds;
}
