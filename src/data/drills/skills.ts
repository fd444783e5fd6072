import type { ListeningTask } from "@/domain/drills/threshold";

import { CATEGORY_SKILLS } from "./categorySkills";
import { COMPARISON_SKILLS } from "./comparisonSkills";
import type { DrillSkill } from "./skillTypes";

/** In course order. */
export const DRILL_SKILLS: readonly DrillSkill[] = [...CATEGORY_SKILLS, ...COMPARISON_SKILLS].sort(
  (left, right) => left.moduleId - right.moduleId,
);

export function getDrillSkill(skillId: string): DrillSkill {
  const skill = DRILL_SKILLS.find(({ id }) => id === skillId);
  if (!skill) throw new Error(`Unknown skillId "${skillId}"`);
  return skill;
}

export function getListeningTask(skill: DrillSkill): ListeningTask {
  const optionCount = skill.kind === "naming" ? skill.categories.length : 2;
  return { range: skill.range, guessRate: 1 / optionCount };
}
