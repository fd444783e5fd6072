import { useMemo } from "react";

import type { Lesson } from "@/domain/course/steps";
import { calculateLessonFraction } from "@/domain/lesson/lessonReducer";
import { HeartCounter } from "@/src/components/player/HeartCounter";
import { PlayerFrame } from "@/src/components/player/PlayerFrame";
import { SaveFailedView } from "@/src/components/player/SaveFailedView";
import { getActPalette } from "@/src/components/ui/tokens";
import { getModule } from "@/src/data/course/course";
import { loadLesson } from "@/src/data/course/loadContent";
import { useLessonRun } from "@/src/hooks/useLessonRun";
import { useHearts } from "@/src/hooks/useProgress";
import type { RootScreenProps } from "@/src/navigation/routes";

import { LessonCompletion } from "./LessonCompletion";
import { LessonSteps } from "./LessonSteps";
import { OutOfHeartsView } from "./OutOfHeartsView";

const LEAVE_CONFIRMATION = {
  title: "Leave this lesson?",
  message: "Your place is saved for next time.",
};

function LessonPlayer({ lesson }: { lesson: Lesson }) {
  const { lessonState, completion, dispatchEvent, saveCompletion } = useLessonRun(lesson);
  const { isOutOfHearts } = useHearts();
  const palette = getActPalette(getModule(lesson.moduleId).actId);

  if (completion.status === "saved")
    return <LessonCompletion lesson={lesson} palette={palette} reward={completion.reward} />;

  const { visit } = lessonState;
  // The step that cost the last heart stays open for its feedback.
  const isPaused = isOutOfHearts && visit !== null && !visit.isMissed;

  return (
    <PlayerFrame
      palette={palette}
      backingTrackAsset={lesson.backingTrackAsset}
      narrationAsset={lesson.narrationAsset}
      progressFraction={calculateLessonFraction(lessonState)}
      status={<HeartCounter isBroken={isOutOfHearts || visit?.isMissed} />}
      leaveConfirmation={isPaused ? undefined : LEAVE_CONFIRMATION}
    >
      {isPaused && <OutOfHeartsView />}
      {visit && !isPaused && <LessonSteps lessonState={lessonState} visit={visit} onEvent={dispatchEvent} />}
      {completion.status === "failed" && <SaveFailedView onRetry={() => void saveCompletion()} />}
    </PlayerFrame>
  );
}

export function LessonScreen({ route }: RootScreenProps<"Lesson">) {
  const { lessonId } = route.params;
  const lesson = useMemo(() => loadLesson(lessonId), [lessonId]);
  return <LessonPlayer key={lessonId} lesson={lesson} />;
}
