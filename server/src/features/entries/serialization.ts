import type { EntryRow, InsightRow } from "../../database/schema/entries.ts";
import type { Entry } from "./schemas.ts";
import type { Metrics } from "./types.ts";

export function pickMetrics(source: Metrics): Metrics {
  const { sleepQuality, sleepHours, soreness, nutrition, mentalEnergy, performance } = source;

  return { sleepQuality, sleepHours, soreness, nutrition, mentalEnergy, performance };
}

export function serializeEntry(entry: EntryRow, insight: InsightRow | null): Entry {
  return {
    id: entry.id,
    userId: entry.userId,
    type: entry.type,
    sportId: entry.sportId,
    recordedAt: entry.recordedAt,
    localDate: entry.localDate,
    durationSec: entry.durationSec,
    ...pickMetrics(entry),
    audioRemotePath: entry.audioKey === null ? null : `/entries/${entry.id}/audio`,
    waveform: entry.waveform,
    transcript: entry.transcript,
    transcriptEdited: entry.transcriptEdited,
    status: entry.status,
    failReason: entry.failReason,
    summary: entry.summary,
    insight: insight && { ...insight, createdAt: insight.createdAt.toISOString() },
    revision: entry.revision,
    createdAt: entry.createdAt.toISOString(),
    updatedAt: entry.updatedAt.toISOString(),
  };
}
