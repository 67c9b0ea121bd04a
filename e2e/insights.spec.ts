import { expect, test } from "@playwright/test";
import moment from "moment";
import { signIn } from "./support/app";
import { createMember, uploadEntry } from "./support/server";

const DROP_DATE = moment().subtract(2, "days");
const DROP_LINK_NAME = `Open ${DROP_DATE.format("dddd")}'s match`;

/** Opens Insights on five entries with a mean performance of 7. Resolves to the id of the one rated 3. */
async function openWeekWithDrop(page) {
  const member = await createMember();
  for (const daysAgo of [5, 4, 3, 1]) {
    await uploadEntry(member, { recordedAt: moment().subtract(daysAgo, "days").format(), performance: 8 });
  }
  const entryId = await uploadEntry(member, { recordedAt: DROP_DATE.format(), type: "competition", performance: 3 });

  await signIn(page, member);
  await page.getByRole("tab", { name: "Insights" }).click();
  return entryId;
}

test("lists a performance of 3 against a mean of 7 as a drop that links to its entry", async ({ page }) => {
  const entryId = await openWeekWithDrop(page);
  await expect(page.getByText(`${DROP_DATE.format("ddd D MMM")} · performance 3`)).toBeVisible();

  await page.getByRole("button", { name: DROP_LINK_NAME }).click();

  await expect(page).toHaveURL(`/entry/${entryId}`);
});

test("removes a deleted entry from the graph and the weekly card", async ({ page }) => {
  await openWeekWithDrop(page);
  await page.getByRole("button", { name: DROP_LINK_NAME }).click();

  await page.getByRole("button", { name: "Entry options" }).click();
  await page.getByRole("button", { name: "Delete entry" }).click();
  await page.getByRole("button", { name: "Delete for good" }).click();

  await expect(page.getByRole("img", { name: "4 logged. Performance steady at 8" })).toBeVisible();
  await expect(page.getByText("no sharp dips")).toBeVisible();
  await expect(page.getByRole("button", { name: DROP_LINK_NAME })).toBeHidden();
});
