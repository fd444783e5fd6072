import { playHaptic } from "@/src/components/ui/haptics";
import { usePlayback } from "@/src/hooks/usePlayback";

import type { ResultNote } from "./ResultPanel";

/** `tryNumber` counts from 1. Only a patch match has more than one try. */
export type Answer = { isCorrect: boolean; tryNumber: number };

/** The props that every graded step's view shares. A view holds its step's state, so give it a `key`. */
export type AnswerProps<Result = Answer> = {
  /** The line above the title. */
  overline?: string;
  note?: ResultNote;
  onAnswer: (answer: Result) => void;
  onContinue: () => void;
};

/** Returns `onAnswer`, extended to end the narration and give the haptic for right or wrong. */
export function useSubmitAnswer<Result extends Answer>(onAnswer: (answer: Result) => void) {
  const { stopNarration } = usePlayback();

  return (answer: Result) => {
    stopNarration();
    playHaptic(answer.isCorrect ? "success" : "error");
    onAnswer(answer);
  };
}
