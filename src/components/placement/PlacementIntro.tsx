import { View } from "react-native";

import { PLACEMENT_PASS_COUNT, PLACEMENT_QUESTION_COUNT } from "@/domain/drills/placement";
import { Medallion } from "@/src/components/completion/Medallion";
import { ModuleThumbnail } from "@/src/components/practice/ModuleThumbnail";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import type { IconName } from "@/src/components/ui/Icon";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { getCheckpointDrawing } from "@/src/components/ui/line-art/drawings";
import { NavigationBar } from "@/src/components/ui/NavigationBar";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { COLORS, getActPalette } from "@/src/components/ui/tokens";
import { getAct, getActModules } from "@/src/data/course/course";
import { useScaledScreenSize } from "@/src/hooks/useScaledScreenSize";

export function PlacementIntro({ actId, onStart }: { actId: number; onStart: () => void }) {
  const { title, checkpointName } = getAct(actId);
  const palette = getActPalette(actId);
  const isLarge = useScaledScreenSize() === "large";
  const rules: { icon: IconName; text: string }[] = [
    { icon: "ear-listen", text: `${PLACEMENT_QUESTION_COUNT} questions, with no hearts at stake.` },
    { icon: "flag", text: `Get ${PLACEMENT_PASS_COUNT} right to open the ${checkpointName} checkpoint.` },
    { icon: "lock-open", text: "Skipped lessons stay open, with their XP still to earn." },
  ];

  return (
    <Screen
      palette={palette}
      isFullBleed
      header={<NavigationBar action="close" color={COLORS.white} />}
      footer={<Button label="Start the test" variant="light" onPress={onStart} />}
    >
      {isLarge && (
        <View className="grow justify-center">
          <Medallion drawing={getCheckpointDrawing(actId)} diameter={176} />
        </View>
      )}
      <View className="gap-1">
        <Text variant="overline" color={palette.tint}>
          Act {actId} placement test
        </Text>
        <Text variant={isLarge ? "display" : "title"} role="heading" color={COLORS.white}>
          Test out of {title}
        </Text>
      </View>
      <View className="gap-2.5">
        {rules.map(({ icon, text }) => (
          <View key={icon} className="flex-row items-center gap-3">
            <IconCircle icon={icon} size={36} color={COLORS.white} backgroundColor={palette.shade} />
            <Text color={COLORS.white} className="flex-1">
              {text}
            </Text>
          </View>
        ))}
      </View>
      <View className="gap-2 pt-2">
        <Text variant="overline" color={palette.tint}>
          What it covers
        </Text>
        <Card className="gap-2">
          {getActModules(actId).map((courseModule) => (
            <View key={courseModule.id} className="flex-row items-center gap-3">
              <ModuleThumbnail moduleId={courseModule.id} />
              <Text variant="bodyBold" className="flex-1">
                {courseModule.title}
              </Text>
            </View>
          ))}
        </Card>
      </View>
    </Screen>
  );
}
