import { startTransition, useEffect, useState } from "react";

/** Counts from 0 to `maxCount`. Each step waits for the JavaScript thread to be idle, and renders in the background. */
export function useIdleCount(maxCount: number, isPaused: boolean): number {
  const [count, setCount] = useState(0);

  useEffect(() => {
    if (isPaused || count >= maxCount) return;
    const callbackId = requestIdleCallback(() => startTransition(() => setCount(count + 1)));
    return () => cancelIdleCallback(callbackId);
  }, [count, maxCount, isPaused]);

  return count;
}
