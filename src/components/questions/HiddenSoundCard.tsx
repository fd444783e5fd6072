import { Rings } from "@/src/components/player/Rings";
import { getSoundIcon, getSoundStatusText } from "@/src/components/player/soundStatus";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { usePalette } from "@/src/components/ui/palette";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { Touchable } from "@/src/components/ui/Touchable";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";

type HiddenSoundCardProps = { isPlaying: boolean; onPress: () => void };

/** Stands where the plot appears after the answer. */
export function HiddenSoundCard({ isPlaying, onPress }: HiddenSoundCardProps) {
  const palette = usePalette();
  const isCompactScreen = useIsCompactScreen();

  return (
    <Touchable
      label="Play the mystery sound"
      onPress={() => onPress()}
      className={`grow items-center justify-center gap-3 rounded-card p-2 ${isCompactScreen ? "flex-row" : ""}`}
      style={{ backgroundColor: palette.shade }}
    >
      <Rings ringWidth={isCompactScreen ? 6 : 14}>
        <IconCircle
          icon={getSoundIcon(isPlaying)}
          size={isCompactScreen ? 40 : 64}
          backgroundColor={COLORS.white}
        />
      </Rings>
      <Text color={COLORS.white}>{getSoundStatusText(isPlaying)}</Text>
    </Touchable>
  );
}
