import { eq, sql } from "drizzle-orm";
import { bigint, mysqlTable } from "drizzle-orm/mysql-core";
import { calendarDate, uuid } from "../../src/database/columns.ts";
import type { Database } from "../../src/database/connection.ts";
import { getOnlyRow } from "../../src/database/rows.ts";
import { users } from "../../src/database/schema/accounts.ts";

/** Exists in development databases only, so it has no migration. */
const seedStates = mysqlTable("dev_seed_states", {
  userId: uuid().primaryKey(),
  seededOn: calendarDate().notNull(),
  /** The user's revision when seeding finished. Null while it runs. */
  revision: bigint({ mode: "number" }),
});

export async function createSeedStateTable(database: Database): Promise<void> {
  await database.execute(sql`
    CREATE TABLE IF NOT EXISTS dev_seed_states (
      user_id char(36) PRIMARY KEY,
      seeded_on date NOT NULL,
      revision bigint,
      FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
    )`);
}

/** An account is seeded once a day to keep its dates current, until a developer adds, edits or deletes an entry. */
export async function isSeedingDue(database: Database, userId: string, today: string): Promise<boolean> {
  const revision = await getUserRevision(database, userId);
  const [state] = await database.select().from(seedStates).where(eq(seedStates.userId, userId));
  if (!state) return revision === 0;

  const wasInterrupted = state.revision === null;
  return wasInterrupted || (state.revision === revision && state.seededOn !== today);
}

export async function recordSeedingStart(database: Database, userId: string, today: string): Promise<void> {
  const state = { userId, seededOn: today, revision: null };

  await database.insert(seedStates).values(state).onDuplicateKeyUpdate({ set: state });
}

export async function recordSeedingEnd(database: Database, userId: string): Promise<void> {
  const revision = await getUserRevision(database, userId);

  await database.update(seedStates).set({ revision }).where(eq(seedStates.userId, userId));
}

async function getUserRevision(database: Database, userId: string): Promise<number> {
  return getOnlyRow(await database.select().from(users).where(eq(users.id, userId))).revision;
}
