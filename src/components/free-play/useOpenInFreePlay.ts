import { useStores } from "@/src/hooks/useStores";
import { getPreset } from "@/src/stores/presets/presetRecords";

import { getPresetSound, useOpenFlow } from "./presets/useOpenFlow";
import { useSheetFlow } from "./presets/useSheetFlow";

/** Opens a patch or a saved preset in Free Play. The caller renders `confirmationSheet`, which asks over an unsaved edit. */
export function useOpenInFreePlay() {
  const stores = useStores();
  const sheetFlow = useSheetFlow();
  const openPatch = useOpenFlow(sheetFlow);

  return {
    openPatch,
    openPreset: (presetId: string) => openPatch(getPresetSound(getPreset(stores, presetId))),
    confirmationSheet: sheetFlow.sheet,
  };
}
