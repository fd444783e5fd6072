import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useEffect, useState } from "react";

/** Mounts the tabs one by one, each when the JavaScript thread is idle, so that a first visit is as fast as a later one. */
export function useTabPreloading({
  state,
  navigation,
}: Pick<BottomTabBarProps, "state" | "navigation">): void {
  const [routeIndex, setRouteIndex] = useState(1);
  const routeName = state.routeNames[routeIndex];

  useEffect(() => {
    if (routeName === undefined) return;
    const callbackId = requestIdleCallback(() => {
      navigation.preload(routeName);
      setRouteIndex((index) => index + 1);
    });
    return () => cancelIdleCallback(callbackId);
  }, [navigation, routeName]);
}
