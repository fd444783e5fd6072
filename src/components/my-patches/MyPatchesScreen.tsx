import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useDeferredValue, useEffect, useState } from "react";
import { ActivityIndicator, ScrollView, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { getFactoryPresets } from "@/src/data/factoryPresets";
import { usePresets } from "@/src/hooks/usePresets";
import type { StoredPreset } from "@/src/storage/presetRepository";
import { INIT_SOUND, type Sound } from "@/src/stores/free-play/freePlayEditor";

import { FactoryList } from "./FactoryList";
import { PresetList } from "./PresetList";
import { SearchField } from "./SearchField";
import { usePreview } from "./usePreview";
import { MenuList, type MenuItem } from "../free-play/presets/MenuList";
import { getPresetSound, useOpenFlow } from "../free-play/presets/useOpenFlow";
import { usePresetMenu } from "../free-play/presets/usePresetMenu";
import { useSheetFlow } from "../free-play/presets/useSheetFlow";
import { PlaybackNotice } from "../playback/PlaybackNotice";
import { PlaybackProvider } from "../playback/PlaybackProvider";
import { Segments } from "../synth/Segments";
import { Button } from "../ui/Button";
import { Deferred } from "../ui/Deferred";
import { EmptyState } from "../ui/EmptyState";
import { DRAWINGS } from "../ui/line-art/drawings";
import { NavigationBar } from "../ui/NavigationBar";
import { Screen } from "../ui/Screen";
import { CONTENT_COLUMN_CLASSES } from "../ui/ScreenLayout";
import { Text } from "../ui/Text";

const LIST_OPTIONS = [
  { value: "presets", label: "Yours" },
  { value: "factory", label: "Factory sounds" },
] as const;

type ListName = (typeof LIST_OPTIONS)[number]["value"];

function NoPresets({ onBrowseFactory }: { onBrowseFactory: () => void }) {
  const navigation = useNavigation();

  return (
    <ScrollView contentContainerClassName={CONTENT_COLUMN_CLASSES}>
      <EmptyState
        drawing={DRAWINGS.pad}
        title={"No patches yet –\nopen Free Play."}
        message="Sounds that you save, and the patches you build at checkpoints, collect here."
      >
        <View className="gap-1">
          <Button
            label="Open Free Play"
            variant="secondary"
            onPress={() => navigation.navigate("Tabs", { screen: "FreePlay" }, { pop: true })}
          />
          <Button label="Start from a factory sound" variant="link" onPress={onBrowseFactory} />
        </View>
      </EmptyState>
    </ScrollView>
  );
}

function PatchLibrary() {
  // This screen is mounted behind Free Play, where a new row must not delay a save.
  const { presets, isLoaded } = useDeferredValue(usePresets());
  const [listName, setListName] = useState<ListName>("presets");
  const [query, setQuery] = useState("");
  const preview = usePreview();
  const sheetFlow = useSheetFlow();
  const openSound = useOpenFlow(sheetFlow);
  const { getMenuItems, snackbar } = usePresetMenu(sheetFlow);

  function findSelectedSound(): Sound | undefined {
    if (listName === "factory") return getFactoryPresets().find(({ id }) => id === preview.selectedId);
    const preset = presets.find(({ id }) => id === preview.selectedId);
    return preset && getPresetSound(preset);
  }

  // A new function would render every row.
  const openMenu = useLatestCallback((preset: StoredPreset) => {
    const openItem: MenuItem = {
      label: "Open in Free Play",
      icon: "sliders",
      onPress: () => openSound(getPresetSound(preset)),
    };
    sheetFlow.showSheet({
      title: preset.name,
      children: <MenuList items={[openItem, ...getMenuItems(preset)]} />,
    });
  });

  function renderList() {
    if (listName === "factory") return <FactoryList query={query} preview={preview} onOpen={openSound} />;
    if (!isLoaded) return <ActivityIndicator aria-label="Loading your patches" className="mt-8" />;
    if (presets.length === 0) return <NoPresets onBrowseFactory={() => setListName("factory")} />;
    return <PresetList presets={presets} query={query} preview={preview} onOpenMenu={openMenu} />;
  }

  const selectedSound = findSelectedSound();
  const hasSelection = selectedSound !== undefined;
  const { stopPreview } = preview;

  // A sound that was deleted, or that is in the other list, has no row to stop it from.
  useEffect(() => {
    if (!hasSelection) stopPreview();
  }, [hasSelection, stopPreview]);

  return (
    <Screen
      contentMode="bare"
      header={
        <View className="gap-2">
          <NavigationBar>
            <Text variant="title" role="heading" className="flex-1">
              My Patches
            </Text>
          </NavigationBar>
          <Segments
            label="Lists"
            role="tab"
            options={LIST_OPTIONS}
            value={listName}
            onChange={setListName}
            isLight
          />
          {(listName === "factory" || presets.length > 0) && (
            <SearchField query={query} onChange={setQuery} />
          )}
        </View>
      }
      footer={
        <>
          <PlaybackNotice />
          {snackbar}
          {selectedSound ? (
            <Button
              label={`Open ${selectedSound.name}`}
              icon="sliders"
              onPress={() => openSound(selectedSound)}
            />
          ) : (
            <Button label="New patch" icon="plus" onPress={() => openSound(INIT_SOUND)} />
          )}
        </>
      }
    >
      {renderList()}
      {sheetFlow.sheet}
    </Screen>
  );
}

export function MyPatchesScreen() {
  return (
    <Deferred isUrgent={useIsFocused()}>
      <PlaybackProvider>
        <PatchLibrary />
      </PlaybackProvider>
    </Deferred>
  );
}
