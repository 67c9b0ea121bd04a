import { describe, expect, it, vi } from "vitest";
import { SAMPLE_TRANSCRIPT } from "../../dev/fakeTranscriber.ts";
import { MINUTE_MS } from "../../src/clock.ts";
import { claimJob } from "../../src/worker/jobQueue.ts";
import {
  createAnalysedEntry,
  createMember,
  createRecordedEntry,
  createUploadedEntry,
  fetchEntry,
} from "../support/factories.ts";
import { runAllAttempts, runDueJobs, startTestServer } from "../support/server.ts";

const MAX_ATTEMPT_COUNT = 4;

const server = await startTestServer();

/** Claims the due job like a worker that dies at once. */
function abandonJob() {
  return claimJob(server.database, server.clock.getNow(), MINUTE_MS);
}

describe("a successful job", () => {
  it("stores the transcript, waveform, summary and insight", async () => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);

    await runDueJobs(server);

    const entry = await fetchEntry(member, id);
    expect(entry).toMatchObject({ status: "analysed", transcript: SAMPLE_TRANSCRIPT, summary: expect.any(String) });
    expect(entry.waveform).toHaveLength(40);
    expect(entry.insight.suggestions).toHaveLength(2);
  });

  it("analyses an entry in which no words were heard", async () => {
    const member = await createMember(server);
    vi.spyOn(server.transcriber, "transcribeAudio").mockResolvedValue("");

    const entry = await createAnalysedEntry(server, member);

    expect(entry).toMatchObject({ status: "analysed", transcript: "" });
  });

  it("stores the supportive message for a transcript that mentions self-harm", async () => {
    const member = await createMember(server);
    vi.spyOn(server.transcriber, "transcribeAudio").mockResolvedValue("I want to kill myself.");

    const entry = await createAnalysedEntry(server, member);

    expect(entry.insight).toMatchObject({ kind: "support", suggestions: [] });
  });

  it("gives the analyser the user's earlier entries with audio, newest first", async () => {
    const member = await createMember(server);
    const { insight } = await createAnalysedEntry(server, member, { recordedAt: "2027-02-27T12:00:00Z" });
    await createAnalysedEntry(server, member, { recordedAt: "2027-02-26T12:00:00Z" });
    await createRecordedEntry(server, member, { recordedAt: "2027-02-25T12:00:00Z" });
    await createAnalysedEntry(server, member, { recordedAt: "2027-03-02T12:00:00Z" });
    await createAnalysedEntry(server, await createMember(server), { recordedAt: "2027-02-28T12:00:00Z" });
    const analyseEntry = vi.spyOn(server.analyser, "analyseEntry");

    await createAnalysedEntry(server, member, { recordedAt: "2027-03-01T12:00:00Z" });

    expect(analyseEntry.mock.lastCall[0].history).toMatchObject([
      { localDate: "2027-02-27", suggestions: insight.suggestions },
      { localDate: "2027-02-26" },
    ]);
  });
});

describe("a failing job", () => {
  it("resumes at the stage that failed, after 5 seconds", async () => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);
    const transcribeAudio = vi.spyOn(server.transcriber, "transcribeAudio");
    vi.spyOn(server.analyser, "analyseEntry").mockRejectedValueOnce(new Error("analyser failed"));
    await runDueJobs(server);

    server.clock.advanceTime(5_000);
    await runDueJobs(server);

    expect((await fetchEntry(member, id)).status).toBe("analysed");
    expect(transcribeAudio).toHaveBeenCalledOnce();
  });

  it.each([
    ["transcription_failed", server.transcriber, "transcribeAudio"],
    ["analysis_failed", server.analyser, "analyseEntry"],
  ])("ends as %s after four attempts", async (failReason, adapter, methodName) => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);
    const failingStage = vi.spyOn(adapter, methodName).mockRejectedValue(new Error("stage failed"));

    await runAllAttempts(server);

    expect(await fetchEntry(member, id)).toMatchObject({ status: "failed", failReason });
    expect(failingStage).toHaveBeenCalledTimes(MAX_ATTEMPT_COUNT);
  });

  it("runs again when the athlete retries the failed entry", async () => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);
    const transcribeAudio = vi.spyOn(server.transcriber, "transcribeAudio").mockRejectedValue(new Error("offline"));
    await runAllAttempts(server);
    transcribeAudio.mockRestore();

    await member.client.post(`/entries/${id}/analyse`).expect(202);
    await runDueJobs(server);

    expect(await fetchEntry(member, id)).toMatchObject({ status: "analysed", failReason: null });
  });
});

describe("a dead worker's job", () => {
  it.each([
    ["is left alone during its lease", MINUTE_MS - 1, "uploaded"],
    ["is taken over when its lease ends", MINUTE_MS, "analysed"],
  ])("%s", async (_title, elapsedMs, expectedStatus) => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);
    await abandonJob();

    server.clock.advanceTime(elapsedMs);
    await runDueJobs(server);

    expect((await fetchEntry(member, id)).status).toBe(expectedStatus);
  });

  it("fails without another attempt after four workers have died on it", async () => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);
    for (let index = 0; index < MAX_ATTEMPT_COUNT; index += 1) {
      await abandonJob();
      server.clock.advanceTime(MINUTE_MS);
    }

    await runDueJobs(server);

    expect(await fetchEntry(member, id)).toMatchObject({ status: "failed", transcript: null });
  });
});
