import { describe, expect, it } from "vitest";
import { createPredictor } from "../../src/features/analysis/classifier/linearModel.ts";
import topicModel from "../../src/features/analysis/classifier/topics.model.json" with { type: "json" };
import { generateClauses } from "../../training/generateClauses.ts";
import { readTopicClauses } from "../../training/topicClauses.ts";
import { trainModel } from "../../training/trainModel.ts";

const EXAMPLES = [
  { features: ["night", "awful"], label: "sleep:problem" },
  { features: ["night", "superb"], label: "sleep:strength" },
  { features: ["flight", "late"], label: "travel:problem" },
  { features: ["flight", "smooth"], label: "travel:strength" },
];

describe("trainModel", () => {
  it.each(EXAMPLES)("fits the example labelled $label", ({ features, label }) => {
    const predictLabels = createPredictor(trainModel(EXAMPLES));

    expect(predictLabels(features).get(label)).toBeGreaterThan(0.8);
  });

  it("transfers a polarity learned on one topic to another", () => {
    const predictLabels = createPredictor(trainModel(EXAMPLES));

    const probabilities = predictLabels(["flight", "awful"]);

    expect(probabilities.get("travel:problem")).toBeGreaterThan(2 * probabilities.get("travel:strength"));
  });

  it("returns an equal model for equal examples", () => {
    expect(trainModel(EXAMPLES)).toEqual(trainModel(EXAMPLES));
  });
});

describe("the topic clauses", () => {
  it("contain no duplicate", () => {
    const texts = readTopicClauses()
      .map(({ text }) => text.toLowerCase())
      .sort();

    expect(texts.filter((text, index) => text === texts[index + 1])).toEqual([]);
  });

  it("match the example count of the committed model", () => {
    const clauses = readTopicClauses();

    expect(topicModel.exampleCount).toBe(clauses.length + generateClauses(clauses).length);
  });
});
