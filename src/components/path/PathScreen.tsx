import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { FlatList, View, type ListRenderItemInfo } from "react-native";

import { Screen } from "@/src/components/ui/Screen";
import { CONTENT_COLUMN_CLASSES } from "@/src/components/ui/ScreenLayout";
import { COURSE, type Act } from "@/src/data/course/course";

import { ActSection } from "./ActSection";
import { ContinueCard } from "./ContinueCard";
import { PathHeader } from "./PathHeader";

function renderAct({ item }: ListRenderItemInfo<Act>) {
  return <ActSection act={item} />;
}

export function PathScreen() {
  const listRef = useRef<FlatList<Act>>(null);
  useScrollToTop(listRef);

  return (
    <Screen header={<PathHeader />} contentMode="bare">
      <FlatList
        ref={listRef}
        data={COURSE.acts}
        renderItem={renderAct}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={5}
        ListHeaderComponent={
          <View className={`${CONTENT_COLUMN_CLASSES} pb-4 pt-1`}>
            <ContinueCard />
          </View>
        }
      />
    </Screen>
  );
}
