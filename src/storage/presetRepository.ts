import type { Preset } from "@/domain/sync/records";
import type { Timestamp } from "@/domain/time";

import type { DatabaseConnection } from "./database";
import { readRecord } from "./recordRepository";

/** A preset that is not deleted. Its patch stays as JSON until `getPresetPatch` needs it. */
export type StoredPreset = Omit<Preset, "params" | "deleted"> & {
  id: string;
  updatedAt: Timestamp;
  paramsJson: string;
};

/** SQLite extracts the fields, so thousands of presets cost the JavaScript thread no parsing. */
export function readPresets(connection: DatabaseConnection): Promise<StoredPreset[]> {
  return connection.getRows<StoredPreset>(
    `SELECT
      key AS id,
      updated_at AS updatedAt,
      value ->> 'name' AS name,
      value ->> 'origin' AS origin,
      value ->> 'actId' AS actId,
      value ->> 'createdAt' AS createdAt,
      value -> 'params' AS paramsJson
    FROM records
    WHERE type = 'preset' AND NOT value ->> 'deleted'
    ORDER BY createdAt DESC, id DESC`,
  );
}

/** Also finds a deleted preset. */
export async function readPreset(connection: DatabaseConnection, presetId: string): Promise<Preset> {
  const record = await readRecord(connection, { type: "preset", key: presetId });
  if (record?.type !== "preset") throw new Error(`No preset record has key ${presetId}`);
  return record.value;
}
