import { useStore } from "zustand";

import type { Profile } from "@/domain/sync/records";
import { selectIsOnboarded } from "@/src/stores/progress/progressSelectors";
import type { SessionState } from "@/src/stores/stateStores";

import { useDerivedState, useStores } from "./useStores";

export function useSession(): SessionState {
  return useStore(useStores().session);
}

export function useSessionActions() {
  return useStores().sessionActions;
}

export function useProfile(): Profile {
  return useStore(useStores().progress, (state) => state.profile);
}

export function useIsOnboarded(): boolean {
  return useDerivedState(selectIsOnboarded);
}
