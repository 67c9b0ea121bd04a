import { describe, expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { MEMBER_ID } from "../../../dev/fakeApi/FakeApi";
import { createApplicantPhone, createApplication, getHeading } from "../../support/access";
import { advanceTime, enterText, launchApp, pressControl, pressTab } from "../../support/app";
import { createSignedInPhone, setAirplaneMode } from "../../support/phone";
import { recordEntry } from "../../support/recording";

const WELCOME_HEADING = /Say how it went/;
const EMPTY_PHONE = {
  storageKeys: [],
  audioPaths: [],
  token: null,
  sharedText: null,
  lastSchedulerCall: { method: "cancel" },
};

function getPhoneContents(phone) {
  return {
    storageKeys: [...phone.keyValueStorage.values.keys()],
    audioPaths: [...phone.audioFileStore.files.keys()],
    token: phone.tokenStorage.token,
    sharedText: phone.fileSharer.sharedText,
    lastSchedulerCall: phone.reminderScheduler.calls.at(-1),
  };
}

/** Opens Profile on a phone that holds an entry, its audio, an exported file and a reminder. */
async function openProfileWithData({ isOffline = false } = {}) {
  const phone = await createSignedInPhone();
  phone.fakeApi.member.account.user.reminderTime = "20:00";
  await phone.fileSharer.shareText("An earlier export");
  setAirplaneMode(phone, isOffline);

  await launchApp(phone);
  await recordEntry();
  await advanceTime(1_000);
  await pressControl("Back");
  await pressTab("Profile");
  return phone;
}

async function signOut() {
  await pressControl("Sign out");
  await pressControl("Sign out of this phone");
}

async function deleteAccount() {
  await pressControl("Delete account and all data");
  await enterText("Type DELETE to confirm", "DELETE");
  await pressControl("Delete everything");
}

describe("signing out", () => {
  it("says what stays on the phone", async () => {
    await openProfileWithData({ isOffline: true });

    await pressControl("Sign out");

    expect(screen.getByText(/stay on this phone for you alone/)).toBeOnTheScreen();
    expect(screen.getByText("1 item is only on this phone")).toBeOnTheScreen();
  });

  it("clears the synced journal and returns to Welcome", async () => {
    const phone = await openProfileWithData();

    await signOut();

    expect(getPhoneContents(phone)).toEqual({ ...EMPTY_PHONE, storageKeys: [`v1/users/${MEMBER_ID}/metadata`] });
    expect(getHeading(WELCOME_HEADING)).toBeOnTheScreen();
  });

  it("keeps an entry that has not uploaded", async () => {
    const phone = await openProfileWithData({ isOffline: true });

    await signOut();

    expect(getPhoneContents(phone)).toMatchObject({
      token: null,
      storageKeys: expect.arrayContaining([expect.stringContaining("/records/")]),
      audioPaths: [expect.any(String)],
    });
  });

  it("is offered to an athlete who has not applied", async () => {
    await launchApp(await createApplicantPhone());
    await pressControl("Your account");

    await signOut();

    expect(getHeading(WELCOME_HEADING)).toBeOnTheScreen();
  });
});

describe("deleting the account", () => {
  it("stays disabled until DELETE is typed", async () => {
    await launchApp(await createSignedInPhone(), "/profile");
    await pressControl("Delete account and all data");

    await enterText("Type DELETE to confirm", "DELET");

    expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
  });

  it.each([
    ["the server confirms", null],
    ["the response is lost", { type: "lostResponse" }],
  ])("leaves nothing on the phone when %s", async (_outcome, fault) => {
    const phone = await openProfileWithData();
    phone.fakeApi.setFault(fault, "deleteAccount");

    await deleteAccount();

    expect(phone.fakeApi.users.has(MEMBER_ID)).toBe(false);
    expect(getPhoneContents(phone)).toEqual(EMPTY_PHONE);
    expect(getHeading(WELCOME_HEADING)).toBeOnTheScreen();
  });

  it("removes nothing when the server is unreachable", async () => {
    const phone = await openProfileWithData({ isOffline: true });
    const initialContents = getPhoneContents(phone);

    await deleteAccount();

    expect(screen.getByText("Check your connection and try again.")).toBeOnTheScreen();
    expect(getPhoneContents(phone)).toEqual(initialContents);
  });

  it("works from the waiting screen", async () => {
    const phone = await createApplicantPhone({ application: createApplication() });
    await launchApp(phone);

    await deleteAccount();

    expect(phone.fakeApi.users.has(phone.account.user.id)).toBe(false);
    expect(getPhoneContents(phone)).toEqual(EMPTY_PHONE);
  });
});
