import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { FONT_ASSETS } from "@/src/components/ui/fonts";
import { DRAWINGS } from "@/src/components/ui/line-art/drawings";
import { LineArt } from "@/src/components/ui/line-art/LineArt";
import { COLORS } from "@/src/components/ui/tokens";
import { useServices } from "@/src/hooks/useServices";
import { StoresContext, useRunningStores } from "@/src/hooks/useStores";

import { FailureView } from "./FailureView";

function SplashView() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading Earshape"
      className="flex-1 items-center justify-center bg-brand"
    >
      <View className="w-40">
        <LineArt drawing={DRAWINGS.waveforms} width={160} height={80} color={COLORS.accent} strokeWidth={7} />
      </View>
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
