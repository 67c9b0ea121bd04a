import { expect, it, onTestFinished } from "vitest";
import { runDatabaseStatement } from "../dev/database.ts";
import { closeDatabase, openDatabase } from "../src/database/connection.ts";
import { assertDatabaseMigrated, migrateDatabase } from "../src/database/migrations.ts";
import { dropDatabase, generateDatabaseUrl } from "./support/database.ts";

async function openEmptyDatabase() {
  const databaseUrl = generateDatabaseUrl();
  await runDatabaseStatement(databaseUrl, "CREATE DATABASE ??");
  const database = await openDatabase(databaseUrl);

  onTestFinished(async () => {
    await closeDatabase(database);
    await dropDatabase(databaseUrl);
  });

  return database;
}

it("names DATABASE_URL when the database does not exist", async () => {
  await expect(openDatabase(generateDatabaseUrl())).rejects.toThrow("Check DATABASE_URL");
});

it("asks for the migrate command when migrations are pending", async () => {
  const database = await openEmptyDatabase();

  await expect(assertDatabaseMigrated(database)).rejects.toThrow("npm run migrate");
});

it("migrates a database that two processes migrate concurrently", async () => {
  const database = await openEmptyDatabase();

  await Promise.all([migrateDatabase(database), migrateDatabase(database)]);

  await expect(assertDatabaseMigrated(database)).resolves.toBeUndefined();
});
