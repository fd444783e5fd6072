import { useStore } from "zustand";

import type { StoredPreset } from "@/src/storage/presetRepository";

import { useStores } from "./useStores";

/** Newest first. `getPresetPatch` parses a preset's patch. `isLoaded` is false for a moment after the launch. */
export function usePresets(): { presets: StoredPreset[]; isLoaded: boolean } {
  const store = useStores().presets;
  const presets = useStore(store, (state) => state.presets);
  const isLoaded = useStore(store, (state) => state.isLoaded);
  return { presets, isLoaded };
}

export function usePresetActions() {
  return useStores().presetActions;
}
