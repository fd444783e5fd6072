import { useStore } from "zustand";

import { MINUTE_MS, type LocalDate } from "@/domain/time";

import { useStores } from "./useStores";

/** Returns the current time, and renders again every `refreshIntervalMs`, which must be at least a second. */
export function useNowMs(refreshIntervalMs = MINUTE_MS): number {
  // React Compiler would keep the first result of `getState`.
  "use no memo";
  const { time } = useStores();
  useStore(time, ({ nowMs }) => Math.floor(nowMs / refreshIntervalMs));
  return time.getState().nowMs;
}

/** Changes at local midnight, and when the time zone does. */
export function useToday(): LocalDate {
  return useStore(useStores().time, ({ today }) => today);
}
