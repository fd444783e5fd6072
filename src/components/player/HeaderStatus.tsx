import { View } from "react-native";

import { Icon, type IconName } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";

type HeaderStatusProps = { text: string; icon?: IconName };

export function HeaderStatus({ text, icon }: HeaderStatusProps) {
  return (
    <View className="min-w-12 flex-row items-center justify-end gap-1.5 pl-3">
      {icon && <Icon name={icon} size={17} color={COLORS.white} />}
      <Text variant="bodyBold" color={COLORS.white} isTabular>
        {text}
      </Text>
    </View>
  );
}
