import { range } from "lodash-es";
import { describe, expect, it } from "vitest";
import { addRecognitionErrors } from "../../eval/recognitionErrors.ts";
import { scoreTopics } from "../../eval/topicScores.ts";

const ENTRY = { transcript: "", problemTopics: ["sleep"], strengthTopics: ["focus"], deniedTopics: ["pain", "nerves"] };

describe("scoreTopics", () => {
  it("counts a wrong polarity against both precision and recall", () => {
    const mentions = [
      { topic: "sleep", polarity: "problem" },
      { topic: "focus", polarity: "problem" },
    ];

    const scores = scoreTopics([ENTRY], () => mentions);

    expect(scores).toMatchObject({ precision: 0.5, recall: 0.5, f1: 0.5 });
  });

  it("counts a denied topic only when it is reported as a problem", () => {
    const mentions = [
      { topic: "pain", polarity: "problem" },
      { topic: "nerves", polarity: "strength" },
    ];

    const scores = scoreTopics([ENTRY], () => mentions);

    expect(scores).toMatchObject({ deniedCount: 2, deniedAsProblemCount: 1 });
  });
});

describe("addRecognitionErrors", () => {
  it("removes case, punctuation and apostrophes", () => {
    expect(addRecognitionErrors([{ transcript: "No, I wasn't. Fine!" }], 0)).toEqual([
      { transcript: "no i wasnt fine" },
    ]);
  });

  it("replaces the given fraction of words", () => {
    const words = range(5000).map((index) => `word${index}`);

    const [{ transcript }] = addRecognitionErrors([{ transcript: words.join(" ") }], 0.2);

    const replacedWords = transcript.split(" ").filter((word, index) => word !== words[index]);
    expect(replacedWords.length / words.length).toBeCloseTo(0.2, 1);
  });
});
