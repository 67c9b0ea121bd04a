import type { RequestErrorCode } from "../api/requestError";
import type { Entry, Synthesis } from "../api/types";

export type Metrics = Pick<
  Entry,
  "sleepQuality" | "sleepHours" | "soreness" | "nutrition" | "mentalEnergy" | "performance"
>;

/** A finished recording that has no ratings yet. */
export type Draft = Pick<Entry, "id" | "type" | "sportId" | "recordedAt" | "durationSec"> & {
  kind: "draft";
  audioLocalPath: string;
};

export type FailReason = NonNullable<Entry["failReason"]> | RequestErrorCode;

export type LocalEntry = Omit<Entry, "userId" | "failReason" | "revision" | "createdAt" | "updatedAt"> & {
  kind: "entry";
  audioLocalPath: string | null;
  failReason: FailReason | null;
  /** The change that the server has not confirmed. The entries that have one, and the deletions, form the queue. */
  pendingOperation: "upload" | "editTranscript" | "analyse" | null;
};

/** An entry that the athlete deleted, kept until the server confirms. It holds none of the entry's content. */
export type Deletion = Pick<LocalEntry, "id" | "recordedAt"> & { kind: "deletion" };

/** The stages of one recording. They share a storage key, so each transition is a single atomic write. */
export type JournalRecord = Draft | LocalEntry | Deletion;

export type JournalMetadata = {
  /** The change feed's cursor. */
  revision: number;
  isSpaceUnlocked: boolean;
  /** The last synthesis received for each period, for offline reading. */
  syntheses: Partial<Record<Synthesis["period"], Synthesis | null>>;
};
