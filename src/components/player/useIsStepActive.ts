import { createContext, use } from "react";

export const IsStepActiveContext = createContext(true);

/** False in the steps that `StepSwitcher` holds before and after the shown one. They must not sound. */
export function useIsStepActive(): boolean {
  return use(IsStepActiveContext);
}
