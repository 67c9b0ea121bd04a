import { noop } from "lodash-es";
import { describe, expect, it, vi } from "vitest";
import { HOUR_MS } from "../../src/clock.ts";
import {
  createMember,
  createUploadedEntry,
  downloadAudio,
  fetchAccount,
  fetchEntry,
  SHORT_RECORDING,
} from "../support/factories.ts";
import { isProcessRunning, stubHungFfmpeg } from "../support/hungFfmpeg.ts";
import { runAllAttempts, runDueJobs, startTestServer } from "../support/server.ts";
import { waitUntil } from "../support/waiting.ts";

const server = await startTestServer({ jobTimeoutMs: HOUR_MS });

/** Runs the due job, lets its timeout expire once `waitForHang` has resolved, and returns that function's result. */
async function runJobUntilTimeout(waitForHang) {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  const run = runDueJobs(server);
  const result = await waitForHang();

  vi.advanceTimersByTime(server.jobTimeoutMs);
  vi.useRealTimers();
  await run;

  return result;
}

/** Returns the arguments of the call that hung. */
function runJobWithHungCall(adapter: object, methodName: string) {
  const hungMethod = vi.spyOn(adapter, methodName).mockReturnValueOnce(new Promise(noop));

  return runJobUntilTimeout(() => waitUntil(() => hungMethod.mock.lastCall));
}

/** Returns the decoder's process id. */
async function runJobWithHungDecoder() {
  const ffmpeg = await stubHungFfmpeg();
  const pid = await runJobUntilTimeout(ffmpeg.waitForPid);
  vi.unstubAllEnvs();

  return pid;
}

describe("a job that reaches its timeout", () => {
  it.each([
    ["audio store", () => runJobWithHungCall(server.audioStore, "getAudio")],
    ["decoder", runJobWithHungDecoder],
    ["transcriber", () => runJobWithHungCall(server.transcriber, "transcribeAudio")],
    ["analyser", () => runJobWithHungCall(server.analyser, "analyseEntry")],
  ])("succeeds at the retry after a hung %s", async (_stage, runHungJob) => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);
    await runHungJob();

    server.clock.advanceTime(5_000);
    await runDueJobs(server);

    expect((await fetchEntry(member, id)).status).toBe("analysed");
  });

  it("aborts the hung transcriber", async () => {
    await createUploadedEntry(server, await createMember(server));

    const [, signal] = await runJobWithHungCall(server.transcriber, "transcribeAudio");

    expect(signal.aborted).toBe(true);
  });

  it("kills the hung decoder", async () => {
    await createUploadedEntry(server, await createMember(server));

    const pid = await runJobWithHungDecoder();

    await expect(waitUntil(() => !isProcessRunning(pid))).resolves.toBe(true);
  });
});

describe("a job that always fails", () => {
  /** Creates an entry that the analyser rejects at every attempt, while it still analyses training entries. */
  function createUnanalysableEntry(member) {
    const analyseEntry = server.analyser.analyseEntry.bind(server.analyser);
    vi.spyOn(server.analyser, "analyseEntry").mockImplementation((input) =>
      input.type === "training" ? analyseEntry(input) : Promise.reject(new Error("analyser failed")),
    );

    return createUploadedEntry(server, member, { type: "competition" });
  }

  it("does not delay the same athlete's next entry", async () => {
    const member = await createMember(server);
    await createUnanalysableEntry(member);
    server.clock.advanceTime(1);
    const nextEntry = await createUploadedEntry(server, member);

    await runDueJobs(server);

    expect((await fetchEntry(member, nextEntry.id)).status).toBe("analysed");
  });

  it("ends as failed without losing the transcript, recording or active day", async () => {
    const member = await createMember(server);
    const { id } = await createUnanalysableEntry(member);

    await runAllAttempts(server);

    expect(await fetchEntry(member, id)).toMatchObject({ status: "failed", transcript: expect.any(String) });
    expect((await downloadAudio(member, id)).body).toEqual(SHORT_RECORDING);
    expect((await fetchAccount(member)).progress.activeDayCount).toBe(1);
  });
});
