import { and, between, eq, isNotNull, ne, type SQL } from "drizzle-orm";
import type { Transaction } from "../../database/connection.ts";
import { entries, insights } from "../../database/schema/entries.ts";
import { syntheses, type SynthesisRow } from "../../database/schema/syntheses.ts";
import { getHistoryStartDate, getStartDate, PERIOD_RULES } from "./periods.ts";
import type { SourceEntry } from "./types.ts";

type SynthesisKey = Pick<SynthesisRow, "userId" | "period" | "endDate">;

export function matchCalendarWeeks(userId: string): SQL | undefined {
  return and(eq(syntheses.userId, userId), eq(syntheses.isCalendarWeek, true));
}

export function matchRollingPeriods(userId: string): SQL | undefined {
  return and(eq(syntheses.userId, userId), eq(syntheses.isCalendarWeek, false));
}

/** An entry without audio is an unfinished upload, which the athlete's other phones can neither show nor link to. */
function matchSourceEntries(userId: string, startDate: string, endDate: string): SQL | undefined {
  return and(eq(entries.userId, userId), between(entries.localDate, startDate, endDate), isNotNull(entries.audioKey));
}

export async function hasEnoughEntries(
  transaction: Transaction,
  { userId, period, endDate }: SynthesisKey,
): Promise<boolean> {
  const isInPeriod = matchSourceEntries(userId, getStartDate(period, endDate), endDate);

  return (await transaction.$count(entries, isInPeriod)) >= PERIOD_RULES[period].minEntryCount;
}

/** Returns the entries of the period's history, oldest first. */
export function loadHistory(
  transaction: Transaction,
  { userId, period, endDate }: SynthesisKey,
): Promise<SourceEntry[]> {
  const hasUsableTopics = and(
    ne(entries.transcript, ""),
    eq(insights.kind, "suggestions"),
    eq(insights.showSupportLink, false),
  );

  return transaction
    .select({
      id: entries.id,
      localDate: entries.localDate,
      type: entries.type,
      sportId: entries.sportId,
      sleepQuality: entries.sleepQuality,
      sleepHours: entries.sleepHours,
      soreness: entries.soreness,
      nutrition: entries.nutrition,
      mentalEnergy: entries.mentalEnergy,
      performance: entries.performance,
      topics: insights.topics,
    })
    .from(entries)
    .leftJoin(insights, and(eq(insights.entryId, entries.id), hasUsableTopics))
    .where(matchSourceEntries(userId, getHistoryStartDate(period, endDate), endDate))
    .orderBy(entries.localDate, entries.recordedAtUtc, entries.id);
}
