import { useDeferredValue, type ReactNode } from "react";

/** Mounts its children in a background render, so that off-screen content does not delay a screen's first frame. */
export function Deferred({ children }: { children: ReactNode }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
