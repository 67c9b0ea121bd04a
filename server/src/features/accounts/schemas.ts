import { z } from "zod";
import { applicationSchema } from "../applications/schemas.ts";
import { membershipSchema, progressSchema } from "../membership/schemas.ts";
import { sportIdSchema } from "../sports/schemas.ts";
import { displayNameSchema, levelSchema, timezoneSchema } from "./profileSchemas.ts";

const reminderTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "expected a 24-hour time as HH:MM");

const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string().nullable(),
    displayName: z.string().nullable(),
    primarySport: z.string().nullable(),
    secondarySports: z.array(z.string()),
    level: levelSchema.nullable(),
    reminderTime: reminderTimeSchema.nullable(),
    timezone: z.string(),
    onboardingCompleted: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "User" });

export const userUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    primarySport: sportIdSchema,
    secondarySports: z
      .array(sportIdSchema)
      .max(3)
      .refine((ids) => new Set(ids).size === ids.length, "expected distinct sport ids"),
    level: levelSchema,
    reminderTime: reminderTimeSchema.nullable(),
    timezone: timezoneSchema,
    onboardingCompleted: z.boolean(),
  })
  .partial()
  .meta({ id: "UserUpdate" });

export const accountSchema = z
  .object({
    user: userSchema,
    application: applicationSchema.nullable(),
    membership: membershipSchema.nullable(),
    progress: progressSchema,
  })
  .meta({ id: "Account" });

export type User = z.infer<typeof userSchema>;
export type UserUpdate = z.infer<typeof userUpdateSchema>;
export type Account = z.infer<typeof accountSchema>;
