import { ScrollView, View } from "react-native";

import type { ChoiceOption } from "@/domain/synth/controlDefinition";

import { OptionButton } from "./OptionButton";
import { SelectionPill } from "./Segments";
import { useMaxLabelScale } from "./useMaxLabelScale";
import type { Drawing } from "../ui/line-art/drawing";
import { LineArt } from "../ui/line-art/LineArt";
import { usePalette } from "../ui/palette";
import { Text } from "../ui/Text";
import { COLORS } from "../ui/tokens";

const MAX_OPTIONS_IN_ONE_ROW = 5;

const LAYOUTS = {
  /** One row of glyphs without names. It scrolls where 44-point options do not fit. */
  strip: { glyphWidth: 26, glyphHeight: 20, padding: "" },
  grid: { glyphWidth: 34, glyphHeight: 20, padding: "pb-1.5 pt-2.5" },
  largeGrid: { glyphWidth: 44, glyphHeight: 32, padding: "pb-3 pt-4" },
};

type WaveSelectorProps = {
  label: string;
  options: readonly (ChoiceOption & { glyph: Drawing })[];
  value: string;
  onChange: (value: string) => void;
  layout: keyof typeof LAYOUTS;
  accessibilityHint?: string;
  isDisabled?: boolean;
};

export function WaveSelector({ label, options, value, onChange, layout, ...optionProps }: WaveSelectorProps) {
  const palette = usePalette();
  const maxLabelScale = useMaxLabelScale();
  const { glyphWidth, glyphHeight, padding } = LAYOUTS[layout];
  const isStrip = layout === "strip";
  const isWrapped = !isStrip && options.length > MAX_OPTIONS_IN_ONE_ROW;

  const buttons = options.map((option) => {
    const isSelected = option.value === value;
    const color = isSelected ? COLORS.text : COLORS.white;
    return (
      <OptionButton
        key={option.value}
        label={option.label}
        role="radio"
        isSelected={isSelected}
        onSelect={() => onChange(option.value)}
        className={`gap-0.5 ${padding} ${isWrapped ? "w-1/4" : "min-w-11 flex-1"}`}
        {...optionProps}
      >
        {isSelected && <SelectionPill />}
        <LineArt
          drawing={option.glyph}
          width={glyphWidth}
          height={glyphHeight}
          color={color}
          strokeWidth={1.7}
          isFixedSize
        />
        {!isStrip && (
          <Text
            variant="smallBold"
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxLabelScale}
          >
            {option.label}
          </Text>
        )}
      </OptionButton>
    );
  });

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="overflow-hidden rounded-2xl"
      style={{ backgroundColor: palette.shade }}
    >
      {isStrip ? (
        <ScrollView
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="grow"
        >
          {buttons}
        </ScrollView>
      ) : (
        <View className="flex-row flex-wrap justify-center">{buttons}</View>
      )}
    </View>
  );
}
