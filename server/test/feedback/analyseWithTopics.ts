import { vi } from "vitest";

import { createBuiltInAnalyser } from "../../src/features/analysis/builtInAnalyser.ts";
import { findTopics } from "../../src/features/analysis/classifier/findTopics.ts";
import { createInput } from "./fixtures.ts";

vi.mock("../../src/features/analysis/classifier/findTopics.ts", async (importOriginal) => ({
  ...(await importOriginal()),
  findTopics: vi.fn(),
}));

export function createProblem(topic, quote) {
  return { topic, polarity: "problem", quote };
}

export function createStrength(topic, quote) {
  return { topic, polarity: "strength", quote };
}

/** Runs the built-in analyser with `topics` as the classifier's result. The transcript defaults to their quotes. */
export function analyseWithTopics(topics, overrides = {}) {
  vi.mocked(findTopics).mockImplementation((text) =>
    topics.filter(({ quote }) => text.includes(quote)).map((topic) => ({ ...topic, score: 0.8 })),
  );
  const transcript = topics.map(({ quote }) => `${quote}.`).join(" ");

  return createBuiltInAnalyser().analyseEntry(createInput({ transcript, ...overrides }), new AbortController().signal);
}

/** Analyses the same entry on `dayCount` consecutive days and returns the results, newest first. */
export async function analyseConsecutiveDays(dayCount, topics, overrides = {}) {
  const { metrics } = createInput(overrides);
  const history = [];
  for (let day = 1; day <= dayCount; day++) {
    const localDate = `2027-01-${String(day).padStart(2, "0")}`;
    const { learning, suggestions } = await analyseWithTopics(topics, { ...overrides, localDate, history });
    history.unshift({ localDate, metrics, topics, learning, suggestions: suggestions.map(({ text }) => text) });
  }

  return history;
}
