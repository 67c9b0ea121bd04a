import { expect, test } from "@playwright/test";
import { readdirSync } from "node:fs";
import { recordEntry, signIn } from "./support/app";
import { SERVER_ENVIRONMENT } from "./support/environment";
import { createMember, uploadEntry } from "./support/server";

function hasStoredAudio(entryId) {
  return readdirSync(SERVER_ENVIRONMENT.AUDIO_DIRECTORY, { recursive: true }).some((path) => path.includes(entryId));
}

test("turns spoken audio into its transcript and 2 to 4 suggestions", async ({ page }) => {
  test.skip(!process.env.VOSK_MODEL_DIRECTORY, "VOSK_MODEL_DIRECTORY is not set, so there is no speech model");
  await signIn(page, await createMember());

  await recordEntry(page, 9);

  await expect(page.getByTestId("transcript")).toContainText(/nervous before the tennis match/i);
  await expect(page.getByTestId("suggestion").nth(1)).toBeVisible();
  expect(await page.getByTestId("suggestion").count()).toBeLessThanOrEqual(4);
});

test("quotes the corrected words after a transcript edit", async ({ page }) => {
  await signIn(page, await createMember());
  await recordEntry(page);

  await page.getByRole("button", { name: "Edit your words" }).click();
  await page.getByRole("textbox", { name: "Your words" }).fill("I had a sharp pain in my knee.");
  await page.getByRole("button", { name: "Save changes" }).click();

  await expect(page.getByText("You said “I had a sharp pain in my knee”").first()).toBeVisible();
});

test("plays a restored entry's audio from the server", async ({ page }) => {
  const member = await createMember();
  await uploadEntry(member);
  await signIn(page, member);
  await page.getByRole("button", { name: "Analysed" }).click();

  await page.getByRole("button", { name: "Play recording" }).click();

  await expect(page.getByText("0:02", { exact: true })).toBeVisible();
});

test("removes a deleted entry from the list and its audio from the server", async ({ page }) => {
  const member = await createMember();
  const entryId = await uploadEntry(member);
  await signIn(page, member);
  await page.getByRole("button", { name: "Analysed" }).click();
  expect(hasStoredAudio(entryId)).toBe(true);

  await page.getByRole("button", { name: "Entry options" }).click();
  await page.getByRole("button", { name: "Delete entry" }).click();
  await page.getByRole("button", { name: "Delete for good" }).click();

  await expect(page.getByText("Your first entry takes 60 seconds")).toBeVisible();
  await expect.poll(() => hasStoredAudio(entryId)).toBe(false);
});
