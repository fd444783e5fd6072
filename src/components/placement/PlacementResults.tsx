import { StackActions, useNavigation } from "@react-navigation/native";

import {
  PLACEMENT_PASS_COUNT,
  PLACEMENT_QUESTION_COUNT,
  type PlacementGrade,
} from "@/domain/drills/placement";
import { CompletionView } from "@/src/components/completion/CompletionView";
import { ModuleThumbnail } from "@/src/components/practice/ModuleThumbnail";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { getCheckpointDrawing } from "@/src/components/ui/line-art/drawings";
import { Row } from "@/src/components/ui/Row";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { getActPalette } from "@/src/components/ui/tokens";
import { getAct, getActModules, getModule } from "@/src/data/course/course";

type PlacementResultProps = { actId: number; grade: PlacementGrade };

function formatScore({ correctCount }: PlacementGrade): string {
  return `${correctCount} of ${PLACEMENT_QUESTION_COUNT} right`;
}

export function PlacementPassed({ actId, grade }: PlacementResultProps) {
  const navigation = useNavigation();
  const { title, checkpointName } = getAct(actId);
  const openCheckpoint = () => navigation.dispatch(StackActions.replace("Checkpoint", { actId }));
  return (
    <CompletionView
      palette={getActPalette(actId)}
      drawing={getCheckpointDrawing(actId)}
      title="You tested out"
      message={`${formatScore(grade)}. Your ears already know ${title}.`}
      primaryAction={{ label: `Build the ${checkpointName}`, onPress: openCheckpoint }}
      secondaryAction={{ label: "Back to Path", onPress: navigation.goBack }}
    >
      <RowGroup>
        <Row
          title={`${getActModules(actId).length} modules complete`}
          subtitle="Their lessons are there whenever you like."
          leading={<IconCircle icon="check" />}
        />
        <Row
          title="Checkpoint open"
          subtitle={`Build it to finish Act ${actId}.`}
          leading={<IconCircle icon="flag" />}
        />
      </RowGroup>
    </CompletionView>
  );
}

export function PlacementFailed({
  actId,
  grade,
  onRestart,
}: PlacementResultProps & { onRestart: () => void }) {
  const navigation = useNavigation();
  const modulesText = grade.missedModules.length === 1 ? "This module covers" : "These modules cover";
  return (
    <CompletionView
      palette={getActPalette(actId)}
      drawing={getCheckpointDrawing(actId)}
      title={formatScore(grade)}
      message={`It takes ${PLACEMENT_PASS_COUNT} to skip ahead. ${modulesText} what you missed.`}
      primaryAction={{ label: "Back to Path", onPress: navigation.goBack }}
      secondaryAction={{ label: "Take the test again", onPress: onRestart }}
    >
      {grade.missedModules.map(({ moduleId, correctCount, questionCount }) => (
        <RowGroup key={moduleId}>
          <Row
            title={getModule(moduleId).title}
            subtitle={`Module ${moduleId} · ${correctCount} of ${questionCount} right`}
            leading={<ModuleThumbnail moduleId={moduleId} />}
            onPress={() => navigation.navigate("Module", { moduleId })}
          />
        </RowGroup>
      ))}
    </CompletionView>
  );
}
