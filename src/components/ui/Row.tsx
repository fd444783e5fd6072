import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { COLORS } from "./tokens";
import { Touchable } from "./Touchable";

type RowProps = {
  title: string;
  subtitle?: string;
  titleColor?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be tapped. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to the title and the subtitle. */
  label?: string;
};

const ROW_CLASSES = "min-h-16 flex-row items-center gap-3 py-3";

export function Row({ title, subtitle, titleColor, leading, trailing, onPress, label }: RowProps) {
  const chevron = onPress && <Icon name="chevron-right" size={14} color={COLORS.muted} />;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="bodyBold" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color={COLORS.secondaryText}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable
      label={label ?? (subtitle ? `${title}, ${subtitle}` : title)}
      onPress={() => onPress()}
      className={ROW_CLASSES}
    >
      {content}
    </Touchable>
  );
}
