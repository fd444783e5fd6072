import type { AccessibilityActionEvent, NativeSyntheticEvent } from "react-native";

/** Steps for each accessibility action and hardware key. */
const STEP_DELTAS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
  PageUp: 4,
  PageDown: -4,
  End: Infinity,
  Home: -Infinity,
};

/** Returns the props through which a screen reader or a hardware keyboard moves an adjustable view. */
export function createStepHandlers(onStep: (stepDelta: number) => void, onReset?: () => void) {
  return {
    onAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
      const stepDelta = STEP_DELTAS[actionName];
      if (stepDelta) onStep(stepDelta);
      if (actionName === "reset") onReset?.();
    },
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
      const stepDelta = STEP_DELTAS[event.nativeEvent.key];
      if (!stepDelta) return;
      event.preventDefault();
      onStep(stepDelta);
    },
  };
}
