import { isPatchChallenge, isQuestion } from "@/domain/course/steps";
import type { ControlId } from "@/domain/synth/patchParams";
import { summarizeLesson } from "@/scripts/content/contentIndex";
import { COURSE, getModule } from "@/src/data/course/course";
import type { LessonFile } from "@/src/data/course/lessonSchema";

import { listBrokenRules, type Problem } from "./problem";

function listEarlierControls(moduleId: number): ControlId[] {
  return COURSE.modules.filter(({ id }) => id < moduleId).flatMap(({ newControls }) => newControls);
}

function listTriedControls(steps: LessonFile["steps"]): ControlId[] {
  return steps.filter(({ kind }) => kind === "try").flatMap(({ controls }) => controls);
}

export function findShapeProblems(lesson: LessonFile): Problem[] {
  const { id, moduleId, narrationAsset, steps } = lesson;
  const questions = steps.filter(isQuestion);
  const { durationMinutes } = summarizeLesson(lesson);
  return listBrokenRules(id, [
    [
      getModule(moduleId).lessonIds.includes(id),
      `content/course.json must list the lesson in module ${moduleId}`,
    ],
    [narrationAsset === id, `narrationAsset must be "${id}", got "${narrationAsset}"`],
    [steps.length >= 8 && steps.length <= 12, `a lesson must have 8 to 12 steps, got ${steps.length}`],
    [
      durationMinutes >= 2 && durationMinutes <= 4,
      `a lesson must take 2 to 4 minutes, got ${durationMinutes}`,
    ],
    [steps.some(({ kind }) => kind === "try"), "a lesson must have a try step"],
    [questions.length >= 4, `a lesson must have at least 4 questions, got ${questions.length}`],
    [questions.some(({ kind }) => kind === "patchMatch"), "a lesson must have a patchMatch with one control"],
  ]);
}

/** A control is taught by a try step in the module that introduces it. `earlierLessons` are those of this module. */
export function findOrderProblems(lesson: LessonFile, earlierLessons: LessonFile[]): Problem[] {
  const earlierControls = listEarlierControls(lesson.moduleId);
  const availableControls = [...earlierControls, ...getModule(lesson.moduleId).newControls];
  const earlierSteps = earlierLessons.flatMap(({ steps }) => steps);

  return lesson.steps.flatMap((step, stepIndex) => {
    const taughtControls = [
      ...earlierControls,
      ...listTriedControls([...earlierSteps, ...lesson.steps.slice(0, stepIndex)]),
    ];
    const isGraded = "explanation" in step;
    return step.controls.flatMap((controlId) =>
      listBrokenRules(step.id, [
        [
          availableControls.includes(controlId),
          `${controlId} is not in newControls of this or an earlier module`,
        ],
        [
          !isGraded || taughtControls.includes(controlId),
          `${controlId} is graded before a try step has taught it`,
        ],
      ]),
    );
  });
}

/** Applies only to the last lesson of a module. */
export function findClosingProblems(lesson: LessonFile, earlierLessons: LessonFile[]): Problem[] {
  const { lessonIds, newControls } = getModule(lesson.moduleId);
  if (lessonIds.at(-1) !== lesson.id) return [];

  const earlierControls = listEarlierControls(lesson.moduleId);
  const lastStep = lesson.steps.at(-1)!;
  const isInChallenge = (controlIds: ControlId[]) =>
    controlIds.length === 0 || controlIds.some((id) => lastStep.controls.includes(id));
  const hasReview = lesson.steps
    .filter(isQuestion)
    .some(({ controls }) => controls.every((id) => earlierControls.includes(id)));
  const triedControls = listTriedControls([...earlierLessons, lesson].flatMap(({ steps }) => steps));
  const untriedControls = newControls.filter((controlId) => !triedControls.includes(controlId));
  return listBrokenRules(lesson.id, [
    [
      isPatchChallenge(lastStep),
      "a module's last lesson must end with a patchMatch that has several controls",
    ],
    [isInChallenge(newControls), "the closing challenge must use a control of this module"],
    [isInChallenge(earlierControls), "the closing challenge must use a control of an earlier module"],
    [
      earlierControls.length === 0 || hasReview,
      "a module's last lesson must have a question on earlier controls only",
    ],
    [untriedControls.length === 0, `the module has no try step for ${untriedControls.join(", ")}`],
  ]);
}

/** A sequence has the key and tempo of one act's backing track, and its id starts with that track's id. */
export function findMusicProblems(
  id: string,
  actId: number,
  backingTrackAsset: string,
  sequenceIds: string[],
): Problem[] {
  const trackId = `act${actId}`;
  const bassFreeTrackId = `${trackId}-no-bass`;
  const foreignIds = sequenceIds.filter((sequenceId) => !sequenceId.startsWith(`${trackId}-`));
  const isBassLesson =
    sequenceIds.filter((sequenceId) => sequenceId.endsWith("-bass")).length >= sequenceIds.length / 2;
  return listBrokenRules(id, [
    [
      [trackId, bassFreeTrackId].includes(backingTrackAsset),
      `backingTrackAsset must be ${trackId} or ${bassFreeTrackId}, got ${backingTrackAsset}`,
    ],
    [
      foreignIds.length === 0,
      `sequences must belong to act ${actId}, got ${[...new Set(foreignIds)].join(", ")}`,
    ],
    [
      !isBassLesson || backingTrackAsset === bassFreeTrackId,
      `bass sequences must play over ${bassFreeTrackId}`,
    ],
  ]);
}
