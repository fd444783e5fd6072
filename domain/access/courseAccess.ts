import type { Totals } from "../progress/totals";

type OutlineModule = { id: number; actId: number; isFree: boolean; lessonIds: readonly string[] };

/** Acts and modules are in course order. */
export type CourseOutline = { acts: readonly { id: number }[]; modules: readonly OutlineModule[] };

export type LearnerProgress = Pick<Totals, "completedLessonIds" | "checkpointActIds" | "placementActIds"> & {
  startedLessonIds: readonly string[];
  isPro: boolean;
};

export type AccessState = "proLocked" | "orderLocked" | "available" | "inProgress" | "complete";

export type CourseItem =
  | { kind: "lesson"; actId: number; moduleId: number; lessonId: string }
  | { kind: "checkpoint"; actId: number };

export type CourseAccess = {
  /** The first unfinished item, which can be Pro-locked. Null when the course is complete. */
  nextItem: CourseItem | null;
  getModuleState(moduleId: number): AccessState;
  getLessonState(lessonId: string): AccessState;
  getCheckpointState(actId: number): AccessState;
  /** `complete` when the act has no module left for a placement test to skip. */
  getPlacementState(actId: number): AccessState;
  /** Unlike the states, these three ignore the Pro lock: progress stays when Pro ends. */
  isModuleComplete(moduleId: number): boolean;
  isCheckpointPassed(actId: number): boolean;
  countCompletedLessons(moduleId: number): number;
};

type ItemConditions = { isFree: boolean; isReached: boolean; isStarted?: boolean; isComplete: boolean };

/** The Pro lock comes before the order lock. */
function getAccessState(item: ItemConditions, isPro: boolean): AccessState {
  if (!item.isFree && !isPro) return "proLocked";
  if (item.isComplete) return "complete";
  if (!item.isReached) return "orderLocked";
  return item.isStarted ? "inProgress" : "available";
}

export function listCourseItems(outline: CourseOutline): CourseItem[] {
  return outline.acts.flatMap(({ id: actId }): CourseItem[] => [
    ...outline.modules
      .filter((courseModule) => courseModule.actId === actId)
      .flatMap(({ id: moduleId, lessonIds }) =>
        lessonIds.map((lessonId): CourseItem => ({ kind: "lesson", actId, moduleId, lessonId })),
      ),
    { kind: "checkpoint", actId },
  ]);
}

export function createCourseAccess(outline: CourseOutline, learner: LearnerProgress): CourseAccess {
  const { isPro } = learner;
  const completedLessonIds = new Set(learner.completedLessonIds);
  const isLessonComplete = (lessonId: string) => completedLessonIds.has(lessonId);
  const isLessonStarted = (lessonId: string) => learner.startedLessonIds.includes(lessonId);
  const isCheckpointPassed = (actId: number) => learner.checkpointActIds.includes(actId);
  const isPlacementPassed = (actId: number) => learner.placementActIds.includes(actId);

  const nextItem = listCourseItems(outline).find((item) =>
    item.kind === "lesson"
      ? !isLessonComplete(item.lessonId) && !isPlacementPassed(item.actId)
      : !isCheckpointPassed(item.actId),
  );
  const nextLesson = nextItem?.kind === "lesson" ? nextItem : undefined;
  const isActReached = (actId: number) => !nextItem || actId <= nextItem.actId;

  function getModule(moduleId: number): OutlineModule {
    const courseModule = outline.modules.find(({ id }) => id === moduleId);
    if (!courseModule) throw new Error(`outline has no module with id ${moduleId}`);
    return courseModule;
  }

  function isModuleComplete(moduleId: number): boolean {
    const { actId, lessonIds } = getModule(moduleId);
    return isPlacementPassed(actId) || lessonIds.every(isLessonComplete);
  }

  function areModulesComplete(actId: number): boolean {
    return outline.modules.every((candidate) => candidate.actId !== actId || isModuleComplete(candidate.id));
  }

  function getModuleState(moduleId: number): AccessState {
    const { isFree, lessonIds } = getModule(moduleId);
    const isReached = nextLesson?.moduleId === moduleId;
    const isStarted = lessonIds.some((lessonId) => isLessonComplete(lessonId) || isLessonStarted(lessonId));
    return getAccessState({ isFree, isReached, isStarted, isComplete: isModuleComplete(moduleId) }, isPro);
  }

  function getLessonState(lessonId: string): AccessState {
    const courseModule = outline.modules.find(({ lessonIds }) => lessonIds.includes(lessonId));
    if (!courseModule) throw new Error(`outline has no lesson with id "${lessonId}"`);

    const { actId, isFree } = courseModule;
    const isReached = nextLesson?.lessonId === lessonId || isPlacementPassed(actId);
    const isStarted = isLessonStarted(lessonId);
    return getAccessState({ isFree, isReached, isStarted, isComplete: isLessonComplete(lessonId) }, isPro);
  }

  function getCheckpointState(actId: number): AccessState {
    const isReached = isActReached(actId) && areModulesComplete(actId);
    return getAccessState({ isFree: false, isReached, isComplete: isCheckpointPassed(actId) }, isPro);
  }

  function getPlacementState(actId: number): AccessState {
    const isReached = isActReached(actId);
    return getAccessState({ isFree: false, isReached, isComplete: areModulesComplete(actId) }, isPro);
  }

  return {
    nextItem: nextItem ?? null,
    getModuleState,
    getLessonState,
    getCheckpointState,
    getPlacementState,
    isModuleComplete,
    isCheckpointPassed,
    countCompletedLessons: (moduleId) => getModule(moduleId).lessonIds.filter(isLessonComplete).length,
  };
}
