import wobbleBassFile from "@/content/checkpoints/act-3.json";
import { buildLessonFile, IDENTIFY_FIELDS, MATCH_FIELDS } from "@/test/builders/lessonFiles";

import { checkpointSchema, lessonSchema } from "../lessonSchema";
import { parseContent } from "../parseContent";

function parseLesson(steps, overrides) {
  return parseContent(lessonSchema, buildLessonFile(steps, overrides), "m03-l1.json");
}

it.each([
  ["steps[0].patchA: filter.cutoffHz must be in [20, 20000], got 0", { patchA: { filter: { cutoffHz: 0 } } }],
  ["steps[0].patchA: filter.cutoff is not a patch field", { patchA: { filter: { cutoff: 500 } } }],
  ["steps[0].patchA: gainDb must be omitted", { patchA: { gainDb: 3 } }],
  ['steps[0].controls[0]: "cutoff" is not a control id', { controls: ["cutoff"] }],
  ['steps[0]: Unrecognized key: "naration"', { naration: "Listen." }],
  ["steps[0].title: ", { title: " " }],
  ["steps[0].kind: ", { kind: "quiz" }],
  ['steps[0].id: id must be unique and start with "m03-l1.", got "first"', { id: "first" }],
  ["steps[0].targetPatch: ", { ...MATCH_FIELDS, targetPatch: undefined }],
  ["steps[0].tolerance.fm: ", { ...MATCH_FIELDS, controls: ["fm"], tolerance: { fm: 0.3 } }],
  [
    "steps[0].tolerance: tolerance must list only graded controls",
    { ...MATCH_FIELDS, tolerance: { fm: 0.1 } },
  ],
  ["steps[0].correct: correct must be the id of an option", { ...IDENTIFY_FIELDS, correct: "sine" }],
  ["steps[0].options: each wrong option must have a patch", { ...IDENTIFY_FIELDS, correct: "saw" }],
  [
    "steps[0].patchA: patchA must be omitted when there are examples",
    {
      kind: "narration",
      patchA: {},
      examples: [
        { label: "One", patch: {} },
        { label: "Two", patch: {} },
      ],
    },
  ],
])("names the file and the field in %s", (expectedMessage, step) => {
  expect(() => parseLesson([step])).toThrow(`m03-l1.json: ${expectedMessage}`);
});

it("rejects a repeated step id", () => {
  expect(() => parseLesson([{ id: "m03-l1.same" }, { id: "m03-l1.same" }])).toThrow(
    "steps[1].id: id must be unique",
  );
});

it("rejects a choice that the selector does not have", () => {
  expect(() => parseLesson([{}], { choices: { "filter.type": ["lp", "notch"] } })).toThrow(
    'choices: filter.type must be one of lp, hp, bp, got "notch"',
  );
});

it("rejects a checkpoint that grades a synced rate without lfo.sync", () => {
  const file = { ...wobbleBassFile, gradedControls: ["lfo.rateHz"], tolerance: {} };

  expect(() => parseContent(checkpointSchema, file, "act-3.json")).toThrow(
    "gradedControls must include lfo.sync",
  );
});

it("rejects a checkpoint with limits on a graded control", () => {
  const file = { ...wobbleBassFile, limits: { "filter.resonance": [1] } };

  expect(() => parseContent(checkpointSchema, file, "act-3.json")).toThrow(
    "limits must list only controls that are not in gradedControls",
  );
});
