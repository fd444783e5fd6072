import { useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { createStore } from "zustand";

import type { ControlId } from "@/domain/synth/patchParams";
import type { PatchStore } from "@/src/stores/patchStore";

import { playHaptic } from "../../ui/haptics";
import { usePatchDrag, type DragHandlers } from "../usePatchDrag";
import { createKnobDrag } from "./knobDrag";

const DOUBLE_TAP_MAX_DELAY_MS = 300;

/** `fingerYStore` holds the finger's distance from the top of the dial, so that a move does not render the knob. */
export function useKnobGesture(store: PatchStore, controlId: ControlId, isDisabled: boolean) {
  const [isTouched, setIsTouched] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const [fingerYStore] = useState(() => createStore(() => 0));

  const dragHandlers = useMemo((): DragHandlers => {
    const drag = createKnobDrag(store, controlId);
    return {
      testId: `drag:${controlId}`,
      onActiveChange: setIsDragging,
      onBegin({ y }) {
        drag.readPosition();
        fingerYStore.setState(y);
        setIsTouched(true);
      },
      onChange({ changeY, translationX, y }) {
        drag.moveFinger(changeY, translationX);
        fingerYStore.setState(y);
      },
      onFinalize: () => setIsTouched(false),
    };
  }, [store, controlId, fingerYStore]);

  const dragGesture = usePatchDrag(store, dragHandlers).enabled(!isDisabled);
  const resetGesture = Gesture.Tap()
    .withTestId(`reset:${controlId}`)
    .enabled(!isDisabled && !isDragging)
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
    .onStart(() => {
      store.getState().resetControl(controlId);
      playHaptic("tick");
    });

  return { gesture: Gesture.Race(dragGesture, resetGesture), isTouched, fingerYStore };
}
