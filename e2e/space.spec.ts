import { expect, test } from "@playwright/test";
import { signIn } from "./support/app";
import { readDatabase } from "./support/database";

test("leaves the browser's storage and the database unchanged by Reset, and makes no request", async ({
  page,
  context,
}) => {
  await signIn(page, { email: "space-unlocked@warmdown.test" });
  await page.goto("/space", { waitUntil: "networkidle" });
  const readStorage = () => context.storageState({ indexedDB: true });
  // Storing the syntheses is the last step of a launch.
  await expect.poll(async () => JSON.stringify(await readStorage())).toContain("entryCount");
  const [storageBefore, databaseBefore] = [await readStorage(), await readDatabase()];
  const requestUrls = [];
  context.on("request", (request) => requestUrls.push(request.url()));

  await page.getByRole("button", { name: "Choose one small adjustment" }).click();
  await page.getByRole("button", { name: "Let your shoulders drop." }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await expect(page.getByText("Nothing here is saved")).toBeVisible();
  expect(requestUrls).toEqual([]);
  expect(await readStorage()).toEqual(storageBefore);
  expect(databaseBefore.entries).not.toHaveLength(0);
  expect(await readDatabase()).toEqual(databaseBefore);
});
