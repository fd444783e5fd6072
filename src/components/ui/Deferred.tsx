import { useDeferredValue, type ReactNode } from "react";

type DeferredProps = {
  children: ReactNode;
  /** Mounts the children at once. */
  isUrgent?: boolean;
};

/** Mounts its children in a background render, so that off-screen content delays no frame and no touch. */
export function Deferred({ children, isUrgent = false }: DeferredProps) {
  const isReady = useDeferredValue(true, isUrgent);
  return isReady || isUrgent ? children : null;
}
