import { randomUUID } from "node:crypto";
import { and, desc, eq, lt } from "drizzle-orm";
import type { AppDependencies } from "../../app.ts";
import { getLocalDate } from "../../clock.ts";
import type { Transaction } from "../../database/connection.ts";
import { syntheses, type SynthesisRow } from "../../database/schema/syntheses.ts";
import { lockUser } from "../accounts/userLock.ts";
import { buildSynthesis } from "./buildSynthesis.ts";
import { getStartDate } from "./periods.ts";
import { loadHistory, matchCalendarWeeks, matchRollingPeriods } from "./queries.ts";
import type { Synthesis, SynthesisPage, SynthesisPeriod } from "./schemas.ts";

const PAGE_SIZE = 20;

/** Returns the synthesis of the `period` that ends today in the user's time zone, or null with too few entries. */
export function getCurrentSynthesis(
  { database, clock }: AppDependencies,
  userId: string,
  period: SynthesisPeriod,
): Promise<Synthesis | null> {
  return database.transaction(async (transaction) => {
    const { timezone } = await lockUser(transaction, userId);
    const now = clock.getNow();
    const row = await findOrReplaceRollingRow(transaction, userId, period, getLocalDate(now, timezone));

    return readSynthesis(transaction, row, now);
  });
}

/** Lists today's rolling syntheses and then the finished calendar weeks, limited to those that end before `before`. */
export function listSyntheses(
  { database, clock }: AppDependencies,
  userId: string,
  before: string | undefined,
): Promise<SynthesisPage> {
  return database.transaction(async (transaction) => {
    const { timezone } = await lockUser(transaction, userId);
    const now = clock.getNow();
    const rows = await listRows(transaction, userId, getLocalDate(now, timezone), before);

    const page: Synthesis[] = [];
    for (const row of rows) {
      if (page.length === PAGE_SIZE) return { syntheses: page, hasMore: true };

      const synthesis = await readSynthesis(transaction, row, now);
      if (synthesis) page.push(synthesis);
    }
    return { syntheses: page, hasMore: false };
  });
}

async function findOrReplaceRollingRow(
  transaction: Transaction,
  userId: string,
  period: SynthesisPeriod,
  endDate: string,
): Promise<SynthesisRow> {
  const isSamePeriod = and(matchRollingPeriods(userId), eq(syntheses.period, period));
  const [storedRow] = await transaction.select().from(syntheses).where(isSamePeriod);
  if (storedRow?.endDate === endDate) return storedRow;

  const row = { id: randomUUID(), userId, period, endDate, isCalendarWeek: false, content: null, generatedAt: null };
  await transaction.delete(syntheses).where(isSamePeriod);
  await transaction.insert(syntheses).values(row);

  return row;
}

async function listRows(
  transaction: Transaction,
  userId: string,
  today: string,
  before: string | undefined,
): Promise<SynthesisRow[]> {
  const isBeforeCursor = before === undefined ? undefined : lt(syntheses.endDate, before);

  const rollingRows = await transaction
    .select()
    .from(syntheses)
    .where(and(matchRollingPeriods(userId), eq(syntheses.endDate, today), isBeforeCursor))
    .orderBy(syntheses.period);
  const finishedWeekRows = await transaction
    .select()
    .from(syntheses)
    .where(and(matchCalendarWeeks(userId), lt(syntheses.endDate, today), isBeforeCursor))
    .orderBy(desc(syntheses.endDate))
    .limit(PAGE_SIZE + 1);

  return [...rollingRows, ...finishedWeekRows];
}

/** Generates and stores the content if it is missing. The user's lock keeps an entry from being deleted meanwhile. */
async function readSynthesis(transaction: Transaction, row: SynthesisRow, now: Date): Promise<Synthesis | null> {
  const { id, userId, period, endDate } = row;

  const content = row.content ?? buildSynthesis(period, endDate, await loadHistory(transaction, row));
  if (!content) return null;
  if (!row.content) await transaction.update(syntheses).set({ content, generatedAt: now }).where(eq(syntheses.id, id));

  return {
    id,
    userId,
    period,
    startDate: getStartDate(period, endDate),
    endDate,
    finished: row.isCalendarWeek,
    ...content,
    createdAt: (row.generatedAt ?? now).toISOString(),
  };
}
