import { StyleSheet, View } from "react-native";

import { useFreePlayEditor, useOpenPreset } from "@/src/hooks/useFreePlayEditor";
import { useLayoutSize } from "@/src/hooks/useLayoutSize";
import { INIT_SOUND, selectIsEdited } from "@/src/stores/free-play/freePlayEditor";

import { FreePlayHeader } from "./FreePlayHeader";
import { PlayingTips } from "./PlayingTips";
import { PlaybackNotice } from "../playback/PlaybackNotice";
import { Button } from "../ui/Button";
import { MenuList, type MenuItem } from "./presets/MenuList";
import { useOpenFlow } from "./presets/useOpenFlow";
import { usePresetMenu } from "./presets/usePresetMenu";
import { useSaveFlow } from "./presets/useSaveFlow";
import { useSheetFlow } from "./presets/useSheetFlow";
import { useFreePlayLayout } from "./useFreePlayLayout";

/** The header with its sheets. Messages float below it, so that they never move a key under a finger. */
export function PatchBar() {
  const { gap } = useFreePlayLayout();
  const [headerSize, updateHeaderSize] = useLayoutSize();
  const editor = useFreePlayEditor();
  const openPreset = useOpenPreset();
  const sheetFlow = useSheetFlow();
  const openSound = useOpenFlow(sheetFlow);
  const { saveSound, saveAsNewPreset } = useSaveFlow(sheetFlow);
  const { getMenuItems, snackbar } = usePresetMenu(sheetFlow);

  /** With no edit to write, Save offers to store the sound under another name. */
  function handleSave() {
    if (selectIsEdited(editor.store.getState())) saveSound();
    else saveAsNewPreset();
  }

  function openTips() {
    sheetFlow.showSheet({
      title: "How to play",
      children: (
        <>
          <PlayingTips />
          <Button label="Got it" onPress={sheetFlow.closeSheet} />
        </>
      ),
    });
  }

  function openMenu() {
    const generalItems: MenuItem[] = [
      { label: "Save as", icon: "floppy-disk", onPress: saveAsNewPreset },
      { label: "New patch", icon: "plus", onPress: () => openSound(INIT_SOUND) },
      { label: "How to play", icon: "circle-question", onPress: openTips },
    ];
    sheetFlow.showSheet({
      title: openPreset?.name ?? editor.store.getState().draft.name,
      children: (
        <>
          <MenuList items={generalItems} />
          {openPreset && <MenuList items={getMenuItems(openPreset)} />}
        </>
      ),
    });
  }

  return (
    <>
      <View onLayout={updateHeaderSize}>
        <FreePlayHeader onSave={handleSave} onOpenMenu={openMenu} />
      </View>
      <View style={[styles.messages, { top: headerSize.height + 2 * gap }]}>
        <PlaybackNotice />
        {snackbar && <View className="rounded-[18px] bg-darkSecondaryText p-0.5">{snackbar}</View>}
      </View>
      {sheetFlow.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  messages: { position: "absolute", left: 0, right: 0, zIndex: 1, gap: 8, pointerEvents: "box-none" },
});
