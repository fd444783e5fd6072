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

function getFinalThreshold(answersByRound: string[]) {
  const rounds: RoundResult[] = [];
  for (const answers of answersByRound) rounds.push(playRound(answers, rounds));
  return rounds.at(-1).threshold;
}

function listDifferences({ trialHistory }: RoundResult) {
  return decodeTrials(trialHistory).map(({ difference }) => difference);
}

describe("the staircase", () => {
  it("stays level after one correct answer", () => {
    expect(calculateNextDifficulty(5 / 15, [false, true])).toBe(5 / 15);
  });

  it("gets one step harder after two correct answers in a row", () => {
    expect(calculateNextDifficulty(5 / 15, [false, true, true])).toBe(6 / 15);
  });

  it("gets two steps harder until the first miss", () => {
    expect(calculateNextDifficulty(4 / 15, [true, true, true])).toBe(6 / 15);
  });

  it("gets four steps easier after a miss", () => {
    expect(calculateNextDifficulty(10 / 15, [false, true, false])).toBe(6 / 15);
  });

  it("spaces differences by equal ratios", () => {
    expect(convertDifficultyToDifference(RANGE, 0.4)).toBeCloseTo(8);
  });

  it("starts a first round at the easiest difference", () => {
    expect(listDifferences(playRound("y"))).toEqual([32]);
  });

  it("carries its difficulty and its run of correct answers into the next round", () => {
    const firstRound = playRound("yyyyyny");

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
  const PERFECT_ROUND = "yyyyyyyyyy";
  const WEAK_ROUND = "yyyyyyyynn";
  const CHANCE_ROUND = "yynynnynyn";

  it("is withheld after one perfect round, which one guesser in 1,024 plays", () => {
    expect(getFinalThreshold([PERFECT_ROUND])).toBeNull();
  });

  it("is the hardest difference after two perfect rounds", () => {
    expect(getFinalThreshold([PERFECT_ROUND, PERFECT_ROUND])).toBe(1);
  });

  it("is withheld after a lucky start", () => {
    expect(getFinalThreshold(["yyyyynynyn"])).toBeNull();
  });

  it("is withheld after five rounds at chance", () => {
    expect(getFinalThreshold(Array(5).fill(CHANCE_ROUND))).toBeNull();
  });

  it("pools the answers of earlier rounds", () => {
    expect(getFinalThreshold(["yyyyynyyyy", "yyyynyyyyy", "yyynyyyyyy"])).toBeCloseTo(3, 0);
  });

  it("is withheld after five weak rounds", () => {
    expect(getFinalThreshold(Array(5).fill(WEAK_ROUND))).toBeNull();
  });

  it("is found once more weak rounds add to the evidence", () => {
    expect(getFinalThreshold(Array(8).fill(WEAK_ROUND))).toBeCloseTo(24, 0);
  });

  it("is found for a learner who guessed for twenty rounds before listening", () => {
    expect(
      getFinalThreshold([...Array(20).fill(CHANCE_ROUND), ...Array(5).fill(PERFECT_ROUND)]),
    ).not.toBeNull();
  });

  it("is withheld again from a listener who starts to guess", () => {
    expect(getFinalThreshold([...Array(5).fill(PERFECT_ROUND), ...Array(5).fill(CHANCE_ROUND)])).toBeNull();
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
