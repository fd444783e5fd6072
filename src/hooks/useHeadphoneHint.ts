import { useEffect, useState } from "react";

import type { OutputRoute } from "@/src/services/audio/audioSession";

import { usePlaybackState } from "./usePlayback";
import { useServices } from "./useServices";
import { useSetting, useUpdateSettings } from "./useSettings";

/** The hint appears the first time that sound plays on this device's speaker, and never again. */
export function useHeadphoneHint() {
  const { audioSession, crashReporter } = useServices();
  const updateSettings = useUpdateSettings();
  const hasSeenHint = useSetting("hasSeenHeadphoneHint");
  const isRunning = usePlaybackState(({ status }) => status === "running");
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (!isRunning || hasSeenHint) return;

    function handleRoute(route: OutputRoute) {
      if (route !== "speaker") return;
      setIsVisible(true);
      void updateSettings({ hasSeenHeadphoneHint: true });
    }

    audioSession
      .getOutputRoute()
      .then(handleRoute, (error: unknown) => crashReporter.reportError(error, "audio"));
    return audioSession.addListener((event) => {
      if (event.type === "routeChanged") handleRoute(event.route);
    });
  }, [audioSession, crashReporter, updateSettings, hasSeenHint, isRunning]);

  return { isVisible, dismissHint: () => setIsVisible(false) };
}
