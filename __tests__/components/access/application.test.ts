import { describe, expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import {
  choosePickerValue,
  chooseSport,
  createApplicantPhone,
  createApplication,
  pasteLink,
  requestLink,
} from "../../support/access";
import { advanceTime, enterText, launchApp, pressControl, relaunchApp, setAppState } from "../../support/app";
import { createPhone, setAirplaneMode } from "../../support/phone";

async function fillApplication(motivation = "To race better.") {
  await enterText("Display name", "Test Rower");
  await chooseSport(/^Primary sport/, "Rowing");
  await choosePickerValue("Competitive level", "semi-pro");
  await enterText("Why you want in", motivation);
}

describe("Apply", () => {
  it("shows pending after a fresh install signs in and submits every field", async () => {
    await launchApp(createPhone());
    await requestLink({ button: "Apply" });
    await pasteLink();
    await fillApplication();

    await pressControl("Send application");

    expect(screen.getByText("Pending")).toBeOnTheScreen();
    expect(screen.getByText("Test Rower · Rowing · Semi-pro")).toBeOnTheScreen();
  });

  it("shows an error under each empty field and sends nothing", async () => {
    const phone = await createApplicantPhone();
    await launchApp(phone);

    await pressControl("Send application");

    expect(screen.getByText("Tell us what to call you.")).toBeOnTheScreen();
    expect(screen.getByText("Choose your sport.")).toBeOnTheScreen();
    expect(screen.getByText("Choose your level.")).toBeOnTheScreen();
    expect(screen.getByText("Tell us in a sentence or two.")).toBeOnTheScreen();
    expect(phone.account.application).toBeNull();
  });

  it("refuses a motivation of 301 characters", async () => {
    await launchApp(await createApplicantPhone());
    await fillApplication("a".repeat(301));

    await pressControl("Send application");

    expect(screen.getByText("301 of 300 characters")).toBeOnTheScreen();
    expect(screen.getByText("Keep it to 300 characters.")).toBeOnTheScreen();
  });

  it("keeps the answers when the server is unreachable", async () => {
    const phone = await createApplicantPhone();
    await launchApp(phone);
    await fillApplication();
    setAirplaneMode(phone, true);

    await pressControl("Send application");

    expect(screen.getByText("Can't reach Warmdown")).toBeOnTheScreen();
    expect(screen.getByLabelText("Why you want in")).toHaveDisplayValue("To race better.");
  });

  it("resumes at the waiting screen after applying from the invite screen", async () => {
    const phone = await createApplicantPhone({ intent: "invite" });
    await launchApp(phone);
    await pressControl("Apply instead");
    await fillApplication();
    await pressControl("Send application");

    const app = await relaunchApp(phone);

    expect(app.getPathname()).toBe("/waiting");
  });
});

describe("waiting screen", () => {
  it("shows an invitation that arrives while it is open", async () => {
    const phone = await createApplicantPhone({ application: createApplication() });
    await launchApp(phone);
    phone.account.application.status = "invited";

    await advanceTime(30_000);

    expect(screen.getByText("Invited")).toBeOnTheScreen();
  });

  it("shows a rejection when the app becomes active", async () => {
    const phone = await createApplicantPhone({ application: createApplication() });
    await launchApp(phone);
    phone.account.application.status = "rejected";

    await setAppState("active");

    expect(screen.getByText("Not selected")).toBeOnTheScreen();
  });

  it("shows the last known status offline", async () => {
    const phone = await createApplicantPhone({ application: createApplication() });
    setAirplaneMode(phone, true);

    await launchApp(phone);

    expect(screen.getByText("Pending")).toBeOnTheScreen();
    expect(screen.getByText("We couldn't check for news")).toBeOnTheScreen();
  });

  it("lets a rejected applicant apply again", async () => {
    await launchApp(await createApplicantPhone({ application: createApplication("rejected") }));
    await pressControl("Apply again");
    await fillApplication();

    await pressControl("Send application");

    expect(screen.getByText("Pending")).toBeOnTheScreen();
  });
});
