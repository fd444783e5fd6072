import { View } from "react-native";

import { Icon, type IconName } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { COLORS } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";

export type MenuItem = { label: string; icon: IconName; isDestructive?: boolean; onPress: () => void };

export function MenuList({ items }: { items: readonly MenuItem[] }) {
  return (
    <View className="rounded-card bg-background px-4">
      {items.map(({ label, icon, isDestructive, onPress }, itemIndex) => (
        <Touchable
          key={label}
          label={label}
          onPress={() => onPress()}
          className={`min-h-14 flex-row items-center gap-3 border-divider ${itemIndex > 0 ? "border-t" : ""}`}
        >
          <View className="w-7 items-center">
            <Icon name={icon} size={18} color={isDestructive ? COLORS.error : COLORS.brand} />
          </View>
          <Text variant="bodyBold" color={isDestructive ? COLORS.error : COLORS.text}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
