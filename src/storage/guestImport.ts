import { applyEvents } from "@/domain/progress/totals";
import { mergeWithStored } from "@/domain/sync/merge";
import { PROFILE_KEY } from "@/domain/sync/records";
import { formatTimestamp } from "@/domain/time";

import type { DatabaseConnection } from "./database";
import { readRecord, readRecords, writeRecords } from "./recordRepository";
import { runTransaction } from "./sql";
import { appendEntries, readPendingEntries, readUnsyncedEvents } from "./syncQueue";
import { readUserDocuments, writeUserDocuments } from "./userDatabase";

/** A guest's profile gets this version and no queue entry, so that the account's own profile replaces it. */
const PROVISIONAL_UPDATED_AT = formatTimestamp(0);

/**
 * Adds a guest's data to an account's database. A guest has never synced, so its queue holds all of its data.
 * Repeating an import that has not synced yet changes nothing.
 */
export async function importGuestData(
  account: DatabaseConnection,
  guest: { id: string; connection: DatabaseConnection },
  nowMs: number,
): Promise<void> {
  const guestEntries = await readPendingEntries(guest.connection);
  const guestDocuments = await readUserDocuments(guest.connection);
  const records = guestEntries.records.filter(({ type }) => type !== "profile");
  const provisionalProfiles = guestEntries.records
    .filter(({ type }) => type === "profile")
    .map((profile) => ({ ...profile, updatedAt: PROVISIONAL_UPDATED_AT }));
  const localRecords = [...records, ...provisionalProfiles];

  await runTransaction(account, async () => {
    const importedEventIds = new Set((await readUnsyncedEvents(account)).map(({ id }) => id));
    const events = guestEntries.events.filter(({ id }) => !importedEventIds.has(id));
    const { totals, freePlayDraft, challengeDrafts } = await readUserDocuments(account);

    await appendEntries(account, { events, records });
    await writeRecords(account, mergeWithStored(localRecords, await readRecords(account, localRecords)));
    await writeUserDocuments(account, {
      totals: applyEvents(totals, events, nowMs),
      freePlayDraft: guestDocuments.freePlayDraft ?? freePlayDraft,
      challengeDrafts: {
        checkpoints: { ...challengeDrafts.checkpoints, ...guestDocuments.challengeDrafts.checkpoints },
        daily: guestDocuments.challengeDrafts.daily ?? challengeDrafts.daily,
      },
      unlinkedGuestId: guest.id,
    });
  });
}

/** A profile that is still provisional after a complete pull belongs to an account that has none of its own. */
export async function hasProvisionalProfile(account: DatabaseConnection): Promise<boolean> {
  const profile = await readRecord(account, { type: "profile", key: PROFILE_KEY });
  return profile?.updatedAt === PROVISIONAL_UPDATED_AT;
}
