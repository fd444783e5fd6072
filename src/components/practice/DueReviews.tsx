import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { formatCount } from "@/src/components/ui/formatting";
import { Row } from "@/src/components/ui/Row";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { SectionHeader } from "@/src/components/ui/SectionHeader";
import { getModule } from "@/src/data/course/course";
import { findQuestionSummary } from "@/src/data/course/lessonIndex";

import { ModuleThumbnail } from "./ModuleThumbnail";

/** A long backlog must not push the drills out of reach. */
const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 20;

export function DueReviews({ stepIds }: { stepIds: string[] }) {
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const questions = stepIds.slice(0, rowCount).flatMap((stepId) => findQuestionSummary(stepId) ?? []);
  const nextPageCount = Math.min(stepIds.length - rowCount, PAGE_ROW_COUNT);

  return (
    <RowGroup>
      <View className="gap-3 py-4">
        <SectionHeader
          title={`${formatCount(stepIds.length, "question")} to review`}
          subtitle="Three right answers clear a question."
        />
        <Button label="Start review" icon="play" onPress={() => navigation.navigate("Review")} />
      </View>
      {questions.map(({ stepId, title, lesson }) => (
        <Row
          key={stepId}
          title={title}
          subtitle={`${getModule(lesson.moduleId).title} · ${lesson.title}`}
          leading={<ModuleThumbnail moduleId={lesson.moduleId} />}
        />
      ))}
      {nextPageCount > 0 && (
        <Button
          label={`Show ${nextPageCount} more`}
          variant="link"
          className="my-1"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </RowGroup>
  );
}
