import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { Touchable } from "@/src/components/ui/Touchable";

const ROUTE_NAMES = ["Terms", "Privacy"] as const;

export function LegalLinks({ color = COLORS.secondaryText }: { color?: string }) {
  const navigation = useNavigation();

  return (
    <View className="-my-2 flex-row justify-center">
      {ROUTE_NAMES.map((routeName) => (
        <Touchable
          key={routeName}
          role="link"
          label={routeName}
          onPress={() => navigation.navigate(routeName)}
          className="min-h-11 justify-center px-3"
        >
          <Text variant="small" color={color} className="underline">
            {routeName}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
