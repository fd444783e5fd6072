import { useNavigation } from "@react-navigation/native";

import { useFreePlayEditor, useOpenPreset } from "@/src/hooks/useFreePlayEditor";
import type { StoredPreset } from "@/src/storage/presetRepository";
import { selectIsEdited, type Sound } from "@/src/stores/free-play/freePlayEditor";
import { getPresetPatch } from "@/src/stores/presets/presetState";

import { quoteName } from "./quoteName";
import { useSaveFlow } from "./useSaveFlow";
import type { SheetFlow } from "./useSheetFlow";
import { Button } from "../../ui/Button";

export function getPresetSound(preset: StoredPreset): Sound {
  return { name: preset.name, params: getPresetPatch(preset), presetId: preset.id };
}

/** Returns a function that opens a sound in Free Play, and that asks first when it would replace an unsaved edit. */
export function useOpenFlow(sheetFlow: SheetFlow): (sound: Sound) => void {
  const navigation = useNavigation();
  const editor = useFreePlayEditor();
  const openPreset = useOpenPreset();
  const { saveSound } = useSaveFlow(sheetFlow);

  return function openSound(sound) {
    function loadSound() {
      sheetFlow.closeSheet();
      editor.loadSound(sound);
      navigation.navigate("Tabs", { screen: "FreePlay" }, { pop: true });
    }

    const editorState = editor.store.getState();
    if (!selectIsEdited(editorState)) return loadSound();

    sheetFlow.showSheet({
      title: "Save your changes first?",
      message: `${quoteName(openPreset?.name ?? editorState.draft.name)} has unsaved changes. Opening another sound replaces them.`,
      children: (
        <>
          <Button label="Save changes" onPress={() => saveSound(loadSound)} />
          <Button label="Discard changes" variant="secondary" onPress={loadSound} />
          <Button label="Cancel" variant="link" onPress={sheetFlow.closeSheet} />
        </>
      ),
    });
  };
}
