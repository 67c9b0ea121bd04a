import { captureScreen } from "./support/capture";
import { chooseTestAccount, clickButton, closeSheet, openTab } from "./support/navigation";
import { overrideAccount } from "./support/responses";
import { test } from "./support/test";

test("captures Profile, its sheets and its settings", async ({ page, context }) => {
  await chooseTestAccount(page, "Test Swimmer");
  await openTab(page, "Profile");
  await captureScreen("profile", page.getByText("days left in window"));

  for (const [name, buttonName] of [
    ["profile-export-sheet", "Export transcripts"],
    ["profile-sign-out-sheet", "Sign out"],
    ["profile-delete-sheet", "Delete account"],
  ]) {
    await clickButton(page, buttonName);
    await captureScreen(name, page.getByRole("dialog"));
    await closeSheet(page);
  }

  for (const [name, title] of [
    ["profile-edit", "Edit profile"],
    ["profile-reminder", "Daily reminder"],
    ["profile-privacy", "Your privacy"],
    ["profile-support", "Get support"],
  ]) {
    await clickButton(page, title);
    await captureScreen(name, page.getByRole("heading", { name: title }));
    await clickButton(page, /^Back$/);
  }

  await context.setOffline(true);
  await clickButton(page, "Edit profile");
  await clickButton(page, "Remove Running");
  await clickButton(page, "Save changes");
  await captureScreen("profile-edit-offline", page.getByText("Can't reach Warmdown"));
});

for (const [status, accountName, headline] of [
  ["earned", "Test Tennis Player", "Lifetime access earned"],
  ["lapsed", "Test Judoka", "window lapsed"],
]) {
  test(`captures ${status} founding access`, async ({ page }) => {
    await chooseTestAccount(page, accountName);

    await openTab(page, "Profile");
    await captureScreen(`profile-${status}`, page.getByText(headline));
  });
}

test("captures a member with a long name and no founding number", async ({ page }) => {
  await overrideAccount(page, {
    user: {
      displayName: "Test Athlete With The Longest Display Name That Is Permitted",
      primarySport: "artistic-gymnastics",
    },
    membership: { founding: false, foundingNumber: null, foundingStatus: "none", windowStart: null, windowEnd: null },
  });
  await chooseTestAccount(page, "Test Footballer");

  await openTab(page, "Profile");
  await captureScreen("profile-long-text", page.getByText("Beta member"));
});
