import { lt } from "drizzle-orm";
import { deleteStaleTemporaryAudio } from "../audio/temporaryAudio.ts";
import { addMilliseconds, DAY_MS } from "../clock.ts";
import { rateLimits, sessions, signInTokens } from "../database/schema/accounts.ts";
import { purgeDueAudio } from "../features/entries/orphanedAudio.ts";
import type { WorkerDependencies } from "./dependencies.ts";

/** While its row exists, an old link is reported as expired or used instead of invalid. */
const SIGN_IN_TOKEN_RETENTION_MS = DAY_MS;

/** Removes expired rows and orphaned audio. Several processes may run it at once. */
export async function runCleanup(dependencies: WorkerDependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.getNow();
  const retentionStart = addMilliseconds(now, -SIGN_IN_TOKEN_RETENTION_MS);

  await database.delete(signInTokens).where(lt(signInTokens.expiresAt, retentionStart));
  await database.delete(sessions).where(lt(sessions.expiresAt, now));
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  await purgeDueAudio(dependencies);
  await deleteStaleTemporaryAudio();
}
