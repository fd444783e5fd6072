import { setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

import { getAudioSessionModule } from "@/modules/audio-session/audioSessionModule";

import type { AudioSession } from "./audioSession";

export function createNativeAudioSession(): AudioSession {
  const nativeSession = getAudioSessionModule();
  let shouldBeActive = false;

  return {
    async activate() {
      shouldBeActive = true;
      // iOS reports interruptions only to a session that does not mix. On Android, "mixWithOthers" stops
      // expo-audio from requesting audio focus, which it would take from the audio session module.
      await setAudioModeAsync({
        playsInSilentMode: true,
        interruptionMode: Platform.OS === "ios" ? "doNotMix" : "mixWithOthers",
        shouldPlayInBackground: false,
      });
      if (shouldBeActive) await nativeSession.activate();
    },
    deactivate() {
      shouldBeActive = false;
      return nativeSession.deactivate();
    },
    getOutputRoute: () => nativeSession.getOutputRoute(),
    addListener(listener) {
      const subscriptions = [
        nativeSession.addListener("onInterrupted", ({ cause }) => listener({ type: "interrupted", cause })),
        nativeSession.addListener("onRouteChanged", ({ route }) => listener({ type: "routeChanged", route })),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
