import { describe, expect, it, jest } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { advanceTime, launchApp, pressControl } from "../../support/app";
import { addServerEntry } from "../../support/entries";
import { createSignedInPhone, setAirplaneMode } from "../../support/phone";

async function openExport(phone) {
  await launchApp(phone, "/profile");
  await pressControl("Export transcripts");
}

describe("transcript export", () => {
  it("shares every transcript oldest first while offline", async () => {
    const phone = await createSignedInPhone();
    addServerEntry(phone.fakeApi, { transcript: "The serve came back." });
    addServerEntry(phone.fakeApi, { daysAgo: 2, type: "competition", transcript: "" });
    await launchApp(phone);
    screen.unmount();
    setAirplaneMode(phone, true);
    await openExport(phone);

    await pressControl("Share 2 entries");

    expect(phone.fileSharer.sharedText.split("\n\n")).toEqual([
      "Warmdown transcripts",
      "Thursday 7 January 2027, 10:00\nTennis · Competition\n(No words were heard)",
      "Saturday 9 January 2027, 10:00\nTennis · Training\nThe serve came back.\n",
    ]);
  });

  it("waits while a new phone restores the journal", async () => {
    const phone = await createSignedInPhone();
    addServerEntry(phone.fakeApi);
    phone.fakeApi.setFault({ type: "delay", delayMs: 5_000 }, "listEntryChanges");
    await openExport(phone);
    expect(screen.getByRole("button", { name: "Loading your journal" })).toBeDisabled();

    await advanceTime(5_000);

    expect(screen.getByRole("button", { name: "Share 1 entry" })).toBeEnabled();
  });

  it("waits while the stored journal is being read", async () => {
    const phone = await createSignedInPhone();
    setAirplaneMode(phone, true);
    jest.spyOn(phone.keyValueStorage, "getAllKeys").mockReturnValue(new Promise(() => {}));

    await openExport(phone);

    expect(screen.getByRole("button", { name: "Loading your journal" })).toBeDisabled();
  });

  it("says that an empty journal has nothing to share", async () => {
    await openExport(await createSignedInPhone());

    expect(screen.getByRole("button", { name: "No entries to share yet" })).toBeDisabled();
  });
});
