import { uniqBy } from "lodash-es";

import type { EntryType } from "../entries/types.ts";
import aestheticPrompts from "./data/prompts/aesthetic.json" with { type: "json" };
import combatPrompts from "./data/prompts/combat.json" with { type: "json" };
import commonPrompts from "./data/prompts/common.json" with { type: "json" };
import endurancePrompts from "./data/prompts/endurance.json" with { type: "json" };
import otherPrompts from "./data/prompts/other.json" with { type: "json" };
import precisionPrompts from "./data/prompts/precision.json" with { type: "json" };
import racketPrompts from "./data/prompts/racket.json" with { type: "json" };
import teamPrompts from "./data/prompts/team.json" with { type: "json" };
import aestheticSports from "./data/sports/aesthetic.json" with { type: "json" };
import combatSports from "./data/sports/combat.json" with { type: "json" };
import enduranceSports from "./data/sports/endurance.json" with { type: "json" };
import otherSports from "./data/sports/other.json" with { type: "json" };
import precisionSports from "./data/sports/precision.json" with { type: "json" };
import racketSports from "./data/sports/racket.json" with { type: "json" };
import teamSports from "./data/sports/team.json" with { type: "json" };
import { SPORT_CATEGORIES, type PromptStages, type Sport, type SportCategory } from "./types.ts";

type SportDefinition = Omit<Sport, "category" | "promptSet"> & { detailPrompts: Record<EntryType, string[]> };

type SharedPrompts = Record<EntryType, Partial<PromptStages>>;

const CATEGORY_DATA: Record<SportCategory, { sports: SportDefinition[]; prompts: SharedPrompts }> = {
  endurance: { sports: enduranceSports, prompts: endurancePrompts },
  team: { sports: teamSports, prompts: teamPrompts },
  racket: { sports: racketSports, prompts: racketPrompts },
  combat: { sports: combatSports, prompts: combatPrompts },
  precision: { sports: precisionSports, prompts: precisionPrompts },
  aesthetic: { sports: aestheticSports, prompts: aestheticPrompts },
  other: { sports: otherSports, prompts: otherPrompts },
};

function buildSport({ id, name, aliases, terms, detailPrompts }: SportDefinition, category: SportCategory): Sport {
  function buildPromptStages(entryType: EntryType): PromptStages {
    const sources: Partial<PromptStages>[] = [
      { detail: detailPrompts[entryType] },
      commonPrompts[entryType],
      CATEGORY_DATA[category].prompts[entryType],
    ];

    return {
      opening: sources.flatMap((source) => source.opening ?? []),
      detail: sources.flatMap((source) => source.detail ?? []),
      closing: sources.flatMap((source) => source.closing ?? []),
    };
  }

  const promptSet = {
    training: buildPromptStages("training"),
    competition: buildPromptStages("competition"),
    recovery: buildPromptStages("recovery"),
  };

  return { id, name, category, aliases, terms, promptSet };
}

/** All sports, sorted by name. Profiles and entries store the ids, so an id is never renamed or removed. */
export const SPORTS: Sport[] = SPORT_CATEGORIES.flatMap((category) =>
  CATEGORY_DATA[category].sports.map((definition) => buildSport(definition, category)),
).sort((left, right) => left.name.localeCompare(right.name, "en"));

const SPORTS_BY_ID = new Map(SPORTS.map((sport) => [sport.id, sport]));

export function isSportId(id: string): boolean {
  return SPORTS_BY_ID.has(id);
}

/** Returns the sport with the given `id`. Throws if the catalogue has none. */
export function getSport(id: string): Sport {
  const sport = SPORTS_BY_ID.get(id);
  if (!sport) throw new Error(`unknown sport id "${id}"`);

  return sport;
}

/** Returns the distinct terms of `sport`, for use as a speech engine's prompt. */
export function getVocabulary(sport: Sport): string[] {
  const { modifier, competition, training, skills, phases } = sport.terms;
  const vocabulary = [sport.name, modifier, competition, training, ...skills.map((skill) => skill.name), ...phases];

  return uniqBy(vocabulary, (term) => term.toLowerCase());
}
