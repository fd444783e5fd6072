import { View } from "react-native";
import { CodeField, type RenderCellOptions } from "react-native-confirmation-code-field";

import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from "@/domain/account/credentials";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";

const ROW_STYLE = { gap: 6 };
/** The text input lies over the cells, which draw its digits. */
const INPUT_STYLE = { color: "transparent" };

/** Digits that are typed or pasted after a complete code start a new one. */
function extractCode(text: string, previousCode: string): string {
  const digits = normalizeSignInCode(text).replace(/\D/g, "");
  const isAppended = digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(previousCode);
  return (isAppended ? digits.slice(previousCode.length) : digits).slice(0, SIGN_IN_CODE_LENGTH);
}

type CodeInputProps = { code: string; isInvalid: boolean; onChange: (code: string) => void };

export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  function renderCell({ index, symbol, isFocused }: RenderCellOptions) {
    const validBorderColor = isFocused ? COLORS.brand : COLORS.divider;
    return (
      <View
        key={index}
        aria-hidden
        className="min-h-16 flex-1 items-center justify-center rounded-2xl border-2 bg-surface"
        style={{ borderColor: isInvalid ? COLORS.error : validBorderColor }}
      >
        {isFocused ? (
          <View className="h-7 w-0.5 rounded-full bg-brand" />
        ) : (
          <Text variant="title">{symbol}</Text>
        )}
      </View>
    );
  }

  return (
    <CodeField
      aria-label="Sign-in code"
      value={code}
      onChangeText={(text) => onChange(extractCode(text, code))}
      cellCount={SIGN_IN_CODE_LENGTH}
      // The default limit would cut the last digit from a pasted "123 456".
      maxLength={undefined}
      // Without a caret, a long press offers no Paste. The input is transparent, so the caret does not show.
      caretHidden={false}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      autoFocus
      rootStyle={ROW_STYLE}
      textInputStyle={INPUT_STYLE}
      renderCell={renderCell}
    />
  );
}
