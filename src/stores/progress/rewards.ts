import type { EventPayload } from "@/domain/progress/events";
import { listXpLines } from "@/domain/progress/totals";
import { calculateLevelProgress, sumXp, type LevelProgress, type XpLine } from "@/domain/progress/xp";
import type { RecordContent } from "@/domain/sync/records";

import type { ActionContext } from "../actionContext";
import { commitChange } from "../commitChange";

export type Reward = {
  /** Empty for a checkpoint or a Daily Patch that had already been passed. */
  xpLines: XpLine[];
  earnedXp: number;
  before: LevelProgress;
  after: LevelProgress;
  isLevelUp: boolean;
};

/** Commits an event that can pay XP, with its records. Call it inside a task. */
export async function commitReward(
  context: ActionContext,
  event: EventPayload,
  records: RecordContent[],
): Promise<Reward> {
  const { totals } = context.stores.progress.getState();
  await commitChange(context, { events: [event], records });

  const xpLines = listXpLines(totals, event);
  const earnedXp = sumXp(xpLines);
  const before = calculateLevelProgress(totals.xp);
  const after = calculateLevelProgress(totals.xp + earnedXp);
  return { xpLines, earnedXp, before, after, isLevelUp: after.level > before.level };
}
