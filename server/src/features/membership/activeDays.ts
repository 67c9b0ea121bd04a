import { and, eq } from "drizzle-orm";
import type { Transaction } from "../../database/connection.ts";
import { entries } from "../../database/schema/entries.ts";
import { activeDays, memberships, type MembershipRow } from "../../database/schema/membership.ts";
import { findMembership } from "./memberships.ts";
import { FOUNDING_REQUIRED_DAY_COUNT, isTimelyUpload, SPACE_REQUIRED_DAY_COUNT } from "./rules.ts";

type DayState = { isActive: boolean; countsTowardFounding: boolean };

/**
 * Recomputes whether `localDate` is an active day, and updates the member's progress. The Space unlock and
 * lifetime access are never taken back. The caller holds the lock on the user's row.
 */
export async function refreshActiveDay(transaction: Transaction, userId: string, localDate: string): Promise<void> {
  const membership = await findMembership(transaction, userId);
  if (!membership) throw new Error(`user ${userId} has entries but no membership`);

  const current = await computeDayState(transaction, membership, localDate);
  const previous = await replaceDayState(transaction, userId, localDate, current);

  const activeDayCount = membership.activeDayCount + Number(current.isActive) - Number(previous.isActive);
  const foundingDayCount =
    membership.foundingDayCount + Number(current.countsTowardFounding) - Number(previous.countsTowardFounding);

  await transaction
    .update(memberships)
    .set({
      activeDayCount,
      foundingDayCount,
      spaceUnlocked: membership.spaceUnlocked || activeDayCount >= SPACE_REQUIRED_DAY_COUNT,
      lifetimeAccess: membership.lifetimeAccess || foundingDayCount >= FOUNDING_REQUIRED_DAY_COUNT,
    })
    .where(eq(memberships.userId, userId));
}

async function computeDayState(
  transaction: Transaction,
  { userId, windowStart, windowEnd }: MembershipRow,
  localDate: string,
): Promise<DayState> {
  const dayEntries = await transaction
    .select({ recordedAt: entries.recordedAtUtc, receivedAt: entries.audioReceivedAt })
    .from(entries)
    .where(and(eq(entries.userId, userId), eq(entries.localDate, localDate)));

  const isInWindow = windowStart !== null && windowEnd !== null && windowStart <= localDate && localDate <= windowEnd;
  const hasAudio = dayEntries.some(({ receivedAt }) => receivedAt !== null);
  const hasTimelyAudio = dayEntries.some(
    ({ recordedAt, receivedAt }) => receivedAt !== null && isTimelyUpload(recordedAt, receivedAt),
  );

  return { isActive: hasAudio, countsTowardFounding: isInWindow && hasTimelyAudio };
}

/** Stores the date's state in `active_days` and returns its previous state. */
async function replaceDayState(
  transaction: Transaction,
  userId: string,
  localDate: string,
  { isActive, countsTowardFounding }: DayState,
): Promise<DayState> {
  const isSameDay = and(eq(activeDays.userId, userId), eq(activeDays.localDate, localDate));
  const [previous] = await transaction.select().from(activeDays).where(isSameDay);

  if (previous) await transaction.delete(activeDays).where(isSameDay);
  if (isActive) await transaction.insert(activeDays).values({ userId, localDate, countsTowardFounding });

  return { isActive: previous !== undefined, countsTowardFounding: previous?.countsTowardFounding ?? false };
}
