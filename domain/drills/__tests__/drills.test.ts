import * as fc from "fast-check";

import { buildDrillRound } from "@/test/builders/syncData";

import { DAY_MS } from "../../time";
import { applyDrillAnswer, decodeTrials, startRound, summarizeRound, type RoundResult } from "../drillRound";
import { createEarProfile, suggestSkill } from "../earProfile";
import { calculateNextDifficulty, convertDifficultyToDifference, DIFFICULTIES } from "../staircase";

const RANGE = { easiest: 32, hardest: 1 };
const TASK = { range: RANGE, guessRate: 0.5 };

/** In `answers`, "y" is a correct answer and "n" a miss. */
function playRound(answers: string, earlierRounds: RoundResult[] = []) {
  const finalState = [...answers].reduce(
    (state, answer) => applyDrillAnswer(state, answer === "y"),
    startRound(TASK, earlierRounds),
  );
  return summarizeRound(finalState);
}

function listDifferences({ trialHistory }: RoundResult) {
  return decodeTrials(trialHistory).map(({ difference }) => difference);
}

describe("the staircase", () => {
  it("gets one step harder after a correct answer", () => {
    expect(calculateNextDifficulty(5 / 15, { isCorrect: true, hasMissedBefore: true })).toBe(6 / 15);
  });

  it("gets two steps harder until the first miss", () => {
    expect(calculateNextDifficulty(4 / 15, { isCorrect: true, hasMissedBefore: false })).toBe(6 / 15);
  });

  it("gets four steps easier after a miss", () => {
    expect(calculateNextDifficulty(10 / 15, { isCorrect: false, hasMissedBefore: true })).toBe(6 / 15);
  });

  it("spaces differences by equal ratios", () => {
    expect(convertDifficultyToDifference(RANGE, 0.4)).toBeCloseTo(8);
  });

  it("starts a first round at the easiest difference", () => {
    expect(listDifferences(playRound("y"))).toEqual([32]);
  });

  it("carries its difficulty and its step size into the next round", () => {
    const firstRound = playRound("yyyyyn");

    expect(listDifferences(playRound("yy", [firstRound]))).toEqual([8, 6.35]);
  });

  it("stays on its steps under any answers", () => {
    const property = fc.property(fc.stringMatching(/^[yn]{1,60}$/), (answers) =>
      DIFFICULTIES.includes(playRound(answers).nextDifficulty),
    );

    fc.assert(property, { seed: 20270110 });
  });
});

describe("the threshold", () => {
  it("is the hardest difference after a perfect first round", () => {
    expect(playRound("yyyyyyyyyy").threshold).toBe(1);
  });

  it("is withheld after a lucky start", () => {
    expect(playRound("yyyyynynyn").threshold).toBeNull();
  });

  it("is withheld after five rounds at chance", () => {
    expect(playRound("yynynnynyn".repeat(5)).threshold).toBeNull();
  });

  it("pools the answers of earlier rounds", () => {
    const firstRound = playRound("yyyyynyyyy");

    expect(playRound("nyyyynyyyy", [firstRound]).threshold).toBeCloseTo(4, 0);
  });

  it("forgets answers that are more than five rounds old", () => {
    const oldRounds = [playRound("n".repeat(50))];

    expect(playRound("y".repeat(50), oldRounds).threshold).toBe(1);
  });
});

describe("the ear profile", () => {
  const SKILLS = [
    { id: "waveform", moduleId: 1, range: RANGE },
    { id: "brightness", moduleId: 3, range: { easiest: 2, hardest: 0.05 } },
  ];
  const NO_PROGRESS = { isModuleComplete: () => false, countCompletedLessons: () => 0 };
  const ROUND_TIME_MS = Date.parse(buildDrillRound().completedAt);

  function listOpenSkillIds(progress) {
    const profile = createEarProfile(SKILLS, [], { ...NO_PROGRESS, ...progress });
    return profile.filter(({ isOpen }) => isOpen).map(({ skill }) => skill.id);
  }

  function getSuggestion(rounds, progress = { ...NO_PROGRESS, isModuleComplete: () => true }) {
    const { skill, reason } = suggestSkill(
      createEarProfile(SKILLS, rounds.map(buildDrillRound), progress),
      ROUND_TIME_MS,
    );
    return [skill.id, reason];
  }

  it("opens only the first module's skill for a new learner", () => {
    expect(listOpenSkillIds({})).toEqual(["waveform"]);
  });

  it("opens a skill after the first lesson of its module", () => {
    expect(listOpenSkillIds({ countCompletedLessons: () => 1 })).toEqual(["waveform", "brightness"]);
  });

  it("opens a skill whose module a placement test completed", () => {
    expect(listOpenSkillIds({ isModuleComplete: () => true })).toEqual(["waveform", "brightness"]);
  });

  it("suggests an untried skill first", () => {
    expect(getSuggestion([{ skillId: "waveform", threshold: null }])).toEqual(["brightness", "untried"]);
  });

  it("never suggests a locked skill", () => {
    expect(getSuggestion([{ skillId: "waveform", threshold: null }], NO_PROGRESS)).toEqual([
      "waveform",
      "unmeasured",
    ]);
  });

  it("suggests the skill that is coarsest on its own range", () => {
    const rounds = [
      { skillId: "waveform", threshold: 4 },
      { skillId: "brightness", threshold: 1 },
    ];

    expect(getSuggestion(rounds)).toEqual(["brightness", "weakest"]);
  });

  it("suggests a skill that has rested for over a week before the weakest", () => {
    const completedAt = new Date(ROUND_TIME_MS - 8 * DAY_MS).toISOString();
    const rounds = [
      { skillId: "waveform", threshold: 4, completedAt },
      { skillId: "brightness", threshold: 1 },
    ];

    expect(getSuggestion(rounds)).toEqual(["waveform", "stale"]);
  });
});
