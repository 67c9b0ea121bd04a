import { eq } from "drizzle-orm";
import type { AppDependencies } from "../../app.ts";
import { addDays, getLocalDate } from "../../clock.ts";
import type { Transaction } from "../../database/connection.ts";
import { getOnlyRow } from "../../database/rows.ts";
import { users } from "../../database/schema/accounts.ts";
import {
  applications,
  cohorts,
  foundingCounter,
  invites,
  memberships,
  type MembershipRow,
} from "../../database/schema/membership.ts";
import { ApiError } from "../../http/errors.ts";
import { lockUser } from "../accounts/userLock.ts";
import { getCohortStatus } from "./cohorts.ts";
import { findMembership, serializeMembership } from "./memberships.ts";
import { FOUNDING_SEAT_COUNT, FOUNDING_WINDOW_DAY_COUNT } from "./rules.ts";
import type { Membership, Redemption } from "./schemas.ts";

/** A refusal rolls the transaction back, so it consumes neither the code nor a founding number. */
export async function redeemInvite(
  dependencies: AppDependencies,
  userId: string,
  redemption: Redemption,
): Promise<Membership> {
  const now = dependencies.clock.getNow();
  await assertInviteExists(dependencies, userId, redemption.code);

  const membership = await dependencies.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);

    const existing = await findMembership(transaction, userId);
    if (existing?.inviteCode === redemption.code) return existing;
    if (existing) throw new ApiError("already_member", "user is already a member");

    return admitMember(transaction, userId, redemption, now);
  });

  return serializeMembership(membership, getLocalDate(now, redemption.timezone));
}

/** The point is taken before the lookup, so concurrent guesses cannot exceed the limit. */
async function assertInviteExists(
  { database, rateLimiter }: AppDependencies,
  userId: string,
  code: string,
): Promise<void> {
  await rateLimiter.consumePoint("wrongInviteCodes", userId);

  const inviteCount = await database.$count(invites, eq(invites.code, code));
  if (inviteCount === 0) throw new ApiError("invite_unknown", "invite code does not exist");

  await rateLimiter.refundPoint("wrongInviteCodes", userId);
}

async function admitMember(
  transaction: Transaction,
  userId: string,
  { code, timezone }: Redemption,
  now: Date,
): Promise<MembershipRow> {
  // A fixed lock order prevents deadlocks: user, founding counter, invite, cohort.
  const foundingNumber = await claimFoundingNumber(transaction);
  const cohortNumber = await claimInvite(transaction, code, now);
  await claimCohortSeat(transaction, cohortNumber);

  const windowStart = foundingNumber === null ? null : getLocalDate(now, timezone);
  const windowEnd = windowStart === null ? null : addDays(windowStart, FOUNDING_WINDOW_DAY_COUNT - 1);

  await transaction
    .insert(memberships)
    .values({ userId, cohortNumber, inviteCode: code, foundingNumber, windowStart, windowEnd, joinedAt: now });
  await transaction.update(users).set({ timezone }).where(eq(users.id, userId));
  await transaction.update(applications).set({ status: "invited" }).where(eq(applications.userId, userId));

  return getOnlyRow(await transaction.select().from(memberships).where(eq(memberships.userId, userId)));
}

/** Returns the next founding number, or null once all of them are assigned. */
async function claimFoundingNumber(transaction: Transaction): Promise<number | null> {
  const { lastNumber } = getOnlyRow(await transaction.select().from(foundingCounter).for("update"));
  if (lastNumber >= FOUNDING_SEAT_COUNT) return null;

  await transaction.update(foundingCounter).set({ lastNumber: lastNumber + 1 });
  return lastNumber + 1;
}

/** Marks the invite as redeemed and returns its cohort number. */
async function claimInvite(transaction: Transaction, code: string, now: Date): Promise<number> {
  const hasCode = eq(invites.code, code);
  const invite = getOnlyRow(await transaction.select().from(invites).where(hasCode).for("update"));
  if (invite.redeemedAt) throw new ApiError("invite_used", "invite code has already been redeemed");

  await transaction.update(invites).set({ redeemedAt: now }).where(hasCode);
  return invite.cohortNumber;
}

async function claimCohortSeat(transaction: Transaction, cohortNumber: number): Promise<void> {
  const hasNumber = eq(cohorts.cohortNumber, cohortNumber);
  const cohort = getOnlyRow(await transaction.select().from(cohorts).where(hasNumber).for("update"));
  if (getCohortStatus(cohort) !== "open") throw new ApiError("cohort_full", "This cohort is full");

  await transaction
    .update(cohorts)
    .set({ redeemedCount: cohort.redeemedCount + 1 })
    .where(hasNumber);
}
