import { randomBytes } from "node:crypto";
import { afterAll } from "vitest";
import { DEFAULT_DATABASE_URL, prepareDatabase, runDatabaseStatement } from "../../dev/database.ts";
import { readEnvironment } from "../../src/config.ts";
import { closeDatabase, type Database } from "../../src/database/connection.ts";

/** Returns the address of a database that does not exist yet, on the server of DATABASE_URL. */
export function generateDatabaseUrl() {
  const url = new URL(readEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/warmdown_test_${randomBytes(6).toString("hex")}`;

  return url.href;
}

export function dropDatabase(databaseUrl: string) {
  return runDatabaseStatement(databaseUrl, "DROP DATABASE IF EXISTS ??");
}

/** Creates a migrated database for the calling test file, and drops it after the file's last test. */
export async function createTestDatabase(databaseUrl: string) {
  const database = await prepareDatabase(databaseUrl);

  afterAll(async () => {
    await closeDatabase(database);
    await dropDatabase(databaseUrl);
  });

  return database;
}

export function deleteAllRows(database: Database) {
  return restoreDatabase(database, {});
}

/** Replaces the rows of every table with those in `dump`, a result of `dumpDatabase`. */
export async function restoreDatabase(database: Database, dump: Record<string, object[]>) {
  const tableNames = await listTableNames(database);
  const connection = await database.$client.getConnection();

  await connection.query("SET foreign_key_checks = 0");
  await connection.beginTransaction();
  for (const tableName of tableNames) {
    await connection.query("DELETE FROM ??", [tableName]);
    for (const row of dump[tableName] ?? []) await connection.query("INSERT INTO ?? SET ?", [tableName, row]);
  }
  await connection.commit();
  await connection.query("SET foreign_key_checks = 1");
  connection.release();
}

/** Returns the rows of every table by table name, so a test also covers tables that are added later. */
export async function dumpDatabase(database: Database) {
  const dump = {};
  for (const tableName of await listTableNames(database)) {
    [dump[tableName]] = await database.$client.query("SELECT * FROM ??", [tableName]);
  }

  return dump;
}

async function listTableNames(database: Database) {
  const [rows] = await database.$client.query({ sql: "SHOW TABLES", rowsAsArray: true });

  return rows.flat().filter((tableName) => tableName !== "__drizzle_migrations");
}
