import { describe, expect, it, vi } from "vitest";

import { buildInsight } from "../../src/features/analysis/buildInsight.ts";
import { assessSafety } from "../../src/features/analysis/safety/assessSafety.ts";
import { createAnalysis, createInput } from "./fixtures.ts";

vi.mock("../../src/features/analysis/safety/assessSafety.ts", () => ({ assessSafety: vi.fn() }));

const FLAGGED_TEXT = "everything feels hopeless";
const TRANSCRIPT = `my serve was rushed all day ${FLAGGED_TEXT} i slept badly`;

async function buildWithRisk(risk, { analysis = createAnalysis(), showSupportLink = risk !== "none" } = {}) {
  const start = TRANSCRIPT.indexOf(FLAGGED_TEXT);
  const flaggedRanges = risk === "none" ? [] : [{ start, end: start + FLAGGED_TEXT.length }];
  vi.mocked(assessSafety).mockReturnValue({ risk, showSupportLink, flaggedRanges });
  const analyseEntry = vi.fn().mockResolvedValue(analysis);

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

  it("keeps quotes verbatim when the analyser quotes across the removed text", async () => {
    const quote = "serve was rushed all day .\n i slept";
    const analysis = createAnalysis({
      suggestions: [{ text: "Slow your serve down.", evidence: `You said “${quote}”` }],
      topics: [{ topic: "technique", polarity: "problem", quote }],
    });

    const { insight } = await buildWithRisk("borderline", { analysis });

    expect(insight.suggestionEvidence).toEqual(["You said “serve was rushed all day”"]);
    expect(insight.topics[0].quote).toBe("serve was rushed all day");
  });
});
