import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };
const WHITE_KEY_WIDTH = 40;
const KEYBOARD_HEIGHT = 100;
const WHITE_KEY_NAMES = "CDEFGAB";

/** `fireGestureHandler` always completes a gesture and has no touch events, so these helpers emit the events. */
async function emitGestureEvent(testId: string, event: object) {
  const { handlerTag } = getByGestureTestId(testId);
  const eventName = "oldState" in event ? "onGestureHandlerStateChange" : "onGestureHandlerEvent";
  await act(async () => {
    DeviceEventEmitter.emit(eventName, { handlerTag, ...event });
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** `targetId` is a knob's control id or an envelope's id. Each `moveBy` offset is from `start`. */
export async function startDrag(targetId: string, start = { x: 0, y: 0 }) {
  const emitEvent = (event: object) =>
    emitGestureEvent(`drag:${targetId}`, { ...start, translationX: 0, translationY: 0, ...event });
  await emitEvent({ oldState: State.UNDETERMINED, state: State.BEGAN });
  await emitEvent({ oldState: State.BEGAN, state: State.ACTIVE });
  return {
    moveBy: ({ x = 0, y = 0 }) => emitEvent({ state: State.ACTIVE, translationX: x, translationY: y }),
    release: () => emitEvent({ oldState: State.ACTIVE, state: State.END }),
  };
}

/** A touch that never moves far enough to start a drag. */
export async function touchKnob(controlId: string) {
  const emitEvent = (event: object) => emitGestureEvent(`drag:${controlId}`, { x: 0, y: 0, ...event });
  await emitEvent({ oldState: State.UNDETERMINED, state: State.BEGAN });
  return { release: () => emitEvent({ oldState: State.BEGAN, state: State.FAILED }) };
}

export async function dragControl(
  targetId: string,
  offset: { x?: number; y?: number },
  start?: { x: number; y: number },
) {
  const drag = await startDrag(targetId, start);
  await drag.moveBy(offset);
  await drag.release();
}

export function getKnob(name: string) {
  return screen.getByRole("adjustable", { name });
}

export async function runAccessibilityAction(element: ReturnType<typeof getKnob>, actionName: string) {
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Jest has no layout engine, and plots and the keyboard wait for their size. */
export async function setLayoutSize(label: string, width: number, height: number) {
  fireEvent(screen.getByLabelText(label), "layout", { nativeEvent: { layout: { width, height } } });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** `keyName` is the letter of a white key, and `depth` runs from 0 at its back to 1 at its front edge. */
export async function touchKey(
  phase: keyof typeof TOUCH_EVENT_TYPES,
  keyName: string,
  { touchId = 0, depth = 0.8 } = {},
) {
  await setLayoutSize("Keyboard", 8 * WHITE_KEY_WIDTH, KEYBOARD_HEIGHT);
  const x = (WHITE_KEY_NAMES.indexOf(keyName) + 0.5) * WHITE_KEY_WIDTH;
  await emitGestureEvent("keyboard", {
    eventType: TOUCH_EVENT_TYPES[phase],
    changedTouches: [{ id: touchId, x, y: depth * KEYBOARD_HEIGHT }],
  });
}
