import { Gesture, type TouchData } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import type { Size } from "@/src/hooks/useLayoutSize";

import { findKeyPress, type KeyFrame } from "./keyLayout";
import type { NoteTracker } from "./NoteTracker";

/**
 * Follows every finger on the keyboard. React Native's own touches would be cancelled when a knob's drag activates,
 * and this gesture's are not. It never activates, so it cancels nothing else either.
 */
export function createKeyboardGesture(tracker: NoteTracker, keys: readonly KeyFrame[], size: Size) {
  function pressKeys(method: "startTouch" | "moveTouch", touches: TouchData[]) {
    for (const { id, x, y } of touches) {
      const press = findKeyPress(keys, x / size.width, y / size.height);
      if (press) tracker[method](id, press);
    }
  }

  function releaseKeys(method: "endTouch" | "cancelTouch", touches: TouchData[]) {
    for (const { id } of touches) tracker[method](id);
  }

  // The callbacks are worklets, because only a worklet can end a manual gesture.
  return Gesture.Manual()
    .withTestId("keyboard")
    .onTouchesDown((event) => scheduleOnRN(pressKeys, "startTouch", event.changedTouches))
    .onTouchesMove((event) => scheduleOnRN(pressKeys, "moveTouch", event.changedTouches))
    .onTouchesCancelled((event) => scheduleOnRN(releaseKeys, "cancelTouch", event.changedTouches))
    .onTouchesUp((event, stateManager) => {
      scheduleOnRN(releaseKeys, "endTouch", event.changedTouches);
      if (event.numberOfTouches === 0) stateManager.fail();
    });
}
