import { Rings } from "@/src/components/player/Rings";
import { getSoundIcon, getSoundStatusText } from "@/src/components/player/soundStatus";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { usePalette } from "@/src/components/ui/palette";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { Touchable } from "@/src/components/ui/Touchable";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";
import { useLayoutSize } from "@/src/hooks/useLayoutSize";

/** The height that the large icon needs with the text below it. Large text can leave the card less. */
const MIN_STACKED_HEIGHT = 170;

type HiddenSoundCardProps = { isPlaying: boolean; onPress: () => void };

/** Stands where the plot appears after the answer. */
export function HiddenSoundCard({ isPlaying, onPress }: HiddenSoundCardProps) {
  const palette = usePalette();
  const [{ height }, updateSize] = useLayoutSize();
  const isShort = useIsCompactScreen() || (height > 0 && height < MIN_STACKED_HEIGHT);

  return (
    <Touchable
      label={isPlaying ? "Pause the mystery sound" : "Play the mystery sound"}
      onPress={() => onPress()}
      onLayout={updateSize}
      className={`flex-1 items-center justify-center gap-3 rounded-card p-2 ${isShort ? "flex-row" : ""}`}
      style={{ backgroundColor: palette.shade }}
    >
      <Rings ringWidth={isShort ? 6 : 14}>
        <IconCircle icon={getSoundIcon(isPlaying)} size={isShort ? 40 : 64} backgroundColor={COLORS.white} />
      </Rings>
      <Text color={COLORS.white}>{getSoundStatusText(isPlaying)}</Text>
    </Touchable>
  );
}
