import { View } from "react-native";

import { Text } from "./Text";
import { COLORS } from "./tokens";

type SectionHeaderProps = { title: string; detail?: string; subtitle?: string };

export function SectionHeader({ title, detail, subtitle }: SectionHeaderProps) {
  return (
    <View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="heading" role="heading" className="shrink">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color={COLORS.secondaryText} isTabular className="shrink-0">
            {detail}
          </Text>
        )}
      </View>
      {subtitle !== undefined && (
        <Text variant="small" color={COLORS.secondaryText}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}
