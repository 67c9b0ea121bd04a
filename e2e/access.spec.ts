import { expect, test } from "@playwright/test";
import { createEmail, runOperator, waitForMail, waitForSignInToken } from "./support/server";

function clickButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

test("an applicant goes from Welcome to the empty Journal", async ({ page }) => {
  const email = createEmail();

  await test.step("signs in with an email link", async () => {
    await page.goto("/");
    await clickButton(page, "Apply");
    await page.getByRole("textbox", { name: "Email address" }).fill(email);
    await clickButton(page, "Email me a link");
    await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();

    await page.goto(`/sign-in-link?token=${await waitForSignInToken(email)}`);

    await expect(page.getByRole("heading", { name: "Apply for the beta" })).toBeVisible();
  });

  await test.step("applies", async () => {
    await page.getByRole("textbox", { name: "Display name" }).fill("Test Rower");
    await clickButton(page, "Primary sport: Find your sport");
    await page.getByRole("textbox", { name: "Search sports" }).fill("rowing");
    await clickButton(page, "Rowing");
    await page.getByRole("combobox", { name: "Competitive level" }).selectOption("Amateur");
    await page.getByRole("textbox", { name: "Why you want in" }).fill("To finish races as well as I start them.");

    await clickButton(page, "Send application");

    await expect(page.getByText("Pending")).toBeVisible();
  });

  await test.step("is invited by the operator", async () => {
    const { cohortNumber } = await runOperator("create-cohort");

    await runOperator("invite-applicant", email, "--cohort", String(cohortNumber));
    await page.reload();

    await expect(page.getByText("Invited")).toBeVisible();
  });

  await test.step("redeems the emailed code", async () => {
    await clickButton(page, "Enter your code");
    await page.getByRole("textbox", { name: "Invite code" }).fill(await waitForMail(email, /^([A-Z2-9]{8})$/m));

    await clickButton(page, "Join the beta");

    await expect(page.getByRole("heading", { name: "You're in" })).toBeVisible();
  });

  await test.step("completes onboarding", async () => {
    await clickButton(page, "Continue");
    await expect(page.getByRole("heading", { name: "Talk, don't type" })).toBeVisible();
    await clickButton(page, "Continue");

    await clickButton(page, "Turn on reminder");

    await expect(page.getByText("Your first entry takes 60 seconds")).toBeVisible();
  });
});
