import type { Entry } from "../api/types";
import type { Draft, LocalEntry, Metrics } from "../types/journal";
import { getLocalDate } from "../utils/dates";

export function createEntryFromDraft(draft: Draft, metrics: Metrics): LocalEntry {
  return {
    ...draft,
    ...metrics,
    kind: "entry",
    localDate: getLocalDate(draft.recordedAt),
    status: "recorded",
    pendingOperation: "upload",
    failReason: null,
    audioRemotePath: null,
    waveform: null,
    transcript: null,
    transcriptEdited: false,
    summary: null,
    insight: null,
  };
}

export function createEntryFromServer(entry: Entry, audioLocalPath: string | null): LocalEntry {
  return { ...entry, kind: "entry", audioLocalPath, pendingOperation: null };
}

/** Queues the entry's unsent operation again or, when it has none, a new analysis. */
export function requeueEntry(entry: LocalEntry): LocalEntry {
  const uploadedStatus = entry.transcript === null ? "uploaded" : "transcribed";

  return {
    ...entry,
    status: entry.pendingOperation === "upload" ? "recorded" : uploadedStatus,
    pendingOperation: entry.pendingOperation ?? "analyse",
    failReason: null,
  };
}
