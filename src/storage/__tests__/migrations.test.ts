import { FakeDatabase } from "@/test/fakes/FakeDatabase";

import { applyMigrations, DEVICE_MIGRATIONS, USER_MIGRATIONS, type Migration } from "../migrations";

const CREATE_NOTES = ["CREATE TABLE notes (text TEXT)"];
const INSERT_NOTE = ["INSERT INTO notes VALUES ('migrated')"];

async function openMigratedFile(migrations: readonly Migration[]) {
  const connection = await new FakeDatabase().openFile("test.db");
  await applyMigrations(connection, migrations);
  return connection;
}

it.each([
  ["device", DEVICE_MIGRATIONS],
  ["user", USER_MIGRATIONS],
])("keeps the data when every %s migration runs twice", async (_name, migrations) => {
  const connection = await openMigratedFile(migrations);
  await connection.runStatement("INSERT INTO documents VALUES ('kept', '1')");
  await connection.runStatement("PRAGMA user_version = 0");

  await applyMigrations(connection, migrations);

  expect(await connection.getRows("SELECT key FROM documents")).toEqual([{ key: "kept" }]);
});

it("applies only the migrations that the file lacks", async () => {
  const connection = await openMigratedFile([CREATE_NOTES]);

  await applyMigrations(connection, [CREATE_NOTES, INSERT_NOTE]);

  expect(await connection.getRows("SELECT text FROM notes")).toEqual([{ text: "migrated" }]);
});

it("rolls back a migration that fails halfway", async () => {
  const connection = await openMigratedFile([CREATE_NOTES]);

  await expect(applyMigrations(connection, [CREATE_NOTES, [...INSERT_NOTE, "NOT SQL"]])).rejects.toThrow(
    "syntax error",
  );

  expect(await connection.getRows("SELECT text FROM notes")).toEqual([]);
  expect(await connection.getRows("PRAGMA user_version")).toEqual([{ user_version: 1 }]);
});

it("refuses a file from a newer release", async () => {
  const connection = await openMigratedFile([CREATE_NOTES, INSERT_NOTE]);

  await expect(applyMigrations(connection, [CREATE_NOTES])).rejects.toThrow(
    "user_version must be at most 1, got 2",
  );
});
