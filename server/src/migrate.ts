import { parseDatabaseUrl } from "./config";
import { exitWithError } from "./lifecycle";
import { migrateDatabase } from "./migrations";

try {
  await migrateDatabase(parseDatabaseUrl(process.env));
  console.log("The database is up to date.");
} catch (error) {
  exitWithError(error);
}
