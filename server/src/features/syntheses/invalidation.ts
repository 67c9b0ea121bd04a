import { randomUUID } from "node:crypto";
import { and, between, eq } from "drizzle-orm";
import { addDays } from "../../clock.ts";
import type { Transaction } from "../../database/connection.ts";
import { syntheses } from "../../database/schema/syntheses.ts";
import { getCalendarWeekEndDate, PERIOD_RULES } from "./periods.ts";
import { hasEnoughEntries, matchCalendarWeeks, matchRollingPeriods } from "./queries.ts";

const CLEARED_CONTENT = { content: null, generatedAt: null };

/**
 * Erases the content of every synthesis whose history includes `localDate`; the next read generates it again.
 * Call it after an entry of that date receives its audio, changes or is deleted, under the lock on the user's row.
 */
export async function invalidateSyntheses(transaction: Transaction, userId: string, localDate: string): Promise<void> {
  const lastAffectedEndDate = addDays(localDate, PERIOD_RULES.week.historyDayCount - 1);
  const isAffectedWeek = and(matchCalendarWeeks(userId), between(syntheses.endDate, localDate, lastAffectedEndDate));

  await transaction.update(syntheses).set(CLEARED_CONTENT).where(matchRollingPeriods(userId));
  await transaction.update(syntheses).set(CLEARED_CONTENT).where(isAffectedWeek);
  await refreshCalendarWeek(transaction, userId, getCalendarWeekEndDate(localDate));
}

/** A calendar week has a row exactly while it has enough entries, however late they arrive or the app is opened. */
async function refreshCalendarWeek(transaction: Transaction, userId: string, endDate: string): Promise<void> {
  const week = { userId, period: "week", endDate } as const;

  if (await hasEnoughEntries(transaction, week)) {
    await transaction
      .insert(syntheses)
      .values({ ...week, id: randomUUID(), isCalendarWeek: true })
      .onDuplicateKeyUpdate({ set: CLEARED_CONTENT });
  } else {
    await transaction.delete(syntheses).where(and(matchCalendarWeeks(userId), eq(syntheses.endDate, endDate)));
  }
}
