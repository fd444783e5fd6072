import { useMemo, useState } from "react";

import {
  createEarProfile,
  suggestSkill,
  type SkillProgress,
  type Suggestion,
} from "@/domain/drills/earProfile";
import { HOUR_MS } from "@/domain/time";
import { DRILL_SKILLS } from "@/src/data/drills/skills";
import type { DrillSkill } from "@/src/data/drills/skillTypes";
import { createDrillRun, type DrillRun } from "@/src/stores/drillRun";

import { useCourseAccess } from "./useAccess";
import { useDrillRounds, useProgressActions } from "./useProgress";
import { useNowMs } from "./useTime";

export type DrillProgress = SkillProgress<DrillSkill>;

export function useEarProfile(): DrillProgress[] {
  const rounds = useDrillRounds();
  const access = useCourseAccess();
  return useMemo(() => createEarProfile(DRILL_SKILLS, rounds, access), [rounds, access]);
}

export function useDrillSuggestion(): Suggestion<DrillSkill> {
  return suggestSkill(useEarProfile(), useNowMs(HOUR_MS));
}

/** Runs one round of `skill`, for the lifetime of the component. */
export function useDrillRun(skill: DrillSkill): DrillRun {
  const progressActions = useProgressActions();
  const earlierRounds = useDrillRounds().filter(({ skillId }) => skillId === skill.id);
  const [run] = useState(() => createDrillRun(skill, earlierRounds, progressActions));
  return run;
}
