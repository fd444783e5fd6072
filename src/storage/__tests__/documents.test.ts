import { FakeDatabase } from "@/test/fakes/FakeDatabase";

import { openDeviceDatabase, readDeviceDocuments, writeDeviceDocuments } from "../deviceDatabase";

it("names the key of an invalid stored document", async () => {
  const connection = await openDeviceDatabase(new FakeDatabase());
  await connection.runStatement(`INSERT INTO documents VALUES ('session', '{"status":"admin"}')`);

  await expect(readDeviceDocuments(connection)).rejects.toThrow("session");
});

it("writes nothing when one document is invalid", async () => {
  const connection = await openDeviceDatabase(new FakeDatabase());

  await expect(
    writeDeviceDocuments(connection, { isNarrationMuted: true, backingVolume: 2 }),
  ).rejects.toThrow("backingVolume");

  expect(await connection.getRows("SELECT key FROM documents")).toEqual([]);
});
