import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";

import type { Step } from "@/domain/course/steps";
import type { Sequence } from "@/domain/synth/sequence";
import { useIsHidden } from "@/src/hooks/useIsHidden";
import { usePlayback } from "@/src/hooks/usePlayback";

export type StepPlayback = {
  sequence: Sequence;
  /** While it is set, the learner's keys replace the sequence. */
  isKeyboardOn: boolean;
  setKeyboardOn(isOn: boolean): void;
  /** Makes sure that the sequence plays, unless the keyboard replaces it. */
  playSound(): void;
};

/** Starts a step's sequence and narration. The sequence outlasts the step, so that the music has no gap. */
export function useStepPlayback({ id, sequence }: Pick<Step, "id" | "sequence">): StepPlayback {
  const { playSequence, stopSequence, playNarration, stopNarration } = usePlayback();
  const isHidden = useIsHidden();
  const [isKeyboardOn, setKeyboardOn] = useState(false);

  const playSound = useCallback(() => {
    if (isKeyboardOn) stopSequence();
    else playSequence(sequence);
  }, [isKeyboardOn, sequence, playSequence, stopSequence]);

  useFocusEffect(
    useCallback(() => {
      if (!isHidden) playSound();
    }, [isHidden, playSound]),
  );
  useFocusEffect(
    useCallback(() => {
      if (isHidden) return;
      playNarration(id);
      return stopNarration;
    }, [isHidden, id, playNarration, stopNarration]),
  );

  return useMemo(
    () => ({ sequence, isKeyboardOn, setKeyboardOn, playSound }),
    [sequence, isKeyboardOn, playSound],
  );
}
