import { replaceEqualDeep } from "@tanstack/react-query";

import type { UserDataUpdate } from "@/src/storage/localChanges";

import { applyPresetRecords } from "./presets/presetState";
import { applyProgressRecords } from "./progress/progressState";
import type { StateStores } from "./stateStores";

/** Copies what the database now holds into the stores. */
export function publishUpdate(
  stores: StateStores,
  { records, documents, queueCounts }: UserDataUpdate,
): void {
  stores.progress.setState((state) => ({
    ...applyProgressRecords(state, records),
    // Unchanged fields keep their identity, so a pull that brings nothing new renders nothing.
    totals: replaceEqualDeep(state.totals, documents.totals ?? state.totals),
    uncelebratedCodes: documents.uncelebratedCodes ?? state.uncelebratedCodes,
    challengeDrafts: documents.challengeDrafts ?? state.challengeDrafts,
  }));
  stores.presets.setState(({ presets }) => ({ presets: applyPresetRecords(presets, records) }));
  stores.sync.setState(({ lastSyncedAtMs }) => ({
    ...queueCounts,
    lastSyncedAtMs: documents.lastSyncedAtMs ?? lastSyncedAtMs,
  }));
}
