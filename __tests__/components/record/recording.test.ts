import { describe, expect, it, jest } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { choosePrompts, getSport } from "../../../utils/sports";
import { advanceTime, enterText, launchApp, pressControl, setAppState } from "../../support/app";
import { TODAY } from "../../support/clock";
import { createSignedInPhone } from "../../support/phone";
import { recordAudio, startRecording } from "../../support/recording";

const PROMPTS = choosePrompts(getSport("tennis"), "training", TODAY);

describe("recording", () => {
  it("starts for the primary sport when the entry type is tapped", async () => {
    const phone = await createSignedInPhone();
    await launchApp(phone);

    await startRecording();

    expect(screen.getByRole("heading", { name: "Tennis · Training" })).toBeOnTheScreen();
    expect(phone.audioRecorder.isRecording).toBe(true);
  });

  it("records for any sport found by its alias", async () => {
    await launchApp(await createSignedInPhone(), "/record");

    await pressControl("Other sport");
    await enterText("Search sports", "ping pong");
    await pressControl("Table tennis");
    await pressControl(/^Competition/);

    expect(screen.getByRole("heading", { name: "Table tennis · Competition" })).toBeOnTheScreen();
  });

  it("counts down from 60 seconds", async () => {
    await launchApp(await createSignedInPhone());
    await startRecording();

    await advanceTime(26_000);

    expect(screen.getByRole("timer")).toHaveTextContent("0:34");
  });

  it("stops at 60 seconds and opens the wellbeing step", async () => {
    const phone = await createSignedInPhone();
    await launchApp(phone);
    await startRecording();

    await advanceTime(60_000);

    expect(screen.getByRole("heading", { name: "How are you today?" })).toBeOnTheScreen();
    expect(phone.audioRecorder.isRecording).toBe(false);
  });

  it("replaces the prompt after 20 seconds", async () => {
    await launchApp(await createSignedInPhone());
    await startRecording();

    await advanceTime(20_000);

    expect(screen.getByText(PROMPTS[1])).toBeOnTheScreen();
    expect(screen.queryByText(PROMPTS[0])).toBeNull();
  });

  it("shows the next prompt on a tap", async () => {
    await launchApp(await createSignedInPhone());
    await startRecording();

    await pressControl("Next prompt");

    expect(screen.getByText(PROMPTS[1])).toBeOnTheScreen();
  });

  it("discards audio under 3 seconds", async () => {
    const phone = await createSignedInPhone();
    await launchApp(phone);

    await recordAudio(2_900);

    expect(screen.getByText("Too short to save")).toBeOnTheScreen();
    expect(phone.audioFileStore.files.size).toBe(0);
  });

  it("keeps the chosen sport after a recording that is too short", async () => {
    await launchApp(await createSignedInPhone(), "/record");
    await pressControl("Running", "radio");

    await pressControl(/Practice, drills/);
    await advanceTime(1_000);
    await pressControl("Stop recording");

    expect(screen.getByRole("radio", { name: "Running" })).toBeChecked();
  });

  it("reports an empty file from the recorder and adds nothing to the journal", async () => {
    const phone = await createSignedInPhone();
    phone.audioRecorder.output = new Uint8Array();
    await launchApp(phone);
    const storedValues = new Map(phone.keyValueStorage.values);

    await recordAudio();

    expect(screen.getByText("Nothing was recorded")).toBeOnTheScreen();
    expect(phone.keyValueStorage.values).toEqual(storedValues);
  });
});

describe("microphone permission", () => {
  async function openRecordWithPermission(permission) {
    const phone = await createSignedInPhone();
    phone.audioRecorder.permission = permission;
    await launchApp(phone, "/record");
    return phone;
  }

  it.each(["denied", "blocked"])(
    "explains, links to settings and offers no recording when it is %s",
    async (permission) => {
      const phone = await openRecordWithPermission(permission);

      expect(screen.getByText("Warmdown needs your microphone")).toBeOnTheScreen();
      expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
      expect(screen.queryByRole("button", { name: /^Training/ })).toBeNull();
      expect(phone.audioRecorder.isRecording).toBe(false);
    },
  );

  it("opens the system settings from the explanation", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings");
    await openRecordWithPermission("blocked");

    await pressControl("Open Settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it("does not record when the system dialog is refused", async () => {
    const phone = await openRecordWithPermission("undetermined");
    phone.audioRecorder.permissionAnswer = "blocked";

    await pressControl(/^Training/);

    expect(screen.getByText("Warmdown needs your microphone")).toBeOnTheScreen();
    expect(phone.audioRecorder.isRecording).toBe(false);
  });

  it("offers recording again after it is granted in the system settings", async () => {
    const phone = await openRecordWithPermission("blocked");

    phone.audioRecorder.permission = "granted";
    await setAppState("active");

    expect(screen.getByText("What are you logging?")).toBeOnTheScreen();
  });
});
