const HOVER_EVENT_TYPES = ["pointerover", "pointerenter", "pointerout", "pointerleave"] as const;
/** Gesture Handler sets this style on the view of a drag or of the keyboard. */
const GESTURE_VIEW_SELECTOR = '[style*="touch-action: none"]';

/**
 * Stops the events of a finger that only a browser sends: hover, and `touchmove` in a gesture's view, whose moves
 * Gesture Handler already gets as pointer events.
 */
export function enableTouchEventFilter(): void {
  function stopTouchHover(event: PointerEvent) {
    if (event.pointerType === "touch") event.stopPropagation();
  }

  function stopGestureMove(event: TouchEvent) {
    if (event.target instanceof Element && event.target.closest(GESTURE_VIEW_SELECTOR))
      event.stopPropagation();
  }

  for (const type of HOVER_EVENT_TYPES) addEventListener(type, stopTouchHover, { capture: true });
  addEventListener("touchmove", stopGestureMove, { capture: true });
}
