import { createContext, use } from "react";

export const IsHiddenContext = createContext(false);
export const DeferredIsHiddenContext = createContext(false);

/** True inside a view that is mounted but not shown. Nothing in it may sound or draw the engine's output. */
export function useIsHidden(): boolean {
  return use(IsHiddenContext);
}

/** Follows `useIsHidden` in a background render. It is for what can wait for a frame: announcements and focus. */
export function useDeferredIsHidden(): boolean {
  return use(DeferredIsHiddenContext);
}
