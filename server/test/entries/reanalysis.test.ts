import { describe, expect, it, vi } from "vitest";
import {
  createAnalysedEntry,
  createMember,
  createRecordedEntry,
  createUploadedEntry,
  editTranscript,
  fetchEntry,
} from "../support/factories.ts";
import { runBeforeNextCall } from "../support/interleaving.ts";
import { runDueJobs, startTestServer } from "../support/server.ts";

const CORRECTION = "My second serve felt great 🎾";

const server = await startTestServer();

describe("transcript edit", () => {
  it("replaces the transcript and removes the feedback on the old one", async () => {
    const member = await createMember(server);
    const { id } = await createAnalysedEntry(server, member);

    const response = await editTranscript(member, id, CORRECTION);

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

    await editTranscript(member, id, CORRECTION).expect(200);
    await runDueJobs(server);
    await editTranscript(member, id, CORRECTION).expect(200);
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
    runBeforeNextCall(server.transcriber, "transcribeAudio", () => editTranscript(member, id, CORRECTION).expect(200));

    await runDueJobs(server);

    expect(await fetchEntry(member, id)).toMatchObject({ transcript: CORRECTION, status: "analysed" });
  });

  it("is analysed after an analysis of the old transcript that is already running", async () => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);
    runBeforeNextCall(server.analyser, "analyseEntry", () => editTranscript(member, id, CORRECTION).expect(200));

    await runDueJobs(server);

    expect(server.analyser.analyseEntry.mock.lastCall[0].transcript).toBe(CORRECTION);
  });

  it("changes nothing when it is repeated with a transcript that ends in half an emoji", async () => {
    const transcript = CORRECTION.slice(0, -1);
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);
    const firstResponse = await editTranscript(member, id, transcript).expect(200);

    const secondResponse = await editTranscript(member, id, transcript);

    expect(secondResponse.body).toEqual(firstResponse.body);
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
