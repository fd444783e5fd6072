import { useState } from "react";
import { Pressable } from "react-native";
import { useStore } from "zustand";

import { getControlDefinition } from "@/domain/synth/controls";
import { formatControlValue } from "@/domain/synth/formatting";

import type { ControlProps } from "./controlProps";
import { useMaxLabelScale } from "./useMaxLabelScale";
import { Button } from "../ui/Button";
import { playHaptic } from "../ui/haptics";
import { Sheet } from "../ui/Sheet";
import { Text, type TextVariant } from "../ui/Text";
import { COLORS } from "../ui/tokens";

const LONG_PRESS_MS = 350;

const LAYOUT_CLASSES = {
  below: { container: "items-center self-stretch", text: "text-center" },
  beside: { container: "min-h-11 flex-1 justify-center", text: "" },
  inline: { container: "flex-row gap-2 self-start", text: "" },
};

type ValueTextProps = Pick<ControlProps, "store" | "controlId"> & { variant: TextVariant; color: string };

export function ValueText({ store, controlId, variant, color }: ValueTextProps) {
  const maxLabelScale = useMaxLabelScale();
  const valueText = useStore(store, ({ labelPatch }) => formatControlValue(labelPatch, controlId));

  return (
    <Text
      variant={variant}
      color={color}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={maxLabelScale}
    >
      {valueText}
    </Text>
  );
}

type ControlLabelProps = Pick<ControlProps, "store" | "controlId" | "size" | "label"> & {
  layout?: keyof typeof LAYOUT_CLASSES;
};

/**
 * Shows a control's label and value, and its description on a long press. Screen readers skip it, because the
 * control itself carries all three.
 */
export function ControlLabel({ store, controlId, size, label, layout = "below" }: ControlLabelProps) {
  const [isDescriptionOpen, setIsDescriptionOpen] = useState(false);
  const maxLabelScale = useMaxLabelScale();
  const definition = getControlDefinition(controlId);
  const isLarge = size === "large";

  function openDescription() {
    playHaptic("tick");
    setIsDescriptionOpen(true);
  }
  const closeDescription = () => setIsDescriptionOpen(false);

  return (
    <>
      <Pressable
        aria-hidden
        tabIndex={-1}
        hitSlop={layout === "inline" ? 13 : 4}
        delayLongPress={LONG_PRESS_MS}
        onLongPress={openDescription}
        className={`select-none active:opacity-70 ${LAYOUT_CLASSES[layout].container}`}
      >
        <Text
          variant={isLarge ? "bodyBold" : "smallBold"}
          color={COLORS.white}
          maxFontSizeMultiplier={maxLabelScale}
          className={LAYOUT_CLASSES[layout].text}
        >
          {label ?? definition.label}
        </Text>
        <ValueText
          store={store}
          controlId={controlId}
          variant={isLarge ? "body" : "small"}
          color={COLORS.white}
        />
      </Pressable>
      {isDescriptionOpen && (
        <Sheet title={definition.name} message={definition.description} onClose={closeDescription}>
          <Button label="Got it" onPress={closeDescription} />
        </Sheet>
      )}
    </>
  );
}
