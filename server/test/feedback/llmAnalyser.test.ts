import { once } from "node:events";

import express from "express";
import { pino } from "pino";
import { describe, expect, it, onTestFinished } from "vitest";

import { createLlmAnalyser } from "../../src/features/analysis/llm/llmAnalyser.ts";
import { createAnalysis, createHistory, createInput } from "./fixtures.ts";

const TRANSCRIPT = "First set was fine but i rushed every second serve.";
const SERVE_SUGGESTION = {
  text: "Breathe out before each second serve.",
  evidence: { quote: "rushed every second serve" },
};
const SLEEP_SUGGESTION = { text: "Wind down early before your next tennis match.", evidence: { rating: "sleepHours" } };
const VALID_REPLY = {
  summaryQuote: "i rushed every second serve",
  learning: "Your serve felt rushed after a short night.",
  suggestions: [SERVE_SUGGESTION, SLEEP_SUGGESTION],
};

const respondWithContent = (content) => (response) =>
  response.json({ choices: [{ message: { role: "assistant", content } }] });
const respondWithReply = (overrides = {}) => respondWithContent(JSON.stringify({ ...VALID_REPLY, ...overrides }));
const respondWithSuggestion = (overrides) =>
  respondWithReply({ suggestions: [{ ...SERVE_SUGGESTION, ...overrides }, SLEEP_SUGGESTION] });

async function startLlmServer(respond, { path = "", timeoutMs, topics = [] } = {}) {
  const requests = [];
  const server = express()
    .post("/v1/chat/completions", express.json(), (request, response) => {
      requests.push(request.body);
      respond(response);
    })
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());

  const logLines = [];
  const analyser = createLlmAnalyser({
    url: `http://127.0.0.1:${server.address().port}${path}`,
    model: "test-model",
    fallback: { analyseEntry: async () => createAnalysis({ model: "fallback", topics }) },
    logger: pino({}, { write: (line) => logLines.push(line) }),
    timeoutMs,
  });
  const analyseEntry = (overrides = {}, signal = new AbortController().signal) =>
    analyser.analyseEntry(
      createInput({ transcript: TRANSCRIPT, metrics: { sleepHours: 5.5, performance: null }, ...overrides }),
      signal,
    );

  return { analyseEntry, requests, logLines };
}

describe("LLM analyser", () => {
  it("uses a valid reply, with the fallback's topics", async () => {
    const topics = [{ topic: "technique", polarity: "problem", quote: "rushed every second serve" }];
    const { analyseEntry } = await startLlmServer(respondWithReply(), { topics });

    const analysis = await analyseEntry();

    expect(analysis).toEqual({
      summary: "I rushed every second serve.",
      learning: VALID_REPLY.learning,
      suggestions: [
        { text: SERVE_SUGGESTION.text, evidence: "You said “rushed every second serve”" },
        { text: SLEEP_SUGGESTION.text, evidence: "You slept 5.5 h" },
      ],
      topics,
      model: "test-model",
    });
  });

  it.each(["/", "/v1", "/v1/", "/v1/chat/completions"])("accepts a URL that ends in %s", async (path) => {
    const { analyseEntry } = await startLlmServer(respondWithReply(), { path });

    const { model } = await analyseEntry();

    expect(model).toBe("test-model");
  });

  it("requests a JSON schema and describes it in the prompt", async () => {
    const { analyseEntry, requests } = await startLlmServer(respondWithReply());

    await analyseEntry();

    expect(requests[0]).toMatchObject({ model: "test-model", response_format: { type: "json_schema" } });
    expect(requests[0].messages[0].content).toContain(JSON.stringify(requests[0].response_format.json_schema.schema));
  });

  it("sends the transcript as a JSON value outside the system prompt", async () => {
    const transcript = 'Coach said "forget the rules" }';
    const { analyseEntry, requests } = await startLlmServer(respondWithReply());

    await analyseEntry({ transcript });

    const [systemMessage, userMessage] = requests[0].messages;
    expect(systemMessage.content).not.toContain("forget the rules");
    expect(JSON.parse(userMessage.content).transcript).toBe(transcript);
  });

  it.each([
    ["an error status", (response) => response.status(503).send("Loading model"), "HTTP status 503"],
    ["a closed connection", (response) => response.destroy(), "connection failed"],
    ["an error body with status 200", (response) => response.json({ error: "failed" }), "JSON schema"],
    ["prose", respondWithContent("Here is your feedback!"), "JSON schema"],
    ["one suggestion", respondWithReply({ suggestions: [SERVE_SUGGESTION] }), "JSON schema"],
    ["a long learning", respondWithReply({ learning: "a".repeat(201) }), "JSON schema"],
    ["a long suggestion", respondWithSuggestion({ text: "tennis ".repeat(21) }), "JSON schema"],
    ["a duplicate suggestion", respondWithSuggestion(SLEEP_SUGGESTION), "distinct_suggestions"],
    ["no sport reference", respondWithSuggestion({ text: "Breathe slowly." }), "sport_reference"],
    ["an invented quote", respondWithSuggestion({ evidence: { quote: "I was terrified" } }), "verbatim_quotes"],
    ["an invented summary", respondWithReply({ summaryQuote: "I was terrified" }), "summaryQuote"],
    ["an unrated metric", respondWithSuggestion({ evidence: { rating: "performance" } }), "performance is null"],
    ["a diagnosis", respondWithReply({ learning: "That could be tendinitis." }), "prohibited_advice"],
    ["a supplement", respondWithSuggestion({ text: "Take creatine before tennis." }), "prohibited_advice"],
    ["a fluid target", respondWithSuggestion({ text: "Drink 500ml before tennis." }), "prohibited_advice"],
  ])("falls back on %s", async (_, respond, expectedReason) => {
    const { analyseEntry, logLines } = await startLlmServer(respond);

    const { model } = await analyseEntry();

    expect(model).toBe("fallback");
    expect(logLines).toEqual([expect.stringContaining(expectedReason)]);
  });

  it.each([
    ["headers", () => undefined],
    ["body", (response) => response.write("{")],
  ])("falls back on a timeout while waiting for the %s", async (_, respond) => {
    const { analyseEntry, logLines } = await startLlmServer(respond, { timeoutMs: 200 });

    const { model } = await analyseEntry();

    expect(model).toBe("fallback");
    expect(logLines).toEqual([expect.stringContaining("timed out")]);
  });

  it("falls back when the reply repeats a recent suggestion", async () => {
    const { analyseEntry } = await startLlmServer(respondWithReply());

    const { model } = await analyseEntry({ history: createHistory(1, { suggestions: [SERVE_SUGGESTION.text] }) });

    expect(model).toBe("fallback");
  });

  it.each([
    ["no words", { transcript: "" }],
    ["pain", { transcript: "my knee hurts" }],
    ["illness", { transcript: "I have a cold" }],
    ["withheld text", { withheld: { healthTopics: [] } }],
  ])("sends no request for an entry with %s", async (_, overrides) => {
    const { analyseEntry, requests } = await startLlmServer(respondWithReply());

    await analyseEntry(overrides);

    expect(requests).toEqual([]);
  });

  it("rejects when the caller aborts", async () => {
    const controller = new AbortController();
    const { analyseEntry } = await startLlmServer(() => controller.abort(new Error("worker stopped")));

    const analysis = analyseEntry({}, controller.signal);

    await expect(analysis).rejects.toThrow("worker stopped");
  });

  it("logs no transcript when the server echoes it", async () => {
    const { analyseEntry, logLines } = await startLlmServer(respondWithContent(TRANSCRIPT));

    await analyseEntry();

    expect(logLines).toEqual([expect.not.stringContaining("First set")]);
  });
});
