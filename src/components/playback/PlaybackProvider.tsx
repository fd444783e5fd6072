import type { ReactNode } from "react";

import { PlaybackContext } from "@/src/hooks/usePlayback";
import { useScreenPlayback, type PlaybackAssetIds } from "@/src/hooks/useScreenPlayback";

/** Wraps a screen that makes sound. */
export function PlaybackProvider({ children, ...assetIds }: PlaybackAssetIds & { children: ReactNode }) {
  return <PlaybackContext value={useScreenPlayback(assetIds)}>{children}</PlaybackContext>;
}
