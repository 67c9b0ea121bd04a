import { eq, inArray } from "drizzle-orm";
import { compact } from "lodash-es";
import type { AppDependencies } from "../../app.ts";
import type { Database, Transaction } from "../../database/connection.ts";
import { identities, rateLimits, signInTokens, users, type UserRow } from "../../database/schema/accounts.ts";
import { getRateLimitKey } from "../../http/rateLimiter.ts";
import { markUserAudioOrphaned, purgeUserAudio } from "../entries/orphanedAudio.ts";
import { lockUser } from "./userLock.ts";

/** The `finish-restore` command repeats the deletions that were logged with this message. */
export const ACCOUNT_DELETED_MESSAGE = "account deleted";

/** Succeeds once the rows are gone. Audio that cannot be deleted now is left to the periodic cleanup. */
export async function deleteAccount(dependencies: AppDependencies, userId: string): Promise<void> {
  const { database, clock, logger } = dependencies;

  const refreshTokens = await deleteAccountRows(database, userId, clock.getNow());
  logger.info({ userId }, ACCOUNT_DELETED_MESSAGE);

  await Promise.all([
    purgeUserAudio(dependencies, userId),
    ...refreshTokens.map((refreshToken) => revokeAppleToken(dependencies, refreshToken)),
  ]);
}

/** Deletes the user's rows, marks their audio as orphaned and returns the refresh tokens to revoke. */
export function deleteAccountRows(database: Database, userId: string, now: Date): Promise<string[]> {
  return database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const userIdentities = await transaction.select().from(identities).where(eq(identities.userId, userId));

    await markUserAudioOrphaned(transaction, userId, now);
    await deleteRowsWithoutForeignKey(transaction, user);
    await transaction.delete(users).where(eq(users.id, userId));

    return compact(userIdentities.map((identity) => identity.refreshToken));
  });
}

/** All other tables cascade from `users`. */
async function deleteRowsWithoutForeignKey(transaction: Transaction, { id, email }: UserRow): Promise<void> {
  const rateLimitKeys = [getRateLimitKey("wrongInviteCodes", id), getRateLimitKey("newEntries", id)];

  if (email !== null) {
    rateLimitKeys.push(getRateLimitKey("signInMailsPerAddress", email));
    await transaction.delete(signInTokens).where(eq(signInTokens.email, email));
  }

  await transaction.delete(rateLimits).where(inArray(rateLimits.key, rateLimitKeys));
}

async function revokeAppleToken({ identityVerifiers, logger }: AppDependencies, refreshToken: string): Promise<void> {
  try {
    await identityVerifiers.apple?.revokeToken(refreshToken);
  } catch (error) {
    logger.warn({ err: error }, "Apple token revocation failed");
  }
}
