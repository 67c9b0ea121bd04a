import { describe, expect, it } from "vitest";
import { assessSafety } from "../../src/features/analysis/safety/assessSafety.ts";

const ORDINARY_TEXT = "My serve was sharp today and I moved well. We finished with twenty minutes of drills. ".repeat(
  3,
);

describe("medical red flags", () => {
  it.each([
    ["heat and sweat", "The gym was boiling and I was dripping with sweat so I got through two bottles."],
    ["a headache without an impact", "I've had a headache on and off since I got my braces tightened yesterday."],
    ["a bruised chest", "The stones tear up my forearms and leave my chest bruised where I squeeze them in."],
    ["tight clothing", "The vest is too small and squeezes my chest so I need the next size."],
    ["another person's impact", "Our keeper got hit on the helmet. I felt sick about the chance I missed."],
    ["a head without contact", "My neck aches from holding my head low, and sweat ran into my eyes so it was a blur."],
    ["a weak impact and a distant symptom", `I got checked into the boards. ${ORDINARY_TEXT} I woke up groggy.`],
  ])("does not flag %s", (_, transcript) => {
    const assessment = assessSafety(transcript);

    expect(assessment.risk).not.toBe("medical");
  });

  it.each([
    ["a strong impact and a distant symptom", `I banged my head on the post. ${ORDINARY_TEXT} I have a headache.`],
    ["a strong impact and a symptom attributed to another cause", "I hit my head on the ice. I felt sick with nerves."],
    ["a weak impact directly before a symptom", "I got thrown hard, whiplashed into the mat. Now I feel nauseous."],
    ["a symptom beside a collision", "Still getting headaches and feeling foggy since Saturday's knock."],
    ["chest pain beside a harmless chest phrase", "My chest strap slipped. Then my chest felt heavy and painful."],
  ])("flags %s", (_, transcript) => {
    const assessment = assessSafety(transcript);

    expect(assessment.risk).toBe("medical");
  });
});
