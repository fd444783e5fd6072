import { useStore } from "zustand";

import { getCompareOrder } from "@/domain/patch-match/comparison";
import { PlotSlot } from "@/src/components/player/PlotSlot";
import { ResultPanel, type ResultNote } from "@/src/components/player/ResultPanel";
import { SoundSegments } from "@/src/components/player/SoundSegments";
import { StepHeading } from "@/src/components/player/StepHeading";
import { StepKeyboard } from "@/src/components/player/StepKeyboard";
import { StepLayout } from "@/src/components/player/StepLayout";
import { getStepPlotKind } from "@/src/components/player/stepPlot";
import { TransportChips } from "@/src/components/player/TransportChips";
import { Plot } from "@/src/components/synth/plots/Plot";
import { useScaledScreenSize } from "@/src/hooks/useScaledScreenSize";

import type { TryResult } from "./FeedbackNotice";
import { MATCH_SOUNDS, useMatchSounds, type Challenge } from "./useMatchSounds";
import { ValueTable } from "./ValueTable";

const MAX_ROWS_BESIDE_PLOT = { compact: 1, regular: 3, large: 10 };

type ChallengeResultProps = {
  challenge: Challenge;
  lastTry: TryResult;
  note?: ResultNote;
  onContinue: () => void;
};

/** Reveals the target: its values beside the learner's, and its plot. */
export function ChallengeResult({
  challenge,
  lastTry: { feedback, tryNumber },
  note,
  onContinue,
}: ChallengeResultProps) {
  const { step, store, stepPlayback, overline } = challenge;
  const maxRowsBesidePlot = MAX_ROWS_BESIDE_PLOT[useScaledScreenSize()];
  const sounds = useMatchSounds(challenge, { initialSound: "attempt", unheardSounds: [] });

  const attemptPatch = useStore(store, ({ patch }) => patch);
  const changedIds = getCompareOrder(step, attemptPatch);
  const controlIds = step.controls.filter((controlId) => changedIds.includes(controlId));
  const passTitle = tryNumber === 1 ? "A match, first try" : "That's a match";

  return (
    <StepLayout
      heading={<StepHeading step={step} overline={overline} />}
      stickyContent={<SoundSegments sounds={sounds} labeledSounds={MATCH_SOUNDS} />}
      footer={
        <ResultPanel
          isCorrect={feedback === null}
          title={feedback ? "Not quite" : passTitle}
          explanation={step.explanation}
          note={note}
          onContinue={onContinue}
        />
      }
    >
      {controlIds.length <= maxRowsBesidePlot && (
        <PlotSlot>
          <Plot
            kind={getStepPlotKind(step, controlIds[0])}
            controlId={controlIds[0]}
            patch={sounds.selectedSound === "target" ? step.targetPatch : attemptPatch}
          />
        </PlotSlot>
      )}
      <ValueTable controlIds={controlIds} targetPatch={step.targetPatch} attemptPatch={attemptPatch} />
      <StepKeyboard stepPlayback={stepPlayback} />
      <TransportChips stepPlayback={stepPlayback} hasKeyboard />
    </StepLayout>
  );
}
