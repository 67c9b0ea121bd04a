import { parseDatabaseUrl, readEnvironment } from "../config.ts";
import { closeDatabase, openDatabase } from "../database/connection.ts";
import { migrateDatabase } from "../database/migrations.ts";
import { runMain } from "../process.ts";

await runMain(async () => {
  const database = await openDatabase(parseDatabaseUrl(readEnvironment()));
  await migrateDatabase(database);
  await closeDatabase(database);

  console.log(`Database ${database.name} is up to date.`);
});
