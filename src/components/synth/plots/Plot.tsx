import { useMemo, type ReactNode } from "react";
import { View } from "react-native";

import type { PlotKind } from "@/domain/course/steps";
import type { ControlId, PatchParams } from "@/domain/synth/patchParams";
import { createPatchStore, type PatchStore } from "@/src/stores/patchStore";

import { PlotArea } from "./PlotArea";
import { PLOT_LABELS, PlotContent } from "./PlotContent";
import { usePalette } from "../../ui/palette";
import { Text } from "../../ui/Text";

const MIN_HEIGHT = 72;
/** A lower panel has no room for the frequency axis. */
const MIN_HEIGHT_WITH_AXIS = 110;
const FREQUENCY_AXIS_LABELS = ["Low", "Mid", "High"];

type PlotProps = {
  kind: PlotKind;
  /** Selects the oscillator that a `wave` plot shows. */
  controlId?: ControlId;
  /** Without it, the plot takes the free height of its column. */
  height?: number;
};

function PlotPanel({ kind, height, children }: PlotProps & { children: ReactNode }) {
  const palette = usePalette();
  const hasAxis = (kind === "filter" || kind === "spectrum") && (height ?? Infinity) >= MIN_HEIGHT_WITH_AXIS;
  const sizeStyle = height === undefined ? { flex: 1, minHeight: MIN_HEIGHT } : { height };

  return (
    <View className="gap-1 rounded-card px-4 py-3" style={[{ backgroundColor: palette.shade }, sizeStyle]}>
      {children}
      {hasAxis && (
        <View aria-hidden className="flex-row justify-between">
          {FREQUENCY_AXIS_LABELS.map((label) => (
            <Text key={label} variant="small" color={palette.tint}>
              {label}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

type StorePlotProps = PlotProps & { store: PatchStore };

/** A `StorePlot` without its panel. */
export function StorePlotArea({ store, kind, controlId }: Omit<StorePlotProps, "height">) {
  return (
    <PlotArea label={PLOT_LABELS[kind]}>
      {(size) => <PlotContent kind={kind} controlId={controlId} store={store} size={size} />}
    </PlotArea>
  );
}

/** A plot that follows the patch in `store`. */
export function StorePlot({ height, ...props }: StorePlotProps) {
  return (
    <PlotPanel kind={props.kind} height={height}>
      <StorePlotArea {...props} />
    </PlotPanel>
  );
}

/** A plot of a patch that nothing edits. */
export function Plot({ patch, ...props }: PlotProps & { patch: PatchParams }) {
  const store = useMemo(() => createPatchStore(patch, () => {}), [patch]);
  return <StorePlot store={store} {...props} />;
}
