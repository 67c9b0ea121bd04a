import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { eq } from "drizzle-orm";
import { once } from "lodash-es";
import { DateTime } from "luxon";
import { SAMPLE_RATE_HZ } from "../../src/adapters/transcriber/transcriber.ts";
import type { AppDependencies } from "../../src/app.ts";
import { decodeAudio } from "../../src/audio/decodeAudio.ts";
import { AAC_MP4_FORMAT } from "../../src/audio/formats.ts";
import { computeWaveform } from "../../src/audio/waveform.ts";
import { users, type UserRow } from "../../src/database/schema/accounts.ts";
import { entries, insights, type EntryRow, type InsightRow } from "../../src/database/schema/entries.ts";
import { lockUser } from "../../src/features/accounts/userLock.ts";
import { HISTORY_ENTRY_COUNT } from "../../src/features/analysis/analyser.ts";
import { buildInsight } from "../../src/features/analysis/buildInsight.ts";
import { createBuiltInAnalyser } from "../../src/features/analysis/builtInAnalyser.ts";
import { deleteEntry } from "../../src/features/entries/deletion.ts";
import { entryInputSchema, transcriptUpdateSchema } from "../../src/features/entries/schemas.ts";
import { refreshActiveDay } from "../../src/features/membership/activeDays.ts";
import { invalidateSyntheses } from "../../src/features/syntheses/invalidation.ts";
import { buildAnalysisInput } from "../../src/worker/analysisInput.ts";
import type { TestMember } from "./testAccounts.ts";

const NEVER_ABORTED = new AbortController().signal;

type SeededEntryRow = EntryRow & { transcript: string; audioKey: string };

type AnalysedEntry = { entry: SeededEntryRow; insight: InsightRow };

const sampleEntrySchema = entryInputSchema
  .omit({ recordedAt: true, durationSec: true })
  .required()
  .extend(transcriptUpdateSchema.shape);

/** Every seeded entry has this synthesised recording, which says that it is a sample. */
const loadSampleRecording = once(async () => {
  const bytes = await readFile(new URL("sample-recording.m4a", import.meta.url));
  const samples = await decodeAudio(bytes, NEVER_ABORTED);

  return { bytes, waveform: computeWaveform(samples), durationSec: Math.round(samples.length / SAMPLE_RATE_HZ) };
});

export async function deleteJournal(dependencies: AppDependencies, userId: string): Promise<void> {
  const rows = await dependencies.database.select({ id: entries.id }).from(entries).where(eq(entries.userId, userId));

  for (const { id } of rows) await deleteEntry(dependencies, { userId, entryId: id });
}

/** Inserts the member's analysed entries in bulk, which is much faster than uploading them one by one. */
export async function seedJournal(
  { database, audioStore }: AppDependencies,
  userId: string,
  member: TestMember,
  now: DateTime<true>,
): Promise<void> {
  if (member.entryAges.length === 0) return;

  const { bytes } = await loadSampleRecording();

  await database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const journal = await buildJournal(user, member, now);

    await Promise.all(journal.map(({ entry }) => audioStore.putAudio(entry.audioKey, bytes)));
    await transaction.insert(entries).values(journal.map(({ entry }) => entry));
    await transaction.insert(insights).values(journal.map(({ insight }) => insight));
    await transaction
      .update(users)
      .set({ revision: user.revision + journal.length })
      .where(eq(users.id, userId));

    for (const { entry } of journal) {
      await refreshActiveDay(transaction, userId, entry.localDate);
      await invalidateSyntheses(transaction, userId, entry.localDate);
    }
  });
}

/** Analyses the entries oldest first, so each analysis sees the history before it. Returns them newest first. */
async function buildJournal(user: UserRow, member: TestMember, now: DateTime<true>): Promise<AnalysedEntry[]> {
  const analyser = createBuiltInAnalyser();
  const journal: AnalysedEntry[] = [];

  for (const [index, ageDays] of [...member.entryAges.entries()].reverse()) {
    const sample = member.sampleEntries[index % member.sampleEntries.length];
    const revision = user.revision + journal.length + 1;
    const entry = await buildEntryRow(user.id, sample, chooseRecordingTime(now, ageDays), revision);

    const input = buildAnalysisInput(entry, entry.transcript, journal.slice(0, HISTORY_ENTRY_COUNT));
    const { summary, insight } = await buildInsight(analyser, input, NEVER_ABORTED);

    journal.unshift({
      entry: { ...entry, summary },
      insight: { ...insight, id: randomUUID(), entryId: entry.id, createdAt: entry.createdAt },
    });
  }

  return journal;
}

async function buildEntryRow(
  userId: string,
  sample: unknown,
  recordedAt: DateTime<true>,
  revision: number,
): Promise<SeededEntryRow> {
  const { waveform, durationSec } = await loadSampleRecording();
  const id = randomUUID();
  const instant = recordedAt.toJSDate();

  return {
    ...sampleEntrySchema.parse(sample),
    id,
    userId,
    recordedAt: recordedAt.toISO(),
    recordedAtUtc: instant,
    localDate: recordedAt.toISODate(),
    durationSec,
    audioKey: `${userId}/${id}.${AAC_MP4_FORMAT.extension}`,
    audioMediaType: AAC_MP4_FORMAT.contentType,
    audioReceivedAt: instant,
    waveform,
    transcriptEdited: false,
    status: "analysed",
    failReason: null,
    summary: null,
    revision,
    createdAt: instant,
    updatedAt: instant,
  };
}

/** Returns an evening time that varies by day and is never in the future. */
function chooseRecordingTime(now: DateTime<true>, ageDays: number): DateTime<true> {
  const evening = now.minus({ days: ageDays }).set({ hour: 17 + (ageDays % 3), minute: (ageDays * 23) % 60 });

  return DateTime.min(evening, now).startOf("minute");
}
