import { z } from "zod";
import { timezoneSchema } from "../accounts/profileSchemas.ts";

export const INVITE_CODE_LENGTH = 8;

export const redemptionSchema = z.object({
  code: z
    .string()
    .describe("Letter case, spaces and dashes are ignored.")
    .overwrite((code) => code.replace(/[\s\p{Dash}]/gu, "").toUpperCase())
    .pipe(z.string().length(INVITE_CODE_LENGTH)),
  timezone: timezoneSchema,
});

export const membershipSchema = z
  .object({
    userId: z.uuid(),
    cohortNumber: z.int(),
    founding: z.boolean(),
    foundingNumber: z.int().nullable(),
    windowStart: z.iso.date().nullable(),
    windowEnd: z.iso.date().nullable().describe("The last date that counts toward founding access."),
    lifetimeAccess: z.boolean(),
    foundingStatus: z.enum(["none", "in_progress", "earned", "lapsed"]),
  })
  .meta({ id: "Membership" });

export const progressSchema = z
  .object({ activeDayCount: z.int(), spaceUnlocked: z.boolean(), foundingDayCount: z.int() })
  .meta({ id: "Progress" });

export type Redemption = z.infer<typeof redemptionSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type Progress = z.infer<typeof progressSchema>;
