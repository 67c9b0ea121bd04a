import { captureScreen } from "./support/capture";
import { chooseTestAccount, clickButton, openTab } from "./support/navigation";
import { test } from "./support/test";

const FADE_DURATION_MS = 900;

async function captureAfterFade(name, subject) {
  await subject.waitFor();
  await subject.page().waitForTimeout(FADE_DURATION_MS);
  await captureScreen(name, subject);
}

test("captures the locked Space", async ({ page }) => {
  await chooseTestAccount(page, "Test Swimmer");

  await openTab(page, "Space");
  await captureAfterFade("space-locked", page.getByText("18 of 30 active days"));
});

test("captures the unlocked Space and its three exercises", async ({ page }) => {
  await chooseTestAccount(page, "Test Tennis Player");
  await openTab(page, "Space");
  await captureAfterFade("space", page.getByText("Nothing here is saved"));

  await clickButton(page, "Reflect");
  await captureAfterFade("space-reflect", page.getByText("A loss is information"));

  await clickButton(page, /^Close$/);
  await clickButton(page, "Reset");
  await captureAfterFade("space-reset", page.getByText("One small thing"));

  await clickButton(page, "Let your shoulders drop.");
  await captureAfterFade("space-reset-chosen", page.getByText("Let your shoulders drop."));
  await captureAfterFade("space-reset-ending", page.getByText("Take it with you."));

  await clickButton(page, "Done");
  await clickButton(page, "Reconnect");
  await clickButton(page, "Stay with this one");
  await captureAfterFade("space-reconnect", page.getByText("Another question"));
});
