import type { AbChoiceStep, IdentifyEffectStep, Lesson, Step } from "../course/steps";
import { pickItem, shuffleItems, type RandomSource } from "../random";

export const PLACEMENT_QUESTION_COUNT = 10;
export const PLACEMENT_PASS_COUNT = 9;

type ChoiceStep = AbChoiceStep | IdentifyEffectStep;
type PlacementModule = { lessonIds: readonly string[] };

export type PlacementQuestion = { lesson: Lesson; step: ChoiceStep };
export type ModuleScore = { moduleId: number; correctCount: number; questionCount: number };
/** `missedModules` are those with a wrong answer, in course order. */
export type PlacementGrade = { isPassed: boolean; correctCount: number; missedModules: ModuleScore[] };

/** A knob match is left out, because one on a switch or a short selector can be passed without listening. */
function isChoiceStep(step: Step): step is ChoiceStep {
  return step.kind === "abChoice" || step.kind === "identifyEffect";
}

/** Deals lessons from the modules in turn, so that their shares differ by at most one. */
function drawLessonIds(modules: readonly PlacementModule[], random: RandomSource): string[] {
  return shuffleItems(modules, random)
    .flatMap(({ lessonIds }) => shuffleItems(lessonIds, random).map((id, turnIndex) => ({ id, turnIndex })))
    .sort((left, right) => left.turnIndex - right.turnIndex)
    .slice(0, PLACEMENT_QUESTION_COUNT)
    .map(({ id }) => id);
}

/** Returns one question from each of ten lessons, in course order. It loads only those lessons. */
export function drawPlacementQuestions(
  modules: readonly PlacementModule[],
  loadLesson: (lessonId: string) => Lesson,
  random: RandomSource,
): PlacementQuestion[] {
  const drawnIds = drawLessonIds(modules, random);
  return modules
    .flatMap(({ lessonIds }) => lessonIds.filter((lessonId) => drawnIds.includes(lessonId)))
    .map((lessonId) => {
      const lesson = loadLesson(lessonId);
      return { lesson, step: pickItem(lesson.steps.filter(isChoiceStep), random) };
    });
}

/** `answers` says whether each of `questions` was answered correctly. */
export function gradePlacement(
  questions: readonly PlacementQuestion[],
  answers: readonly boolean[],
): PlacementGrade {
  const moduleIds = questions.map(({ lesson }) => lesson.moduleId);
  const scores = [...new Set(moduleIds)].map((moduleId) => {
    const moduleAnswers = answers.filter((_, questionIndex) => moduleIds[questionIndex] === moduleId);
    return {
      moduleId,
      correctCount: moduleAnswers.filter(Boolean).length,
      questionCount: moduleAnswers.length,
    };
  });
  const correctCount = answers.filter(Boolean).length;
  return {
    isPassed: correctCount >= PLACEMENT_PASS_COUNT,
    correctCount,
    missedModules: scores.filter((score) => score.correctCount < score.questionCount),
  };
}
