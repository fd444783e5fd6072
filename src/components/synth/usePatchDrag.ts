import { useEffect, useMemo } from "react";
import {
  Gesture,
  type PanGestureChangeEventPayload,
  type PanGestureHandlerEventPayload,
} from "react-native-gesture-handler";

import type { PatchStore } from "@/src/stores/patchStore";

/** Less than the 8 to 10 points after which a scroll view scrolls, so the drag wins the gesture. */
const ACTIVATION_DISTANCE = 4;

export type DragHandlers = {
  testId: string;
  /** Runs when the finger touches down. */
  onBegin(event: PanGestureHandlerEventPayload): void;
  onChange(event: PanGestureHandlerEventPayload & PanGestureChangeEventPayload): void;
  onActiveChange(isActive: boolean): void;
  /** Runs when the touch ends, whether or not it became a drag. */
  onFinalize?(): void;
};

function createDrag(store: PatchStore, handlers: DragHandlers) {
  const { testId, onBegin, onChange, onActiveChange, onFinalize } = handlers;
  // Babel compiles gesture callbacks as worklets, which copy the variables that they capture. An object is shared.
  const state = { isActive: false };

  function startDrag() {
    state.isActive = true;
    store.getState().beginDrag();
    onActiveChange(true);
  }

  function finishDrag() {
    onFinalize?.();
    if (!state.isActive) return;
    state.isActive = false;
    store.getState().endDrag();
    onActiveChange(false);
  }

  // The engine is called from the JavaScript thread, so the callbacks run there.
  const gesture = Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .minDistance(ACTIVATION_DISTANCE)
    .onBegin(onBegin)
    .onStart(startDrag)
    .onChange(onChange)
    .onFinalize(finishDrag);
  return { gesture, finishDrag };
}

/** Returns a pan gesture that `store` counts as one drag. `handlers` must be memoized. */
export function usePatchDrag(store: PatchStore, handlers: DragHandlers) {
  const { gesture, finishDrag } = useMemo(() => createDrag(store, handlers), [store, handlers]);
  // A gesture that unmounts under the finger gets no final event.
  useEffect(() => finishDrag, [finishDrag]);
  return gesture;
}
