import type { Sequence } from "@/domain/synth/sequence";
import { Keyboard } from "@/src/components/synth/keyboard/Keyboard";
import { usePlayback } from "@/src/hooks/usePlayback";

import type { StepPlayback } from "./useStepPlayback";

/** Returns the C of the octave in which the sequence mostly plays. */
function findLowestKey({ notes }: Sequence): number {
  const meanNoteNumber = notes.reduce((sum, { noteNumber }) => sum + noteNumber, 0) / notes.length;
  return 12 * Math.floor(meanNoteNumber / 12);
}

/** The compact keyboard, while it replaces the step's sequence. */
export function StepKeyboard({ stepPlayback }: { stepPlayback: StepPlayback }) {
  const { startNote, stopNote } = usePlayback();
  if (!stepPlayback.isKeyboardOn) return null;

  return (
    <Keyboard
      isCompact
      lowestNote={findLowestKey(stepPlayback.sequence)}
      onNoteStart={startNote}
      onNoteStop={stopNote}
    />
  );
}
