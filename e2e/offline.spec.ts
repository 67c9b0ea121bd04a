import { expect, test } from "@playwright/test";
import { recordEntry, signIn } from "./support/app";
import { WEB_URL } from "./support/environment";
import { createMember } from "./support/server";

test("keeps an offline entry as recorded across a reload, and analyses it once back online", async ({
  page,
  context,
}) => {
  // A phone has the app's code installed, so the bundle stays available while the network is off.
  await context.route(`${WEB_URL}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  // Chromium treats a fulfilled page as a public site, which needs this permission to reach the local server.
  await context.grantPermissions(["local-network-access"]);
  await signIn(page, await createMember());
  await context.setOffline(true);
  await recordEntry(page);
  await expect(page.getByText("You are offline")).toBeVisible();
  await page.goto("/journal");
  await page.getByRole("button", { name: "Recorded" }).click();

  await context.setOffline(false);

  await expect(page.getByTestId("suggestion").nth(1)).toBeVisible();
  expect(await page.getByTestId("suggestion").count()).toBeLessThanOrEqual(4);
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "Analysed" })).toBeVisible();
});
