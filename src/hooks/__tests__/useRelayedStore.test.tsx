import { act, renderHook } from "@testing-library/react-native";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";

import { runIdleCallbacks } from "@/test/fakes/idleCallbacks";

import { useRelayedStore, type RelayMode } from "../useRelayedStore";

/** Subscribes in `mode`, and then changes the count from 0 to 1. */
function renderChangedStore(mode: RelayMode) {
  const store = createStore(() => ({ count: 0 }));
  const listener = jest.fn();
  const hook = renderHook(
    (currentMode: RelayMode) => {
      const relayedStore = useRelayedStore(store, currentMode);
      return { relayedStore, count: useStore(relayedStore).count };
    },
    { initialProps: mode },
  );
  hook.result.current.relayedStore.subscribe(listener);
  act(() => store.setState({ count: 1 }));
  return { ...hook, listener };
}

it("renders a change at once in immediate mode", () => {
  const { result } = renderChangedStore("immediate");

  expect(result.current.count).toBe(1);
});

it("renders no change before idle time in idle mode", () => {
  const { result } = renderChangedStore("idle");

  expect(result.current.count).toBe(0);
});

it("renders a change in idle time in idle mode", () => {
  const { result } = renderChangedStore("idle");

  act(runIdleCallbacks);

  expect(result.current.count).toBe(1);
});

it("renders no change in paused mode", () => {
  const { result } = renderChangedStore("paused");

  act(runIdleCallbacks);

  expect(result.current.count).toBe(0);
});

it("reports a missed change when the mode becomes immediate", () => {
  const { rerender, listener } = renderChangedStore("paused");

  rerender("immediate");

  expect(listener.mock.calls).toEqual([[{ count: 1 }, { count: 0 }]]);
});

it("reads the current state in paused mode", () => {
  const { result } = renderChangedStore("paused");

  expect(result.current.relayedStore.getState().count).toBe(1);
});
