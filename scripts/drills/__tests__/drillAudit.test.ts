import { DIFFICULTIES, STARTING_DIFFICULTY } from "@/domain/drills/staircase";
import { DRILL_SKILLS } from "@/src/data/drills/skills";

import { auditSample, EVERY_DIFFICULTY_RULES, listFailures } from "../auditSample";

describe.each(DRILL_SKILLS)("50 seeded $id questions", (skill) => {
  it("pass the answer, loudness, safety and trims rules across every difficulty", () => {
    const checks = auditSample(
      skill,
      EVERY_DIFFICULTY_RULES,
      (index) => DIFFICULTIES[index % DIFFICULTIES.length]!,
    );

    expect(listFailures(checks)).toEqual([]);
  });

  it("are audible at the starting difficulty", () => {
    const checks = auditSample(skill, ["audibility"], () => STARTING_DIFFICULTY);

    expect(listFailures(checks)).toEqual([]);
  });
});
