import { expect, it } from "@jest/globals";
import { ENTRY_TYPES } from "../../constants/entryTypes";
import { choosePrompts, getSport, searchSports } from "../../utils/sports";

it.each([
  ["  SOCCER ", "football"],
  ["pádel", "padel"],
  ["ping-pong", "table-tennis"],
])("finds a sport for the query %j", (query, expectedId) => {
  expect(searchSports(query).map((sport) => sport.id)).toContain(expectedId);
});

it.each(ENTRY_TYPES)("chooses three different %s prompts for every sport", (type) => {
  const promptCounts = searchSports("").map((sport) => new Set(choosePrompts(sport, type, "2027-01-09")).size);

  expect(new Set(promptCounts)).toEqual(new Set([3]));
});

it("repeats no prompt on the next day", () => {
  const prompts = ["2027-01-09", "2027-01-10"].flatMap((date) => choosePrompts(getSport("tennis"), "training", date));

  expect(new Set(prompts).size).toBe(6);
});

it("has prompts for a sport that only a newer server knows", () => {
  expect(choosePrompts(getSport("future-sport"), "training", "2027-01-09")).toHaveLength(3);
});
