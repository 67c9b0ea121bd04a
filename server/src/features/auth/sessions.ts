import { eq, sql } from "drizzle-orm";
import { memoize } from "lodash-es";
import { addMilliseconds, DAY_MS } from "../../clock.ts";
import type { Database } from "../../database/connection.ts";
import { sessions } from "../../database/schema/accounts.ts";
import { memberships } from "../../database/schema/membership.ts";
import { generateToken, hashSecret } from "./tokens.ts";

const SESSION_LIFETIME_MS = 90 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

export type Session = { tokenHash: string; userId: string; isMember: boolean };

// Every authenticated request runs this query, so its SQL is built once per database.
const prepareSessionQuery = memoize((database: Database) =>
  database
    .select({ userId: sessions.userId, expiresAt: sessions.expiresAt, memberId: memberships.userId })
    .from(sessions)
    .leftJoin(memberships, eq(memberships.userId, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare(),
);

/** Returns the session token. Only its hash is stored. */
export async function createSession(database: Database, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  await database.insert(sessions).values({ tokenHash: hashSecret(token), userId, expiresAt });

  return token;
}

/** Returns the unexpired session of `token`, or null. Its lifetime restarts at most once per `RENEWAL_INTERVAL_MS`. */
export async function resumeSession(database: Database, token: string, now: Date): Promise<Session | null> {
  const tokenHash = hashSecret(token);
  const [row] = await prepareSessionQuery(database).execute({ tokenHash });
  if (!row || row.expiresAt <= now) return null;

  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  if (addMilliseconds(row.expiresAt, RENEWAL_INTERVAL_MS) <= expiresAt) {
    await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
  }

  return { tokenHash, userId: row.userId, isMember: row.memberId !== null };
}

export async function deleteSession(database: Database, { tokenHash }: Session): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
