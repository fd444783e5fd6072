/** A finger that moves further is not tapping. */
const MAX_TAP_DISTANCE = 10;

/**
 * On a phone, `onPress` runs as the finger lifts. In a browser it waits for a `click`, which follows emulated mouse
 * and focus events. This replaces those events with one immediate click, except in a text field, which needs the focus.
 */
export function enablePressOnLift(): void {
  const startTouches = new Map<number, Touch>();

  addEventListener("touchstart", ({ changedTouches }) => {
    for (const touch of changedTouches) startTouches.set(touch.identifier, touch);
  });

  addEventListener("touchend", (event) => {
    const [touch] = event.changedTouches;
    const startTouch = touch && startTouches.get(touch.identifier);
    // A touch that has scrolled is not cancelable.
    if (!startTouch || !event.cancelable || touch.target instanceof HTMLInputElement) return;
    startTouches.delete(touch.identifier);
    if (Math.hypot(touch.clientX - startTouch.clientX, touch.clientY - startTouch.clientY) > MAX_TAP_DISTANCE)
      return;

    event.preventDefault();
    touch.target.dispatchEvent(new MouseEvent("click", { bubbles: true }));
  });
}
