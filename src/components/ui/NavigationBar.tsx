import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "./IconButton";

type NavigationBarProps = {
  action?: "back" | "close";
  color?: string;
  /** Fills the bar after its button. */
  children?: ReactNode;
};

/** Its button goes back, as Android's does. A screen that asks first intercepts both with `usePreventRemove`. */
export function NavigationBar({ action = "back", color, children }: NavigationBarProps) {
  const navigation = useNavigation();
  const isBack = action === "back";

  return (
    <View className="-ml-3 flex-row items-center justify-between gap-2">
      <IconButton
        icon={isBack ? "arrow-left" : "xmark"}
        label={isBack ? "Back" : "Close"}
        color={color}
        onPress={navigation.goBack}
      />
      {children}
    </View>
  );
}
