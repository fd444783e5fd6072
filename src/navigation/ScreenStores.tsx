import { useIsFocused } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";

import { useRelayedStore } from "@/src/hooks/useRelayedStore";
import { StoresContext, useStores } from "@/src/hooks/useStores";

/** A save changes most screens. Those without the focus render that change in idle time. */
export function ScreenStores({ children }: { children: ReactNode }) {
  const stores = useStores();
  const mode = useIsFocused() ? "immediate" : "idle";
  const progress = useRelayedStore(stores.progress, mode);
  const presets = useRelayedStore(stores.presets, mode);
  const sync = useRelayedStore(stores.sync, mode);
  const screenStores = useMemo(
    () => ({ ...stores, progress, presets, sync }),
    [stores, progress, presets, sync],
  );

  return <StoresContext value={screenStores}>{children}</StoresContext>;
}
