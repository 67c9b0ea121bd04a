import { z } from "zod";

import { ENTRY_TYPES } from "../../entries/types.ts";
import { SPORT_CATEGORIES } from "../../sports/types.ts";
import { POLARITIES } from "../topics.ts";
import circumstances from "../wording/learnings/circumstances.json" with { type: "json" };
import observations from "../wording/learnings/observations.json" with { type: "json" };
import takeaways from "../wording/learnings/takeaways.json" with { type: "json" };
import environment from "../wording/suggestions/environment.json" with { type: "json" };
import execution from "../wording/suggestions/execution.json" with { type: "json" };
import health from "../wording/suggestions/health.json" with { type: "json" };
import mindset from "../wording/suggestions/mindset.json" with { type: "json" };
import outcomes from "../wording/suggestions/outcomes.json" with { type: "json" };
import recovery from "../wording/suggestions/recovery.json" with { type: "json" };
import { READINESS_LEVELS, SUBJECTS } from "./signal.ts";

/** The `texts` of a group apply when every condition that it states is met. */
const templateGroupSchema = z.strictObject({
  entryTypes: z.array(z.enum(ENTRY_TYPES)).optional(),
  categories: z.array(z.enum(SPORT_CATEGORIES)).optional(),
  readiness: z.array(z.enum(READINESS_LEVELS)).optional(),
  keywords: z.array(z.string()).optional(),
  texts: z.array(z.string()).min(1),
});

const signalKeySchema = z.templateLiteral([z.enum(SUBJECTS), ":", z.enum([...POLARITIES, "neutral"])]);
const wordingSchema = z.partialRecord(signalKeySchema, z.array(templateGroupSchema));

export type TemplateGroup = z.infer<typeof templateGroupSchema>;
export type Wording = z.infer<typeof wordingSchema>;

export const SUGGESTIONS = wordingSchema.parse({
  ...environment,
  ...execution,
  ...health,
  ...mindset,
  ...outcomes,
  ...recovery,
});
export const OBSERVATIONS = wordingSchema.parse(observations);
export const CIRCUMSTANCES = wordingSchema.parse(circumstances);
export const TAKEAWAYS = wordingSchema.parse(takeaways);
