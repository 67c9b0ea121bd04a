import { rename } from "node:fs/promises";
import path from "node:path";
import { describe, expect, it } from "vitest";
import { runCleanup } from "../../src/worker/cleanup.ts";
import {
  createMember,
  createRecordedEntry,
  createUploadedEntry,
  downloadAudio,
  fetchEntry,
  SHORT_RECORDING,
  uploadAudio,
} from "../support/factories.ts";
import { createTemporaryDirectory } from "../support/files.ts";
import { listAudioKeys, runAllAttempts, runDueJobs, startTestServer } from "../support/server.ts";

const server = await startTestServer();

/** Runs `action` while the audio directory is missing, as it is when its volume is not mounted. */
async function runDuringOutage(action) {
  const movedDirectory = path.join(await createTemporaryDirectory(), "audio");

  await rename(server.audioDirectory, movedDirectory);
  const result = await action();
  await rename(movedDirectory, server.audioDirectory);

  return result;
}

describe("during an outage of the audio store", () => {
  it("answers an upload with 503 and leaves the entry unchanged", async () => {
    const member = await createMember(server);
    const entry = await createRecordedEntry(server, member);

    const response = await runDuringOutage(() => uploadAudio(member, entry.id));

    expect(response.status).toBe(503);
    expect(await fetchEntry(member, entry.id)).toEqual(entry);
  });

  it("answers a download with 503", async () => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);

    const response = await runDuringOutage(() => downloadAudio(member, id));

    expect(response.status).toBe(503);
  });
});

describe("after an outage of the audio store", () => {
  it("accepts the upload that failed", async () => {
    const member = await createMember(server);
    const { id } = await createRecordedEntry(server, member);
    await runDuringOutage(() => uploadAudio(member, id));

    await uploadAudio(member, id).expect(200);

    expect((await downloadAudio(member, id)).body).toEqual(SHORT_RECORDING);
  });

  it("retries the job that could not read its audio", async () => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);
    await runDuringOutage(() => runDueJobs(server));

    await runAllAttempts(server);

    expect((await fetchEntry(member, id)).status).toBe("analysed");
  });

  it.each([
    ["an entry", (entryId) => `/entries/${entryId}`],
    ["an account", () => "/me"],
  ])("deletes the audio of %s that was deleted meanwhile", async (_resource, getPath) => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);
    await runDuringOutage(async () => {
      await member.client.delete(getPath(id)).expect(204);
      await runCleanup(server);
    });

    await runCleanup(server);

    expect(await listAudioKeys(server)).toEqual([]);
  });
});
