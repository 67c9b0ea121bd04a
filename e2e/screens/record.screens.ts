import { rateWellbeing } from "../support/app";
import { captureScreen } from "./support/capture";
import { chooseTestAccount, clickButton } from "./support/navigation";
import { test } from "./support/test";

test("captures a first entry that is recorded offline", async ({ page, context }) => {
  await chooseTestAccount(page, "Test Footballer");
  await captureScreen("journal-empty", page.getByText("Your first entry takes 60 seconds"));

  await context.setOffline(true);
  await clickButton(page, "Record an entry");
  await page.getByRole("radio", { name: "Tennis" }).click();
  await captureScreen("record-setup", page.getByText("What are you logging?"));

  await clickButton(page, "Competition");
  await captureScreen("record-recording", page.getByText(/^0:5[0-5]$/));

  await clickButton(page, "Stop recording");
  await captureScreen("record-wellbeing-empty", page.getByText("How are you today?"));

  await clickButton(page, "Close");
  await captureScreen("record-leave-sheet", page.getByText("Keep this recording?"));

  await clickButton(page, "Finish later");
  await captureScreen("journal-draft", page.getByText("Unfinished entry"));

  await clickButton(page, "Finish entry");
  await rateWellbeing(page);
  await page.getByRole("slider", { name: "Performance" }).click();
  await clickButton(page, "More hours");
  await captureScreen("record-wellbeing", page.getByText("Hours slept"));

  await clickButton(page, "Save entry");
  await captureScreen("entry-offline", page.getByText("Saved on this phone"));

  await clickButton(page, /^Back$/);
  await captureScreen("journal-queued", page.getByRole("button", { name: "Recorded" }));

  await clickButton(page, "Record an entry");
  await clickButton(page, "Training");
  await clickButton(page, "Stop recording");
  await captureScreen("record-too-short", page.getByText("Too short to save"));
});

test.describe("without the microphone permission", () => {
  test.use({ permissions: [] });

  test("captures the explanation on Record", async ({ page }) => {
    await chooseTestAccount(page, "Test Footballer");

    await clickButton(page, "Record an entry");
    await captureScreen("record-denied", page.getByText("Warmdown needs your microphone"));
  });
});
