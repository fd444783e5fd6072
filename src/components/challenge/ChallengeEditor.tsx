import { useWindowDimensions, View } from "react-native";

import { isPatchChallenge } from "@/domain/course/steps";
import { clamp } from "@/domain/math";
import type { ControlId } from "@/domain/synth/patchParams";
import { hasSeveralRows } from "@/src/components/player/controlRows";
import { EditedPlot } from "@/src/components/player/EditedPlot";
import { PlotSlot } from "@/src/components/player/PlotSlot";
import { SoundSegments } from "@/src/components/player/SoundSegments";
import { StepHeading } from "@/src/components/player/StepHeading";
import { StepKeyboard } from "@/src/components/player/StepKeyboard";
import { StepFooter, StepLayout } from "@/src/components/player/StepLayout";
import { TransportBar, TransportChips } from "@/src/components/player/TransportChips";
import { Button } from "@/src/components/ui/Button";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";
import { useScaledScreenSize } from "@/src/hooks/useScaledScreenSize";

import { ControlDescription } from "./ControlDescription";
import { ControlPanel } from "./ControlPanel";
import { FeedbackNotice, type TryResult } from "./FeedbackNotice";
import { ListeningPanel } from "./ListeningPanel";
import { OneLineHeading } from "./OneLineHeading";
import { useControlPages } from "./useControlPages";
import { MATCH_SOUNDS, useMatchSounds, type Challenge } from "./useMatchSounds";

/** Above tabs, the plot's height depends only on the screen, so that the tabs stay in place from page to page. */
const HEIGHT_AROUND_PAGED_PLOT = 860;

type ChallengeEditorProps = {
  challenge: Challenge;
  caption?: string;
  hasControlDescriptions: boolean;
  /** Set on a return from Compare, so that the target does not have to play first again. */
  hasHeardSounds: boolean;
  lastTry: TryResult | null;
  onCheck: () => void;
  onCompare: () => void;
  onHint: (controlId: ControlId) => void;
};

export function ChallengeEditor({
  challenge,
  caption,
  hasControlDescriptions,
  hasHeardSounds,
  lastTry,
  onCheck,
  onCompare,
  onHint,
}: ChallengeEditorProps) {
  const { step, store, stepPlayback, overline } = challenge;
  const isCompactScreen = useIsCompactScreen();
  const screenSize = useScaledScreenSize();
  const pagedPlotHeight = clamp(useWindowDimensions().height - HEIGHT_AROUND_PAGED_PLOT, 88, 400);
  const paging = useControlPages(step.controls, lastTry);
  const sounds = useMatchSounds(challenge, {
    initialSound: hasHeardSounds ? "attempt" : "target",
    unheardSounds: hasHeardSounds ? [] : ["target", "attempt"],
  });

  const isTargetUnheard = sounds.unheardSounds.includes("target");
  const hasHeardBoth = sounds.unheardSounds.length === 0;

  // Large text on a taller phone still leaves room for a plot above one row of controls.
  const isShortOfHeight = isCompactScreen || (screenSize === "compact" && hasSeveralRows(step.controls));
  const hasPlot = !(isShortOfHeight && isPatchChallenge(step));
  const hasTransportBar = screenSize === "compact" && !isPatchChallenge(step);
  // Pages of controls fill a phone, so the caption is small, and in the target's panel if there is one.
  const isCrowded = paging !== undefined && screenSize !== "large";
  const headingCaption = lastTry ? undefined : caption;

  const heading = isCrowded ? (
    <OneLineHeading title={step.title} overline={overline} caption={hasPlot ? undefined : headingCaption} />
  ) : (
    <StepHeading
      step={step}
      overline={overline}
      caption={headingCaption}
      isDense={step.controls.length > 3}
    />
  );

  const listeningPanel =
    isCrowded && caption ? (
      <ListeningPanel text={caption} variant="small" />
    ) : (
      <ListeningPanel text="This is the target. No picture, only your ears." />
    );

  const plot =
    sounds.selectedSound === "target" ? (
      listeningPanel
    ) : (
      <EditedPlot step={step} store={store} visibleControlIds={paging?.currentPage.controlIds} />
    );

  const checkButton = (
    <Button
      label="Check"
      variant="light"
      className={hasTransportBar ? "grow" : "flex-1"}
      isDisabled={!hasHeardBoth}
      onPress={onCheck}
    />
  );

  const footer = (
    <StepFooter>
      {lastTry && <FeedbackNotice {...lastTry} onHint={onHint} />}
      <StepKeyboard stepPlayback={stepPlayback} />
      {hasTransportBar ? (
        <TransportBar stepPlayback={stepPlayback} hasKeyboard={hasHeardBoth}>
          {checkButton}
        </TransportBar>
      ) : (
        <View className="flex-row gap-3">
          {isPatchChallenge(step) && (
            <Button
              label="Compare"
              variant="shade"
              className="flex-1"
              isDisabled={!hasHeardBoth}
              onPress={onCompare}
            />
          )}
          {checkButton}
        </View>
      )}
    </StepFooter>
  );

  return (
    <StepLayout
      heading={heading}
      stickyContent={
        <SoundSegments sounds={sounds} labeledSounds={MATCH_SOUNDS} isDisabled={isTargetUnheard} />
      }
      footer={footer}
      scrollTrigger={(lastTry?.tryNumber ?? 0) + Number(stepPlayback.isKeyboardOn)}
    >
      {hasPlot &&
        (paging ? <View style={{ minHeight: pagedPlotHeight }}>{plot}</View> : <PlotSlot>{plot}</PlotSlot>)}
      <ControlPanel
        step={step}
        store={store}
        paging={paging}
        lastTry={lastTry}
        isDisabled={isTargetUnheard}
      />
      {hasControlDescriptions && (
        <ControlDescription
          key={lastTry?.tryNumber}
          store={store}
          initialControlId={lastTry?.feedback?.controlId ?? step.controls[0]}
        />
      )}
      {!hasTransportBar && <TransportChips stepPlayback={stepPlayback} hasKeyboard={hasHeardBoth} />}
    </StepLayout>
  );
}
