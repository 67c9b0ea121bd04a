import { fileURLToPath } from "node:url";
import { max } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { bigint, mysqlTable } from "drizzle-orm/mysql-core";
import { migrate } from "drizzle-orm/mysql2/migrator";
import { UsageError } from "../process.ts";
import type { Database } from "./connection.ts";
import { isMissingTableError } from "./errors.ts";
import { runWithNamedLock } from "./namedLock.ts";

const MIGRATION_CONFIG = { migrationsFolder: fileURLToPath(new URL("../../migrations", import.meta.url)) };

const appliedMigrations = mysqlTable("__drizzle_migrations", { createdAt: bigint({ mode: "number" }) });

/** Applies the pending migrations. Concurrent calls run one after another. */
export function migrateDatabase(database: Database): Promise<void> {
  return runWithNamedLock(database, "migrate", () => migrate(database, MIGRATION_CONFIG));
}

export async function assertDatabaseMigrated(database: Database): Promise<void> {
  const lastAppliedAt = await getLastMigrationTimestamp(database);

  if (readMigrationFiles(MIGRATION_CONFIG).some((migration) => migration.folderMillis > lastAppliedAt)) {
    throw new UsageError('The database at DATABASE_URL has pending migrations. Run "npm run migrate".');
  }
}

async function getLastMigrationTimestamp(database: Database): Promise<number> {
  try {
    const [row] = await database.select({ createdAt: max(appliedMigrations.createdAt) }).from(appliedMigrations);
    return row?.createdAt ?? 0;
  } catch (error) {
    if (isMissingTableError(error)) return 0;
    throw error;
  }
}
