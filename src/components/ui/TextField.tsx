import type { Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { ErrorMessage } from "./ErrorMessage";
import { Text } from "./Text";
import { COLORS, FONTS, MAX_FONT_SCALE } from "./tokens";

type TextFieldProps = TextInputProps & { label: string; errorMessage?: string; ref?: Ref<TextInput> };

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps) {
  return (
    <View className="gap-2">
      <Text variant="smallBold" color={COLORS.secondaryText} aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={COLORS.secondaryText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={`min-h-14 rounded-2xl border-2 bg-surface px-4 outline-none ${errorMessage ? "border-error focus:border-error" : "border-divider focus:border-brand"}`}
        style={{ fontFamily: FONTS.medium, fontSize: 18, color: COLORS.text }}
        {...inputProps}
      />
      {errorMessage !== undefined && <ErrorMessage message={errorMessage} />}
    </View>
  );
}
