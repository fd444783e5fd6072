import type { CourseAccess } from "../access/courseAccess";
import type { DrillRound } from "../sync/records";
import { DAY_MS } from "../time";
import { convertDifferenceToDifficulty, type DifferenceRange } from "./staircase";

const STALE_AFTER_MS = 7 * DAY_MS;

type ProfileSkill = { id: string; moduleId: number; range: DifferenceRange };
type ModuleProgress = Pick<CourseAccess, "isModuleComplete" | "countCompletedLessons">;

export type SkillProgress<Skill extends ProfileSkill = ProfileSkill> = {
  skill: Skill;
  isOpen: boolean;
  /** Oldest first. */
  rounds: DrillRound[];
  /** The last round's estimate. */
  threshold: number | null;
};

export type SuggestionReason = "untried" | "unmeasured" | "stale" | "weakest";
export type Suggestion<Skill> = { skill: Skill; reason: SuggestionReason };

/** Module 1's skill is open from the start, so that a learner without hearts can always earn one. */
function isSkillOpen({ moduleId }: ProfileSkill, progress: ModuleProgress): boolean {
  return (
    moduleId === 1 || progress.countCompletedLessons(moduleId) > 0 || progress.isModuleComplete(moduleId)
  );
}

/** `rounds` are oldest first. Those of a skill that is not in `skills` are ignored. */
export function createEarProfile<Skill extends ProfileSkill>(
  skills: readonly Skill[],
  rounds: readonly DrillRound[],
  progress: ModuleProgress,
): SkillProgress<Skill>[] {
  return skills.map((skill) => {
    const skillRounds = rounds.filter(({ skillId }) => skillId === skill.id);
    const threshold = skillRounds.at(-1)?.threshold ?? null;
    return { skill, isOpen: isSkillOpen(skill, progress), rounds: skillRounds, threshold };
  });
}

function findLowest<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  return items.reduce((lowest, item) => (getValue(item) < getValue(lowest) ? item : lowest));
}

function getLastRoundTimeMs({ rounds }: SkillProgress): number {
  return Math.max(...rounds.map(({ completedAt }) => Date.parse(completedAt)));
}

function calculateThresholdDifficulty({ skill, threshold }: SkillProgress): number {
  return convertDifferenceToDifficulty(skill.range, threshold ?? skill.range.easiest);
}

/** Returns the open skill to train next. `profile` must have one. */
export function suggestSkill<Skill extends ProfileSkill>(
  profile: readonly SkillProgress<Skill>[],
  nowMs: number,
): Suggestion<Skill> {
  const openSkills = profile.filter(({ isOpen }) => isOpen);
  const untried = openSkills.find(({ rounds }) => rounds.length === 0);
  if (untried) return { skill: untried.skill, reason: "untried" };
  const oldest = findLowest(openSkills, getLastRoundTimeMs);
  if (nowMs - getLastRoundTimeMs(oldest) > STALE_AFTER_MS) return { skill: oldest.skill, reason: "stale" };
  const weakest = findLowest(openSkills, calculateThresholdDifficulty);
  return { skill: weakest.skill, reason: weakest.threshold === null ? "unmeasured" : "weakest" };
}
