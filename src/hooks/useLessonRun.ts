import { useEffect, useState } from "react";
import { useStore } from "zustand";

import type { Lesson } from "@/domain/course/steps";
import { createLessonRun } from "@/src/stores/lessonRun";

import { useProgressActions } from "./useProgress";

/** Runs `lesson` from its saved position, for the lifetime of the component. */
export function useLessonRun(lesson: Lesson) {
  const progressActions = useProgressActions();
  const [{ store, dispatchEvent, saveCompletion }] = useState(() => createLessonRun(lesson, progressActions));

  // The app can have been closed between the last answer and the completion.
  useEffect(() => void saveCompletion(), [saveCompletion]);

  return { ...useStore(store), dispatchEvent, saveCompletion };
}
