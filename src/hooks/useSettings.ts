import { useStore } from "zustand";

import type { Settings } from "@/src/storage/deviceDatabase";

import { useStores } from "./useStores";

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settings, (settings) => settings[key]);
}

export function useUpdateSettings() {
  return useStores().updateSettings;
}
