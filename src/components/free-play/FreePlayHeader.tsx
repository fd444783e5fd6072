import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useStore } from "zustand";

import { useFreePlayEditor, useOpenPreset } from "@/src/hooks/useFreePlayEditor";
import { selectIsEdited, type EditorState } from "@/src/stores/free-play/freePlayEditor";

import { useMaxLabelScale } from "../synth/useMaxLabelScale";
import { Chip } from "../ui/Chip";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { COLORS } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";

function getStatusText(editorState: EditorState, isPresetStored: boolean): string {
  if (selectIsEdited(editorState)) return "Edited";
  if (editorState.draft.presetId === null) return "Tap for more sounds";
  return isPresetStored ? "Saved" : "Not saved";
}

type FreePlayHeaderProps = { onSave: () => void; onOpenMenu: () => void };

export function FreePlayHeader({ onSave, onOpenMenu }: FreePlayHeaderProps) {
  const navigation = useNavigation();
  const maxLabelScale = useMaxLabelScale();
  const editorState = useStore(useFreePlayEditor().store);
  const openPreset = useOpenPreset();
  const name = openPreset?.name ?? editorState.draft.name;
  const statusText = getStatusText(editorState, openPreset !== undefined);

  return (
    <View className="flex-row items-center gap-2">
      <Touchable
        label={`${name}, ${statusText}. Open My Patches`}
        onPress={() => navigation.navigate("MyPatches")}
        className="min-h-11 flex-1"
      >
        <View className="flex-row items-center gap-2">
          <Text
            variant="heading"
            color={COLORS.white}
            numberOfLines={1}
            maxFontSizeMultiplier={maxLabelScale}
            className="shrink"
          >
            {name}
          </Text>
          <Icon name="chevron-down" size={13} color={COLORS.white} />
        </View>
        <Text variant="small" color={COLORS.darkSecondaryText} maxFontSizeMultiplier={maxLabelScale}>
          {statusText}
        </Text>
      </Touchable>
      <Chip text="Save" isHighlighted={selectIsEdited(editorState)} onPress={() => onSave()} />
      <IconButton
        icon="ellipsis"
        iconSize={16}
        label="Patch menu"
        color={COLORS.white}
        backgroundColor={COLORS.darkPanel}
        onPress={onOpenMenu}
      />
    </View>
  );
}
