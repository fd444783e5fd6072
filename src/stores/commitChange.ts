import { findNewAchievements } from "@/domain/achievements/achievements";
import type { EventPayload } from "@/domain/progress/events";
import { selectRecentHeartEvents } from "@/domain/progress/hearts";
import { applyEvents, type Totals } from "@/domain/progress/totals";
import { getTimeAfter } from "@/domain/sync/merge";
import type { RecordContent } from "@/domain/sync/records";
import { saveLocalChanges, stampEdits, stampEvent } from "@/src/storage/localChanges";
import type { UserDocuments } from "@/src/storage/userDatabase";

import { getActiveUser, refreshTime, type ActionContext } from "./actionContext";
import { applyPresetRecords } from "./presets/presetState";
import { countRecords } from "./progress/progressSelectors";
import { applyProgressRecords } from "./progress/progressState";
import { publishUpdate } from "./publishUpdate";

export type Change = {
  events?: EventPayload[];
  records?: RecordContent[];
  documents?: Pick<UserDocuments, "challengeDrafts">;
};

/** Hearts depend on the order of their events, so a new one goes after the others whatever the clock says. */
function getEventTimeMs({ type }: EventPayload, totals: Totals, nowMs: number): number {
  if (type !== "heartLost" && type !== "heartRestored") return nowMs;
  return getTimeAfter(selectRecentHeartEvents(totals.heartEvents, nowMs).at(-1)?.occurredAt, nowMs);
}

/**
 * Saves `change` and the achievements that it unlocks in one transaction, then updates the stores and schedules
 * a sync. If the transaction fails, nothing changes. Call it inside a task.
 */
export async function commitChange(context: ActionContext, change: Change): Promise<void> {
  const { stores } = context;
  const { connection, hasToken } = getActiveUser(context);
  const progress = stores.progress.getState();
  const nowMs = refreshTime(context);

  const records = await stampEdits(connection, change.records ?? [], nowMs);
  const actionEvents = (change.events ?? []).map((payload) =>
    stampEvent(payload, getEventTimeMs(payload, progress.totals, nowMs)),
  );
  const totals = applyEvents(progress.totals, actionEvents, nowMs);

  const presets = applyPresetRecords(stores.presets.getState().presets, records);
  const { reviewItems } = applyProgressRecords(progress, records);
  const codes = findNewAchievements(totals, countRecords(reviewItems, presets));
  const unlockEvents = codes.map((code) => stampEvent({ type: "achievementUnlocked", code }, nowMs));

  const events = [...actionEvents, ...unlockEvents];
  if (events.length === 0 && records.length === 0) return;

  const eventDocuments = {
    totals: applyEvents(totals, unlockEvents, nowMs),
    uncelebratedCodes: [...progress.uncelebratedCodes, ...codes],
  };
  const documents = { ...change.documents, ...(events.length > 0 ? eventDocuments : {}) };
  publishUpdate(stores, await saveLocalChanges(connection, { events, records }, documents));
  if (hasToken && context.isRunning) context.syncScheduler.scheduleSync();
}
