import type { EventPayload } from "@/domain/progress/events";
import { listXpLines } from "@/domain/progress/totals";
import { calculateLevelProgress, sumXp, type LevelProgress, type XpLine } from "@/domain/progress/xp";

import type { ActionContext } from "../actionContext";
import { commitChange, type Change } from "../commitChange";

export type Reward = {
  /** Empty for a checkpoint or a Daily Patch that had already been passed. */
  xpLines: XpLine[];
  earnedXp: number;
  before: LevelProgress;
  after: LevelProgress;
  isLevelUp: boolean;
};

/** Commits an event that can pay XP, together with `change`. Call it inside a task. */
export async function commitReward(
  context: ActionContext,
  event: EventPayload,
  change: Omit<Change, "events">,
): Promise<Reward> {
  const { totals } = context.stores.progress.getState();
  await commitChange(context, { ...change, events: [event] });

  const xpLines = listXpLines(totals, event);
  const earnedXp = sumXp(xpLines);
  const before = calculateLevelProgress(totals.xp);
  const after = calculateLevelProgress(totals.xp + earnedXp);
  return { xpLines, earnedXp, before, after, isLevelUp: after.level > before.level };
}
