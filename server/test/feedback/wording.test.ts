import { maxBy } from "lodash-es";
import { describe, expect, it } from "vitest";

import { SUBJECTS } from "../../src/features/analysis/feedback/signal.ts";
import { fillTemplate } from "../../src/features/analysis/feedback/templates.ts";
import { CIRCUMSTANCES, OBSERVATIONS, SUGGESTIONS, TAKEAWAYS } from "../../src/features/analysis/feedback/wording.ts";
import { containsProhibitedAdvice } from "../../src/features/analysis/feedbackRules.ts";

const VALUES = {
  sport: "table tennis",
  competition: "match",
  training: "session",
  skill: "second serve",
  cue: "keep the same three bounces",
  phase: "third set",
  bodyPart: "shoulder",
};

const SIGNAL_KEYS = SUBJECTS.filter((subject) => subject !== "intention" && subject !== "routine").flatMap(
  (subject) => [`${subject}:problem`, `${subject}:strength`],
);

const listTemplates = (wording) => Object.values(wording).flatMap((groups) => groups.flatMap(({ texts }) => texts));
const ALL_TEMPLATES = [SUGGESTIONS, OBSERVATIONS, CIRCUMSTANCES, TAKEAWAYS].flatMap(listTemplates);

function hasGeneralTemplate(groups = [], readiness) {
  return groups
    .filter((group) => !group.keywords && !group.categories && !group.entryTypes)
    .filter((group) => group.readiness?.includes(readiness) ?? true)
    .some(({ texts }) => texts.some((text) => !/\{(skill|cue|phase|bodyPart)\}/.test(text)));
}

describe("wording", () => {
  it.each([
    ["a suggestion", "active", SUGGESTIONS],
    ["a suggestion", "resting", SUGGESTIONS],
    ["a suggestion", "uncertain", SUGGESTIONS],
    ["a suggestion", "unwell", SUGGESTIONS],
    ["an observation", "active", OBSERVATIONS],
    ["a takeaway", "active", TAKEAWAYS],
  ])("has %s for every signal when the athlete is %s", (_, readiness, wording) => {
    expect(SIGNAL_KEYS.filter((key) => !hasGeneralTemplate(wording[key], readiness))).toEqual([]);
  });

  it("uses only known placeholders", () => {
    expect(ALL_TEMPLATES.filter((template) => fillTemplate(template, VALUES) === null)).toEqual([]);
  });

  it("names the sport, a skill or a phase in every suggestion", () => {
    expect(listTemplates(SUGGESTIONS).filter((template) => !/\{(sport|skill|phase)\}/.test(template))).toEqual([]);
  });

  it("fits every suggestion in 140 characters with typical values", () => {
    expect(listTemplates(SUGGESTIONS).filter((template) => fillTemplate(template, VALUES).length > 140)).toEqual([]);
  });

  it("fits the longest observation and takeaway in 200 characters", () => {
    const template = [OBSERVATIONS, TAKEAWAYS].map((wording) => maxBy(listTemplates(wording), "length")).join(". ");

    expect(fillTemplate(template, VALUES).length).toBeLessThan(200);
  });

  it("puts no indefinite article before a placeholder", () => {
    expect(ALL_TEMPLATES.filter((template) => /\ban? \{/i.test(template))).toEqual([]);
  });

  it("contains no prohibited advice", () => {
    expect(ALL_TEMPLATES.filter(containsProhibitedAdvice)).toEqual([]);
  });

  it("assumes neither legs nor sight", () => {
    const assumption = /\b(legs?|feet|foot|walk|jog|stand|step back|eyes?|see|watch|look at)\b/i;

    expect(ALL_TEMPLATES.filter((template) => assumption.test(template))).toEqual([]);
  });

  it.each(["unwell", "uncertain"])("plans no training outside health advice when readiness is %s", (level) => {
    const templates = Object.entries(SUGGESTIONS)
      .filter(([key]) => !/^(pain|illness):problem/.test(key))
      .flatMap(([, groups]) => groups.filter(({ readiness }) => readiness?.includes(level) ?? true))
      .flatMap(({ texts }) => texts);

    expect(templates.filter((template) => template.includes("{training}"))).toEqual([]);
  });

  it("says to ease off and have it looked at in all pain advice", () => {
    const templates = SUGGESTIONS["pain:problem"].flatMap(({ texts }) => texts);

    expect(templates.filter((template) => !/^(?=.*ease off)(?=.*looked at)/i.test(template))).toEqual([]);
  });
});
