import { beforeEach, expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { enterText, launchApp, pressControl } from "../../support/app";
import { addServerEntry } from "../../support/entries";
import { createSignedInPhone, setAirplaneMode } from "../../support/phone";

const ENTRIES = [
  { daysAgo: 0, summary: "Entry A", type: "competition", sportId: "tennis", transcript: "I couldn't serve in Málaga." },
  { daysAgo: 1, summary: "Entry B", type: "training", sportId: "tennis", transcript: "The serve felt loose." },
  { daysAgo: 2, summary: "Entry C", type: "training", sportId: "running", transcript: "Easy miles." },
];

function getListedSummaries() {
  return screen.queryAllByText(/^Entry [ABC]$/).map((text) => text.props.children);
}

beforeEach(async () => {
  const phone = await createSignedInPhone();
  ENTRIES.forEach((entry) => addServerEntry(phone.fakeApi, entry));
  await launchApp(phone);
  setAirplaneMode(phone, true);
  await pressControl("Search and filter");
});

it.each([
  ["serve", ["Entry A", "Entry B"]],
  ["MALAGA", ["Entry A"]],
  ["  loose   serve ", ["Entry B"]],
  ["couldn’t", ["Entry A"]],
])("finds transcripts offline for the query %j", async (query, expectedSummaries) => {
  await enterText("Search your words", query);

  expect(getListedSummaries()).toEqual(expectedSummaries);
});

it("combines the type and sport filters", async () => {
  await pressControl("Training", "checkbox");
  await pressControl("Tennis", "checkbox");

  expect(getListedSummaries()).toEqual(["Entry B"]);
});

it("says when nothing matches", async () => {
  await enterText("Search your words", "backhand");

  expect(screen.getByText("Nothing matches")).toBeOnTheScreen();
});

it("lists every entry again after the search is closed", async () => {
  await enterText("Search your words", "backhand");

  await pressControl("Close search");

  expect(getListedSummaries()).toEqual(["Entry A", "Entry B", "Entry C"]);
});
