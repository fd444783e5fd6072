import type { PatchParams } from "@/domain/synth/patchParams";
import { announceMessage } from "@/src/hooks/useAnnouncement";
import { useFreePlayEditor, useOpenPreset } from "@/src/hooks/useFreePlayEditor";
import { usePresetActions } from "@/src/hooks/usePresets";
import type { StoredPreset } from "@/src/storage/presetRepository";

import { PresetNameForm } from "./PresetNameForm";
import type { SheetFlow } from "./useSheetFlow";
import { playHaptic } from "../../ui/haptics";

type PresetWriter = (params: PatchParams) => Promise<StoredPreset | null>;

/** Saves the sound that is open in Free Play. `onSaved` runs only after a successful write. */
export function useSaveFlow({ showSheet, closeSheet }: SheetFlow) {
  const editor = useFreePlayEditor();
  const openPreset = useOpenPreset();
  const { savePreset, updatePreset } = usePresetActions();

  async function writeSound(writePreset: PresetWriter, onSaved?: () => void): Promise<boolean> {
    const { params } = editor.store.getState().draft;
    const preset = await writePreset(params);
    if (!preset) return false;

    editor.markSaved(preset, params);
    playHaptic("success");
    announceMessage(`Saved ${preset.name}`);
    closeSheet();
    onSaved?.();
    return true;
  }

  function saveAsNewPreset(onSaved?: () => void) {
    showSheet({
      title: "Name your patch",
      children: (
        <PresetNameForm
          initialName={openPreset?.name ?? editor.store.getState().draft.name}
          submitLabel="Save patch"
          onSubmit={(name) => writeSound((params) => savePreset({ name, params }), onSaved)}
          onCancel={closeSheet}
        />
      ),
    });
  }

  /** Overwrites the open preset, or asks for a name when there is none. */
  function saveSound(onSaved?: () => void) {
    if (!openPreset) return saveAsNewPreset(onSaved);
    // A sheet would cover the app's notice of a failed write.
    closeSheet();
    void writeSound((params) => updatePreset(openPreset.id, params), onSaved);
  }

  return { saveSound, saveAsNewPreset };
}
