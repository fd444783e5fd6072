import { LESSON_FILES } from "../../generated/contentFiles";
import { getNarration } from "../courseAudio";
import { findQuestionSummary, getLessonSummary } from "../lessonIndex";
import { loadLesson, loadQuestion, loadSequence } from "../loadContent";

function listLessonsReadBy(action) {
  const spies = Object.keys(LESSON_FILES.loaders).map((id) => [id, jest.spyOn(LESSON_FILES.loaders, id)]);
  action();
  return spies.filter(([, spy]) => spy.mock.calls.length > 0).map(([id]) => id);
}

afterEach(() => jest.restoreAllMocks());

it("reads only the lesson that is opened", () => {
  expect(listLessonsReadBy(() => loadLesson("m01-l2"))).toEqual(["m01-l2"]);
});

it("reads no lesson for a summary", () => {
  expect(listLessonsReadBy(() => getLessonSummary("m01-l2"))).toEqual([]);
});

it("names the directory and the id of a missing lesson", () => {
  expect(() => loadLesson("m99-l1")).toThrow('content/lessons has no file with id "m99-l1"');
});

it("returns one object for a sequence", () => {
  expect(loadSequence("act1-lead")).toBe(loadSequence("act1-lead"));
});

it("loads a question with its lesson", () => {
  expect(loadQuestion("m01-l1.find-sine")).toMatchObject({
    lesson: { id: "m01-l1" },
    step: { kind: "abChoice" },
  });
});

it.each(["m01-l1.meet-sine", "m01-l4.challenge", "m01-l1.removed", "m99-l1.first"])(
  "does not count %s as a question",
  (stepId) => {
    expect(findQuestionSummary(stepId)).toBeUndefined();
  },
);

it("has a cue for each narrated step", () => {
  const { steps, narrationAsset } = loadLesson("m01-l4");

  expect(Object.keys(getNarration(narrationAsset).cues)).toEqual(
    steps.filter(({ narration }) => narration).map(({ id }) => id),
  );
});
