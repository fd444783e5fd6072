import { View } from "react-native";

import { Chip } from "@/src/components/ui/Chip";
import { useIsSequencePlaying, usePlayback } from "@/src/hooks/usePlayback";
import { useSetting, useUpdateSettings } from "@/src/hooks/useSettings";

import type { StepPlayback } from "./useStepPlayback";

type TransportChipsProps = { stepPlayback: StepPlayback; hasKeyboard?: boolean };

export function TransportChips({ stepPlayback, hasKeyboard = false }: TransportChipsProps) {
  const { isKeyboardOn, setKeyboardOn, playSound } = stepPlayback;
  const { hasBacking, stopSequence } = usePlayback();
  const isPlaying = useIsSequencePlaying();
  const isBackingMuted = useSetting("isBackingMuted");
  const updateSettings = useUpdateSettings();

  function toggleSequence() {
    if (isKeyboardOn) setKeyboardOn(false);
    else if (isPlaying) stopSequence();
    else playSound();
  }

  return (
    <View className="-mx-2 mt-auto flex-row flex-wrap justify-center gap-2">
      <Chip
        text="Sound"
        label={isPlaying ? "Pause sound" : "Play sound"}
        icon={isPlaying ? "pause" : "play"}
        onPress={toggleSequence}
      />
      {hasBacking && (
        <Chip
          text="Backing"
          label="Backing track"
          role="switch"
          aria-checked={!isBackingMuted}
          icon={isBackingMuted ? "volume-xmark" : "drum"}
          onPress={() => void updateSettings({ isBackingMuted: !isBackingMuted })}
        />
      )}
      {hasKeyboard && (
        <Chip
          text="Keys"
          role="switch"
          aria-checked={isKeyboardOn}
          icon="hand-pointer"
          isHighlighted={isKeyboardOn}
          onPress={() => setKeyboardOn(!isKeyboardOn)}
        />
      )}
    </View>
  );
}
