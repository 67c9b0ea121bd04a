import { z } from "zod";

export const SYNTHESIS_PERIODS = ["week", "month"] as const;

const dropSchema = z
  .strictObject({
    date: z.iso.date(),
    metric: z.enum(["performance", "mentalEnergy"]),
    value: z.int(),
    cause: z.string(),
    entryIds: z.array(z.uuid()).describe("The entry that dropped, then the entries that the cause cites."),
  })
  .meta({ id: "Drop" });

const patternSchema = z.strictObject({ factor: z.string(), text: z.string() }).meta({ id: "Pattern" });

const synthesisSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    period: z.enum(SYNTHESIS_PERIODS),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    finished: z.boolean().describe("True for a stored Monday-to-Sunday week."),
    entryCount: z.int(),
    summary: z.string(),
    drops: z.array(dropSchema),
    patterns: z.array(patternSchema).describe("Empty when period is week."),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "Synthesis" });

export const currentSynthesisQuerySchema = z.object({ period: z.enum(SYNTHESIS_PERIODS) });

export const currentSynthesisSchema = z.object({
  synthesis: synthesisSchema.nullable().describe("Null below 3 entries in a week or 8 in a month."),
});

export const synthesisPageQuerySchema = z.object({
  before: z.iso.date().optional().describe("The endDate of the previous page's last synthesis."),
});

export const synthesisPageSchema = z.object({ syntheses: z.array(synthesisSchema), hasMore: z.boolean() });

export type SynthesisPeriod = (typeof SYNTHESIS_PERIODS)[number];
export type Drop = z.infer<typeof dropSchema>;
export type Pattern = z.infer<typeof patternSchema>;
export type Synthesis = z.infer<typeof synthesisSchema>;
export type SynthesisContent = Pick<Synthesis, "entryCount" | "summary" | "drops" | "patterns">;
export type SynthesisPage = z.infer<typeof synthesisPageSchema>;
