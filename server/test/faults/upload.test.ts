import { describe, expect, it, vi } from "vitest";
import {
  createMember,
  createRecordedEntry,
  downloadAudio,
  fetchEntry,
  SHORT_RECORDING,
  uploadAudio,
} from "../support/factories.ts";
import { stubHungFfmpeg } from "../support/hungFfmpeg.ts";
import { startPartialUpload } from "../support/partialUpload.ts";
import { listAudioKeys, startTestServer } from "../support/server.ts";
import { waitUntil } from "../support/waiting.ts";

const server = await startTestServer();

async function abortUploadHalfway(member, entryId: string) {
  const upload = await startPartialUpload(server.url, member.sessionToken, entryId);
  upload.abortUpload();
  await waitUntil(() => server.logLines.join().includes("/entries/{id}/audio"));
}

/** The inspection's timeout expires as soon as the decoder has started. */
async function uploadWithHungDecoder(member, entryId: string) {
  const ffmpeg = await stubHungFfmpeg();
  const timeout = new AbortController();
  vi.spyOn(AbortSignal, "timeout").mockReturnValueOnce(timeout.signal);

  const [response] = await Promise.all([uploadAudio(member, entryId), ffmpeg.waitForPid().then(() => timeout.abort())]);
  vi.unstubAllEnvs();

  return response;
}

it("answers an upload whose decoder hangs with 503, which the app retries", async () => {
  const member = await createMember(server);
  const { id } = await createRecordedEntry(server, member);

  const response = await uploadWithHungDecoder(member, id);

  expect(response).toMatchObject({ status: 503, body: { message: "audio decoder is unavailable" } });
});

describe.each([
  ["that is cut halfway", abortUploadHalfway],
  ["whose decoder hangs", uploadWithHungDecoder],
])("an upload %s", (_fault, failUpload) => {
  it("stores nothing", async () => {
    const member = await createMember(server);
    const entry = await createRecordedEntry(server, member);

    await failUpload(member, entry.id);

    expect(await fetchEntry(member, entry.id)).toEqual(entry);
    expect(await listAudioKeys(server)).toEqual([]);
  });

  it("stores the whole recording when it is repeated", async () => {
    const member = await createMember(server);
    const { id } = await createRecordedEntry(server, member);
    await failUpload(member, id);

    await uploadAudio(member, id).expect(200);

    expect((await downloadAudio(member, id)).body).toEqual(SHORT_RECORDING);
  });
});
