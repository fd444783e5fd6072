import { View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { getActPalette } from "@/src/components/ui/tokens";
import { COURSE } from "@/src/data/course/course";

export const PRO_PALETTE = getActPalette(7);

const BENEFITS = [
  `All ${COURSE.modules.length} modules in seven acts`,
  "Seven checkpoint patches to keep",
  "Unlimited hearts",
];

export function ProBenefits() {
  return (
    <View className="gap-1.5">
      {BENEFITS.map((benefit) => (
        <View key={benefit} className="flex-row items-center gap-3">
          <Icon name="check" color={PRO_PALETTE.base} />
          <Text className="flex-1">{benefit}</Text>
        </View>
      ))}
    </View>
  );
}
