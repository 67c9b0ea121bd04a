import { z } from "zod";
import { isSportId } from "./catalogue.ts";
import { SPORT_CATEGORIES, type Sport } from "./types.ts";

export const sportIdSchema = z.string().refine((id): boolean => isSportId(id), "expected an id from GET /sports");

const promptStagesSchema = z
  .object({ opening: z.array(z.string()), detail: z.array(z.string()), closing: z.array(z.string()) })
  .meta({ id: "PromptStages" });

export const sportSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    category: z.enum(SPORT_CATEGORIES),
    aliases: z.array(z.string()),
    competitionTerm: z.string(),
    promptSet: z.object({
      training: promptStagesSchema,
      competition: promptStagesSchema,
      recovery: promptStagesSchema,
    }),
  })
  .meta({ id: "Sport" });

export function serializeSport({ id, name, category, aliases, terms, promptSet }: Sport): z.infer<typeof sportSchema> {
  return { id, name, category, aliases, competitionTerm: terms.competition, promptSet };
}
