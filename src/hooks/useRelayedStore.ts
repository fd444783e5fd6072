import { useLayoutEffect, useMemo } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";

/** When subscribers are notified of a change: at once, when the JavaScript thread is idle, or not in this mode. */
export type RelayMode = "immediate" | "idle" | "paused";

/**
 * Returns a view of `store` for content that can be hidden, so that its renders do not delay the visible content.
 * Reads and writes are never delayed, and a change to `immediate` renders what was missed at once.
 */
export function useRelayedStore<State>(store: StoreApi<State>, mode: RelayMode): StoreApi<State> {
  const relay = useMemo(() => createStore(() => store.getState()), [store]);

  useLayoutEffect(() => {
    if (mode === "paused") return;
    const relayState = () => relay.setState(store.getState(), true);
    relayState();
    // A repeated state notifies nobody, so the idle callbacks of several changes cause one render.
    return store.subscribe(mode === "immediate" ? relayState : () => requestIdleCallback(relayState));
  }, [store, relay, mode]);

  return useMemo(() => ({ ...store, subscribe: relay.subscribe }), [store, relay]);
}
