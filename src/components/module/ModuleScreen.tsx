import { ScrollView, View } from "react-native";

import { describePrerequisite } from "@/src/components/path/courseItemText";
import { useCourseItemOpener } from "@/src/components/path/useCourseItemOpener";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { NavigationBar } from "@/src/components/ui/NavigationBar";
import { Row } from "@/src/components/ui/Row";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Screen } from "@/src/components/ui/Screen";
import { CONTENT_COLUMN_CLASSES } from "@/src/components/ui/ScreenLayout";
import { getActPalette } from "@/src/components/ui/tokens";
import { getModule } from "@/src/data/course/course";
import { useCourseAccess } from "@/src/hooks/useAccess";
import type { RootScreenProps } from "@/src/navigation/routes";

import { LessonListItem } from "./LessonListItem";
import { ModuleAction } from "./ModuleAction";
import { ModuleHeader } from "./ModuleHeader";

export function ModuleScreen({ route }: RootScreenProps<"Module">) {
  const courseModule = getModule(route.params.moduleId);
  const { id: moduleId, actId, lessonIds } = courseModule;
  const palette = getActPalette(actId);
  const { nextItem, getModuleState, getLessonState } = useCourseAccess();
  const { openItem, blockerSheet } = useCourseItemOpener();

  return (
    <Screen
      palette={palette}
      contentMode="bare"
      header={<NavigationBar />}
      headerColor={palette.tint}
      footer={
        nextItem && <ModuleAction courseModule={courseModule} nextItem={nextItem} onOpenItem={openItem} />
      }
    >
      <ScrollView bounces={false} contentContainerClassName="grow">
        <ModuleHeader courseModule={courseModule} />
        <View className={`${CONTENT_COLUMN_CLASSES} gap-3 py-4`}>
          {nextItem && getModuleState(moduleId) === "orderLocked" && (
            <RowGroup>
              <Row
                title="You haven't reached this module yet"
                subtitle={describePrerequisite(nextItem)}
                leading={<IconCircle icon="route" />}
              />
            </RowGroup>
          )}
          <RowGroup>
            {lessonIds.map((lessonId, lessonIndex) => (
              <LessonListItem
                key={lessonId}
                lessonId={lessonId}
                lessonNumber={lessonIndex + 1}
                state={getLessonState(lessonId)}
                onPress={() => openItem({ kind: "lesson", actId, moduleId, lessonId })}
              />
            ))}
          </RowGroup>
        </View>
      </ScrollView>
      {blockerSheet}
    </Screen>
  );
}
