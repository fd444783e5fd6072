import { TextInput, View } from "react-native";

import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { COLORS, FONTS, MAX_FONT_SCALE, TEXT_STYLES } from "../ui/tokens";

const INPUT_STYLE = { fontFamily: FONTS.medium, fontSize: TEXT_STYLES.body.fontSize, color: COLORS.text };

export function SearchField({ query, onChange }: { query: string; onChange: (query: string) => void }) {
  return (
    <View className="flex-row items-center gap-2 rounded-full bg-surface pl-4">
      <Icon name="magnifying-glass" size={15} color={COLORS.secondaryText} />
      <TextInput
        role="searchbox"
        aria-label="Search patches"
        placeholder="Search"
        placeholderTextColor={COLORS.secondaryText}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="min-h-11 min-w-0 flex-1 outline-none"
        style={INPUT_STYLE}
      />
      {query !== "" && (
        <IconButton
          icon="circle-xmark"
          iconSize={16}
          color={COLORS.muted}
          label="Clear search"
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}
