import { screen } from "@testing-library/react-native";
import { createDrop, createSynthesis } from "../../dev/fakeApi/synthesisFixtures";
import { pressControl } from "./app";
import { addServerEntry } from "./entries";
import { createSignedInPhone } from "./phone";

export const WEEK_SUMMARY = "A steady tennis week with one clear dip.";

/** Each item of `entryFields` becomes one entry on the server. */
export async function createPhoneWithEntries(entryFields) {
  const phone = await createSignedInPhone();
  const entries = entryFields.map((fields) => addServerEntry(phone.fakeApi, fields));

  return { phone, entries };
}

/** One entry on each of the `dayCount` days that end yesterday. */
export function listDailyEntries(dayCount, fields = {}) {
  return Array.from({ length: dayCount }, (_, index) => ({ daysAgo: index + 1, ...fields }));
}

/** Five entries with a mean performance of 7. The server reports Thursday's 3 as a drop, and cites Wednesday. */
export async function createPhoneWithDrop() {
  const { phone, entries } = await createPhoneWithEntries([
    { daysAgo: 2, performance: 3, type: "competition" },
    ...[3, 0, 5, 6].map((daysAgo) => ({ daysAgo, performance: 8 })),
  ]);
  const [droppedEntry, citedEntry] = entries;
  const drops = [createDrop(droppedEntry, [citedEntry])];
  phone.fakeApi.member.syntheses.week = createSynthesis({ summary: WEEK_SUMMARY, drops });

  return { phone, droppedEntry, citedEntry };
}

export function getChartLabel() {
  return screen.getByRole("img", { name: /^Graph of/ }).props["aria-label"];
}

/** Starts on the entry's detail screen. */
export async function deleteOpenEntry() {
  await pressControl("Entry options");
  await pressControl("Delete entry");
  await pressControl("Delete for good");
}
