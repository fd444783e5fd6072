import { View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";

export function HeaderStatus({ text }: { text: string }) {
  return (
    <View className="min-w-12 flex-row items-center justify-end pl-3">
      <Text variant="bodyBold" color={COLORS.white} isTabular>
        {text}
      </Text>
    </View>
  );
}
