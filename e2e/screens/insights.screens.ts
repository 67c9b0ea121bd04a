import { captureScreen } from "./support/capture";
import { chooseTestAccount, clickButton, openTab } from "./support/navigation";
import { refuseRequests, suspendRequests, SYNTHESES_URL } from "./support/responses";
import { test } from "./support/test";

test("captures the week, the month and earlier weeks", async ({ page, context }) => {
  await chooseTestAccount(page, "Test Tennis Player");
  await openTab(page, "Insights");
  await page.getByText("Likely cause").first().waitFor();
  await captureScreen("insights-week", page.getByText("average performance"));

  await clickButton(page, "Previous logged day");
  await captureScreen("insights-day", page.getByRole("button", { name: "Next logged day" }));

  await page.getByRole("radio", { name: "30 days" }).click();
  await captureScreen("insights-month", page.getByText("average performance"));
  await captureScreen("insights-month-patterns", page.getByRole("heading", { name: "Patterns" }));

  await clickButton(page, "Earlier weeks");
  await captureScreen("insights-earlier-weeks", page.getByTestId("week-list"));

  await clickButton(page, /^Back$/);
  await context.setOffline(true);
  await captureScreen("insights-offline", page.getByText("Updates when"));

  await clickButton(page, "Earlier weeks");
  await captureScreen("insights-earlier-weeks-offline", page.getByText("Earlier weeks appear when"));
});

test("captures a summary that is loading or has failed", async ({ page }) => {
  await suspendRequests(page, SYNTHESES_URL);
  await chooseTestAccount(page, "Test Swimmer");
  await openTab(page, "Insights");
  await captureScreen("insights-loading", page.getByLabel("Loading your summary"));

  await clickButton(page, "Earlier weeks");
  await captureScreen("insights-earlier-weeks-loading", page.getByLabel("Loading earlier weeks"));

  await refuseRequests(page, SYNTHESES_URL, 500, "internal_error");
  await clickButton(page, /^Back$/);
  await captureScreen("insights-error", page.getByRole("button", { name: "Try again" }));

  await clickButton(page, "Earlier weeks");
  await captureScreen("insights-earlier-weeks-error", page.getByTestId("week-list").getByRole("alert"));

  await page.route(SYNTHESES_URL, (route) => route.fulfill({ json: { syntheses: [], hasMore: false } }));
  await clickButton(page, "Try again");
  await captureScreen("insights-earlier-weeks-empty", page.getByText("No finished weeks yet"));
});

test("captures a month with too few entries for a summary", async ({ page }) => {
  await chooseTestAccount(page, "Test Judoka");
  await openTab(page, "Insights");

  await page.getByRole("radio", { name: "30 days" }).click();
  await captureScreen("insights-month-sparse", page.getByText("Log 8 entries"));
});

test("captures Insights before the first entries", async ({ page }) => {
  await chooseTestAccount(page, "Test Footballer");

  await openTab(page, "Insights");
  await captureScreen("insights-empty", page.getByText("Log 3 entries"));
});
