import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";

import { Text } from "./Text";

type PageHeadingProps = {
  title: string;
  color?: string;
  /** The text below the title. */
  children: ReactNode;
};

export function PageHeading({ title, color, children }: PageHeadingProps) {
  return (
    <View className="gap-2">
      <Text variant={useIsCompactScreen() ? "heading" : "title"} role="heading" color={color}>
        {title}
      </Text>
      <Text color={color}>{children}</Text>
    </View>
  );
}
