import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

/** Mounts the tabs one by one, each when the JavaScript thread is idle, so that a first visit only has to show one. */
export function useTabPreloading({
  state,
  navigation,
}: Pick<BottomTabBarProps, "state" | "navigation">): void {
  const [routeIndex, setRouteIndex] = useState(1);
  const routeName = state.routeNames[routeIndex];
  // Mounting a tab would delay a key or a knob.
  const isPaused = !useIsFocused() || state.routeNames[state.index] === "FreePlay";

  useEffect(() => {
    if (isPaused || routeName === undefined) return;
    const callbackId = requestIdleCallback(() => {
      navigation.preload(routeName);
      setRouteIndex((index) => index + 1);
    });
    return () => cancelIdleCallback(callbackId);
  }, [navigation, routeName, isPaused]);
}
