import { View } from "react-native";

import { usePalette } from "@/src/components/ui/palette";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";

/** Replaces `StepHeading` where the controls need its height. */
export function OneLineHeading({ title, overline }: { title: string; overline: string }) {
  const palette = usePalette();
  useAnnouncement(title);

  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pb-1">
      <Text variant="subheading" role="heading" color={COLORS.white}>
        {title}
      </Text>
      <Text variant="overline" color={palette.tint}>
        {overline}
      </Text>
    </View>
  );
}
