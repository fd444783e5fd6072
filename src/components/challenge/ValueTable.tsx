import { View } from "react-native";

import { getControlDefinition } from "@/domain/synth/controls";
import { formatControlValue } from "@/domain/synth/formatting";
import type { ControlId, PatchParams } from "@/domain/synth/patchParams";
import { usePalette } from "@/src/components/ui/palette";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";

const VALUE_COLUMN_CLASSES = "w-[27%] text-right";

type ValueTableProps = { controlIds: ControlId[]; targetPatch: PatchParams; attemptPatch: PatchParams };

function ValueRow({ name, targetText, attemptText }: Record<"name" | "targetText" | "attemptText", string>) {
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}: target ${targetText}, yours ${attemptText}`}
      className="flex-row items-center border-t border-white/10 py-2"
    >
      <Text color={COLORS.white} className="flex-1">
        {name}
      </Text>
      <Text color={COLORS.white} isTabular className={VALUE_COLUMN_CLASSES}>
        {targetText}
      </Text>
      <Text variant="bodyBold" color={COLORS.accent} isTabular className={VALUE_COLUMN_CLASSES}>
        {attemptText}
      </Text>
    </View>
  );
}

export function ValueTable({ controlIds, targetPatch, attemptPatch }: ValueTableProps) {
  const palette = usePalette();

  return (
    <View className="rounded-card px-4 pb-1 pt-3" style={{ backgroundColor: palette.shade }}>
      <View aria-hidden className="flex-row justify-end pb-2">
        {["Target", "Yours"].map((heading) => (
          <Text key={heading} variant="overline" color={palette.tint} className={VALUE_COLUMN_CLASSES}>
            {heading}
          </Text>
        ))}
      </View>
      <View role="list">
        {controlIds.map((controlId) => (
          <ValueRow
            key={controlId}
            name={getControlDefinition(controlId).name}
            targetText={formatControlValue(targetPatch, controlId)}
            attemptText={formatControlValue(attemptPatch, controlId)}
          />
        ))}
      </View>
    </View>
  );
}
