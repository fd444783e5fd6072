import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useStore } from "zustand";

import { useFreePlayEditor, useOpenPreset } from "@/src/hooks/useFreePlayEditor";
import { selectIsEdited } from "@/src/stores/free-play/freePlayEditor";

import { CONTROL_MAX_FONT_SCALE } from "../synth/ControlLabel";
import { Chip } from "../ui/Chip";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { COLORS } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";

function getStatusText(isEdited: boolean, isPreset: boolean): string {
  if (isEdited) return "Edited";
  return isPreset ? "Saved" : "Tap for more sounds";
}

type FreePlayHeaderProps = { onSave: () => void; onOpenMenu: () => void };

export function FreePlayHeader({ onSave, onOpenMenu }: FreePlayHeaderProps) {
  const navigation = useNavigation();
  const { store } = useFreePlayEditor();
  const openPreset = useOpenPreset();
  const isEdited = useStore(store, selectIsEdited);
  const draftName = useStore(store, ({ draft }) => draft.name);
  const name = openPreset?.name ?? draftName;
  const statusText = getStatusText(isEdited, openPreset !== undefined);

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
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            className="shrink"
          >
            {name}
          </Text>
          <Icon name="chevron-down" size={13} color={COLORS.white} />
        </View>
        <Text variant="small" color={COLORS.darkSecondaryText} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {statusText}
        </Text>
      </Touchable>
      <Chip text="Save" isHighlighted={isEdited} onPress={() => onSave()} />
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
