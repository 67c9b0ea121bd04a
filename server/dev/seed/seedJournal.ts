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
import { entries } from "../../src/database/schema/entries.ts";
import { buildInsight } from "../../src/features/analysis/buildInsight.ts";
import { createBuiltInAnalyser } from "../../src/features/analysis/builtInAnalyser.ts";
import { storeAudio } from "../../src/features/entries/audio.ts";
import { createEntry } from "../../src/features/entries/creation.ts";
import { deleteEntry } from "../../src/features/entries/deletion.ts";
import { getWritableEntryRow, type EntryKey } from "../../src/features/entries/queries.ts";
import { updateEntry } from "../../src/features/entries/revisions.ts";
import { entryInputSchema, transcriptUpdateSchema } from "../../src/features/entries/schemas.ts";
import { loadAnalysisInput } from "../../src/worker/analysisInput.ts";
import { completeAnalysis } from "../../src/worker/processEntry.ts";
import type { TestMember } from "./testAccounts.ts";

const NEVER_ABORTED = new AbortController().signal;

const seedEntrySchema = entryInputSchema.extend(transcriptUpdateSchema.shape);

const analyser = createBuiltInAnalyser();

/** Every seeded entry has this synthesised recording, which says that it is a sample. */
const loadSampleRecording = once(async () => {
  const bytes = await readFile(new URL("sample-recording.m4a", import.meta.url));
  const samples = await decodeAudio(bytes, NEVER_ABORTED);

  return { bytes, waveform: computeWaveform(samples), durationSec: Math.round(samples.length / SAMPLE_RATE_HZ) };
});

export async function deleteJournal(dependencies: AppDependencies, userId: string): Promise<void> {
  const rows = await dependencies.database
    .select({ entryId: entries.id })
    .from(entries)
    .where(eq(entries.userId, userId));

  for (const { entryId } of rows) await deleteEntry(dependencies, { userId, entryId });
}

/** Logs the entries oldest first, each at its own time, so each analysis sees the history before it. */
export async function seedJournal(
  dependencies: AppDependencies,
  userId: string,
  { entryAges, sampleEntries }: TestMember,
  now: DateTime<true>,
): Promise<void> {
  const { bytes, waveform, durationSec } = await loadSampleRecording();

  for (const [index, ageDays] of [...entryAges.entries()].reverse()) {
    const recordedAt = chooseRecordingTime(now, ageDays);
    const sample = sampleEntries[index % sampleEntries.length];
    const { transcript, ...input } = seedEntrySchema.parse({ ...sample, durationSec, recordedAt: recordedAt.toISO() });
    const key = { userId, entryId: randomUUID() };
    const backdated = { ...dependencies, clock: { getNow: () => recordedAt.toJSDate() } };

    await createEntry(backdated, key, input);
    await storeAudio(backdated, key, bytes, AAC_MP4_FORMAT);
    await analyseEntry(backdated, key, { transcript, waveform });
  }
}

/** Returns an evening time that varies by day and is never in the future. */
function chooseRecordingTime(now: DateTime<true>, ageDays: number): DateTime<true> {
  const evening = now.minus({ days: ageDays }).set({ hour: 17 + (ageDays % 3), minute: (ageDays * 23) % 60 });

  return DateTime.min(evening, now).startOf("minute");
}

/** Does the worker's job with a known transcript. */
async function analyseEntry(
  { database, clock }: AppDependencies,
  key: EntryKey,
  transcription: { transcript: string; waveform: number[] },
): Promise<void> {
  const entry = await getWritableEntryRow(database, key);
  const input = await loadAnalysisInput(database, entry, transcription.transcript);
  const feedback = await buildInsight(analyser, input, NEVER_ABORTED);

  await database.transaction(async (transaction) => {
    await updateEntry(transaction, key, transcription, clock.getNow());
    await completeAnalysis(transaction, entry, feedback, clock.getNow());
  });
}
