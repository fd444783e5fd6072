import { useMemo, useState } from "react";
import { View } from "react-native";

import { ControlGrid } from "@/src/components/synth/ControlGrid";

import { createControlPages, MAX_CONTROLS_ON_A_PAGE, type ControlPage } from "./controlPages";
import type { TryResult } from "./FeedbackNotice";
import { FullMatrixNote } from "./FullMatrixNote";
import { SectionTabs } from "./SectionTabs";
import type { Challenge } from "./useMatchSounds";

type ControlPanelProps = Pick<Challenge, "step" | "store"> & {
  lastTry: TryResult | null;
  isDisabled: boolean;
};

/** Shows up to six controls together, and more in pages. A failed try turns to the page of the control that it names. */
export function ControlPanel({ step, store, lastTry, isDisabled }: ControlPanelProps) {
  const { tryNumber = 0, feedback, hint } = lastTry ?? {};
  const [selection, setSelection] = useState<{ page: ControlPage; tryNumber: number } | null>(null);
  const pages = useMemo(
    () => (step.controls.length > MAX_CONTROLS_ON_A_PAGE ? createControlPages(step.controls) : []),
    [step.controls],
  );

  const feedbackPage = pages.find(({ controlIds }) => feedback && controlIds.includes(feedback.controlId));
  const currentPage = selection?.tryNumber === tryNumber ? selection.page : (feedbackPage ?? pages[0]);

  return (
    <View className="grow gap-1">
      {currentPage && (
        <SectionTabs
          pages={pages}
          currentPage={currentPage}
          markedPage={feedbackPage}
          onChange={(page) => setSelection({ page, tryNumber })}
        />
      )}
      <View
        role="group"
        aria-label="Controls"
        aria-disabled={isDisabled}
        className="grow justify-center py-1"
      >
        <ControlGrid
          store={store}
          controlIds={currentPage?.controlIds ?? step.controls}
          highlightedControlId={step.controls.length > 1 ? feedback?.controlId : undefined}
          hints={hint?.region && { [hint.controlId]: hint.region }}
          optionValues={step.choices}
          isDisabled={isDisabled}
        />
      </View>
      {currentPage?.section === "mod" && <FullMatrixNote store={store} controlIds={currentPage.controlIds} />}
    </View>
  );
}
