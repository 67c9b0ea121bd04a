import type { SynthesisPage } from "../../api/syntheses";
import type { Account, Entry, EntryChanges, EntryInput, Synthesis, SynthesisPeriod } from "../../api/types";
import { getLocalDate } from "../../utils/dates";
import { FIXED_TIMESTAMP, INSIGHT, SUMMARY, TRANSCRIPTION } from "./fixtures";
import { Refusal } from "./Refusal";
import { createSampleSynthesis } from "./synthesisFixtures";

const PAGE_SIZE = 200;
const SYNTHESIS_PAGE_SIZE = 20;

/** One user's data on the fake API. Every entry gets the same fixed transcript and insight. */
export class FakeUser {
  account: Account;
  isAnalysisPaused = false;
  /** A period that is set here replaces the sample synthesis. */
  syntheses: Partial<Record<SynthesisPeriod, Synthesis>> = {};
  /** Newest first. */
  finishedWeeks: Synthesis[] = [];
  readonly entries = new Map<string, Entry>();
  readonly audio = new Map<string, Uint8Array>();
  private readonly deletionRevisions = new Map<string, number>();
  private revision = 0;

  constructor(account: Account) {
    this.account = account;
  }

  getEntry(id: string): Entry {
    const entry = this.entries.get(id);
    if (!entry) {
      throw this.deletionRevisions.has(id) ? new Refusal(410, "entry_deleted") : new Refusal(404, "not_found");
    }
    return entry;
  }

  createEntry(id: string, input: EntryInput): Entry {
    if (this.entries.has(id) || this.deletionRevisions.has(id)) {
      return this.getEntry(id);
    }

    return this.storeEntry({
      id,
      userId: this.account.user.id,
      sleepHours: null,
      performance: null,
      ...input,
      localDate: getLocalDate(input.recordedAt),
      status: "recorded",
      audioRemotePath: null,
      waveform: null,
      transcript: null,
      transcriptEdited: false,
      failReason: null,
      summary: null,
      insight: null,
      createdAt: FIXED_TIMESTAMP,
      updatedAt: FIXED_TIMESTAMP,
    });
  }

  updateEntry(id: string, changes: Partial<Entry>): Entry {
    return this.storeEntry({ ...this.getEntry(id), ...changes });
  }

  storeAudio(id: string, audio: Uint8Array): Entry {
    const entry = this.updateEntry(id, { status: "uploaded", audioRemotePath: `${id}.m4a` });
    this.audio.set(id, audio);
    return entry;
  }

  deleteEntry(id: string): void {
    this.revision += 1;
    this.deletionRevisions.set(id, this.revision);
    this.entries.delete(id);
    this.audio.delete(id);
  }

  /** Moves the entry one stage towards `analysed`. */
  advanceAnalysis(id: string): void {
    const { status } = this.getEntry(id);

    if (status === "uploaded") {
      this.updateEntry(id, { status: "transcribed", ...TRANSCRIPTION });
    } else if (status === "transcribed") {
      this.updateEntry(id, { status: "analysed", summary: SUMMARY, insight: { ...INSIGHT, entryId: id } });
    }
  }

  listChanges(sinceRevision: number): EntryChanges {
    const revision = Math.min(this.revision, sinceRevision + PAGE_SIZE);
    const isOnPage = (changeRevision: number): boolean => changeRevision > sinceRevision && changeRevision <= revision;

    return {
      entries: [...this.entries.values()].filter((entry) => isOnPage(entry.revision)),
      deletedIds: [...this.deletionRevisions]
        .filter(([, deletionRevision]) => isOnPage(deletionRevision))
        .map(([id]) => id),
      revision,
      hasMore: revision < this.revision,
    };
  }

  getSynthesis(period: SynthesisPeriod): Synthesis | null {
    return this.syntheses[period] ?? createSampleSynthesis(period, [...this.entries.values()]);
  }

  listSyntheses(before: string | null): SynthesisPage {
    const syntheses = [this.getSynthesis("week"), this.getSynthesis("month"), ...this.finishedWeeks]
      .filter((synthesis) => synthesis !== null)
      .filter(({ endDate }) => before === null || endDate < before);

    return { syntheses: syntheses.slice(0, SYNTHESIS_PAGE_SIZE), hasMore: syntheses.length > SYNTHESIS_PAGE_SIZE };
  }

  private storeEntry(fields: Omit<Entry, "revision">): Entry {
    this.revision += 1;
    const entry = { ...fields, revision: this.revision };
    this.entries.set(entry.id, entry);
    return entry;
  }
}
