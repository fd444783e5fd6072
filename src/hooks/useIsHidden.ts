import { createContext, use } from "react";

export const IsHiddenContext = createContext(false);

/** True inside a view that is mounted but not shown. Nothing in it may sound, announce, animate or take the focus. */
export function useIsHidden(): boolean {
  return use(IsHiddenContext);
}
