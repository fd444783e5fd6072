import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useIsHidden } from "./useIsHidden";

/** True while the screen is focused, the view is not hidden, and the app is not in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isHidden = useIsHidden();
  const [isInBackground, setIsInBackground] = useState(AppState.currentState === "background");

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) =>
      setIsInBackground(appState === "background"),
    );
    return () => subscription.remove();
  }, []);

  return isFocused && !isHidden && !isInBackground;
}
