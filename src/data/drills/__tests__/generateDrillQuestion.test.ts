import { DIFFICULTIES } from "@/domain/drills/staircase";
import { createSeededRandom } from "@/domain/random";
import { SKILL_ID_PATTERN } from "@/domain/sync/limits";
import { findPatchErrors } from "@/domain/synth/patchValidation";
import { listStepSounds } from "@/scripts/content/stepSounds";

import { describeThreshold } from "../differenceText";
import { generateDrillQuestion } from "../generateDrillQuestion";
import { DRILL_SKILLS, getDrillSkill } from "../skills";

function generateQuestions(skillId, difficulties) {
  const random = createSeededRandom(skillId);
  return difficulties.map((difficulty) => generateDrillQuestion(getDrillSkill(skillId), difficulty, random));
}

describe.each(DRILL_SKILLS)("$id", ({ id }) => {
  it("has an id that the server accepts", () => {
    expect(id).toMatch(SKILL_ID_PATTERN);
  });

  it("generates valid patches at every difficulty", () => {
    const sounds = generateQuestions(id, DIFFICULTIES).flatMap(listStepSounds);

    expect(sounds.flatMap(({ patch }) => findPatchErrors(patch))).toEqual([]);
  });

  it("plays three patterns in seven keys", () => {
    const questions = generateQuestions(id, Array(200).fill(0));

    expect(new Set(questions.map(({ sequence }) => JSON.stringify(sequence))).size).toBe(21);
  });
});

it.each([
  [0, 2],
  [1, 0.05],
])("sets the cutoffs at difficulty %d apart by %d octaves", (difficulty, expectedOctaves) => {
  const [{ patchA, patchB }] = generateQuestions("brightness", [difficulty]);

  expect(Math.log2(patchA.filter.cutoffHz / patchB.filter.cutoffHz)).toBeCloseTo(expectedOctaves);
});

it("moves the pair, so that one question's darker sound can be brighter than another's answer", () => {
  const questions = generateQuestions("brightness", Array(10).fill(0.5));

  const highestWrongHz = Math.max(...questions.map(({ patchB }) => patchB.filter.cutoffHz));

  expect(questions.some(({ patchA }) => patchA.filter.cutoffHz < highestWrongHz)).toBe(true);
});

it("names the size of the difference in the explanation", () => {
  const [question] = generateQuestions("brightness", [0]);

  expect(question.explanation).toContain("is two octaves higher");
});

it.each([
  ["brightness", 0.35, "You can hear a cutoff change of a third of an octave."],
  ["attack", Math.log2(1.25), "You can hear when an attack is 25% longer."],
  ["release", 1.5, "You can hear when a release is 2.8 times longer."],
  ["effects", 0.2, "You can name an effect at 20% strength."],
])("describes a %s threshold in the learner's words", (skillId, threshold, expectedText) => {
  expect(describeThreshold(getDrillSkill(skillId), threshold)).toBe(expectedText);
});
