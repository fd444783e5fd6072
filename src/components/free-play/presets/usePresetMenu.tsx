import { usePresetActions } from "@/src/hooks/usePresets";
import type { StoredPreset } from "@/src/storage/presetRepository";

import type { MenuItem } from "./MenuList";
import { PresetNameForm } from "./PresetNameForm";
import { quoteName } from "./quoteName";
import { getPresetSound, useOpenFlow } from "./useOpenFlow";
import type { SheetFlow } from "./useSheetFlow";
import { useTimedSnackbar } from "./useTimedSnackbar";

/** The actions on a saved preset that Free Play and My Patches share. The caller renders `snackbar`. */
export function usePresetMenu(sheetFlow: SheetFlow) {
  const { showSheet, closeSheet } = sheetFlow;
  const { snackbar, showSnackbar } = useTimedSnackbar();
  const actions = usePresetActions();
  const openSound = useOpenFlow(sheetFlow);

  function renamePreset(preset: StoredPreset) {
    async function submitName(name: string) {
      const renamedPreset = await actions.renamePreset(preset.id, name);
      if (renamedPreset) closeSheet();
      return renamedPreset !== null;
    }

    showSheet({
      title: "Rename patch",
      children: (
        <PresetNameForm
          initialName={preset.name}
          submitLabel="Save name"
          onSubmit={submitName}
          onCancel={closeSheet}
        />
      ),
    });
  }

  async function duplicatePreset(preset: StoredPreset) {
    closeSheet();
    const copy = await actions.duplicatePreset(preset.id);
    if (!copy) return;
    showSnackbar({
      message: `Copied as ${quoteName(copy.name)}`,
      actionLabel: "Open copy",
      onAction: () => openSound(getPresetSound(copy)),
    });
  }

  async function deletePreset(preset: StoredPreset) {
    closeSheet();
    if (!(await actions.deletePreset(preset.id))) return;
    showSnackbar({
      message: `Deleted ${quoteName(preset.name)}`,
      actionLabel: "Undo",
      onAction: () => void actions.restorePreset(preset.id),
    });
  }

  function getMenuItems(preset: StoredPreset): MenuItem[] {
    return [
      { label: "Rename", icon: "pen", onPress: () => renamePreset(preset) },
      { label: "Duplicate", icon: "clone", onPress: () => duplicatePreset(preset) },
      { label: "Delete", icon: "trash-can", isDestructive: true, onPress: () => deletePreset(preset) },
    ];
  }

  return { getMenuItems, snackbar };
}
