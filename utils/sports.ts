import catalogue from "../api/generated/sports.json";
import type { EntryType, Sport } from "../api/types";
import { countDaysBetween } from "./dates";
import { getSearchTerms, normalizeSearchText } from "./searchText";

const SPORTS: Sport[] = catalogue;
const SPORTS_BY_ID = new Map(SPORTS.map((sport) => [sport.id, sport]));

/** Stands for a sport that the server added after this version of the app was built. */
const UNKNOWN_SPORT_PROMPTS = {
  opening: ["How did it feel?"],
  detail: ["What stood out?"],
  closing: ["What comes next?"],
};
const UNKNOWN_SPORT: Omit<Sport, "id"> = {
  name: "Your sport",
  aliases: [],
  competitionTerm: "competition",
  promptSet: { training: UNKNOWN_SPORT_PROMPTS, competition: UNKNOWN_SPORT_PROMPTS, recovery: UNKNOWN_SPORT_PROMPTS },
};

export function getSport(id: string): Sport {
  return SPORTS_BY_ID.get(id) ?? { ...UNKNOWN_SPORT, id };
}

export function searchSports(query: string): Sport[] {
  const terms = getSearchTerms(query);

  return SPORTS.filter((sport) => {
    const text = normalizeSearchText([sport.name, ...sport.aliases].join(" "));
    return terms.every((term) => text.includes(term));
  });
}

/** Returns the three prompts of a recording. Each stage moves to its next candidate every day. */
export function choosePrompts(sport: Sport, type: EntryType, date: string): string[] {
  const { opening, detail, closing } = sport.promptSet[type];
  const dayIndex = countDaysBetween("1970-01-01", date);

  return [opening, detail, closing].flatMap((candidates) => candidates[dayIndex % candidates.length] ?? []);
}
