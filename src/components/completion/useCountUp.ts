import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { MOTION_MS } from "@/src/components/ui/tokens";

const STEP_COUNT = 10;
/** The count waits for its card to appear. */
const START_DELAY_MS = 2 * MOTION_MS.normal;

/** Counts whole numbers from `startValue` to `endValue`. Under Reduce Motion it is `endValue` at once. */
export function useCountUp(startValue: number, endValue: number): number {
  const isMotionReduced = useReducedMotion();
  const [stepIndex, setStepIndex] = useState(isMotionReduced ? STEP_COUNT : 0);

  useEffect(() => {
    if (stepIndex === STEP_COUNT) return;
    const delayMs = stepIndex === 0 ? START_DELAY_MS : MOTION_MS.slow / STEP_COUNT;
    const timer = setTimeout(() => setStepIndex(stepIndex + 1), delayMs);
    return () => clearTimeout(timer);
  }, [stepIndex]);

  return Math.round(startValue + ((endValue - startValue) * stepIndex) / STEP_COUNT);
}
