import { useEffect } from "react";
import { AppState } from "react-native";

/** Runs `effect` on mount and each time that the app returns to the foreground. `effect` must keep its identity. */
export function useForegroundEffect(effect: () => void): void {
  useEffect(() => {
    effect();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") effect();
    });
    return () => subscription.remove();
  }, [effect]);
}
