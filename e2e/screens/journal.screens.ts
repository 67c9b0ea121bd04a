import { captureScreen } from "./support/capture";
import { chooseTestAccount, clickButton, openTab } from "./support/navigation";
import { CHANGE_FEED_URL, overrideEntries, refuseRequests, suspendRequests } from "./support/responses";
import { test } from "./support/test";

test("captures the Journal and its search", async ({ page }) => {
  await chooseTestAccount(page, "Test Tennis Player");
  await captureScreen("journal", page.getByText("Analysed"));

  await clickButton(page, "Search and filter");
  await page.getByRole("checkbox", { name: "Competition" }).click();
  await captureScreen("journal-search", page.getByLabel("Search your words"));

  await page.getByLabel("Search your words").fill("zzz");
  await captureScreen("journal-search-empty", page.getByText("Nothing matches"));
});

test("captures a journal that has not reached a new phone", async ({ page, context }) => {
  await suspendRequests(page, CHANGE_FEED_URL);
  await chooseTestAccount(page, "Test Swimmer");
  await captureScreen("journal-loading", page.getByLabel("Loading your journal"));

  await context.setOffline(true);
  await captureScreen("journal-offline", page.getByText("Your journal is on its way"));

  await openTab(page, "Insights");
  await captureScreen("insights-offline-empty", page.getByText("Your insights are on their way"));

  await refuseRequests(page, CHANGE_FEED_URL, 500, "internal_error");
  await context.setOffline(false);
  await page.goto("/journal");
  await captureScreen("journal-error-toast", page.getByText("We'll keep trying"));

  await refuseRequests(page, CHANGE_FEED_URL, 401, "unauthenticated");
  await page.reload();
  await captureScreen("access-session-ended", page.getByText("Your session has ended"));
});

test("captures the screen for unreadable storage", async ({ page }) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error("simulated IndexedDB read failure");
    };
  });

  await page.goto("/");
  await captureScreen("journal-storage-error", page.getByText("Your journal didn't open"));
});

test("captures the screen for a rendering error", async ({ page }) => {
  await overrideEntries(page, [{ type: "unknown" }]);

  await chooseTestAccount(page, "Test Judoka");
  await captureScreen("journal-crash", page.getByText("Something went wrong"));
});
