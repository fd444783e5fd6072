import type { EventPayload } from "@/domain/progress/events";
import { MAX_HEARTS } from "@/domain/progress/hearts";
import { applyReviewAnswer } from "@/domain/progress/review";
import { getTimeAfter } from "@/domain/sync/merge";
import type { DrillRound } from "@/domain/sync/records";
import { createUuid } from "@/domain/sync/uuid";
import { formatTimestamp } from "@/domain/time";

import { runWrite, type ActionContext } from "../actionContext";
import { commitChange } from "../commitChange";
import { selectHearts, sortDrillRounds } from "./progressSelectors";

export type DrillResult = Omit<DrillRound, "completedAt">;

export function createPracticeActions(context: ActionContext) {
  const { stores } = context;

  function listRestoreEvents(): EventPayload[] {
    return selectHearts(stores).count < MAX_HEARTS ? [{ type: "heartRestored" }] : [];
  }

  return {
    /** A correct answer advances the schedule and restores a heart. A wrong one resets the schedule and is free. */
    answerReview: ({ stepId, isCorrect }: { stepId: string; isCorrect: boolean }) =>
      runWrite(context, "progress", async (nowMs) => {
        const previousItem = stores.progress.getState().reviewItems[stepId];
        if (!previousItem) throw new Error(`No review item has stepId "${stepId}"`);

        const item = applyReviewAnswer(previousItem, isCorrect, nowMs);
        const events = isCorrect ? listRestoreEvents() : [];
        await commitChange(context, { events, records: [{ type: "reviewItem", key: stepId, value: item }] });
        return { item, isHeartRestored: events.length > 0 };
      }),

    /** Call it for a correct drill answer. It does nothing when hearts are full or unlimited. */
    restoreHeart: () =>
      runWrite(context, "progress", async () => {
        const events = listRestoreEvents();
        await commitChange(context, { events });
        return { isHeartRestored: events.length > 0 };
      }),

    /** The round sorts after the skill's others whatever the clock says, because the last sets the difficulty. */
    completeDrillRound: (result: DrillResult) =>
      runWrite(context, "progress", async (nowMs): Promise<DrillRound> => {
        const { skillId, correctCount, questionCount } = result;
        const lastRound = sortDrillRounds(stores.progress.getState().drillRounds).findLast(
          (candidate) => candidate.skillId === skillId,
        );
        const round = {
          ...result,
          completedAt: formatTimestamp(getTimeAfter(lastRound?.completedAt, nowMs)),
        };
        await commitChange(context, {
          events: [{ type: "drillCompleted", skillId, correctCount, questionCount }],
          records: [{ type: "drillRound", key: createUuid(nowMs), value: round }],
        });
        return round;
      }),
  };
}
