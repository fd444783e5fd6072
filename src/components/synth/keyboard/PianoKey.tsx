import { memo } from "react";
import { View } from "react-native";

import {
  BLACK_KEY_HEIGHT,
  getOctaveNumber,
  getSpokenNoteName,
  OCTAVE_SEMITONES,
  type KeyFrame,
} from "./keyLayout";
import { usePalette } from "../../ui/palette";
import { Text } from "../../ui/Text";
import { COLORS } from "../../ui/tokens";

const ACCESSIBILITY_ACTIONS = [{ name: "activate", label: "Play" }];

type PianoKeyProps = KeyFrame & {
  isSounding: boolean;
  /** Runs when a screen reader activates the key. The keyboard handles touches. */
  onActivate: (noteNumber: number) => void;
};

export const PianoKey = memo(function PianoKey(props: PianoKeyProps) {
  const { noteNumber, isBlack, left, width, isSounding, onActivate } = props;
  const palette = usePalette();
  const restingColor = isBlack ? palette.shade : COLORS.white;
  const activateKey = () => onActivate(noteNumber);

  return (
    <View
      accessible
      role="button"
      aria-label={getSpokenNoteName(noteNumber)}
      tabIndex={0}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={activateKey}
      onAccessibilityTap={activateKey}
      className={
        isBlack
          ? "absolute top-0 z-10 rounded-b-[10px] border-x-2 border-b-2"
          : "absolute top-0 items-center justify-end rounded-b-[10px] rounded-t-md border-x pb-1"
      }
      style={{
        left: `${left * 100}%`,
        width: `${width * 100}%`,
        height: `${(isBlack ? BLACK_KEY_HEIGHT : 1) * 100}%`,
        borderColor: palette.base,
        backgroundColor: isSounding ? COLORS.accent : restingColor,
      }}
    >
      {noteNumber % OCTAVE_SEMITONES === 0 && (
        <Text variant="smallBold" color={isSounding ? COLORS.text : COLORS.secondaryText} aria-hidden>
          C{getOctaveNumber(noteNumber)}
        </Text>
      )}
    </View>
  );
});
