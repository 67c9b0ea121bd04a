import type { Logger } from "pino";
import { z } from "zod";

import type { Analyser, Analysis, AnalysisInput } from "../analyser.ts";
import { hasPossibleHealthProblem } from "../classifier/findTopics.ts";
import { formatQuoteEvidence, formatRatingEvidence } from "../evidence.ts";
import { formatQuoteAsSummary } from "../feedback/buildSummary.ts";
import { findRuleViolations, listRecentSuggestions } from "../feedbackRules.ts";
import { buildMessages } from "./prompt.ts";
import { REPLY_JSON_SCHEMA, replySchema, type Reply } from "./reply.ts";

const DEFAULT_TIMEOUT_MS = 20_000;

const choiceSchema = z.object({ message: z.object({ content: z.string() }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

type LlmAnalyserOptions = {
  /** Address of an OpenAI-compatible server, with or without `/v1` or `/v1/chat/completions`. */
  url: string;
  model: string;
  fallback: Analyser;
  logger: Logger;
  timeoutMs?: number;
};

/** Its message holds no user text. Other errors, such as those of `JSON.parse`, can quote the transcript. */
class LlmReplyError extends Error {}

function describeFailure(error: unknown): string {
  if (error instanceof LlmReplyError) return error.message;
  if (error instanceof SyntaxError || error instanceof z.ZodError) return "reply does not match the JSON schema";

  return error instanceof DOMException ? "request timed out" : "connection failed";
}

async function requestReply(options: LlmAnalyserOptions, input: AnalysisInput, signal: AbortSignal): Promise<Reply> {
  const { url, model, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const baseUrl = url.replace(/(?:\/v1(?:\/chat\/completions)?)?\/?$/, "");

  const response = await fetch(`${baseUrl}/v1/chat/completions`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({
      model,
      messages: buildMessages(input),
      temperature: 0.4,
      max_tokens: 700,
      response_format: { type: "json_schema", json_schema: { name: "feedback", schema: REPLY_JSON_SCHEMA } },
    }),
    // A redirect would send the transcript to an address that the operator did not configure.
    redirect: "error",
    signal: AbortSignal.any([signal, AbortSignal.timeout(timeoutMs)]),
  });
  const body = await response.text();
  if (!response.ok) throw new LlmReplyError(`server responded with HTTP status ${response.status}`);

  const { choices } = completionSchema.parse(JSON.parse(body));
  return replySchema.parse(JSON.parse(choices[0].message.content));
}

function convertReply(reply: Reply, input: AnalysisInput): Pick<Analysis, "summary" | "learning" | "suggestions"> {
  if (!input.transcript.includes(reply.summaryQuote)) throw new LlmReplyError("summaryQuote is not in the transcript");

  const recentTexts = listRecentSuggestions(input.history);
  const suggestions = reply.suggestions.map(({ text, evidence }) => {
    if (recentTexts.includes(text)) throw new LlmReplyError("reply repeats a recent suggestion");
    if ("quote" in evidence) return { text, evidence: formatQuoteEvidence(evidence.quote) };
    if (input.metrics[evidence.rating] === null) throw new LlmReplyError(`cited rating ${evidence.rating} is null`);

    return { text, evidence: formatRatingEvidence(evidence.rating, input) };
  });

  return { summary: formatQuoteAsSummary(reply.summaryQuote), learning: reply.learning, suggestions };
}

/**
 * Uses the model's reply only when it meets the feedback rules. `fallback` answers otherwise, and for entries with no
 * words, with withheld text, or with any sign of pain or illness.
 * Topics always come from `fallback`, so that syntheses count them in one way.
 */
export function createLlmAnalyser(options: LlmAnalyserOptions): Analyser {
  const { model, fallback, logger } = options;

  async function analyseEntry(input: AnalysisInput, signal: AbortSignal): Promise<Analysis> {
    const fallbackAnalysis = await fallback.analyseEntry(input, signal);
    if (input.transcript === "" || input.withheld || hasPossibleHealthProblem(input.transcript))
      return fallbackAnalysis;

    try {
      const reply = await requestReply(options, input, signal);
      const analysis = { ...convertReply(reply, input), topics: fallbackAnalysis.topics, model };
      const violations = findRuleViolations(analysis, input);
      if (violations.length > 0) throw new LlmReplyError(`reply breaks rules: ${violations.join(", ")}`);

      return analysis;
    } catch (error) {
      signal.throwIfAborted();
      logger.warn({ model, reason: describeFailure(error) }, "LLM analysis failed; using the fallback analyser");
      return fallbackAnalysis;
    }
  }

  return { analyseEntry };
}
