import { createConnection } from "mysql2/promise";
import { createConnectionError, getDatabaseName, openDatabase, type Database } from "../src/database/connection.ts";
import { migrateDatabase } from "../src/database/migrations.ts";

export const DEFAULT_DATABASE_URL = "mysql://root@127.0.0.1:3306/warmdown_dev";

/** Creates the database of `url` if it is missing, then opens and migrates it. */
export async function prepareDatabase(url: string): Promise<Database> {
  await runDatabaseStatement(url, "CREATE DATABASE IF NOT EXISTS ??");
  const database = await openDatabase(url);
  await migrateDatabase(database);

  return database;
}

/** Runs `statement` on the server of `url` without selecting a database. `??` stands for the database's name. */
export async function runDatabaseStatement(url: string, statement: string): Promise<void> {
  try {
    const connection = await createConnection(Object.assign(new URL(url), { pathname: "/" }).href);
    await connection.query(statement, [getDatabaseName(url)]).finally(() => connection.end());
  } catch (cause) {
    throw createConnectionError(url, cause);
  }
}
