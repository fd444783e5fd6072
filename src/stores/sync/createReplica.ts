import type { PushResult } from "@/domain/sync/protocol";
import { PROFILE_KEY, type RecordContent } from "@/domain/sync/records";
import type { Replica } from "@/src/services/sync/syncReplica";
import { hasProvisionalProfile } from "@/src/storage/guestImport";
import { savePullPage, savePushResults } from "@/src/storage/serverChanges";
import { readPendingEntries } from "@/src/storage/syncQueue";
import { readUserDocuments, writeUserDocuments } from "@/src/storage/userDatabase";

import { canSync, refreshTime, type ActionContext, type ActiveUser } from "../actionContext";
import { commitChange } from "../commitChange";
import { publishUpdate } from "../publishUpdate";

function reportRejections({ services }: ActionContext, results: PushResult[]): void {
  for (const { id, reason } of results.filter((result) => result.status === "rejected")) {
    services.crashReporter.reportError(new Error(`The server rejected entry ${id}: ${reason}`), "sync");
  }
}

/**
 * Queues the guest's profile if the account has none. Committing also unlocks the achievements that only the
 * merged progress of several devices has earned.
 */
async function commitPullConsequences(context: ActionContext, { connection }: ActiveUser): Promise<void> {
  const { profile } = context.stores.progress.getState();
  const profileRecord: RecordContent = { type: "profile", key: PROFILE_KEY, value: profile };
  await commitChange(context, { records: (await hasProvisionalProfile(connection)) ? [profileRecord] : [] });
}

export function createReplica(context: ActionContext, activeUser: ActiveUser): Replica {
  const { connection } = activeUser;

  function runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return context.enqueueTask(() => {
      if (!canSync(context, activeUser)) throw new Error("activeUser changed during the sync");
      return task();
    });
  }

  return {
    readSyncPosition: () => runTask(() => readUserDocuments(connection)),

    markGuestLinked: () => runTask(() => writeUserDocuments(connection, { unlinkedGuestId: null })),

    readPendingEntries: (limit) => runTask(() => readPendingEntries(connection, limit)),

    savePushResults: (results) =>
      runTask(async () => {
        publishUpdate(context.stores, await savePushResults(connection, results));
        reportRejections(context, results);
      }),

    savePullPage: (page) =>
      runTask(async () => {
        publishUpdate(context.stores, await savePullPage(connection, page, refreshTime(context)));
        if (!page.hasMore) await commitPullConsequences(context, activeUser);
      }),
  };
}
