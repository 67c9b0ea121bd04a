import { eq } from "drizzle-orm";
import { DateTime } from "luxon";
import type { AppDependencies } from "../../src/app.ts";
import { addDays } from "../../src/clock.ts";
import { runWithNamedLock } from "../../src/database/namedLock.ts";
import { memberships } from "../../src/database/schema/membership.ts";
import { getAccount, updateUser } from "../../src/features/accounts/accounts.ts";
import { submitApplication } from "../../src/features/applications/applications.ts";
import { findOrCreateUser } from "../../src/features/auth/identities.ts";
import { redeemInvite } from "../../src/features/membership/redemption.ts";
import { FOUNDING_WINDOW_DAY_COUNT } from "../../src/features/membership/rules.ts";
import { getUnusedInviteCode } from "./inviteCode.ts";
import { deleteJournal, seedJournal } from "./seedJournal.ts";
import { createSeedStateTable, isSeedingDue, recordSeedingEnd, recordSeedingStart } from "./seedState.ts";
import { getTestEmail, TEST_ACCOUNTS, type TestAccount, type TestMember } from "./testAccounts.ts";

const MOTIVATION = "My beam routine is solid in training and shaky at meets. I want to find out what changes.";

/** Creates the missing test accounts, and brings the untouched journals up to today in the local time zone. */
export function seedDatabase(dependencies: AppDependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = DateTime.fromJSDate(clock.getNow());
  if (!now.isValid) throw new RangeError("clock returned an invalid date");

  return runWithNamedLock(database, "seed", async () => {
    await createSeedStateTable(database);
    for (const account of TEST_ACCOUNTS) await seedAccount(dependencies, account, now);
  });
}

async function seedAccount(dependencies: AppDependencies, account: TestAccount, now: DateTime<true>): Promise<void> {
  const { database } = dependencies;
  const email = getTestEmail(account);
  const identity = { subject: email, email, isEmailAuthoritative: true, refreshToken: null };
  const createdAt = now.minus({ days: account.member?.joinedDaysAgo ?? 0 }).toJSDate();

  const userId = await findOrCreateUser(database, { ...identity, provider: "email" }, createdAt);
  if (!(await isSeedingDue(database, userId, now.toISODate()))) return;

  await recordSeedingStart(database, userId, now.toISODate());
  await seedProfile(dependencies, userId, account, now);
  if (account.member) await replaceJournal(dependencies, userId, account.member, now);
  await recordSeedingEnd(database, userId);
}

/** An existing application or membership is kept, with the profile that a developer may have edited. */
async function seedProfile(
  dependencies: AppDependencies,
  userId: string,
  { name: displayName, sport, level, member }: TestAccount,
  now: DateTime<true>,
): Promise<void> {
  const { database } = dependencies;
  const { application, membership } = await getAccount(dependencies, userId);
  if (membership) return;

  if (member) {
    const { secondarySports } = member;
    await updateUser(database, userId, {
      displayName,
      level,
      primarySport: sport,
      secondarySports,
      onboardingCompleted: true,
    });

    const code = await getUnusedInviteCode(database, now.toJSDate());
    await redeemInvite(dependencies, userId, { code, timezone: now.zoneName });
  } else if (!application) {
    await submitApplication(dependencies, userId, { displayName, sport, level, motivation: MOTIVATION });
  }
}

async function replaceJournal(
  dependencies: AppDependencies,
  userId: string,
  member: TestMember,
  now: DateTime<true>,
): Promise<void> {
  const joinedAt = now.minus({ days: member.joinedDaysAgo });
  const windowStart = joinedAt.toISODate();
  const windowEnd = addDays(windowStart, FOUNDING_WINDOW_DAY_COUNT - 1);

  await deleteJournal(dependencies, userId);
  await dependencies.database
    .update(memberships)
    .set({ joinedAt: joinedAt.toJSDate(), windowStart, windowEnd })
    .where(eq(memberships.userId, userId));
  await seedJournal(dependencies, userId, member, now);
}
