import { createContext, use } from "react";

export const IsHiddenContext = createContext(false);

/** True inside a view that is mounted ahead of time. Nothing in it may announce, animate or take the focus. */
export function useIsHidden(): boolean {
  return use(IsHiddenContext);
}
