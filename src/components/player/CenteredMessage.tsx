import { View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { useScaledScreenSize } from "@/src/hooks/useScaledScreenSize";

export function CenteredMessage({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-1 pb-1">
      <Text
        variant={useScaledScreenSize() === "compact" ? "title" : "display"}
        role="heading"
        color={COLORS.white}
        className="text-center"
      >
        {title}
      </Text>
      <Text color={COLORS.white} className="text-center">
        {message}
      </Text>
    </View>
  );
}
