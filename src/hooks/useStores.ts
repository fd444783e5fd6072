import { createContext, use, useCallback, useEffect, useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useShallow } from "zustand/react/shallow";

import type { StoreServices } from "@/src/stores/actionContext";
import { createStores, type Stores } from "@/src/stores/createStores";
import type { StateStores } from "@/src/stores/stateStores";

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error("useStores must be called inside StoresContext");
  return stores;
}

/** Creates the value of `StoresContext`, and keeps it running while the component is mounted. */
export function useRunningStores(services: StoreServices): Stores {
  const stores = useMemo(() => createStores(services), [services]);

  useEffect(() => {
    void stores.start();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void stores.handleForeground();
    });
    return () => {
      subscription.remove();
      stores.stop();
    };
  }, [stores]);

  return stores;
}

/**
 * Subscribes to a value that `selector` derives from progress, presets, entitlements and the time. The component
 * renders only when the value changes shallowly, so the clock's ticks normally render nothing.
 */
export function useDerivedState<Value>(selector: (stores: StateStores) => Value): Value {
  const stores = useStores();
  const selectValue = useShallow(selector);

  const subscribe = useCallback(
    (listener: () => void) => {
      const sources = [stores.progress, stores.presets, stores.entitlements, stores.time];
      const subscriptions = sources.map((store) => store.subscribe(listener));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [stores],
  );
  return useSyncExternalStore(subscribe, () => selectValue(stores));
}
