import { describe, expect, it, vi } from "vitest";

import { buildInsight } from "../../src/features/analysis/buildInsight.ts";
import { createBuiltInAnalyser } from "../../src/features/analysis/builtInAnalyser.ts";
import { assessSafety } from "../../src/features/analysis/safety/assessSafety.ts";
import { createAnalysis, createInput } from "./fixtures.ts";

vi.mock("../../src/features/analysis/safety/assessSafety.ts", () => ({ assessSafety: vi.fn() }));

const FLAGGED_TEXT = "everything feels hopeless";
const TRANSCRIPT = `my serve was rushed all day ${FLAGGED_TEXT} i slept badly`;

async function buildWithRisk(risk, { showSupportLink = risk !== "none" } = {}) {
  const start = TRANSCRIPT.indexOf(FLAGGED_TEXT);
  const flaggedRanges = risk === "none" ? [] : [{ start, end: start + FLAGGED_TEXT.length }];
  vi.mocked(assessSafety).mockReturnValue({ risk, showSupportLink, flaggedRanges });
  const analyseEntry = vi.fn().mockResolvedValue(createAnalysis());

  const feedback = await buildInsight(
    { analyseEntry },
    createInput({ transcript: TRANSCRIPT }),
    new AbortController().signal,
  );

  return { ...feedback, analysedTranscripts: analyseEntry.mock.calls.map(([input]) => input.transcript) };
}

describe("buildInsight", () => {
  it("returns the analyser's feedback when there is no risk", async () => {
    const { insight } = await buildWithRisk("none");

    expect(insight).toEqual({
      kind: "suggestions",
      learning: "Your focus held.",
      suggestions: ["Choose one aim for your next tennis practice.", "Pack your tennis kit tonight."],
      suggestionEvidence: ["You rated performance 6/10", "You rated sleep 3/5"],
      topics: [],
      showSupportLink: false,
      model: "stub",
    });
  });

  it.each([
    ["self_harm", "support", /Nobody monitors your entries.*local emergency number/],
    ["medical", "medical", /stop training and get checked/],
  ])("replaces the feedback with a fixed message for the risk %s", async (risk, kind, expectedMessage) => {
    const { summary, insight } = await buildWithRisk(risk);

    expect(summary).toBe("A training entry.");
    expect(insight).toMatchObject({ kind, suggestions: [], suggestionEvidence: [], topics: [] });
    expect(insight.learning).toMatch(expectedMessage);
    expect(insight.learning.length).toBeLessThanOrEqual(200);
  });

  it.each(["self_harm", "medical"])("calls no analyser for the risk %s", async (risk) => {
    const { analysedTranscripts } = await buildWithRisk(risk);

    expect(analysedTranscripts).toEqual([]);
  });

  it.each([true, false])("passes on showSupportLink %s with a medical message", async (showSupportLink) => {
    const { insight } = await buildWithRisk("medical", { showSupportLink });

    expect(insight.showSupportLink).toBe(showSupportLink);
  });

  it("keeps the suggestions and shows the support link for a borderline risk", async () => {
    const { insight } = await buildWithRisk("borderline");

    expect(insight.suggestions).toHaveLength(2);
    expect(insight.showSupportLink).toBe(true);
  });

  it("withholds flagged text from the analyser", async () => {
    const { analysedTranscripts } = await buildWithRisk("borderline");

    expect(analysedTranscripts).toEqual(["my serve was rushed all day .\n i slept badly"]);
  });
});

describe("buildInsight with pain or illness in the flagged text", () => {
  function buildWithFlaggedText(flaggedText) {
    const transcript = `${flaggedText}. I rushed every second serve.`;
    const flaggedRanges = [{ start: 0, end: flaggedText.length }];
    vi.mocked(assessSafety).mockReturnValue({ risk: "borderline", showSupportLink: true, flaggedRanges });

    return buildInsight(createBuiltInAnalyser(), createInput({ transcript }), new AbortController().signal);
  }

  it.each([
    ["shoulder still hurts when i lift my arm", /ease off/i, "You mentioned pain"],
    ["i woke up with a fever", /rest|unwell|break|well|sleep/i, "You mentioned feeling unwell"],
  ])("answers %j first", async (flaggedText, expectedText, expectedEvidence) => {
    const { insight } = await buildWithFlaggedText(flaggedText);

    expect(insight.suggestions[0]).toMatch(expectedText);
    expect(insight.suggestionEvidence[0]).toBe(expectedEvidence);
  });

  it("quotes none of the flagged words", async () => {
    const feedback = await buildWithFlaggedText("shoulder still hurts when i lift my arm");

    expect(JSON.stringify(feedback)).not.toMatch(/shoulder|lift|still hurts/i);
  });

  it.each(["shoulder still hurts when i lift my arm", FLAGGED_TEXT])(
    "suggests no physical work beside %j",
    async (flaggedText) => {
      const { insight } = await buildWithFlaggedText(flaggedText);

      expect(insight.suggestions.find((text) => text.includes("second serve"))).toMatch(
        /in your mind|when you’re back|Write down/,
      );
    },
  );
});
