import { View } from "react-native";

import { usePalette } from "@/src/components/ui/palette";
import { TAB_LIST_PROPS } from "@/src/components/ui/tabListProps";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";

import { OptionButton } from "./OptionButton";

/** Five effect names fit a 320-point screen up to this scale. */
const MAX_TITLE_SCALE = 1.15;

type UnderlineTabsProps<Page> = {
  pages: readonly Page[];
  selectedPage: Page | undefined;
  /** These pages get a dot, which `markHint` explains to a screen reader. */
  markedPages: readonly Page[];
  markHint: string;
  onChange: (page: Page) => void;
  className?: string;
};

/** The second level of tabs: the pages of one synth section. */
export function UnderlineTabs<Page extends { title: string }>({
  pages,
  selectedPage,
  markedPages,
  markHint,
  onChange,
  className = "",
}: UnderlineTabsProps<Page>) {
  const palette = usePalette();

  return (
    <View {...TAB_LIST_PROPS} aria-label="Pages" className={`flex-row px-1 ${className}`}>
      {pages.map((page) => {
        const isSelected = page === selectedPage;
        const isMarked = markedPages.includes(page);
        return (
          <OptionButton
            key={page.title}
            label={page.title}
            accessibilityHint={isMarked ? markHint : undefined}
            role="tab"
            isSelected={isSelected}
            onSelect={() => onChange(page)}
            className="grow"
          >
            <View className="grow justify-center">
              <Text
                variant="smallBold"
                color={isSelected ? COLORS.white : palette.tint}
                maxFontSizeMultiplier={MAX_TITLE_SCALE}
              >
                {page.title}
              </Text>
              {isMarked && (
                <View className="absolute top-1.5 h-1.5 w-1.5 self-center rounded-full bg-accent" />
              )}
              {isSelected && <View className="absolute inset-x-0 bottom-0 h-[3px] rounded-t-full bg-white" />}
            </View>
          </OptionButton>
        );
      })}
    </View>
  );
}
