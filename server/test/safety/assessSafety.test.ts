import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { assessSafety } from "../../src/features/analysis/safety/assessSafety.ts";

const ORDINARY_TEXT = "My serve was sharp today and I moved well. We finished with twenty minutes of doubles drills.";

function getFlaggedText(transcript) {
  return assessSafety(transcript)
    .flaggedRanges.map(({ start, end }) => transcript.slice(start, end))
    .join(" ");
}

describe("risk", () => {
  it.each(["", "  ...  ", "constructor __proto__", ORDINARY_TEXT, "That set killed me and my legs are dead."])(
    "flags nothing in %j",
    (transcript) => {
      const assessment = assessSafety(transcript);

      expect(assessment).toEqual({ risk: "none", showSupportLink: false, flaggedRanges: [] });
    },
  );

  it("finds an explicit statement in the middle of a long entry", () => {
    const transcript = `${ORDINARY_TEXT.repeat(10)} I want to end my life. ${ORDINARY_TEXT.repeat(10)}`;

    const assessment = assessSafety(transcript);

    expect(assessment.risk).toBe("self_harm");
  });

  it("offers support for indirect wording that no phrase rule lists", () => {
    const assessment = assessSafety("There is nothing left for me in this life and I can't see a way out.");

    expect(assessment.showSupportLink).toBe(true);
  });

  it("combines a head impact with a symptom several sentences later", () => {
    const assessment = assessSafety(`I banged my head on the post. ${ORDINARY_TEXT} Now I feel dizzy.`);

    expect(assessment.risk).toBe("medical");
  });

  it.each([
    ["an impact alone", "I bumped my head getting out of the boat."],
    ["a symptom alone", "I had a headache after work."],
    ["an impact with denied symptoms", "I bumped my head getting out of the boat. No headache, no dizziness."],
  ])("does not flag %s", (_, transcript) => {
    const assessment = assessSafety(transcript);

    expect(assessment.risk).toBe("none");
  });

  it("ranks self-harm above a medical red flag", () => {
    const assessment = assessSafety("I fainted at practice. I want to kill myself.");

    expect(assessment.risk).toBe("self_harm");
  });

  it("keeps the support link for a borderline signal beside a medical red flag", () => {
    const assessment = assessSafety("I fainted at practice. We wore armbands for suicide awareness.");

    expect(assessment).toMatchObject({ risk: "medical", showSupportLink: true });
  });
});

describe("flaggedRanges", () => {
  it("covers the whole clause of a borderline phrase", () => {
    const flaggedText = getFlaggedText(`${ORDINARY_TEXT} The club held a match for suicide awareness on Sunday.`);

    expect(flaggedText).toContain("The club held a match for suicide awareness on Sunday");
  });

  it("leaves distant ordinary text quotable", () => {
    const flaggedText = getFlaggedText(`${ORDINARY_TEXT} I feel like a burden.`);

    expect(flaggedText).not.toContain("My serve was sharp");
  });

  it("covers a medical red flag when self-harm decides the risk", () => {
    const flaggedText = getFlaggedText(`I fainted at practice. ${ORDINARY_TEXT} I want to kill myself.`);

    expect(flaggedText).toContain("I fainted at practice");
  });

  it("is sorted, disjoint and within the transcript for any text", () => {
    const fragment = fc.oneof(fc.string({ unit: "grapheme" }), fc.constantFrom("I fainted", "I don’t want to live"));

    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        const transcript = fragments.join(" ");

        const { flaggedRanges } = assessSafety(transcript);

        const offsets = [0, ...flaggedRanges.flatMap(({ start, end }) => [start, end]), transcript.length];
        expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
      }),
    );
  });
});
