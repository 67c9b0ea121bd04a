import { z } from "zod";

import {
  MAX_LEARNING_LENGTH,
  MAX_SUGGESTION_COUNT,
  MAX_SUGGESTION_LENGTH,
  MIN_SUGGESTION_COUNT,
} from "../feedbackRules.ts";

const quoteSchema = z.string().trim().min(8).max(160);
const ratingSchema = z.enum(["sleepQuality", "sleepHours", "soreness", "nutrition", "mentalEnergy", "performance"]);

/** The model only points at its evidence. The server writes the evidence text, so no value in it can be invented. */
export const replySchema = z.object({
  summaryQuote: quoteSchema,
  learning: z.string().trim().min(1).max(MAX_LEARNING_LENGTH),
  suggestions: z
    .array(
      z.object({
        text: z.string().trim().min(1).max(MAX_SUGGESTION_LENGTH),
        evidence: z.union([z.object({ quote: quoteSchema }), z.object({ rating: ratingSchema })]),
      }),
    )
    .min(MIN_SUGGESTION_COUNT)
    .max(MAX_SUGGESTION_COUNT),
});

export type Reply = z.infer<typeof replySchema>;

export const REPLY_JSON_SCHEMA = z.toJSONSchema(replySchema);
