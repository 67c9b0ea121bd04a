import type { JournalRecord } from "../types/journal";
import { getLocalDate } from "../utils/dates";

/** A change to a stored shape needs a new version here and a tested migration from the keys of the previous one. */
const VERSION_PREFIX = "v1/";

export const SESSION_KEY = `${VERSION_PREFIX}session`;

export function getUserPrefix(userId: string): string {
  return `${VERSION_PREFIX}users/${userId}/`;
}

export function getMetadataKey(userId: string): string {
  return `${getUserPrefix(userId)}metadata`;
}

export function getRecordPrefix(userId: string): string {
  return `${getUserPrefix(userId)}records/`;
}

/** Sorts by local date and then by instant, which keeps a date's entries together across time zones. */
export function getSortKey({ id, recordedAt }: JournalRecord): string {
  return `${getLocalDate(recordedAt)}/${new Date(recordedAt).toISOString()}/${id}`;
}

/** One key per record, because Android cannot read a row larger than about 2 MB. */
export function getRecordKey(userId: string, record: JournalRecord): string {
  return `${getRecordPrefix(userId)}${getSortKey(record)}`;
}
