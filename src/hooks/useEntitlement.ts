import { selectEntitlement, type Entitlement } from "@/domain/access/entitlement";

import { useDerivedState } from "./useStores";

/** The entitlement to describe to the learner. Its status can outlive its period, so check `useIsPro` for access. */
export function useEntitlement(): Entitlement {
  return useDerivedState(({ entitlements, time }) =>
    selectEntitlement(entitlements.getState(), time.getState().nowMs),
  );
}
