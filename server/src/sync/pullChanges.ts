import type { PullResponse } from "../api/syncRoutes";
import type { Dependencies } from "../dependencies";
import { selectPullSnapshot } from "./syncQueries";

export async function pullChanges(
  dependencies: Dependencies,
  userId: string,
  since: number,
): Promise<PullResponse> {
  const { database, pullPageSize } = dependencies;
  const range = { since, limit: pullPageSize + 1 };
  const { revision, totals, changedRecords } = await selectPullSnapshot(database.$client, userId, range);
  // A device is ahead of the server only after the database was restored from a backup.
  if (since > revision) return pullChanges(dependencies, userId, 0);

  const firstOfNextPage = changedRecords[pullPageSize];
  return {
    records: changedRecords.slice(0, pullPageSize).map(({ record }) => record),
    totals,
    revision: firstOfNextPage ? firstOfNextPage.revision - 1 : revision,
    hasMore: firstOfNextPage !== undefined,
  };
}
