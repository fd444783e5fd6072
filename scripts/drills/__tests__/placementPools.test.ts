import { drawPlacementQuestions, gradePlacement } from "@/domain/drills/placement";
import { createSeededRandom, pickItem } from "@/domain/random";
import { COURSE, getActModules } from "@/src/data/course/course";
import { resolveLesson } from "@/src/data/course/resolveContent";

import { readLessonFile, readSequence } from "../../content/readContent";

const GUESSER_COUNT = 5000;
const lessonCache = new Map();

function readLesson(lessonId) {
  if (!lessonCache.has(lessonId))
    lessonCache.set(
      lessonId,
      resolveLesson(readLessonFile(lessonId), { trims: {}, getSequence: readSequence }),
    );
  return lessonCache.get(lessonId);
}

function drawQuestions(actId, random = createSeededRandom("placement")) {
  return drawPlacementQuestions(getActModules(actId), readLesson, random);
}

function guessAnswer(step, random) {
  const optionIds = step.kind === "abChoice" ? ["A", "B"] : step.options.map(({ id }) => id);
  return pickItem(optionIds, random) === step.correct;
}

describe.each(COURSE.acts)("the placement test of act $id", ({ id: actId }) => {
  it("asks one question from each of ten lessons", () => {
    expect(new Set(drawQuestions(actId).map(({ lesson }) => lesson.id)).size).toBe(10);
  });

  it("asks about every module at least twice", () => {
    const questions = drawQuestions(actId);

    const counts = getActModules(actId).map(
      ({ id }) => questions.filter(({ lesson }) => lesson.moduleId === id).length,
    );

    expect(Math.min(...counts)).toBeGreaterThanOrEqual(2);
  });

  it("is passed by under 2% of guessers", () => {
    const random = createSeededRandom(`guessers.${actId}`);

    const grades = Array.from({ length: GUESSER_COUNT }, () => {
      const questions = drawQuestions(actId, random);
      return gradePlacement(
        questions,
        questions.map(({ step }) => guessAnswer(step, random)),
      );
    });

    expect(grades.filter(({ isPassed }) => isPassed).length / GUESSER_COUNT).toBeLessThan(0.02);
  });
});

describe("grading", () => {
  function gradeWithMisses(missedIndexes) {
    const questions = drawQuestions(1);
    return gradePlacement(
      questions,
      questions.map((_, index) => !missedIndexes.includes(index)),
    );
  }

  it("passes nine correct answers", () => {
    expect(gradeWithMisses([3]).isPassed).toBe(true);
  });

  it("fails eight, and names the modules of the misses", () => {
    expect(gradeWithMisses([2, 9])).toEqual({
      isPassed: false,
      correctCount: 8,
      missedModules: [
        { moduleId: 2, correctCount: 1, questionCount: 2 },
        { moduleId: 5, correctCount: 1, questionCount: 2 },
      ],
    });
  });
});
