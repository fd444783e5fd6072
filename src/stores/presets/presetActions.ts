import type { Preset, RecordContent } from "@/domain/sync/records";
import type { PatchParams } from "@/domain/synth/patchParams";
import { readPreset, type StoredPreset } from "@/src/storage/presetRepository";
import { writeUserDocuments, type FreePlayDraft } from "@/src/storage/userDatabase";

import { getActiveUser, runWrite, type ActionContext } from "../actionContext";
import { commitChange } from "../commitChange";
import { createNewPresetRecord, createPresetRecord, getPreset } from "./presetRecords";

/**
 * A name must pass `findPresetNameError`, and gets a suffix if it is taken. Each action resolves to null when
 * its write fails.
 */
export function createPresetActions(context: ActionContext) {
  const { stores } = context;

  async function commitPreset(record: RecordContent): Promise<StoredPreset> {
    await commitChange(context, { records: [record] });
    return getPreset(stores, record.key);
  }

  /** Reads the database and not the store, because the preset may have been deleted, here or on another device. */
  async function createEditedRecord(presetId: string, changes: Partial<Preset>): Promise<RecordContent> {
    const preset = await readPreset(getActiveUser(context).connection, presetId);
    return createPresetRecord(stores, presetId, { ...preset, ...changes });
  }

  function editPreset(presetId: string, changes: Partial<Preset>) {
    return runWrite(context, "patch", async () =>
      commitPreset(await createEditedRecord(presetId, { ...changes, deleted: false })),
    );
  }

  return {
    savePreset: ({ name, params }: { name: string; params: PatchParams }) =>
      runWrite(context, "patch", (nowMs) =>
        commitPreset(createNewPresetRecord(stores, { name, params }, nowMs)),
      ),

    updatePreset: (presetId: string, params: PatchParams) => editPreset(presetId, { params }),

    renamePreset: (presetId: string, name: string) => editPreset(presetId, { name }),

    /** The copy of a checkpoint's patch is an ordinary preset, with no act tag. */
    duplicatePreset: (presetId: string) =>
      runWrite(context, "patch", async (nowMs) => {
        const { name, params } = await readPreset(getActiveUser(context).connection, presetId);
        return commitPreset(createNewPresetRecord(stores, { name, params }, nowMs));
      }),

    deletePreset: (presetId: string) =>
      runWrite(context, "patch", async () => {
        await commitChange(context, { records: [await createEditedRecord(presetId, { deleted: true })] });
        return true;
      }),

    /** Undoes `deletePreset`. */
    restorePreset: (presetId: string) => editPreset(presetId, {}),

    /** The draft stays on this device and is not synced. */
    saveFreePlayDraft: (freePlayDraft: FreePlayDraft | null) =>
      runWrite(context, "patch", async () => {
        await writeUserDocuments(getActiveUser(context).connection, { freePlayDraft });
        stores.presets.setState({ freePlayDraft });
        return true;
      }),
  };
}
