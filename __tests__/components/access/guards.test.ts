import { describe, expect, it } from "@jest/globals";
import { act } from "@testing-library/react-native";
import { router } from "expo-router";
import {
  createApplicantPhone,
  createApplication,
  createOnboardingPhone,
  getHeading,
  requestLink,
} from "../../support/access";
import { advanceTime, launchApp, relaunchApp } from "../../support/app";
import { createPhone, createSignedInPhone, setAirplaneMode } from "../../support/phone";

const STEPS = [
  {
    heading: /Say how it went/,
    createStepPhone: createPhone,
    guardedUrls: ["/apply", "/invite", "/waiting", "/onboarding", "/journal", "/record", "/settings/profile"],
  },
  {
    heading: "Apply for the beta",
    createStepPhone: createApplicantPhone,
    guardedUrls: ["/sign-in", "/waiting", "/onboarding", "/journal"],
  },
  {
    heading: "Enter your invite",
    createStepPhone: () => createApplicantPhone({ intent: "invite" }),
    guardedUrls: ["/record"],
  },
  {
    heading: "You're on the list",
    createStepPhone: () => createApplicantPhone({ application: createApplication() }),
    guardedUrls: ["/apply", "/profile"],
  },
  {
    heading: "You're in",
    createStepPhone: createOnboardingPhone,
    guardedUrls: ["/invite", "/onboarding/reminder", "/journal"],
  },
  {
    heading: "Talk, don't type",
    createStepPhone: () => createOnboardingPhone({ primarySport: "rowing" }),
    guardedUrls: ["/record"],
  },
  {
    heading: "Journal",
    createStepPhone: createSignedInPhone,
    guardedUrls: ["/welcome", "/sign-in-link?token=link-token", "/invite", "/onboarding"],
  },
];

describe.each(STEPS)("an athlete at $heading", ({ heading, createStepPhone, guardedUrls }) => {
  it("resumes there on a launch without a network", async () => {
    const phone = await createStepPhone();
    setAirplaneMode(phone, true);

    await launchApp(phone);

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  it.each(guardedUrls)("lands there from a deep link to %s", async (url) => {
    const phone = await createStepPhone();

    await launchApp(phone, url);

    expect(getHeading(heading)).toBeOnTheScreen();
  });
});

describe("an applicant with the app open", () => {
  it("stays on Apply when a link to Record arrives", async () => {
    const app = await launchApp(await createApplicantPhone());

    act(() => router.navigate("/record"));
    await advanceTime();

    expect(app.getPathname()).toBe("/apply");
  });
});

describe("an athlete who requested a sign-in link", () => {
  it("resumes at the instruction to check their email", async () => {
    const phone = createPhone();
    await launchApp(phone);
    await requestLink();

    await relaunchApp(phone);

    expect(getHeading("Check your email")).toBeOnTheScreen();
  });
});
