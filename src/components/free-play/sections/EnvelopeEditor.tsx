import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useLayoutSize } from "@/src/hooks/useLayoutSize";
import type { PatchStore } from "@/src/stores/patchStore";

import { createEnvelopeDrag, getHandles, GRAPH_INSET, type TimedStage } from "./envelopeDrag";
import { PatchPath } from "../../synth/PatchPath";
import { EnvelopeGraph } from "../../synth/plots/EnvelopeGraph";
import type { EnvelopeId } from "../../synth/plots/envelopeLayout";
import { usePatchDrag, type DragHandlers } from "../../synth/usePatchDrag";
import { COLORS } from "../../ui/tokens";

const HANDLE_RADIUS = 6.5;
const HANDLE_STROKE = { stroke: COLORS.white, strokeWidth: 3 };

/** Draws each handle as two half circles. */
function buildHandlesPath(handles: { x: number; y: number }[]): string {
  const arc = `A${HANDLE_RADIUS} ${HANDLE_RADIUS} 0 0 1`;
  return handles
    .map(
      ({ x, y }) =>
        `M${x} ${y - HANDLE_RADIUS}${arc} ${x} ${y + HANDLE_RADIUS}${arc} ${x} ${y - HANDLE_RADIUS}`,
    )
    .join("");
}

/** An envelope whose three corners can be dragged. Screen readers set the same values with the knobs below it. */
export function EnvelopeEditor({ store, envelopeId }: { store: PatchStore; envelopeId: EnvelopeId }) {
  const [size, updateSize] = useLayoutSize();
  const [draggedStage, setDraggedStage] = useState<TimedStage | null>(null);

  const dragHandlers = useMemo((): DragHandlers => {
    const drag = createEnvelopeDrag(store, envelopeId, size);
    return {
      testId: `drag:${envelopeId}`,
      onBegin: ({ x, y }) => drag.selectNearestHandle(x, y),
      onChange: ({ translationX, translationY }) => drag.moveHandle(translationX, translationY),
      onActiveChange: (isActive) => setDraggedStage(isActive ? drag.getStage() : null),
    };
  }, [store, envelopeId, size]);
  const dragGesture = usePatchDrag(store, dragHandlers);

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="img"
        aria-label="Envelope shape"
        collapsable={false}
        onLayout={updateSize}
        className="flex-1"
      >
        {size.height > 0 && (
          <View style={StyleSheet.absoluteFill}>
            <EnvelopeGraph store={store} envelopeId={envelopeId} size={size} inset={GRAPH_INSET}>
              <PatchPath
                store={store}
                selectInput={(patch) => patch[envelopeId]}
                buildPath={(envelope) => buildHandlesPath(getHandles(envelope, size))}
                fill={COLORS.darkPanel}
                {...HANDLE_STROKE}
              />
              {draggedStage && (
                <PatchPath
                  store={store}
                  selectInput={(patch) => patch[envelopeId]}
                  buildPath={(envelope) =>
                    buildHandlesPath(getHandles(envelope, size).filter(({ stage }) => stage === draggedStage))
                  }
                  fill={COLORS.accent}
                  {...HANDLE_STROKE}
                />
              )}
            </EnvelopeGraph>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
