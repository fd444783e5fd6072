import { DRILL_SKILLS, getDrillSkill } from "@/src/data/drills/skills";
import type { DrillSkill } from "@/src/data/drills/skillTypes";

/** An empty list selects every skill. */
export function selectSkills(skillIds: string[]): readonly DrillSkill[] {
  return skillIds.length > 0 ? skillIds.map(getDrillSkill) : DRILL_SKILLS;
}
