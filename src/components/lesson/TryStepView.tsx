import { useLayoutEffect } from "react";
import { View } from "react-native";

import { applyLoudnessTrim } from "@/domain/course/loudnessTrim";
import type { TryStep } from "@/domain/course/steps";
import { hasSeveralRows } from "@/src/components/player/controlRows";
import { EditedPlot } from "@/src/components/player/EditedPlot";
import { PlotSlot } from "@/src/components/player/PlotSlot";
import { useStepPlayback } from "@/src/components/player/useStepPlayback";
import { ControlGrid } from "@/src/components/synth/ControlGrid";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";
import { useIsHidden } from "@/src/hooks/useIsHidden";
import { usePatchStore } from "@/src/hooks/usePatchStore";
import { usePlayback } from "@/src/hooks/usePlayback";

import { TutorialLayout, type TutorialActions } from "./TutorialLayout";

export function TryStepView({ step, ...actions }: TutorialActions & { step: TryStep }) {
  const { startPatch, trim } = step;
  const { setPatch, switchPatch } = usePlayback();
  const isHidden = useIsHidden();
  const stepPlayback = useStepPlayback(step);
  const isCompactScreen = useIsCompactScreen();
  const hasPlot = !(isCompactScreen && hasSeveralRows(step.controls));
  const store = usePatchStore(startPatch, (patch) => {
    // A drag can outlast a second finger's tap on Continue.
    if (!isHidden) setPatch(applyLoudnessTrim(patch, trim));
  });

  useLayoutEffect(() => {
    if (!isHidden) switchPatch(applyLoudnessTrim(startPatch, trim));
  }, [isHidden, startPatch, trim, switchPatch]);

  return (
    <TutorialLayout step={step} overline="Try it" stepPlayback={stepPlayback} {...actions}>
      {hasPlot && (
        <PlotSlot>
          <EditedPlot step={step} store={store} />
        </PlotSlot>
      )}
      <View className="grow justify-center">
        <ControlGrid store={store} controlIds={step.controls} optionValues={step.choices} />
      </View>
    </TutorialLayout>
  );
}
