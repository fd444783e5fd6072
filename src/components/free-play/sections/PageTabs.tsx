import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { PatchStore } from "@/src/stores/patchStore";

import type { SectionPage } from "./sectionPages";
import { OptionButton } from "../../synth/OptionButton";
import { Text } from "../../ui/Text";
import { COLORS } from "../../ui/tokens";

/** Five effect names fit a 320-point screen up to this scale. */
const MAX_TITLE_SCALE = 1.15;

type PageTabsProps = {
  store: PatchStore;
  pages: readonly SectionPage[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
};

/** A dot marks each optional part that is in use. */
export function PageTabs({ store, pages, pageIndex, onPageChange }: PageTabsProps) {
  const usedPages = useStore(
    store,
    useShallow(({ patch }) => pages.filter((page) => page.isInUse?.(patch))),
  );

  return (
    <View role="tablist" aria-label="Pages" className="flex-row border-b border-darkBackground px-1">
      {pages.map((page, index) => {
        const isSelected = index === pageIndex;
        const isInUse = usedPages.includes(page);
        return (
          <OptionButton
            key={page.title}
            label={page.title}
            accessibilityHint={isInUse ? "In use" : undefined}
            role="tab"
            isSelected={isSelected}
            onSelect={() => onPageChange(index)}
            className="grow"
          >
            <View className="grow justify-center">
              <Text
                variant="smallBold"
                color={isSelected ? COLORS.white : COLORS.darkSecondaryText}
                maxFontSizeMultiplier={MAX_TITLE_SCALE}
              >
                {page.title}
              </Text>
              {isInUse && <View className="absolute -right-2 top-3 h-1.5 w-1.5 rounded-full bg-accent" />}
              {isSelected && <View className="absolute inset-x-0 bottom-0 h-[3px] rounded-t-full bg-white" />}
            </View>
          </OptionButton>
        );
      })}
    </View>
  );
}
