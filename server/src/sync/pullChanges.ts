import type { PullResponse } from "../api/syncRoutes";
import type { Dependencies } from "../dependencies";
import { selectChangedRecords, selectSyncState } from "./syncQueries";

/**
 * Needs no transaction. A record that changes between the two reads gets a revision above the one returned,
 * so the next pull has it.
 */
export async function pullChanges(
  { database, pullPageSize }: Dependencies,
  userId: string,
  since: number,
): Promise<PullResponse> {
  const { revision, totals } = await selectSyncState(database, userId);
  // A device is ahead of the server only after the database was restored from a backup.
  const after = since > revision ? 0 : since;
  const rows = await selectChangedRecords(database, userId, {
    after,
    upTo: revision,
    limit: pullPageSize + 1,
  });

  const firstRowOfNextPage = rows[pullPageSize];
  return {
    records: rows.slice(0, pullPageSize).map((row) => row.record),
    totals,
    revision: firstRowOfNextPage ? firstRowOfNextPage.revision - 1 : revision,
    hasMore: firstRowOfNextPage !== undefined,
  };
}
