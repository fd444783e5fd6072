import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { COLORS, MAX_FONT_SCALE, TEXT_STYLES } from "./tokens";

export type TextVariant = keyof typeof TEXT_STYLES;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: string;
  /** Gives digits equal widths, so that a changing number does not shift. */
  isTabular?: boolean;
};

export function Text({ variant = "body", color = COLORS.text, isTabular, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color }, isTabular && { fontVariant: ["tabular-nums"] }, style]}
      {...props}
    />
  );
}
