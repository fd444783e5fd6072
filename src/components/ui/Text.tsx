import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import { COLORS, MAX_FONT_SCALE, TEXT_STYLES } from "./tokens";

export type TextVariant = keyof typeof TEXT_STYLES;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: string;
  /** Gives digits equal widths, so that a changing number does not shift. */
  isTabular?: boolean;
};

/** Both typefaces' own line height, as a multiple of the font size. */
const NATURAL_LINE_HEIGHT = 1.2;

/**
 * iOS shrinks text until it fits its frame. A fixed line height never fits a frame that was rounded down, and the
 * text ends at 4 points. So padding replaces it.
 */
function getShrinkableStyle(variant: TextVariant): TextStyle {
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const leading = Math.max(0, lineHeight - NATURAL_LINE_HEIGHT * fontSize);
  return { lineHeight: undefined, paddingVertical: leading / 2 };
}

export function Text({ variant = "body", color = COLORS.text, isTabular, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color },
        isTabular && styles.tabular,
        props.adjustsFontSizeToFit && Platform.OS === "ios" && getShrinkableStyle(variant),
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, tabular: { fontVariant: ["tabular-nums"] } });
