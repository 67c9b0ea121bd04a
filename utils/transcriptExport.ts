import moment from "moment";
import { ENTRY_TYPE_DETAILS } from "../constants/entryTypes";
import type { LocalEntry } from "../types/journal";
import { getSport } from "./sports";

function formatTranscript(transcript: string | null): string {
  if (transcript === null) {
    return "(Not written down yet)";
  }
  return transcript === "" ? "(No words were heard)" : transcript;
}

function formatEntry({ recordedAt, sportId, type, transcript }: LocalEntry): string {
  return [
    moment.parseZone(recordedAt).format("dddd D MMMM YYYY, HH:mm"),
    `${getSport(sportId).name} · ${ENTRY_TYPE_DETAILS[type].label}`,
    formatTranscript(transcript),
  ].join("\n");
}

/** Takes `entries` newest first, as the journal stores them, and lists them oldest first. */
export function formatTranscriptExport(entries: LocalEntry[]): string {
  return `${["Warmdown transcripts", ...entries.map(formatEntry).reverse()].join("\n\n")}\n`;
}
