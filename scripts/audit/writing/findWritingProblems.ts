import type { ContentUnit } from "@/scripts/content/contentUnits";
import { readCheckpointFile, readLessonFile } from "@/scripts/content/readContent";
import { COURSE_LESSON_IDS } from "@/scripts/content/selection";
import { getModule } from "@/src/data/course/course";
import type { LessonFile } from "@/src/data/course/lessonSchema";
import { getCheckpointId } from "@/src/data/course/resolveContent";

import { listBrokenRules, type Problem } from "./problem";
import {
  findClosingProblems,
  findMusicProblems,
  findOrderProblems,
  findShapeProblems,
} from "./structureRules";
import { findRepeatedText, findTextProblems } from "./textRules";

let validLessons: LessonFile[] | undefined;

/** In course order. A missing or malformed lesson is left out here, and is reported when it is audited itself. */
function readValidLessons(): LessonFile[] {
  validLessons ??= COURSE_LESSON_IDS.flatMap((lessonId) => {
    try {
      return [readLessonFile(lessonId)];
    } catch {
      return [];
    }
  });
  return validLessons;
}

function findLessonProblems(lesson: LessonFile, courseLessons: LessonFile[]): Problem[] {
  const { actId, lessonIds } = getModule(lesson.moduleId);
  const earlierIds = lessonIds.slice(0, lessonIds.indexOf(lesson.id));
  const earlierLessons = courseLessons.filter(({ id }) => earlierIds.includes(id));
  const sequenceIds = lesson.steps.map(({ sequence }) => sequence ?? lesson.sequence);
  return [
    ...findShapeProblems(lesson),
    ...findOrderProblems(lesson, earlierLessons),
    ...findClosingProblems(lesson, earlierLessons),
    ...findMusicProblems(lesson.id, actId, lesson.backingTrackAsset, sequenceIds),
    ...findTextProblems(lesson),
    ...findRepeatedText(lesson, courseLessons),
  ];
}

function checkFileName(fileId: string, contentId: string): Problem[] {
  return listBrokenRules(fileId, [
    [fileId === contentId, `the file holds ${contentId}, and must be named after it`],
  ]);
}

export function findWritingProblems({ id, kind }: ContentUnit): Problem[] {
  switch (kind) {
    case "lesson": {
      const lesson = readLessonFile(id);
      return [...checkFileName(id, lesson.id), ...findLessonProblems(lesson, readValidLessons())];
    }
    case "checkpoint": {
      const { actId, backingTrackAsset, sequence } = readCheckpointFile(id);
      return [
        ...checkFileName(id, getCheckpointId(actId)),
        ...findMusicProblems(id, actId, backingTrackAsset, [sequence]),
      ];
    }
    case "dailyFamily":
      return [];
  }
}
