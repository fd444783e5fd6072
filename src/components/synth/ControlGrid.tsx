import { View } from "react-native";

import { getControlDefinition } from "@/domain/synth/controls";
import type { ValueRange } from "@/domain/synth/modulation";
import type { ControlId } from "@/domain/synth/patchParams";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";
import type { PatchStore } from "@/src/stores/patchStore";

import { Control } from "./Control";
import type { ControlSize } from "./controlProps";

type ControlGridProps = {
  store: PatchStore;
  controlIds: readonly ControlId[];
  /** Defaults to the largest size that suits the number of controls and the screen. */
  size?: ControlSize;
  highlightedControlId?: ControlId | null;
  hints?: Partial<Record<ControlId, ValueRange>>;
  optionValues?: Partial<Record<ControlId, readonly string[]>>;
  isDisabled?: boolean;
};

function getControlSize(controlCount: number, isCompactScreen: boolean): ControlSize {
  if (controlCount === 1) return isCompactScreen ? "medium" : "large";
  // Four small knobs would touch in one row of a narrow phone.
  if (controlCount === 4 && isCompactScreen) return "tiny";
  return controlCount <= 3 && !isCompactScreen ? "medium" : "small";
}

function getColumnCount(cellCount: number, size: ControlSize): number {
  if (size === "large") return 2;
  return cellCount === 4 || cellCount > 6 ? 4 : 3;
}

/** Lays out selectors at full width, then knobs and switches in centered rows. */
export function ControlGrid(props: ControlGridProps) {
  const { store, controlIds, highlightedControlId, hints, optionValues, isDisabled } = props;
  const isCompactScreen = useIsCompactScreen();
  const size = props.size ?? getControlSize(controlIds.length, isCompactScreen);

  const selectorIds = controlIds.filter((controlId) => getControlDefinition(controlId).kind === "choice");
  const cellIds = controlIds.filter((controlId) => !selectorIds.includes(controlId));
  const cellWidth = `${Math.floor(100 / getColumnCount(cellIds.length, size))}%` as const;

  const renderControl = (controlId: ControlId) => (
    <Control
      key={controlId}
      store={store}
      controlId={controlId}
      size={size}
      isHighlighted={controlId === highlightedControlId}
      isDisabled={isDisabled}
      hint={hints?.[controlId]}
      optionValues={optionValues?.[controlId]}
    />
  );

  return (
    <View className="gap-3">
      {selectorIds.map(renderControl)}
      {cellIds.length > 0 && (
        <View className="flex-row flex-wrap justify-center gap-y-3 py-1">
          {cellIds.map((controlId) => (
            <View key={controlId} style={{ width: cellWidth }}>
              {renderControl(controlId)}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
