import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/src/components/ui/Chip";
import { useIsSequencePlaying, usePlayback } from "@/src/hooks/usePlayback";
import { useSetting, useUpdateSettings } from "@/src/hooks/useSettings";

import { TransportTile } from "./TransportTile";
import type { StepPlayback } from "./useStepPlayback";

type TransportProps = { stepPlayback: StepPlayback; hasKeyboard?: boolean };

type TransportButtonsProps = TransportProps & { ButtonComponent: typeof Chip };

function TransportButtons({ stepPlayback, hasKeyboard = false, ButtonComponent }: TransportButtonsProps) {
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
    <>
      <ButtonComponent
        text="Sound"
        label={isPlaying ? "Pause sound" : "Play sound"}
        icon={isPlaying ? "pause" : "play"}
        onPress={toggleSequence}
      />
      {hasBacking && (
        <ButtonComponent
          text="Backing"
          label="Backing track"
          role="switch"
          aria-checked={!isBackingMuted}
          icon={isBackingMuted ? "volume-xmark" : "drum"}
          onPress={() => void updateSettings({ isBackingMuted: !isBackingMuted })}
        />
      )}
      {hasKeyboard && (
        <ButtonComponent
          text="Keys"
          role="switch"
          aria-checked={isKeyboardOn}
          icon="hand-pointer"
          isHighlighted={isKeyboardOn}
          onPress={() => setKeyboardOn(!isKeyboardOn)}
        />
      )}
    </>
  );
}

/** The transport as the last row of a step's content. */
export function TransportChips(props: TransportProps) {
  return (
    <View className="-mx-2 mt-auto flex-row flex-wrap justify-center gap-2">
      <TransportButtons ButtonComponent={Chip} {...props} />
    </View>
  );
}

/**
 * The transport beside a footer's only button, which saves a row on a short phone. `children` is that button, with the
 * `grow` class. It wraps to a row of its own where its label does not fit.
 */
export function TransportBar({ children, ...props }: TransportProps & { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap justify-center gap-1.5">
      <TransportButtons ButtonComponent={TransportTile} {...props} />
      {children}
    </View>
  );
}
