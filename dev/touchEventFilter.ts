const HOVER_EVENT_TYPES = ["pointerover", "pointerenter", "pointerout", "pointerleave"] as const;

/**
 * Stops the events of a finger that React does not get on a phone: hover, and `touchmove` on a knob or a slider, whose
 * pan gesture cancels React Native's touches.
 */
export function enableTouchEventFilter(): void {
  function stopTouchHover(event: PointerEvent) {
    if (event.pointerType === "touch") event.stopPropagation();
  }

  function stopSliderMove(event: TouchEvent) {
    if (event.target instanceof Element && event.target.closest('[role="slider"]')) event.stopPropagation();
  }

  for (const type of HOVER_EVENT_TYPES) addEventListener(type, stopTouchHover, { capture: true });
  addEventListener("touchmove", stopSliderMove, { capture: true });
}
