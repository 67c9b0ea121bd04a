import { captureScreen } from "./support/capture";
import { chooseTestAccount, clickButton, closeSheet } from "./support/navigation";
import { overrideEntries, refuseRequests } from "./support/responses";
import { test } from "./support/test";

async function editTranscript(page, transcript) {
  await clickButton(page, "Edit your words");
  await page.getByRole("textbox", { name: "Your words" }).fill(transcript);
  await clickButton(page, "Save changes");
}

test("captures an analysed entry, its sheets and its editor", async ({ page }) => {
  await chooseTestAccount(page, "Test Tennis Player");
  await clickButton(page, "Competition");
  await captureScreen("entry", page.getByText("Try next"));

  await refuseRequests(page, "**/audio", 500, "internal_error");
  await clickButton(page, "Play recording");
  await captureScreen("entry-playback-error", page.getByText("Warmdown is having trouble"));

  await clickButton(page, "Entry options");
  await captureScreen("entry-menu-sheet", page.getByText("Retry analysis"));

  await clickButton(page, "Delete entry");
  await captureScreen("entry-delete-sheet", page.getByText("Delete this entry?"));

  await closeSheet(page);
  await clickButton(page, "Edit your words");
  await captureScreen("entry-edit", page.getByText("Fix anything we misheard"));

  await page.getByRole("textbox", { name: "Your words" }).fill("The rally went on and on. ".repeat(160));
  await captureScreen("entry-edit-long-text", page.getByText("An entry holds up to"));

  await clickButton(page, /^Back$/);
  await captureScreen("entry-edit-discard-sheet", page.getByText("Discard your changes?"));
});

test("captures entries that are in progress, failed, silent or missing", async ({ page }) => {
  const unprocessed = { transcript: null, summary: null, insight: null };
  await overrideEntries(page, [
    { ...unprocessed, status: "uploaded" },
    { status: "transcribed", insight: null, sportId: "artistic-gymnastics" },
    { ...unprocessed, status: "failed", failReason: "transcription_failed" },
    { transcript: "", insight: { suggestionEvidence: Array(4).fill("You rated mental energy 2/5") } },
  ]);
  await chooseTestAccount(page, "Test Swimmer");
  await captureScreen("journal-statuses", page.getByText("Uploaded"));

  await clickButton(page, "Uploaded");
  await captureScreen("entry-in-progress", page.getByText("Writing down your words"));

  await clickButton(page, /^Back$/);
  await clickButton(page, "Failed");
  await captureScreen("entry-failed", page.getByText("Your recording is safe"));

  await clickButton(page, /^Back$/);
  await clickButton(page, "Analysed");
  await captureScreen("entry-no-words", page.getByText("We heard no words"));

  await page.goto("/entry/unknown");
  await captureScreen("entry-missing", page.getByText("This entry isn't here"));
});

test("captures the two safety messages", async ({ page }) => {
  await chooseTestAccount(page, "Test Judoka");
  await clickButton(page, "Analysed");

  await editTranscript(page, "I landed on my head, blacked out for a moment and I still feel dizzy and sick.");
  await page.getByRole("button", { name: "911" }).waitFor();
  await captureScreen("entry-safety-medical", page.getByRole("heading", { name: "Judo" }));

  await editTranscript(page, "I can't do this any more and I keep thinking about killing myself.");
  await page.getByRole("button", { name: "988" }).waitFor();
  await captureScreen("entry-safety-support", page.getByRole("heading", { name: "Judo" }));
});
