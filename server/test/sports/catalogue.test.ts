import { describe, expect, it } from "vitest";

import { getSport, getVocabulary, isSportId, SPORTS } from "../../src/features/sports/catalogue.ts";
import { SPORT_CATEGORIES } from "../../src/features/sports/types.ts";

const SKILLS = SPORTS.flatMap((sport) => sport.terms.skills);

function getPrompts(sport, entryType) {
  return Object.values(sport.promptSet[entryType]).flat();
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function findSportIds(predicate) {
  return SPORTS.filter(predicate).map((sport) => sport.id);
}

describe("SPORTS", () => {
  it("contains at least 100 sports", () => {
    expect(SPORTS.length).toBeGreaterThanOrEqual(100);
  });

  it.each(SPORT_CATEGORIES)("contains at least 8 sports in category %s", (category) => {
    const ids = findSportIds((sport) => sport.category === category);

    expect(ids.length).toBeGreaterThanOrEqual(8);
  });

  it("contains at least 10 para sports", () => {
    const ids = findSportIds((sport) => sport.aliases.includes("para sport"));

    expect(ids.length).toBeGreaterThanOrEqual(10);
  });

  it("is sorted by name", () => {
    const names = SPORTS.map((sport) => sport.name);

    expect(names).toEqual(names.toSorted(new Intl.Collator("en").compare));
  });

  it.each(["id", "name"])("has a unique %s per sport", (field) => {
    const values = SPORTS.map((sport) => sport[field]);

    expect(findDuplicates(values)).toEqual([]);
  });

  it("uses kebab-case ids", () => {
    const invalidIds = findSportIds((sport) => !/^[a-z]+(-[a-z]+)*$/.test(sport.id));

    expect(invalidIds).toEqual([]);
  });

  it("gives every sport an alias", () => {
    const invalidIds = findSportIds((sport) => sport.aliases.length === 0);

    expect(invalidIds).toEqual([]);
  });

  it.each([
    ["soccer", "football"],
    ["BJJ", "brazilian-jiu-jitsu"],
    ["ping pong", "table-tennis"],
  ])("assigns alias %s to %s", (alias, expectedId) => {
    const ids = findSportIds((sport) => sport.aliases.includes(alias));

    expect(ids).toEqual([expectedId]);
  });
});

describe("terms", () => {
  it.each([
    ["skills", 5, 7],
    ["phases", 3, 4],
  ])("keeps the number of %s between %i and %i", (field, minCount, maxCount) => {
    const invalidIds = findSportIds(({ terms }) => terms[field].length < minCount || terms[field].length > maxCount);

    expect(invalidIds).toEqual([]);
  });

  it.each(["competition", "training"])("does not repeat the %s noun in the modifier", (field) => {
    const invalidIds = findSportIds(({ terms }) => terms.modifier.includes(terms[field]));

    expect(invalidIds).toEqual([]);
  });

  it("gives every skill two distinct cues", () => {
    const invalidSkills = SKILLS.filter((skill) => new Set(skill.cues).size !== 2);

    expect(invalidSkills).toEqual([]);
  });

  it("limits cues to 70 characters", () => {
    const invalidCues = SKILLS.flatMap((skill) => skill.cues).filter((cue) => cue.length > 70);

    expect(invalidCues).toEqual([]);
  });

  it("writes cues with a lowercase start and no final punctuation", () => {
    const invalidCues = SKILLS.flatMap((skill) => skill.cues).filter((cue) => !/^[a-z].*\w$/.test(cue));

    expect(invalidCues).toEqual([]);
  });

  it("gives every skill a spoken form", () => {
    const invalidSkills = SKILLS.filter((skill) => skill.spokenForms.length === 0);

    expect(invalidSkills).toEqual([]);
  });

  it("writes spoken forms as lowercase words without digits or punctuation", () => {
    const spokenForms = SKILLS.flatMap((skill) => skill.spokenForms);

    const invalidForms = spokenForms.filter((form) => !/^[a-z]+( [a-z]+)*$/.test(form));

    expect(invalidForms).toEqual([]);
  });

  it("maps each spoken form to one skill within a sport", () => {
    const duplicates = SPORTS.flatMap(({ terms }) =>
      findDuplicates(terms.skills.flatMap((skill) => skill.spokenForms)),
    );

    expect(duplicates).toEqual([]);
  });
});

describe.each(["training", "competition", "recovery"])("%s prompts", (entryType) => {
  const prompts = [...new Set(SPORTS.flatMap((sport) => getPrompts(sport, entryType)))];

  it.each([
    ["opening", 4],
    ["detail", 3],
    ["closing", 5],
  ])("gives stage %s at least %i candidates", (stage, minCount) => {
    const invalidIds = findSportIds((sport) => sport.promptSet[entryType][stage].length < minCount);

    expect(invalidIds).toEqual([]);
  });

  it("limits prompts to 65 characters", () => {
    const invalidPrompts = prompts.filter((prompt) => prompt.length > 65);

    expect(invalidPrompts).toEqual([]);
  });

  it("writes each prompt as one question", () => {
    const invalidPrompts = prompts.filter((prompt) => !/^[A-Z][^.?!]+\?$/.test(prompt));

    expect(invalidPrompts).toEqual([]);
  });

  it("has no duplicate within a sport", () => {
    const duplicates = SPORTS.flatMap((sport) => findDuplicates(getPrompts(sport, entryType)));

    expect(duplicates).toEqual([]);
  });
});

describe("getSport", () => {
  it("returns the sport with the given id", () => {
    expect(getSport("judo")).toMatchObject({ id: "judo", name: "Judo", category: "combat" });
  });

  it.each([
    ["common", "opening", "What felt sharp today?"],
    ["category", "opening", "How was your timing today?"],
    ["sport", "detail", "How did your serve feel, first and second?"],
  ])("includes %s prompts in stage %s", (_source, stage, expectedPrompt) => {
    const { promptSet } = getSport("tennis");

    expect(promptSet.training[stage]).toContain(expectedPrompt);
  });

  it("throws an error that names an unknown id", () => {
    expect(() => getSport("chess")).toThrow('unknown sport id "chess"');
  });
});

describe("isSportId", () => {
  it.each([
    ["tennis", true],
    ["Tennis", false],
    ["soccer", false],
    ["constructor", false],
    ["", false],
  ])("maps %j to %s", (id, expected) => {
    expect(isSportId(id)).toBe(expected);
  });
});

describe("getVocabulary", () => {
  it("lists the name, terms, skill names and phases", () => {
    const vocabulary = getVocabulary(getSport("brazilian-jiu-jitsu"));

    expect(vocabulary).toEqual(
      expect.arrayContaining(["Brazilian jiu-jitsu", "BJJ", "match", "session", "guard passing", "opening exchange"]),
    );
  });

  it("omits a modifier that differs from the name only in letter case", () => {
    const vocabulary = getVocabulary(getSport("tennis"));

    expect(vocabulary.filter((term) => term.toLowerCase() === "tennis")).toEqual(["Tennis"]);
  });
});
