import { View } from "react-native";

import { useAnnouncement } from "@/src/hooks/useAnnouncement";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { COLORS } from "./tokens";

export function ErrorMessage({ message }: { message: string }) {
  useAnnouncement(message);

  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name="circle-exclamation" size={14} color={COLORS.error} />
      </View>
      <Text role="alert" variant="smallBold" color={COLORS.error} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
