import deburr from "lodash/deburr";

/** Removes letter case, accents and apostrophes, which phone keyboards and transcribers write differently. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replace(/['‘’]/g, "");
}

export function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/[\s,.!?"“”-]+/)
    .filter((term) => term !== "");
}
