import { isQuestion, type Step } from "../course/steps";
import type { LessonPosition } from "../sync/records";

/** One showing of a step. A question that returns gets a new `visitNumber`. */
export type StepVisit = {
  step: Step;
  visitNumber: number;
  isRetry: boolean;
  /** Set when an answer during this visit cost a heart. */
  isMissed: boolean;
  /** Set when `position` has moved past this step, which stays on screen for its explanation. */
  isFinished: boolean;
};

export type LessonState = {
  steps: readonly Step[];
  /** Where the lesson resumes if the app is closed now. */
  position: LessonPosition;
  /** Null when the lesson is complete. */
  visit: StepVisit | null;
  isQuestionsOnly: boolean;
};

export type LessonEvent =
  { type: "answered"; isCorrect: boolean } | { type: "continued" } | { type: "skippedToQuestions" };

export function isTutorialStep(step: Step): boolean {
  return step.kind === "narration" || step.kind === "try";
}

function advancePosition(position: LessonPosition, stepCount: number): LessonPosition {
  return position.stepIndex < stepCount
    ? { ...position, stepIndex: position.stepIndex + 1 }
    : { ...position, retryStepIds: position.retryStepIds.slice(1) };
}

function showStepAt(state: LessonState, position: LessonPosition): LessonState {
  const { steps, visit, isQuestionsOnly } = state;
  const isRetry = position.stepIndex >= steps.length;
  const step = isRetry ? steps.find(({ id }) => id === position.retryStepIds[0]) : steps[position.stepIndex];

  if (!step) return { ...state, position, visit: null };
  if (isQuestionsOnly && isTutorialStep(step))
    return showStepAt(state, advancePosition(position, steps.length));

  const visitNumber = (visit?.visitNumber ?? 0) + 1;
  return { ...state, position, visit: { step, visitNumber, isRetry, isMissed: false, isFinished: false } };
}

/** `savedPosition` can come from a release in which the lesson had other steps. */
export function createLessonState(steps: readonly Step[], savedPosition: LessonPosition): LessonState {
  const position = {
    stepIndex: Math.min(savedPosition.stepIndex, steps.length),
    missedStepIds: savedPosition.missedStepIds,
    retryStepIds: savedPosition.retryStepIds.filter((stepId) => steps.some(({ id }) => id === stepId)),
  };
  return showStepAt({ steps, position, visit: null, isQuestionsOnly: false }, position);
}

function recordMiss(position: LessonPosition, stepId: string): LessonPosition {
  return {
    ...position,
    missedStepIds: [...new Set([...position.missedStepIds, stepId])],
    retryStepIds: [...position.retryStepIds, stepId],
  };
}

/** A choice ends with its first answer. A patch match stays open until it passes, and is missed at most once. */
function applyAnswer(state: LessonState, visit: StepVisit, isCorrect: boolean): LessonState {
  const { step } = visit;
  const isMatch = step.kind === "patchMatch";
  const isFinished = isCorrect || !isMatch;
  const isNewMiss =
    !isCorrect && isQuestion(step) && !(isMatch && state.position.missedStepIds.includes(step.id));

  const position = isFinished ? advancePosition(state.position, state.steps.length) : state.position;
  return {
    ...state,
    position: isNewMiss ? recordMiss(position, step.id) : position,
    visit: { ...visit, isFinished, isMissed: visit.isMissed || isNewMiss },
  };
}

/** Returns `state` itself for an event that does not apply, such as the second half of a double tap. */
export function reduceLesson(state: LessonState, event: LessonEvent): LessonState {
  const { visit, position, steps } = state;
  if (!visit) return state;

  if (isTutorialStep(visit.step)) {
    if (event.type === "answered") return state;
    const isQuestionsOnly = event.type === "skippedToQuestions";
    return showStepAt({ ...state, isQuestionsOnly }, advancePosition(position, steps.length));
  }
  if (event.type === "answered" && !visit.isFinished) return applyAnswer(state, visit, event.isCorrect);
  if (event.type === "continued" && visit.isFinished) return showStepAt(state, position);
  return state;
}

/** Returns the share of steps that are done and will not return, in [0, 1]. */
export function calculateLessonFraction({ steps, position }: LessonState): number {
  const doneSteps = steps
    .slice(0, position.stepIndex)
    .filter(({ id }) => !position.retryStepIds.includes(id));
  return doneSteps.length / steps.length;
}
