import { z } from "zod";
import { POLARITIES, TOPICS } from "./topics.ts";

export const INSIGHT_KINDS = ["suggestions", "support", "medical"] as const;

const topicMentionSchema = z
  .object({ topic: z.enum(TOPICS), polarity: z.enum(POLARITIES), quote: z.string() })
  .meta({ id: "TopicMention" });

export const insightSchema = z
  .object({
    id: z.uuid(),
    entryId: z.uuid(),
    kind: z.enum(INSIGHT_KINDS),
    learning: z.string().describe("The fixed safety message when kind is support or medical."),
    suggestions: z.array(z.string()).describe("2 to 4 items when kind is suggestions, otherwise empty."),
    suggestionEvidence: z.array(z.string()).describe("The evidence for the suggestion at the same index."),
    topics: z.array(topicMentionSchema),
    showSupportLink: z.boolean(),
    model: z.string(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "Insight" });
