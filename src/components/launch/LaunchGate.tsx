import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { Image, View } from "react-native";
import { useStore } from "zustand";

import splashIcon from "@/assets/icons/splash-icon.png";
import { FONT_ASSETS } from "@/src/components/ui/fonts";
import { useServices } from "@/src/hooks/useServices";
import { StoresContext, useRunningStores } from "@/src/hooks/useStores";

import { FailureView } from "./FailureView";

/** Matches the native splash screen in app.config.js. */
const SPLASH_ICON_SIZE = { width: 200, height: 200 };

function SplashView() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading Earshape"
      className="flex-1 items-center justify-center bg-brand"
    >
      <Image source={splashIcon} style={SPLASH_ICON_SIZE} fadeDuration={0} />
    </View>
  );
}

/** Starts the stores, and shows its children once the fonts and the learner's data have loaded. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const stores = useRunningStores(useServices());
  const sessionStatus = useStore(stores.session, (session) => session.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = sessionStatus === "loading" || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return <SplashView />;
  if (sessionStatus === "storageFailed") {
    return (
      <FailureView
        title="We can't open your progress"
        message="Nothing has been deleted. If your phone is low on storage, free some space and try again."
        actionLabel="Try again"
        onAction={stores.sessionActions.retryLaunch}
      />
    );
  }
  return <StoresContext value={stores}>{children}</StoresContext>;
}
