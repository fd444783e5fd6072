import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { usePlayableLessonId } from "@/src/hooks/usePlayableLessonId";
import { useHearts } from "@/src/hooks/useProgress";

export type ExitAction = { label: string; onPress: () => void };

/** The way out of a review or a drill. For a learner who opened it without hearts, it leads to their lesson. */
export function useExitAction(): ExitAction {
  const navigation = useNavigation();
  const [wasOutOfHearts] = useState(useHearts().isOutOfHearts);
  const lessonId = usePlayableLessonId();
  if (!wasOutOfHearts || lessonId === undefined) return { label: "Done", onPress: navigation.goBack };
  return {
    label: "Back to your lesson",
    onPress: () => navigation.dispatch(StackActions.replace("Lesson", { lessonId })),
  };
}
