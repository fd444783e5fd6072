import { View } from "react-native";

import { getListeningTip } from "@/domain/patch-match/knobWords";
import { getControlDefinition } from "@/domain/synth/controls";
import type { ControlId } from "@/domain/synth/patchParams";
import { PlotSlot } from "@/src/components/player/PlotSlot";
import { SoundSegments } from "@/src/components/player/SoundSegments";
import { StepHeading } from "@/src/components/player/StepHeading";
import { StepKeyboard } from "@/src/components/player/StepKeyboard";
import { StepFooter, StepLayout } from "@/src/components/player/StepLayout";
import { TransportChips } from "@/src/components/player/TransportChips";
import { ControlGrid } from "@/src/components/synth/ControlGrid";
import { Button } from "@/src/components/ui/Button";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";

import { ListeningPanel } from "./ListeningPanel";
import { MATCH_SOUNDS, useMatchSounds, type Challenge, type MatchSound } from "./useMatchSounds";

const SOUND_DESCRIPTIONS: Record<MatchSound, string> = {
  target: "This is the target, with every control where it belongs.",
  attempt: "The target again, with only this control set your way.",
};

type CompareViewProps = {
  challenge: Challenge;
  controlId: ControlId;
  controlIndex: number;
  controlCount: number;
  /** An index of `controlCount` ends the comparison. */
  onIndexChange: (controlIndex: number) => void;
};

/** Isolates one control: every difference between the two sounds comes from it, and it stays live. */
export function CompareView({
  challenge,
  controlId,
  controlIndex,
  controlCount,
  onIndexChange,
}: CompareViewProps) {
  const { step, store, stepPlayback } = challenge;
  const { name } = getControlDefinition(controlId);
  const sounds = useMatchSounds(challenge, {
    initialSound: "target",
    unheardSounds: ["target", "attempt"],
    isolatedControlId: controlId,
  });
  const isLastControl = controlIndex === controlCount - 1;
  const isCompactScreen = useIsCompactScreen();
  const soundDescription = SOUND_DESCRIPTIONS[sounds.selectedSound];

  const footer = (
    <StepFooter>
      <StepKeyboard stepPlayback={stepPlayback} />
      <View className="flex-row gap-3">
        <Button
          label="Done"
          variant={isLastControl ? "light" : "shade"}
          className="flex-1"
          onPress={() => onIndexChange(controlCount)}
        />
        {!isLastControl && (
          <Button
            label="Next"
            variant="light"
            className="flex-1"
            onPress={() => onIndexChange(controlIndex + 1)}
          />
        )}
      </View>
    </StepFooter>
  );

  return (
    <StepLayout
      heading={
        <StepHeading
          step={{ id: controlId, title: name }}
          overline={`Compare · ${controlIndex + 1} of ${controlCount}`}
          caption={getListeningTip(controlId, step.targetPatch)}
        />
      }
      stickyContent={<SoundSegments sounds={sounds} labeledSounds={MATCH_SOUNDS} />}
      footer={footer}
    >
      {isCompactScreen ? (
        <Text variant="small" color={COLORS.white} className="min-h-9 text-center">
          {soundDescription}
        </Text>
      ) : (
        <PlotSlot>
          <ListeningPanel text={soundDescription} />
        </PlotSlot>
      )}
      <View className="grow justify-center">
        <ControlGrid store={store} controlIds={[controlId]} optionValues={step.choices} />
      </View>
      <TransportChips stepPlayback={stepPlayback} hasKeyboard />
    </StepLayout>
  );
}
