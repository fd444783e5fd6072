import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { View } from "react-native";

import { useFreePlayEditor } from "@/src/hooks/useFreePlayEditor";
import { usePlayback } from "@/src/hooks/usePlayback";

import { KeyboardDeck } from "./KeyboardDeck";
import { PatchBar } from "./PatchBar";
import { PlaybackProvider } from "../playback/PlaybackProvider";
import { Screen } from "../ui/Screen";
import { DARK_PALETTE } from "../ui/tokens";
import { SectionNavigator } from "./sections/SectionNavigator";
import { useFreePlayLayout } from "./useFreePlayLayout";

/** Mounts My Patches in idle time, so that opening it only has to show it. */
function useMyPatchesPreloading() {
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      const callbackId = requestIdleCallback(() => navigation.preload("MyPatches"));
      return () => cancelIdleCallback(callbackId);
    }, [navigation]),
  );
}

function Instrument() {
  const { gap, contentWidth } = useFreePlayLayout();
  const editor = useFreePlayEditor();
  const playback = usePlayback();

  useEffect(() => editor.connectOutput(playback), [editor, playback]);

  return (
    <View
      className="max-w-full flex-1 self-center"
      style={{ width: contentWidth, gap, paddingVertical: gap }}
    >
      <PatchBar />
      <SectionNavigator />
      <KeyboardDeck />
    </View>
  );
}

export function FreePlayScreen() {
  useMyPatchesPreloading();

  return (
    <PlaybackProvider>
      <Screen palette={DARK_PALETTE} isFullBleed contentMode="bare">
        <Instrument />
      </Screen>
    </PlaybackProvider>
  );
}
