import { isPatchChallenge, isQuestion, type Step } from "@/domain/course/steps";

import { auditStep } from "./auditStep";
import type { Check } from "./check";
import { findWritingProblems } from "./writing/findWritingProblems";
import type { ContentUnit } from "../content/contentUnits";
import { getErrorMessage } from "../content/runCommand";
import { areTrimsCurrent, readTrimFile } from "../trims/trimFiles";

export const STEP_CATEGORIES = [
  "questions",
  "patch challenges",
  "ungraded steps",
  "checkpoints",
  "Daily Patches",
] as const;
type StepCategory = (typeof STEP_CATEGORIES)[number];

export type UnitResult = { kind: ContentUnit["kind"]; stepCategories: StepCategory[]; checks: Check[] };

function categorizeStep(step: Step, { kind }: ContentUnit): StepCategory {
  if (kind === "checkpoint") return "checkpoints";
  if (kind === "dailyFamily") return "Daily Patches";
  if (isPatchChallenge(step)) return "patch challenges";
  return isQuestion(step) ? "questions" : "ungraded steps";
}

export function auditUnit(unit: ContentUnit): UnitResult {
  const { id, kind } = unit;
  try {
    const trims = readTrimFile(id);
    const { steps, backingTrackAsset } = unit.resolve(trims);
    const writingChecks = findWritingProblems(unit).map((problem): Check => ({
      ...problem,
      rule: "writing",
      isPassed: false,
    }));
    const soundChecks = steps.flatMap((step): Check[] =>
      areTrimsCurrent(step, trims)
        ? auditStep(step, backingTrackAsset)
        : [
            {
              stepId: step.id,
              rule: "trims",
              isPassed: false,
              message: "the trims are stale. Run npm run generate:trims",
            },
          ],
    );
    return {
      kind,
      stepCategories: steps.map((step) => categorizeStep(step, unit)),
      checks: [...writingChecks, ...soundChecks],
    };
  } catch (error) {
    return {
      kind,
      stepCategories: [],
      checks: [{ stepId: id, rule: "format", isPassed: false, message: getErrorMessage(error) }],
    };
  }
}
