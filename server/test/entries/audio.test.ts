import { describe, expect, it } from "vitest";
import { BROWSER_RECORDING, generateAudio, SPOKEN_ENTRY } from "../fixtures/audioFixtures.ts";
import { dumpDatabase } from "../support/database.ts";
import {
  createMember,
  createRecordedEntry,
  createUploadedEntry,
  downloadAudio,
  SHORT_RECORDING,
  uploadAudio,
} from "../support/factories.ts";
import { runBeforeNextCall } from "../support/interleaving.ts";
import { listAudioKeys, startTestServer } from "../support/server.ts";

const server = await startTestServer();

describe("upload", () => {
  it("marks the entry as uploaded and wakes the worker", async () => {
    const member = await createMember(server);
    const { id } = await createRecordedEntry(server, member);

    const response = await uploadAudio(member, id);

    expect(response.body).toMatchObject({ status: "uploaded", audioRemotePath: `/entries/${id}/audio` });
    expect(server.wakeWorker).toHaveBeenCalledOnce();
  });

  it("changes nothing when it is repeated", async () => {
    const member = await createMember(server);
    const entry = await createUploadedEntry(server, member);

    const response = await uploadAudio(member, entry.id, SPOKEN_ENTRY);

    expect(response.body).toEqual(entry);
    expect((await downloadAudio(member, entry.id)).body).toEqual(SHORT_RECORDING);
  });

  it("keeps only the first of two overlapping uploads", async () => {
    const member = await createMember(server);
    const { id } = await createRecordedEntry(server, member);
    runBeforeNextCall(server.audioStore, "putAudio", () => uploadAudio(member, id, SHORT_RECORDING).expect(200));

    await uploadAudio(member, id, SPOKEN_ENTRY).expect(200);

    expect((await downloadAudio(member, id)).body).toEqual(SHORT_RECORDING);
    expect(await listAudioKeys(server)).toHaveLength(1);
  });

  it.each([
    ["an empty body", 400, "audio_invalid", () => Buffer.alloc(0)],
    ["text", 400, "audio_invalid", () => Buffer.from("not audio")],
    ["a truncated file", 400, "audio_invalid", () => SPOKEN_ENTRY.subarray(0, 20_000)],
    ["Opus", 400, "audio_invalid", () => BROWSER_RECORDING],
    ["2 seconds of audio", 400, "audio_too_short", () => generateAudio({ durationSec: 2 })],
    ["64 seconds of audio", 400, "audio_too_long", () => generateAudio({ durationSec: 64 })],
    ["more than 2 MB", 413, "audio_too_large", () => Buffer.alloc(2 * 1024 * 1024 + 1)],
  ])("refuses %s with %i %s and stores nothing", async (_description, status, code, createAudio) => {
    const member = await createMember(server);
    const { id } = await createRecordedEntry(server, member);
    const initialRows = await dumpDatabase(server.database);

    const response = await uploadAudio(member, id, createAudio());

    expect(response).toMatchObject({ status, body: { code } });
    expect(await dumpDatabase(server.database)).toEqual(initialRows);
    expect(await listAudioKeys(server)).toEqual([]);
  });
});

describe("download", () => {
  const byteCount = SHORT_RECORDING.length;

  it("returns the uploaded bytes with their media type", async () => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);

    const response = await downloadAudio(member, id);

    expect(response.headers).toMatchObject({ "content-type": "audio/mp4", "accept-ranges": "bytes" });
    expect(response.body).toEqual(SHORT_RECORDING);
  });

  it.each([
    ["bytes=0-1", 0, 1],
    ["bytes=100-", 100, byteCount - 1],
    ["bytes=-10", byteCount - 10, byteCount - 1],
  ])("returns the range %s", async (range, start, end) => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);

    const response = await downloadAudio(member, id).set("Range", range);

    expect(response.status).toBe(206);
    expect(response.headers["content-range"]).toBe(`bytes ${start}-${end}/${byteCount}`);
    expect(response.body).toEqual(SHORT_RECORDING.subarray(start, end + 1));
  });

  it("returns 416 for a range after the end", async () => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);

    const response = await downloadAudio(member, id).set("Range", `bytes=${byteCount}-`);

    expect(response.status).toBe(416);
  });

  it("returns 404 before the audio has arrived", async () => {
    const member = await createMember(server);
    const { id } = await createRecordedEntry(server, member);

    const response = await downloadAudio(member, id);

    expect(response.status).toBe(404);
  });
});
