import { z } from "zod";
import { insightSchema } from "../analysis/schemas.ts";
import { sportIdSchema } from "../sports/schemas.ts";
import { ENTRY_STATUSES, ENTRY_TYPES, FAIL_REASONS } from "./types.ts";

const ratingSchema = z.int().min(1).max(5);
const sleepHoursSchema = z.number().min(0).max(14).nullable();
const performanceSchema = z.int().min(1).max(10).nullable();

// An entry from a phone with a wrong clock is still stored, so the year range only protects the date columns.
const recordedAtSchema = z.iso
  .datetime({ offset: true })
  .max(40)
  .refine((timestamp) => timestamp >= "1900" && timestamp < "3000", "expected a year from 1900 to 2999")
  .describe("ISO 8601 with the local UTC offset. Its date part is the entry's localDate.");

export const entryParamsSchema = z.object({ id: z.uuid().toLowerCase() });

export const entryInputSchema = z
  .object({
    type: z.enum(ENTRY_TYPES),
    sportId: sportIdSchema,
    recordedAt: recordedAtSchema,
    durationSec: z.int().min(1).max(60),
    sleepQuality: ratingSchema,
    sleepHours: sleepHoursSchema.optional(),
    soreness: ratingSchema,
    nutrition: ratingSchema,
    mentalEnergy: ratingSchema,
    performance: performanceSchema.optional(),
  })
  .meta({ id: "EntryInput" });

export const transcriptUpdateSchema = z.object({
  // The database stores a lone surrogate as U+FFFD, and a repeated edit must equal the stored one.
  transcript: z
    .string()
    .trim()
    .overwrite((text) => text.toWellFormed())
    .max(4000),
});

export const entrySchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    localDate: z.iso.date(),
    ...entryInputSchema.shape,
    sleepHours: sleepHoursSchema,
    performance: performanceSchema,
    audioRemotePath: z.string().nullable(),
    waveform: z.array(z.int().min(0).max(100)).nullable(),
    transcript: z.string().nullable().describe("Empty when no words were heard."),
    transcriptEdited: z.boolean(),
    status: z.enum(ENTRY_STATUSES),
    failReason: z.enum(FAIL_REASONS).nullable(),
    summary: z.string().nullable(),
    insight: insightSchema.nullable(),
    revision: z.int().describe("The user's change counter at this entry's last change."),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: "Entry" });

export const entryChangesQuerySchema = z.object({ sinceRevision: z.coerce.number().int().min(0).default(0) });

export const entryChangesSchema = z
  .object({
    entries: z.array(entrySchema),
    deletedIds: z.array(z.uuid()),
    revision: z.int().describe("The sinceRevision of the next request."),
    hasMore: z.boolean(),
  })
  .meta({ id: "EntryChanges" });

export type EntryInput = z.infer<typeof entryInputSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type EntryChanges = z.infer<typeof entryChangesSchema>;
