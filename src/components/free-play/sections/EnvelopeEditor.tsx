import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { Circle } from "react-native-svg";

import { useLayoutSize } from "@/src/hooks/useLayoutSize";
import type { PatchStore } from "@/src/stores/patchStore";

import {
  createEnvelopeDrag,
  getHandles,
  GRAPH_INSET,
  type EnvelopeId,
  type TimedStage,
} from "./envelopeDrag";
import { EnvelopeGraph } from "../../synth/plots/EnvelopeGraph";
import { PatchSubscriber } from "../../synth/plots/Plot";
import { usePatchDrag, type DragHandlers } from "../../synth/usePatchDrag";
import { COLORS } from "../../ui/tokens";

const HANDLE_RADIUS = 6.5;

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
            <PatchSubscriber store={store}>
              {(patch) => (
                <EnvelopeGraph envelope={patch[envelopeId]} size={size} inset={GRAPH_INSET}>
                  {getHandles(patch[envelopeId], size).map(({ stage, x, y }) => (
                    <Circle
                      key={stage}
                      cx={x}
                      cy={y}
                      r={HANDLE_RADIUS}
                      fill={stage === draggedStage ? COLORS.accent : COLORS.darkPanel}
                      stroke={COLORS.white}
                      strokeWidth={3}
                    />
                  ))}
                </EnvelopeGraph>
              )}
            </PatchSubscriber>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
