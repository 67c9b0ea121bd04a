import { describe, expect, it, jest } from "@jest/globals";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { deviceFileSharer } from "../../services/fileSharer";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

describe("deviceFileSharer", () => {
  it("shares a file URI as plain text", async () => {
    await deviceFileSharer.shareText("The serve came back.");

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^file:\/\/.*\.txt$/),
      expect.objectContaining({ mimeType: "text/plain" }),
    );
  });

  it("replaces the text of the previous export", async () => {
    await deviceFileSharer.shareText("A much longer first export.");

    await deviceFileSharer.shareText("Second export.");

    await expect(getSharedFile().text()).resolves.toBe("Second export.");
  });

  it("deletes the shared file", async () => {
    await deviceFileSharer.shareText("The serve came back.");

    await deviceFileSharer.deleteSharedFile();

    expect(getSharedFile().exists).toBe(false);
  });
});
