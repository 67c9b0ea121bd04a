import { describe, expect, it } from "@jest/globals";
import { AUDIO } from "../support/entries";
import {
  countRequests,
  getEntries,
  getEntry,
  restartJournal,
  runTimers,
  saveEntry,
  startMemberJournal,
} from "../support/journal";
import { setAirplaneMode } from "../support/phone";

const SERVER_ERROR = { type: "refusal", status: 500, code: "internal_error" };
const AUDIO_REFUSAL = { type: "refusal", status: 400, code: "audio_invalid" };
const ALL_RETRIES_MS = 155_000;

async function startWithFailedEntry(fault = SERVER_ERROR) {
  const journal = await startMemberJournal();
  journal.fakeApi.setFault(fault, "uploadAudio");
  const id = await saveEntry(journal);
  await runTimers(ALL_RETRIES_MS);
  journal.fakeApi.setFault(null);
  return { journal, id };
}

describe("uploading", () => {
  it("sends the entry's audio and follows it to analysed", async () => {
    const journal = await startMemberJournal();

    const id = await saveEntry(journal);
    await runTimers(1_000);

    expect(journal.fakeApi.member.audio.get(id)).toEqual(AUDIO);
    expect(getEntry(journal, id).status).toBe("analysed");
  });

  it("sends the oldest entry first", async () => {
    const journal = await startMemberJournal();
    setAirplaneMode(journal.phone, true);
    const newerId = await saveEntry(journal, "2027-01-09T09:00:00+00:00");
    const olderId = await saveEntry(journal, "2027-01-08T09:00:00+00:00");

    setAirplaneMode(journal.phone, false);
    await runTimers();

    expect([...journal.fakeApi.member.audio.keys()]).toEqual([olderId, newerId]);
  });

  it.each(["createEntry", "uploadAudio"])(
    "ends with exactly one entry when the response to %s is lost",
    async (operationId) => {
      const journal = await startMemberJournal();
      journal.fakeApi.setFault({ type: "lostResponse" }, operationId);
      const id = await saveEntry(journal);

      journal.fakeApi.setFault(null);
      await runTimers(6_000);

      expect([...journal.fakeApi.member.entries.keys()]).toEqual([id]);
      expect(getEntries(journal)).toMatchObject([{ id, status: "analysed" }]);
    },
  );

  it("resumes when the network is back and the monitor has not reported it", async () => {
    const journal = await startMemberJournal();
    setAirplaneMode(journal.phone, true);
    const id = await saveEntry(journal);
    journal.fakeApi.setFault(null);

    await journal.syncEngine.resume();

    expect(journal.fakeApi.member.audio.has(id)).toBe(true);
  });

  it("fails with audio_missing when the local file is gone", async () => {
    const journal = await startMemberJournal();
    setAirplaneMode(journal.phone, true);
    const id = await saveEntry(journal);
    journal.phone.audioFileStore.files.clear();

    setAirplaneMode(journal.phone, false);
    await runTimers();

    expect(getEntry(journal, id)).toMatchObject({ status: "failed", failReason: "audio_missing" });
  });

  it("finishes an upload whose result could not be stored once the disk has space", async () => {
    const journal = await startMemberJournal();
    journal.fakeApi.setFault({ type: "delay", delayMs: 100 });
    const id = await saveEntry(journal);
    journal.phone.keyValueStorage.isFull = true;
    await runTimers(1_000);

    journal.phone.keyValueStorage.isFull = false;
    await runTimers(20_000);

    expect(getEntry(journal, id).status).toBe("analysed");
  });
});

describe("retries", () => {
  it.each([
    [4_999, 1],
    [5_000, 2],
    [34_999, 2],
    [35_000, 3],
    [154_999, 3],
    [155_000, 4],
    [900_000, 4],
  ])("after %i ms of server errors the attempt count is %i", async (elapsedMs, expectedAttemptCount) => {
    const journal = await startMemberJournal();
    journal.fakeApi.setFault(SERVER_ERROR);
    await saveEntry(journal);

    await runTimers(elapsedMs);

    expect(countRequests(journal.fakeApi, "createEntry")).toBe(expectedAttemptCount);
  });

  it("marks the entry failed after the third retry", async () => {
    const { journal, id } = await startWithFailedEntry();

    expect(getEntry(journal, id)).toMatchObject({ status: "failed", failReason: "internal_error" });
  });

  it("marks the entry failed at once on a refusal", async () => {
    const journal = await startMemberJournal();
    journal.fakeApi.setFault(AUDIO_REFUSAL, "uploadAudio");

    const id = await saveEntry(journal);

    expect(getEntry(journal, id)).toMatchObject({ status: "failed", failReason: "audio_invalid" });
  });

  it("retries after 429", async () => {
    const journal = await startMemberJournal();
    journal.fakeApi.setFault({ type: "refusal", status: 429, code: "rate_limited" });
    await saveEntry(journal);

    await runTimers(5_000);

    expect(countRequests(journal.fakeApi, "createEntry")).toBe(2);
  });

  it("uses no attempt while offline", async () => {
    const journal = await startMemberJournal();
    setAirplaneMode(journal.phone, true);
    const id = await saveEntry(journal);

    await runTimers(24 * 3_600_000);

    expect(getEntry(journal, id).status).toBe("recorded");
    expect(countRequests(journal.fakeApi, "createEntry")).toBe(0);
  });
});

describe("a failed entry", () => {
  it("does not block a later entry", async () => {
    const { journal } = await startWithFailedEntry();

    const laterId = await saveEntry(journal, "2027-01-09T19:00:00+00:00");

    expect([...journal.fakeApi.member.audio.keys()]).toEqual([laterId]);
  });

  it("uploads on a manual retry", async () => {
    const { journal, id } = await startWithFailedEntry();

    await journal.retryEntry(id);
    await runTimers(1_000);

    expect(getEntry(journal, id).status).toBe("analysed");
  });

  it("uploads on the next reconnect", async () => {
    const { journal, id } = await startWithFailedEntry();

    setAirplaneMode(journal.phone, true);
    setAirplaneMode(journal.phone, false);
    await runTimers(1_000);

    expect(getEntry(journal, id).status).toBe("analysed");
  });

  it("uploads on the next launch", async () => {
    const { journal, id } = await startWithFailedEntry();

    const restartedJournal = await restartJournal(journal);
    await runTimers(1_000);

    expect(getEntry(restartedJournal, id).status).toBe("analysed");
  });

  it("stays failed on the next launch when it was refused", async () => {
    const { journal, id } = await startWithFailedEntry(AUDIO_REFUSAL);

    const restartedJournal = await restartJournal(journal);

    expect(getEntry(restartedJournal, id).status).toBe("failed");
  });
});
