import { captureScreen } from "./support/capture";
import { chooseTestAccount, clickButton, closeSheet } from "./support/navigation";
import { overrideAccount, refuseRequests, suspendRequests } from "./support/responses";
import { test } from "./support/test";

test("captures Welcome and each step of signing in", async ({ page }) => {
  await page.goto("/");
  await captureScreen("access-welcome", page.getByText("Say how it went."));

  await clickButton(page, "Apply");
  await captureScreen("access-sign-in", page.getByText("New or returning"));

  await refuseRequests(page, "**/auth/email", 429, "rate_limited");
  await page.getByLabel("Email address").fill("an.athlete.with.a.long.address@university-rowing-club.test");
  await clickButton(page, "Email me a link");
  await captureScreen("access-sign-in-error", page.getByText("Too many tries"));

  await page.route("**/auth/email", (route) => route.fulfill({ status: 204 }));
  await clickButton(page, "Email me a link");
  await captureScreen("access-link-sent", page.getByText("Check your email"));

  await clickButton(page, "Paste the link instead");
  await captureScreen("access-link-paste-sheet", page.getByText("Paste your link"));

  await refuseRequests(page, "**/auth/token", 400, "sign_in_link_expired");
  await page.goto("/sign-in-link?token=expired");
  await captureScreen("access-link-expired", page.getByText("That link has expired"));

  await clickButton(page, /^Not /);
  await captureScreen("access-link-confirm-email", page.getByText("Confirm your email"));

  await suspendRequests(page, "**/auth/token");
  await clickButton(page, "Sign in");
  await captureScreen("access-link-loading", page.getByText("Signing you in"));
});

test("captures the waiting screen and the invite code", async ({ page }) => {
  await chooseTestAccount(page, "Test Applicant");
  await captureScreen("access-waiting-pending", page.getByText("You're on the list"));

  await overrideAccount(page, { application: { status: "invited" } });
  await page.reload();
  await captureScreen("access-waiting-invited", page.getByRole("heading", { name: "There's a place for you" }));

  await clickButton(page, "Enter your code");
  await captureScreen("access-invite", page.getByText("Enter your invite"));

  await refuseRequests(page, "**/invites/redeem", 409, "cohort_full");
  await page.getByLabel("Invite code").fill("K7MQ2XRD");
  await clickButton(page, "Join the beta");
  await captureScreen("access-invite-refused", page.getByText("This cohort is full"));

  await clickButton(page, "Your account");
  await captureScreen("access-account-sheet", page.getByRole("dialog"));
});

test("captures a rejected application and the Apply form", async ({ page, context }) => {
  await overrideAccount(page, { application: { status: "rejected" } });
  await chooseTestAccount(page, "Test Applicant");
  await captureScreen("access-waiting-rejected", page.getByText("Not this time"));

  await clickButton(page, "Apply again");
  await captureScreen("access-apply", page.getByText("Apply for the beta"));

  await clickButton(page, "Primary sport");
  await captureScreen("access-sport-sheet", page.getByText("Choose a sport"));

  await page.getByLabel("Search sports").fill("zzz");
  await captureScreen("access-sport-sheet-empty", page.getByText("No sport matches"));

  await closeSheet(page);
  await context.setOffline(true);
  await clickButton(page, "Send application");
  await captureScreen("access-apply-offline", page.getByText("Can't reach Warmdown"));

  await page.getByLabel("Why you want in").fill("I want to finish routines as calmly as I start them. ".repeat(6));
  await captureScreen("access-apply-long-text", page.getByText("of 300 characters"));
});

test("captures the three onboarding steps", async ({ page }) => {
  await overrideAccount(page, { user: { onboardingCompleted: false } });
  await chooseTestAccount(page, "Test Footballer");
  await captureScreen("access-onboarding-microphone", page.getByText("Talk, don't type"));

  await clickButton(page, "Continue");
  await captureScreen("access-onboarding-reminder", page.getByText("One quiet nudge"));

  await page.goto("/onboarding");
  await captureScreen("access-onboarding-sports", page.getByText("You're in"));
});
