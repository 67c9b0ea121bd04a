import {
  bigint,
  boolean,
  double,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  text,
  tinyint,
  varchar,
} from "drizzle-orm/mysql-core";
import { INSIGHT_KINDS } from "../../features/analysis/schemas.ts";
import type { TopicMention } from "../../features/analysis/topics.ts";
import { ENTRY_STATUSES, ENTRY_TYPES, FAIL_REASONS } from "../../features/entries/types.ts";
import { calendarDate, instant, jsonText, uuid } from "../columns.ts";
import { users } from "./accounts.ts";

export const entries = mysqlTable(
  "entries",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    type: mysqlEnum(ENTRY_TYPES).notNull(),
    sportId: varchar({ length: 64 }).notNull(),
    /** As sent by the phone, with its UTC offset. `recordedAtUtc` and `localDate` are derived from it. */
    recordedAt: varchar({ length: 40 }).notNull(),
    recordedAtUtc: instant().notNull(),
    localDate: calendarDate().notNull(),
    durationSec: tinyint().notNull(),
    sleepQuality: tinyint().notNull(),
    sleepHours: double(),
    soreness: tinyint().notNull(),
    nutrition: tinyint().notNull(),
    mentalEnergy: tinyint().notNull(),
    performance: tinyint(),
    audioKey: varchar({ length: 128 }),
    audioMediaType: varchar({ length: 32 }),
    audioReceivedAt: instant(),
    waveform: jsonText<number[]>(),
    transcript: text(),
    transcriptEdited: boolean().notNull().default(false),
    status: mysqlEnum(ENTRY_STATUSES).notNull(),
    failReason: mysqlEnum(FAIL_REASONS),
    summary: text(),
    revision: bigint({ mode: "number" }).notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index("entries_user_revision").on(table.userId, table.revision),
    index("entries_user_local_date").on(table.userId, table.localDate),
    index("entries_user_recorded_at").on(table.userId, table.recordedAtUtc),
  ],
);

export const insights = mysqlTable("insights", {
  entryId: uuid()
    .primaryKey()
    .references(() => entries.id, { onDelete: "cascade" }),
  id: uuid().notNull(),
  kind: mysqlEnum(INSIGHT_KINDS).notNull(),
  learning: text().notNull(),
  suggestions: jsonText<string[]>().notNull(),
  suggestionEvidence: jsonText<string[]>().notNull(),
  topics: jsonText<TopicMention[]>().notNull(),
  showSupportLink: boolean().notNull(),
  model: varchar({ length: 255 }).notNull(),
  createdAt: instant().notNull(),
});

export const entryTombstones = mysqlTable(
  "entry_tombstones",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    entryId: uuid().notNull(),
    revision: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.entryId] }),
    index("entry_tombstones_user_revision").on(table.userId, table.revision),
  ],
);

/** At most one pending analysis per entry. A finished job's row is deleted. */
export const jobs = mysqlTable(
  "jobs",
  {
    entryId: uuid()
      .primaryKey()
      .references(() => entries.id, { onDelete: "cascade" }),
    userId: uuid().notNull(),
    /** When a worker may next claim the job: its due time, or the end of the current lease. */
    runAt: instant().notNull(),
    leaseToken: uuid(),
    attemptCount: int().notNull(),
  },
  (table) => [index("jobs_run_at").on(table.runAt)],
);

/** Keys of audio objects that no entry references and that may still be in the audio store. */
export const orphanedAudio = mysqlTable(
  "orphaned_audio",
  { audioKey: varchar({ length: 128 }).primaryKey(), deleteAt: instant().notNull() },
  (table) => [index("orphaned_audio_delete_at").on(table.deleteAt)],
);

export type EntryRow = typeof entries.$inferSelect;
export type InsightRow = typeof insights.$inferSelect;
