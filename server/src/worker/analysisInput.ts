import { and, desc, eq, isNotNull, lt } from "drizzle-orm";
import type { Database } from "../database/connection.ts";
import { entries, insights, type EntryRow, type InsightRow } from "../database/schema/entries.ts";
import { HISTORY_ENTRY_COUNT, type AnalysisInput, type PastEntry } from "../features/analysis/analyser.ts";
import { pickMetrics } from "../features/entries/serialization.ts";
import { getSport } from "../features/sports/catalogue.ts";

type EntryWithInsight = { entry: EntryRow; insight: InsightRow | null };

/** Returns the user's last `HISTORY_ENTRY_COUNT` entries with audio that were recorded before `entry`, newest first. */
export function listEarlierEntries(database: Database, entry: EntryRow): Promise<EntryWithInsight[]> {
  return database
    .select({ entry: entries, insight: insights })
    .from(entries, { forceIndex: "entries_user_recorded_at" })
    .leftJoin(insights, eq(insights.entryId, entries.id))
    .where(
      and(
        eq(entries.userId, entry.userId),
        lt(entries.recordedAtUtc, entry.recordedAtUtc),
        isNotNull(entries.audioKey),
      ),
    )
    .orderBy(desc(entries.recordedAtUtc))
    .limit(HISTORY_ENTRY_COUNT);
}

export function buildAnalysisInput(
  entry: EntryRow,
  transcript: string,
  earlierEntries: EntryWithInsight[],
): AnalysisInput {
  return {
    sport: getSport(entry.sportId),
    type: entry.type,
    localDate: entry.localDate,
    metrics: pickMetrics(entry),
    transcript,
    history: earlierEntries.map(convertToPastEntry),
  };
}

function convertToPastEntry({ entry, insight }: EntryWithInsight): PastEntry {
  return {
    localDate: entry.localDate,
    metrics: pickMetrics(entry),
    topics: insight?.topics ?? [],
    suggestions: insight?.suggestions ?? [],
    learning: insight?.learning ?? null,
  };
}
