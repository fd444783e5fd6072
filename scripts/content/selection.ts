import { COURSE, getAct, getActModules, getModule } from "@/src/data/course/course";

/** The filters that the course scripts share, for `parseArgs`. */
export const SELECTION_OPTIONS = {
  lesson: { type: "string", multiple: true },
  module: { type: "string", multiple: true },
  act: { type: "string", multiple: true },
  checkpoint: { type: "string", multiple: true },
  daily: { type: "boolean" },
} as const;

type Filters = {
  lesson?: string[];
  module?: string[];
  act?: string[];
  checkpoint?: string[];
  daily?: boolean;
};

export type Selection = { lessonIds: string[]; checkpointActIds: number[]; hasDailyPatches: boolean };

export const COURSE_LESSON_IDS = COURSE.modules.flatMap(({ lessonIds }) => lessonIds);

/** Returns the union of the filters, in course order. With no filter, it returns everything. */
export function selectContent(filters: Filters): Selection {
  const { lesson = [], module = [], act = [], checkpoint = [], daily = false } = filters;
  const isUnfiltered = !daily && [lesson, module, act, checkpoint].every(({ length }) => length === 0);

  const unknownLessonId = lesson.find((lessonId) => !COURSE_LESSON_IDS.includes(lessonId));
  if (unknownLessonId) throw new Error(`content/course.json has no lesson "${unknownLessonId}"`);

  const modules = [...module.map(Number).map(getModule), ...act.map(Number).flatMap(getActModules)];
  const lessonIds = [...lesson, ...modules.flatMap((courseModule) => courseModule.lessonIds)];
  const actIds = [...act, ...checkpoint].map((actId) => getAct(Number(actId)).id);
  return {
    lessonIds: COURSE_LESSON_IDS.filter((id) => isUnfiltered || lessonIds.includes(id)),
    checkpointActIds: COURSE.acts.map(({ id }) => id).filter((id) => isUnfiltered || actIds.includes(id)),
    hasDailyPatches: isUnfiltered || daily,
  };
}
