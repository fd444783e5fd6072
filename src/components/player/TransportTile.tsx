import type { ComponentProps } from "react";

import { useMaxLabelScale } from "@/src/components/synth/useMaxLabelScale";
import type { Chip } from "@/src/components/ui/Chip";
import { Icon } from "@/src/components/ui/Icon";
import { usePalette } from "@/src/components/ui/palette";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { Touchable } from "@/src/components/ui/Touchable";

/** A `Chip` with its icon above its text. Three fit beside a `Button` on the narrowest phone. */
export function TransportTile({
  text,
  label = text,
  icon,
  isHighlighted = false,
  ...props
}: ComponentProps<typeof Chip>) {
  const palette = usePalette();
  const maxLabelScale = useMaxLabelScale();
  const contentColor = isHighlighted ? COLORS.text : COLORS.white;

  return (
    <Touchable
      label={label}
      className="min-h-14 min-w-12 items-center justify-center gap-0.5 rounded-2xl px-1.5 pt-0.5"
      style={{ backgroundColor: isHighlighted ? COLORS.accent : palette.shade }}
      {...props}
    >
      {icon && <Icon name={icon} size={15} color={contentColor} />}
      <Text variant="smallBold" color={contentColor} maxFontSizeMultiplier={maxLabelScale}>
        {text}
      </Text>
    </Touchable>
  );
}
