import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";
import type { Drawing } from "./line-art/drawing";
import { LineArt } from "./line-art/LineArt";
import { Text } from "./Text";
import { COLORS } from "./tokens";

type EmptyStateProps = {
  drawing: Drawing;
  color?: string;
  title: string;
  message?: string;
  children?: ReactNode;
};

export function EmptyState({ drawing, color = COLORS.brand, title, message, children }: EmptyStateProps) {
  return (
    <Card className="gap-4 py-7">
      <View className="w-56 self-center">
        <LineArt drawing={drawing} width={224} height={72} color={color} />
      </View>
      <View className="gap-1">
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color={COLORS.secondaryText} className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}
