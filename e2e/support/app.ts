import { expect } from "@playwright/test";
import { waitForSignInToken } from "./server";

/** Signs in from Welcome with an email link, and waits for the Journal tab. */
export async function signIn(page, { email }) {
  await page.goto("/");
  await page.getByRole("button", { name: "I have an invite" }).click();
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.keyboard.press("Enter");
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();

  await page.goto(`/sign-in-link?token=${await waitForSignInToken(email)}`);
  await expect(page.getByRole("heading", { name: "Journal", exact: true })).toBeVisible();
}

/** Goes from the Journal tab to the wellbeing step. The fake microphone plays the spoken fixture. */
export async function recordAudio(page, durationSec = 4) {
  await page.getByRole("button", { name: "Record an entry" }).click();
  await page.getByRole("button", { name: "Practice, drills or the gym" }).click();
  await expect(page.getByRole("timer")).toBeVisible();
  await page.waitForTimeout(durationSec * 1000);
  await page.getByRole("button", { name: "Stop recording" }).click();
}

/** Taps the middle of each required slider. */
export async function rateWellbeing(page) {
  for (const name of ["Sleep quality", "Soreness", "Nutrition", "Mental energy"]) {
    await page.getByRole("slider", { name }).click();
  }
}

/** Goes from the Journal tab to the new entry's detail screen. */
export async function recordEntry(page, durationSec = 4) {
  await recordAudio(page, durationSec);
  await rateWellbeing(page);
  await page.getByRole("button", { name: "Save entry" }).click();
}
