import { View } from "react-native";

import { usePalette } from "@/src/components/ui/palette";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";

type OneLineHeadingProps = { title: string; overline: string; caption?: string };

/** Replaces `StepHeading` where the controls need its height. */
export function OneLineHeading({ title, overline, caption }: OneLineHeadingProps) {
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
      {caption !== undefined && (
        <Text variant="small" color={COLORS.white} className="w-full pt-1">
          {caption}
        </Text>
      )}
    </View>
  );
}
