import { selectContent } from "../selection";

it("selects everything when there is no filter", () => {
  expect(selectContent({})).toEqual({
    lessonIds: expect.arrayContaining(["m01-l1", "m29-l4"]),
    checkpointActIds: [1, 2, 3, 4, 5, 6, 7],
    hasDailyPatches: true,
  });
});

it("adds filters up, in course order and without repeats", () => {
  expect(selectContent({ lesson: ["m03-l1", "m02-l2"], module: ["2"] })).toEqual({
    lessonIds: ["m02-l1", "m02-l2", "m02-l3", "m02-l4", "m03-l1"],
    checkpointActIds: [],
    hasDailyPatches: false,
  });
});

it("includes an act's checkpoint", () => {
  expect(selectContent({ act: ["5"] }).checkpointActIds).toEqual([5]);
});

it("selects only the Daily Patches", () => {
  expect(selectContent({ daily: true })).toEqual({
    lessonIds: [],
    checkpointActIds: [],
    hasDailyPatches: true,
  });
});

it.each([
  [{ lesson: ["m1-l1"] }, 'content/course.json has no lesson "m1-l1"'],
  [{ module: ["30"] }, "Unknown moduleId 30"],
  [{ act: ["8"] }, "Unknown actId 8"],
])("rejects %j", (filters, expectedMessage) => {
  expect(() => selectContent(filters)).toThrow(expectedMessage);
});
