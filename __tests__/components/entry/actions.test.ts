import { describe, expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { INSIGHT } from "../../../dev/fakeApi/fixtures";
import { advanceTime, enterText, pressControl } from "../../support/app";
import { openEntry } from "../../support/entryScreen";
import { countRequests } from "../../support/journal";

describe("editing the transcript", () => {
  async function enterTranscript(text) {
    const openedEntry = await openEntry();
    await pressControl("Edit your words");
    await enterText("Your words", text);
    return openedEntry;
  }

  it("shows the corrected words, without outer spaces, on the entry", async () => {
    await enterTranscript("  My serve was calm.\n");

    await pressControl("Save changes");

    expect(screen.getByText("My serve was calm.", { normalizer: (text) => text })).toBeOnTheScreen();
  });

  it("starts one new analysis", async () => {
    const { fakeApi } = await enterTranscript("My serve was calm.");

    await pressControl("Save changes");
    await advanceTime(60_000);

    expect(countRequests(fakeApi, "editTranscript") + countRequests(fakeApi, "requestAnalysis")).toBe(1);
  });

  it.each([
    ["empty text", " ", /Write at least a few words/],
    ["more than 4,000 characters", "a".repeat(4_001), /An entry holds up to 4000/],
  ])("refuses %s", async (_case, text, expectedError) => {
    await enterTranscript(text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save changes" })).toBeDisabled();
  });

  it("asks before leaving with unsaved changes", async () => {
    await enterTranscript("Not saved yet.");

    await pressControl("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("retrying", () => {
  it("requests a new analysis from the menu", async () => {
    const { fakeApi } = await openEntry();

    await pressControl("Entry options");
    await pressControl("Retry analysis");

    expect(countRequests(fakeApi, "requestAnalysis")).toBe(1);
  });

  it("shows the feedback after retrying a failed analysis", async () => {
    await openEntry({ status: "failed", failReason: "analysis_failed", insight: null });

    await pressControl("Try again");

    expect(screen.getByText(INSIGHT.learning)).toBeOnTheScreen();
  });
});

describe("deleting", () => {
  async function openDeleteConfirmation() {
    const openedEntry = await openEntry();
    await pressControl("Entry options");
    await pressControl("Delete entry");
    return openedEntry;
  }

  it("removes the entry from the list and its audio from the server", async () => {
    const { fakeApi } = await openDeleteConfirmation();

    await pressControl("Delete for good");

    expect(screen.getByText("Your first entry takes 60 seconds")).toBeOnTheScreen();
    expect(fakeApi.member.audio.size).toBe(0);
  });

  it("keeps the entry when the confirmation is declined", async () => {
    const { id, fakeApi } = await openDeleteConfirmation();

    await pressControl("Keep it");

    expect(fakeApi.member.entries.has(id)).toBe(true);
  });
});
