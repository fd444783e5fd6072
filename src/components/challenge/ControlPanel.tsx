import { View } from "react-native";

import { ControlGrid } from "@/src/components/synth/ControlGrid";
import type { ControlSize } from "@/src/components/synth/controlProps";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";

import type { TryResult } from "./FeedbackNotice";
import { FullMatrixNote } from "./FullMatrixNote";
import { SectionTabs } from "./SectionTabs";
import type { Paging } from "./useControlPages";
import type { Challenge } from "./useMatchSounds";

type ControlPanelProps = Pick<Challenge, "step" | "store"> & {
  paging?: Paging;
  lastTry: TryResult | null;
  isDisabled: boolean;
};

/** Returns undefined where the grid's own choice fits a short phone. */
function getCompactSize(step: Challenge["step"], paging: Paging | undefined): ControlSize | undefined {
  if (paging) return "tiny";
  return step.controls.length === 1 ? "small" : undefined;
}

export function ControlPanel({ step, store, paging, lastTry, isDisabled }: ControlPanelProps) {
  const isCompactScreen = useIsCompactScreen();
  const { feedback, hint } = lastTry ?? {};
  const controlIds = paging?.currentPage.controlIds ?? step.controls;

  return (
    <View className="grow gap-2">
      {paging && <SectionTabs {...paging} />}
      <View role="group" aria-label="Controls" aria-disabled={isDisabled} className="grow justify-center">
        <ControlGrid
          store={store}
          controlIds={controlIds}
          size={isCompactScreen ? getCompactSize(step, paging) : undefined}
          highlightedControlId={step.controls.length > 1 ? feedback?.controlId : undefined}
          hints={hint?.region && { [hint.controlId]: hint.region }}
          optionValues={step.choices}
          isDisabled={isDisabled}
        />
      </View>
      <FullMatrixNote store={store} controlIds={controlIds} />
    </View>
  );
}
