import { useMemo } from "react";

import { createCourseAccess, type CourseAccess } from "@/domain/access/courseAccess";
import { COURSE } from "@/src/data/course/course";
import { selectIsPro, selectStartedLessonIds } from "@/src/stores/progress/progressSelectors";

import { useTotal } from "./useProgress";
import { useDerivedState } from "./useStores";

export function useIsPro(): boolean {
  return useDerivedState(selectIsPro);
}

export function useCourseAccess(): CourseAccess {
  const completedLessonIds = useTotal("completedLessonIds");
  const checkpointActIds = useTotal("checkpointActIds");
  const placementActIds = useTotal("placementActIds");
  const startedLessonIds = useDerivedState(selectStartedLessonIds);
  const isPro = useIsPro();

  return useMemo(() => {
    const learner = { completedLessonIds, checkpointActIds, placementActIds, startedLessonIds, isPro };
    return createCourseAccess(COURSE, learner);
  }, [completedLessonIds, checkpointActIds, placementActIds, startedLessonIds, isPro]);
}
