import { View } from "react-native";

import { OptionButton, type OptionRole } from "./OptionButton";
import { useMaxLabelScale } from "./useMaxLabelScale";
import { Icon, type IconName } from "../ui/Icon";
import { usePalette } from "../ui/palette";
import { TAB_LIST_PROPS } from "../ui/tabListProps";
import { Text } from "../ui/Text";
import { COLORS } from "../ui/tokens";

export type SegmentOption<Value> = {
  value: Value;
  label: string;
  icon?: IconName;
  /** Draws attention to the option. */
  hasDot?: boolean;
};

type SegmentsProps<Value> = {
  /** The name of the whole group, for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  /** Also runs for the option that is already selected. */
  onChange: (value: Value) => void;
  role?: OptionRole;
  accessibilityHint?: string;
  isDisabled?: boolean;
  /** For a light background. The default suits an act's color and the dark background. */
  isLight?: boolean;
};

/** The white background of the selected option. */
export function SelectionPill() {
  return <View className="absolute inset-1 rounded-xl bg-white" />;
}

type SegmentProps<Value> = Omit<SegmentsProps<Value>, "label" | "options" | "value"> & {
  option: SegmentOption<Value>;
  role: OptionRole;
  isSelected: boolean;
  isEqualWidth: boolean;
};

function Segment<Value>({
  option,
  isSelected,
  isEqualWidth,
  onChange,
  role,
  accessibilityHint,
  isDisabled,
  isLight,
}: SegmentProps<Value>) {
  const palette = usePalette();
  const maxLabelScale = useMaxLabelScale();
  const contentColor = isSelected || isLight ? COLORS.text : COLORS.white;

  return (
    <OptionButton
      label={option.label}
      role={role}
      isSelected={isSelected}
      isDisabled={isDisabled}
      accessibilityHint={accessibilityHint}
      onSelect={() => onChange(option.value)}
      className={`flex-row gap-1.5 px-2 ${isEqualWidth ? "flex-1" : "min-w-11 shrink grow"}`}
    >
      {isSelected && <SelectionPill />}
      {option.icon && <Icon name={option.icon} size={14} color={contentColor} />}
      <Text
        variant="bodyBold"
        color={contentColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxLabelScale}
        className="shrink"
      >
        {option.label}
      </Text>
      {option.hasDot && (
        <View
          className="absolute right-2 top-2 h-1.5 w-1.5 rounded-full"
          style={{ backgroundColor: isSelected ? palette.base : COLORS.accent }}
        />
      )}
    </OptionButton>
  );
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  role = "radio",
  ...segmentProps
}: SegmentsProps<Value>) {
  const palette = usePalette();

  return (
    <View
      {...(role === "tab" ? TAB_LIST_PROPS : { role: "radiogroup" })}
      aria-label={label}
      className="flex-row rounded-2xl"
      style={{ backgroundColor: segmentProps.isLight ? COLORS.divider : palette.shade }}
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          role={role}
          isSelected={option.value === value}
          isEqualWidth={options.length <= 3}
          {...segmentProps}
        />
      ))}
    </View>
  );
}
