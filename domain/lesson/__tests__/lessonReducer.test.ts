import * as fc from "fast-check";

import {
  buildAbChoiceStep,
  buildIdentifyStep,
  buildMatchStep,
  buildNarrationStep,
  buildTryStep,
} from "@/test/builders/steps";

import { calculateLessonFraction, createLessonState, reduceLesson } from "../lessonReducer";

const START = { stepIndex: 0, missedStepIds: [], retryStepIds: [] };
const RIGHT = { type: "answered", isCorrect: true };
const WRONG = { type: "answered", isCorrect: false };
const CONTINUE = { type: "continued" };
const SKIP = { type: "skippedToQuestions" };

const CHOICES = [buildAbChoiceStep(), buildIdentifyStep()];
const ALL_KINDS = [
  buildNarrationStep(),
  buildAbChoiceStep(),
  buildTryStep(),
  buildMatchStep(),
  buildIdentifyStep(),
];

function runLesson(steps, events, position = START) {
  return events.reduce(reduceLesson, createLessonState(steps, position));
}

describe("advancing", () => {
  it("moves past a tutorial step on continue", () => {
    expect(runLesson(ALL_KINDS, [CONTINUE]).visit.step.id).toBe("abChoice");
  });

  it("stays on a question that has no answer", () => {
    expect(runLesson(CHOICES, [CONTINUE]).visit.step.id).toBe("abChoice");
  });

  it("saves the next position while an answered question is still shown", () => {
    expect(runLesson(CHOICES, [RIGHT])).toMatchObject({
      position: { stepIndex: 1 },
      visit: { step: { id: "abChoice" } },
    });
  });

  it("ignores a second answer to a choice", () => {
    expect(runLesson(CHOICES, [RIGHT, WRONG]).position).toEqual({ ...START, stepIndex: 1 });
  });

  it("completes after the last step", () => {
    expect(runLesson(CHOICES, [RIGHT, CONTINUE, RIGHT, CONTINUE]).visit).toBeNull();
  });

  it("skips every later tutorial step after skipping to the questions", () => {
    expect(runLesson(ALL_KINDS, [SKIP, RIGHT, CONTINUE]).visit.step.id).toBe("patchMatch");
  });
});

describe("a missed choice", () => {
  const MISS_FIRST = [WRONG, CONTINUE, RIGHT, CONTINUE];

  it("returns after the last step", () => {
    expect(runLesson(CHOICES, MISS_FIRST).visit).toMatchObject({ step: { id: "abChoice" }, isRetry: true });
  });

  it("returns again after another miss", () => {
    expect(runLesson(CHOICES, [...MISS_FIRST, WRONG, CONTINUE]).visit).toMatchObject({
      step: { id: "abChoice" },
      visitNumber: 4,
    });
  });

  it("completes the lesson once it is right, and stays on record as missed", () => {
    expect(runLesson(CHOICES, [...MISS_FIRST, RIGHT, CONTINUE])).toMatchObject({
      visit: null,
      position: { missedStepIds: ["abChoice"] },
    });
  });

  it("does not count as progress", () => {
    expect(calculateLessonFraction(runLesson(CHOICES, MISS_FIRST))).toBe(0.5);
  });
});

describe("a patch match", () => {
  it("stays open after a failed try", () => {
    expect(runLesson([buildMatchStep()], [WRONG, CONTINUE]).visit).toMatchObject({
      visitNumber: 1,
      isFinished: false,
    });
  });

  it("with one control is queued once, however many tries fail", () => {
    expect(runLesson([buildMatchStep()], [WRONG, WRONG, WRONG]).position.retryStepIds).toEqual([
      "patchMatch",
    ]);
  });

  it("with one control is not missed again after a relaunch", () => {
    const { position } = runLesson([buildMatchStep()], [WRONG]);

    expect(runLesson([buildMatchStep()], [WRONG], position).visit.isMissed).toBe(false);
  });

  it("with several controls is never missed", () => {
    expect(runLesson([buildMatchStep(["fm", "ring"])], [WRONG]).position).toEqual(START);
  });
});

describe("resuming", () => {
  it("drops a retry whose step has left the lesson", () => {
    const position = { stepIndex: 9, missedStepIds: [], retryStepIds: ["removed", "identifyEffect"] };

    expect(createLessonState(CHOICES, position).visit.step.id).toBe("identifyEffect");
  });

  it("completes with right answers from the position saved after any events", () => {
    const rightAnswers = Array.from({ length: 10 }, () => [RIGHT, CONTINUE]).flat();

    fc.assert(
      fc.property(fc.array(fc.constantFrom(RIGHT, WRONG, CONTINUE, SKIP), { size: "medium" }), (events) => {
        const { position } = runLesson(ALL_KINDS, events);
        return runLesson(ALL_KINDS, rightAnswers, position).visit === null;
      }),
      { seed: 20270110 },
    );
  });
});
