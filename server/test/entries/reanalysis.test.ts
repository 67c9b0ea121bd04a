import { describe, expect, it, vi } from "vitest";
import {
  createAnalysedEntry,
  createMember,
  createRecordedEntry,
  createUploadedEntry,
  fetchEntry,
} from "../support/factories.ts";
import { runBeforeNextCall } from "../support/interleaving.ts";
import { runDueJobs, startTestServer } from "../support/server.ts";

const CORRECTION = "My second serve felt great 🎾";

const server = await startTestServer();

function editTranscript(member, entryId: string, transcript = CORRECTION) {
  return member.client.patch(`/entries/${entryId}/transcript`).send({ transcript });
}

describe("transcript edit", () => {
  it("replaces the transcript and removes the feedback on the old one", async () => {
    const member = await createMember(server);
    const { id } = await createAnalysedEntry(server, member);

    const response = await editTranscript(member, id);

    expect(response.body).toMatchObject({
      transcript: CORRECTION,
      transcriptEdited: true,
      status: "transcribed",
      summary: null,
      insight: null,
    });
  });

  it("is analysed once, even when the request is repeated", async () => {
    const member = await createMember(server);
    const { id } = await createAnalysedEntry(server, member);
    const analyseEntry = vi.spyOn(server.analyser, "analyseEntry");

    await editTranscript(member, id).expect(200);
    await runDueJobs(server);
    await editTranscript(member, id).expect(200);
    await runDueJobs(server);

    expect(analyseEntry.mock.calls.map(([input]) => input.transcript)).toEqual([CORRECTION]);
  });

  it("skips transcription, but not the waveform, when it arrives before the first job", async () => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);
    const transcribeAudio = vi.spyOn(server.transcriber, "transcribeAudio");

    await editTranscript(member, id, "").expect(200);
    await runDueJobs(server);

    expect(transcribeAudio).not.toHaveBeenCalled();
    expect(await fetchEntry(member, id)).toMatchObject({ transcript: "", waveform: expect.any(Array) });
  });

  it("is not overwritten by a transcription that is already running", async () => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);
    runBeforeNextCall(server.transcriber, "transcribeAudio", () => editTranscript(member, id).expect(200));

    await runDueJobs(server);

    expect(await fetchEntry(member, id)).toMatchObject({ transcript: CORRECTION, status: "analysed" });
  });

  it("is analysed after an analysis of the old transcript that is already running", async () => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);
    runBeforeNextCall(server.analyser, "analyseEntry", () => editTranscript(member, id).expect(200));

    await runDueJobs(server);

    expect(server.analyser.analyseEntry.mock.lastCall[0].transcript).toBe(CORRECTION);
  });

  it.each([
    [4000, 200],
    [4001, 400],
  ])("answers %i characters with %i", async (length, expectedStatus) => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);

    const response = await editTranscript(member, id, "語".repeat(length));

    expect(response.status).toBe(expectedStatus);
  });
});

describe("analysis request", () => {
  it("keeps the transcript and the insight while the new analysis is pending", async () => {
    const member = await createMember(server);
    const { id, transcript, insight } = await createAnalysedEntry(server, member);

    const response = await member.client.post(`/entries/${id}/analyse`);

    expect(response).toMatchObject({ status: 202, body: { status: "transcribed", transcript, insight } });
  });

  it("replaces the insight", async () => {
    const member = await createMember(server);
    const { id, insight } = await createAnalysedEntry(server, member);

    await member.client.post(`/entries/${id}/analyse`).expect(202);
    await runDueJobs(server);

    expect((await fetchEntry(member, id)).insight.id).not.toBe(insight.id);
  });

  it("changes nothing while a job is pending", async () => {
    const member = await createMember(server);
    const entry = await createUploadedEntry(server, member);

    const response = await member.client.post(`/entries/${entry.id}/analyse`);

    expect(response.body).toEqual(entry);
  });

  it("returns 409 for an entry without audio", async () => {
    const member = await createMember(server);
    const { id } = await createRecordedEntry(server, member);

    const response = await member.client.post(`/entries/${id}/analyse`);

    expect(response).toMatchObject({ status: 409, body: { code: "audio_missing" } });
  });
});
