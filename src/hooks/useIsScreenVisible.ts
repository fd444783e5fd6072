import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** True while the screen is focused and the app is not in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const [isInBackground, setIsInBackground] = useState(AppState.currentState === "background");

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) =>
      setIsInBackground(appState === "background"),
    );
    return () => subscription.remove();
  }, []);

  return isFocused && !isInBackground;
}
