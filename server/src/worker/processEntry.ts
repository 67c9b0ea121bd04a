import { randomUUID } from "node:crypto";
import { decodeAudio } from "../audio/decodeAudio.ts";
import { computeWaveform } from "../audio/waveform.ts";
import type { Transaction } from "../database/connection.ts";
import { insights, type EntryRow } from "../database/schema/entries.ts";
import { buildInsight } from "../features/analysis/buildInsight.ts";
import { findEntryRow } from "../features/entries/queries.ts";
import { updateEntry } from "../features/entries/revisions.ts";
import { getSport, getVocabulary } from "../features/sports/catalogue.ts";
import { invalidateSyntheses } from "../features/syntheses/invalidation.ts";
import { buildAnalysisInput, listEarlierEntries } from "./analysisInput.ts";
import type { WorkerDependencies } from "./dependencies.ts";
import { deleteJob, writeUnderLease, type LeasedJob } from "./jobQueue.ts";

type Transcription = { transcript: string; waveform: number[] };

type Feedback = Awaited<ReturnType<typeof buildInsight>>;

/** Transcribes and analyses the job's entry. Each stage is stored, so a retry resumes at the stage that failed. */
export async function processEntry(
  dependencies: WorkerDependencies,
  job: LeasedJob,
  signal: AbortSignal,
): Promise<void> {
  const { database, clock, analyser } = dependencies;
  const entry = await findEntryRow(database, job);
  if (!entry) return;

  let { transcript } = entry;
  if (transcript === null || entry.waveform === null) {
    const transcription = await transcribeEntry(dependencies, entry, signal);
    const isStored = await writeUnderLease(database, job, (transaction) =>
      updateEntry(transaction, job, { ...transcription, status: "transcribed" }, clock.getNow()),
    );
    if (!isStored) return;

    transcript = transcription.transcript;
  }

  const input = buildAnalysisInput(entry, transcript, await listEarlierEntries(database, entry));
  const feedback = await buildInsight(analyser, input, signal);
  await writeUnderLease(database, job, (transaction) => completeAnalysis(transaction, entry, feedback, clock.getNow()));
}

/** A transcript that the athlete typed before the first transcription is kept, and only the waveform is computed. */
async function transcribeEntry(
  { audioStore, transcriber }: WorkerDependencies,
  entry: EntryRow,
  signal: AbortSignal,
): Promise<Transcription> {
  const audio = entry.audioKey === null ? null : await audioStore.getAudio(entry.audioKey);
  if (!audio) throw new Error(`audio of entry ${entry.id} is not in the audio store`);

  const samples = await decodeAudio(audio, signal);
  const vocabulary = getVocabulary(getSport(entry.sportId));
  const transcript = entry.transcript ?? (await transcriber.transcribeAudio({ samples, vocabulary }, signal));

  return { transcript, waveform: computeWaveform(samples) };
}

/** Stores `feedback`, marks the entry as analysed and removes its job. */
async function completeAnalysis(
  transaction: Transaction,
  { id: entryId, userId, localDate }: EntryRow,
  feedback: Feedback,
  now: Date,
): Promise<void> {
  const insight = { ...feedback.insight, id: randomUUID(), entryId, createdAt: now };

  await updateEntry(transaction, { userId, entryId }, { summary: feedback.summary, status: "analysed" }, now);
  await transaction.insert(insights).values(insight).onDuplicateKeyUpdate({ set: insight });
  await invalidateSyntheses(transaction, userId, localDate);
  await deleteJob(transaction, entryId);
}
