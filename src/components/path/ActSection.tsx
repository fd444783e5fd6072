import { View } from "react-native";

import { PaletteContext } from "@/src/components/ui/palette";
import { CONTENT_COLUMN_CLASSES } from "@/src/components/ui/ScreenLayout";
import { SectionHeader } from "@/src/components/ui/SectionHeader";
import { Text } from "@/src/components/ui/Text";
import { getActPalette } from "@/src/components/ui/tokens";
import { getActModules, type Act } from "@/src/data/course/course";
import { useCourseAccess } from "@/src/hooks/useAccess";

import { CheckpointTile } from "./CheckpointTile";
import { ModuleTile } from "./ModuleTile";
import { PlacementOffer } from "./PlacementOffer";

export function ActSection({ act }: { act: Act }) {
  const access = useCourseAccess();
  const palette = getActPalette(act.id);
  const modules = getActModules(act.id);
  const completedModuleCount = modules.filter(({ id }) => access.isModuleComplete(id)).length;
  const holdsNextLesson = access.nextItem?.kind === "lesson" && access.nextItem.actId === act.id;

  return (
    <PaletteContext value={palette}>
      <View className={`${CONTENT_COLUMN_CLASSES} gap-3 pb-7`}>
        <View>
          <Text variant="overline" color={palette.base}>
            Act {act.id}
          </Text>
          <SectionHeader title={act.title} detail={`${completedModuleCount} of ${modules.length} complete`} />
        </View>
        {holdsNextLesson && (
          <PlacementOffer actId={act.id} isProLocked={access.getPlacementState(act.id) === "proLocked"} />
        )}
        <View className="flex-row flex-wrap gap-3">
          {modules.map((courseModule) => (
            <ModuleTile
              key={courseModule.id}
              courseModule={courseModule}
              state={access.getModuleState(courseModule.id)}
              completedLessonCount={access.countCompletedLessons(courseModule.id)}
            />
          ))}
          <CheckpointTile
            act={act}
            state={access.getCheckpointState(act.id)}
            isWide={modules.length % 2 === 0}
          />
        </View>
      </View>
    </PaletteContext>
  );
}
