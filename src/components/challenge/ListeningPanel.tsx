import { View } from "react-native";

import { Rings } from "@/src/components/player/Rings";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { usePalette } from "@/src/components/ui/palette";
import { Text, type TextVariant } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { useScaledScreenSize } from "@/src/hooks/useScaledScreenSize";

type ListeningPanelProps = { text: string; variant?: TextVariant };

/** Replaces the plot while a hidden sound plays, because a live plot would show the answer. */
export function ListeningPanel({ text, variant }: ListeningPanelProps) {
  const palette = usePalette();
  const isLarge = useScaledScreenSize() === "large";

  return (
    <View
      className={`grow items-center justify-center gap-4 rounded-card px-4 py-2 ${isLarge ? "" : "flex-row"}`}
      style={{ backgroundColor: palette.shade }}
    >
      <Rings ringWidth={isLarge ? 14 : 7}>
        <IconCircle icon="ear-listen" size={isLarge ? 64 : 40} backgroundColor={COLORS.white} />
      </Rings>
      <Text variant={variant} color={COLORS.white} className={isLarge ? "text-center" : "max-w-64 shrink"}>
        {text}
      </Text>
    </View>
  );
}
