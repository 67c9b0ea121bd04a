import { and, desc, eq, lt } from "drizzle-orm";
import type { Database } from "../database/connection.ts";
import { entries, insights, type EntryRow } from "../database/schema/entries.ts";
import { HISTORY_ENTRY_COUNT, type AnalysisInput, type PastEntry } from "../features/analysis/analyser.ts";
import { pickMetrics } from "../features/entries/serialization.ts";
import { getSport } from "../features/sports/catalogue.ts";

export async function loadAnalysisInput(
  database: Database,
  entry: EntryRow,
  transcript: string,
): Promise<AnalysisInput> {
  return {
    sport: getSport(entry.sportId),
    type: entry.type,
    localDate: entry.localDate,
    metrics: pickMetrics(entry),
    transcript,
    history: await listPastEntries(database, entry),
  };
}

async function listPastEntries(database: Database, { userId, recordedAtUtc }: EntryRow): Promise<PastEntry[]> {
  const rows = await database
    .select({ entry: entries, insight: insights })
    .from(entries, { forceIndex: "entries_user_recorded_at" })
    .leftJoin(insights, eq(insights.entryId, entries.id))
    .where(and(eq(entries.userId, userId), lt(entries.recordedAtUtc, recordedAtUtc)))
    .orderBy(desc(entries.recordedAtUtc))
    .limit(HISTORY_ENTRY_COUNT);

  return rows.map(({ entry, insight }) => ({
    localDate: entry.localDate,
    metrics: pickMetrics(entry),
    topics: insight?.topics ?? [],
    suggestions: insight?.suggestions ?? [],
    learning: insight?.learning ?? null,
  }));
}
