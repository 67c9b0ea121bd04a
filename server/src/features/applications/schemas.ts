import { z } from "zod";
import { displayNameSchema, levelSchema } from "../accounts/profileSchemas.ts";
import { sportIdSchema } from "../sports/schemas.ts";
import { APPLICATION_STATUSES } from "./types.ts";

export const applicationInputSchema = z
  .object({
    displayName: displayNameSchema,
    sport: sportIdSchema,
    level: levelSchema,
    motivation: z.string().trim().min(1).max(300),
  })
  .meta({ id: "ApplicationInput" });

export const applicationSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    sport: z.string(),
    level: levelSchema,
    motivation: z.string(),
    status: z.enum(APPLICATION_STATUSES),
    submittedAt: z.iso.datetime(),
  })
  .meta({ id: "Application" });

export type ApplicationInput = z.infer<typeof applicationInputSchema>;
export type Application = z.infer<typeof applicationSchema>;
