import { useEffect } from "react";
import { create } from "zustand";

const useOpenSheetCount = create(() => 0);

/** Counts the calling sheet as open while it is mounted. */
export function useOpenSheetRegistration(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

/** A sheet that opens without a tap must wait while this is true, because iOS presents one modal at a time. */
export function useIsAnySheetOpen(): boolean {
  return useOpenSheetCount((count) => count > 0);
}
