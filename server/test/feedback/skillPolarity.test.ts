import { describe, expect, it, vi } from "vitest";

import { findTopics } from "../../src/features/analysis/classifier/findTopics.ts";
import { getSkillPolarity } from "../../src/features/analysis/feedback/skillPolarity.ts";

vi.mock("../../src/features/analysis/classifier/findTopics.ts", () => ({ findTopics: vi.fn() }));

describe("getSkillPolarity", () => {
  it.each([
    ["my forehand was on fire", "strength"],
    ["my turns were sloppy", "problem"],
    ["my serve wasn't great", "problem"],
    ["my serve wasn't bad", "neutral"],
    ["I want a solid backhand", "neutral"],
    ["we did some volleys", "neutral"],
  ])("reads “%s” as %s", (clause, expected) => {
    vi.mocked(findTopics).mockReturnValue([]);

    expect(getSkillPolarity(clause)).toBe(expected);
  });

  it("uses the classifier for a clause with no evaluative word", () => {
    vi.mocked(findTopics).mockReturnValue([{ topic: "technique", polarity: "problem", score: 0.9 }]);

    expect(getSkillPolarity("my serve kept hitting the net")).toBe("problem");
  });
});
