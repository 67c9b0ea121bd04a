import { describe, expect, it } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { createSynthesis } from "../../../dev/fakeApi/synthesisFixtures";
import { advanceTime, enterText, launchApp, pressControl, setAppState } from "../../support/app";
import { createPhoneWithDrop, deleteOpenEntry, WEEK_SUMMARY } from "../../support/insights";
import { setAirplaneMode } from "../../support/phone";

const SERVER_ERROR = { type: "refusal", status: 500, code: "internal_error" };

function readStoredText(phone) {
  return [...phone.keyValueStorage.values.values()].join();
}

async function openDroppedEntry() {
  const { phone } = await createPhoneWithDrop();
  await launchApp(phone, "/insights");
  await pressControl("Open Thursday's match");
  return phone;
}

describe("a stored synthesis", () => {
  it("is erased by an offline deletion", async () => {
    const phone = await openDroppedEntry();
    act(() => setAirplaneMode(phone, true));

    await deleteOpenEntry();

    expect(screen.getByText("Your summary needs a connection.")).toBeOnTheScreen();
    expect(readStoredText(phone)).not.toContain(WEEK_SUMMARY);
  });

  it("is erased by an offline transcript edit", async () => {
    const phone = await openDroppedEntry();
    act(() => setAirplaneMode(phone, true));

    await pressControl("Edit your words");
    await enterText("Your words", "I felt calm.");
    await pressControl("Save changes");

    expect(readStoredText(phone)).not.toContain(WEEK_SUMMARY);
  });

  it("is erased by a transcript edit on another phone", async () => {
    const { phone, citedEntry } = await createPhoneWithDrop();
    await launchApp(phone);
    phone.fakeApi.setFault(SERVER_ERROR, "generateSynthesis");

    phone.fakeApi.member.updateEntry(citedEntry.id, { transcript: "I felt calm.", transcriptEdited: true });
    await setAppState("active");

    expect(readStoredText(phone)).not.toContain(WEEK_SUMMARY);
  });

  it("stays erased until the server has the deletion", async () => {
    const phone = await openDroppedEntry();
    phone.fakeApi.setFault(SERVER_ERROR, "deleteEntry");

    await deleteOpenEntry();

    expect(screen.getByText("Your summary is on its way.")).toBeOnTheScreen();
    expect(readStoredText(phone)).not.toContain(WEEK_SUMMARY);
  });

  it("is not restored by a response that was in flight during the deletion", async () => {
    const phone = await openDroppedEntry();
    phone.fakeApi.setFault({ type: "delay", delayMs: 4_000 }, "generateSynthesis");
    await setAppState("active");
    phone.fakeApi.setFault(SERVER_ERROR, "generateSynthesis");

    await deleteOpenEntry();
    await advanceTime(4_000);

    expect(readStoredText(phone)).not.toContain(WEEK_SUMMARY);
  });

  it("is replaced once an offline deletion reaches the server", async () => {
    const phone = await openDroppedEntry();
    act(() => setAirplaneMode(phone, true));
    await deleteOpenEntry();
    phone.fakeApi.member.syntheses.week = createSynthesis({ summary: "A week with no dips." });

    act(() => setAirplaneMode(phone, false));

    expect(await screen.findByText("A week with no dips.")).toBeOnTheScreen();
  });
});
