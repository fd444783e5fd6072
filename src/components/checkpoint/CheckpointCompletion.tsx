import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { CompletionView } from "@/src/components/completion/CompletionView";
import { useOpenInFreePlay } from "@/src/components/free-play/useOpenInFreePlay";
import { PatchThumbnail } from "@/src/components/synth/plots/PatchThumbnail";
import { Card } from "@/src/components/ui/Card";
import { getCheckpointDrawing } from "@/src/components/ui/line-art/drawings";
import { Text } from "@/src/components/ui/Text";
import { COLORS, getActPalette } from "@/src/components/ui/tokens";
import { COURSE } from "@/src/data/course/course";
import type { StoredPreset } from "@/src/storage/presetRepository";
import { getPresetPatch } from "@/src/stores/presets/presetState";
import type { Reward } from "@/src/stores/progress/rewards";

export type SavedCheckpoint = { reward: Reward; preset: StoredPreset };

export function CheckpointCompletion({ actId, reward, preset }: SavedCheckpoint & { actId: number }) {
  const navigation = useNavigation();
  const { openPreset, confirmationSheet } = useOpenInFreePlay();
  const palette = getActPalette(actId);
  const nextAct = COURSE.acts.find(({ id }) => id === actId + 1);

  return (
    <>
      <CompletionView
        palette={palette}
        drawing={getCheckpointDrawing(actId)}
        title={nextAct ? `Act ${actId} complete` : "Course complete"}
        message={`You built this sound from scratch, by ear.\n${nextAct ? `Next up: ${nextAct.title}.` : "Now go and make your own."}`}
        reward={reward}
        primaryAction={{ label: "Continue", onPress: navigation.goBack }}
        secondaryAction={{ label: "Open it in Free Play", onPress: () => openPreset(preset.id) }}
      >
        <Card accessible className="flex-row items-center gap-3">
          <PatchThumbnail patch={getPresetPatch(preset)} palette={palette} />
          <View className="flex-1">
            <Text variant="bodyBold">{preset.name}</Text>
            <Text variant="small" color={COLORS.secondaryText}>
              Saved to My Patches · Act {actId}
            </Text>
          </View>
        </Card>
      </CompletionView>
      {confirmationSheet}
    </>
  );
}
