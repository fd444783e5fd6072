import {
  AB_CHOICE_FIELDS,
  buildLessonFile,
  IDENTIFY_FIELDS,
  MATCH_FIELDS,
} from "@/test/builders/lessonFiles";

import {
  findClosingProblems,
  findMusicProblems,
  findOrderProblems,
  findShapeProblems,
} from "../writing/structureRules";
import { findRepeatedText, findTextProblems } from "../writing/textRules";

const TRY = {};
const NARRATION = { kind: "narration" };
const AB = AB_CHOICE_FIELDS;
const MATCH = MATCH_FIELDS;

function listMessages(problems) {
  return problems.map(({ message }) => message);
}

describe("the shape of a lesson", () => {
  it.each([
    [[], [TRY, TRY, TRY, TRY, AB, AB, AB, MATCH]],
    [["a lesson must have 8 to 12 steps, got 7"], [TRY, TRY, TRY, AB, AB, AB, MATCH]],
    [["a lesson must have a try step"], [NARRATION, NARRATION, AB, AB, AB, AB, AB, MATCH]],
    [["a lesson must have at least 4 questions, got 3"], [TRY, TRY, TRY, TRY, TRY, AB, AB, MATCH]],
    [["a lesson must have a patchMatch with one control"], [TRY, TRY, TRY, TRY, AB, AB, AB, AB]],
  ])("reports %j", (expectedMessages, steps) => {
    expect(listMessages(findShapeProblems(buildLessonFile(steps)))).toEqual(expectedMessages);
  });
});

describe("the order of teaching", () => {
  it("refuses to show a control of a later module", () => {
    const lesson = buildLessonFile([{ controls: ["ampEnv.a"] }]);

    expect(listMessages(findOrderProblems(lesson, []))).toEqual([
      "ampEnv.a is not in newControls of this or an earlier module",
    ]);
  });

  it("refuses to grade a control before its try step", () => {
    expect(findOrderProblems(buildLessonFile([MATCH, TRY, MATCH]), [])).toEqual([
      { stepId: "m03-l1.step-0", message: "filter.cutoffHz is graded before a try step has taught it" },
    ]);
  });

  it("counts a try step in an earlier lesson of the module", () => {
    expect(findOrderProblems(buildLessonFile([MATCH]), [buildLessonFile([TRY])])).toEqual([]);
  });
});

describe("a module's last lesson", () => {
  const REVIEW = { ...AB, controls: ["osc1.wavetable"] };
  const CHALLENGE = { ...MATCH, controls: ["osc1.wavetable", "filter.cutoffHz"] };

  it.each([
    [[], [TRY, REVIEW, CHALLENGE]],
    [
      ["a module's last lesson must end with a patchMatch that has several controls"],
      [TRY, REVIEW, CHALLENGE, { controls: CHALLENGE.controls }],
    ],
    [
      ["the closing challenge must use a control of this module"],
      [TRY, REVIEW, { ...MATCH, controls: ["osc1.wavetable", "osc1.position"] }],
    ],
    [["a module's last lesson must have a question on earlier controls only"], [TRY, AB, CHALLENGE]],
    [["the module has no try step for filter.cutoffHz"], [REVIEW, CHALLENGE]],
  ])("reports %j", (expectedMessages, steps) => {
    expect(listMessages(findClosingProblems(buildLessonFile(steps, { id: "m03-l4" }), []))).toEqual(
      expectedMessages,
    );
  });
});

describe("the music", () => {
  it.each([
    ["backingTrackAsset must be act2 or act2-no-bass, got act1", "act1", "act2-lead"],
    ["sequences must belong to act 2, got act1-lead", "act2", "act1-lead"],
    ["bass sequences must play over act2-no-bass", "act2", "act2-bass"],
  ])("reports that %s", (expectedMessage, backingTrackAsset, sequenceId) => {
    expect(listMessages(findMusicProblems("m06-l1", 2, backingTrackAsset, [sequenceId]))).toEqual([
      expectedMessage,
    ]);
  });
});

describe("the text", () => {
  it.each([
    ["title must have at most 32 characters, got 33", { title: "x".repeat(33) }],
    ["narration must have at most 3 sentences, got 4", { narration: "One. Two? Three! It is 0.5 long." }],
    ["narration must have at most 20 words, got 21", { ...AB, narration: "word ".repeat(21) }],
    ["explanation must name the {correct} sound", { ...AB, explanation: "It buzzes." }],
    [
      "only an abChoice explanation has placeholders: {correct} and {other}",
      { ...IDENTIFY_FIELDS, explanation: "{correct} buzzes." },
    ],
    [
      'terms are used before they are taught: "resonance" (module 6)',
      { narration: "Add Resonance to the cutoff." },
    ],
  ])("reports that %s", (expectedMessage, step) => {
    expect(listMessages(findTextProblems(buildLessonFile([step])))).toEqual([expectedMessage]);
  });

  it.each(["B is darker.", "Listen to A again.", "A is brighter.", "A's top is open.", "Yes. A buzzes."])(
    "refuses the letter in %j",
    (narration) => {
      expect(listMessages(findTextProblems(buildLessonFile([{ narration }])))).toEqual([
        "text must not name A or B, which are shuffled",
      ]);
    },
  );

  it.each(["A saw buzzes.", "Yes. A bass needs weight.", "A glorious sound."])(
    "accepts the article in %j",
    (narration) => {
      expect(findTextProblems(buildLessonFile([{ narration }]))).toEqual([]);
    },
  );

  it("finds narration that another lesson uses with other punctuation", () => {
    const lesson = buildLessonFile([{ narration: "Hear the buzz?" }]);
    const otherLesson = buildLessonFile([{ id: "m04-l1.start", narration: "hear the buzz." }]);

    expect(listMessages(findRepeatedText(lesson, [lesson, otherLesson]))).toEqual([
      "the narration or explanation repeats m04-l1.start",
    ]);
  });
});
