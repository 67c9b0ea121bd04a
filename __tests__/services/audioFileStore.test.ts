import { afterEach, expect, it, jest } from "@jest/globals";
import { Directory, File, Paths } from "expo-file-system";
import { deviceAudioFileStore } from "../../services/audioFileStore";
import { AUDIO } from "../support/entries";

const PATH = "recordings/member/entry.m4a";

afterEach(async () => {
  await deviceAudioFileStore.deleteDirectory("recordings");
});

it("moves the recorder's output and reports its size", async () => {
  const recorderOutput = new File(Paths.document, "recording.m4a");
  recorderOutput.write(AUDIO);

  const byteCount = await deviceAudioFileStore.importRecording(recorderOutput.uri, PATH);

  expect(byteCount).toBe(AUDIO.length);
  expect(await deviceAudioFileStore.readAudio(PATH)).toEqual(AUDIO);
});

it("finds the audio after the document directory has moved", async () => {
  await deviceAudioFileStore.writeAudio(PATH, AUDIO);
  const newDocumentDirectory = new Directory(Paths.cache, "documents-after-update");
  newDocumentDirectory.create();

  await new Directory(Paths.document, "recordings").move(newDocumentDirectory);
  jest.spyOn(Paths, "document", "get").mockReturnValueOnce(newDocumentDirectory);

  expect(await deviceAudioFileStore.getPlaybackUri(PATH)).toContain(`documents-after-update/${PATH}`);
});

it("reads null for deleted audio", async () => {
  await deviceAudioFileStore.writeAudio(PATH, AUDIO);

  await deviceAudioFileStore.deleteAudio(PATH);

  expect(await deviceAudioFileStore.readAudio(PATH)).toBeNull();
});

it("accepts the deletion of a missing file", async () => {
  await expect(deviceAudioFileStore.deleteAudio(PATH)).resolves.toBeUndefined();
});
