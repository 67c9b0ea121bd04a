import { describe, expect, it } from "vitest";
import {
  createMember,
  createRecordedEntry,
  createUploadedEntry,
  fetchAccount,
  logActiveDays,
} from "../support/factories.ts";
import { startTestServer } from "../support/server.ts";

const server = await startTestServer();

async function fetchProgress(member) {
  return (await fetchAccount(member)).progress;
}

describe("active days", () => {
  it("does not count an entry without audio", async () => {
    const member = await createMember(server);

    await createRecordedEntry(server, member);

    expect((await fetchProgress(member)).activeDayCount).toBe(0);
  });

  it("adds exactly one to 29 active days for two entries on the same day", async () => {
    const member = await createMember(server);
    await logActiveDays(server, member, 29);

    await createUploadedEntry(server, member);
    await createUploadedEntry(server, member);

    expect((await fetchProgress(member)).activeDayCount).toBe(30);
  });

  it("counts entries on either side of local midnight as two days", async () => {
    const member = await createMember(server);

    await createUploadedEntry(server, member, { recordedAt: "2027-03-01T23:30:00+11:00" });
    await createUploadedEntry(server, member, { recordedAt: "2027-03-02T00:30:00+11:00" });

    expect((await fetchProgress(member)).activeDayCount).toBe(2);
  });

  it("removes the day when its last entry is deleted", async () => {
    const member = await createMember(server);
    const entry = await createUploadedEntry(server, member);

    await member.client.delete(`/entries/${entry.id}`).expect(204);

    expect(await fetchProgress(member)).toMatchObject({ activeDayCount: 0, foundingDayCount: 0 });
  });

  it("keeps the day while another of its entries remains", async () => {
    const member = await createMember(server);
    const entry = await createUploadedEntry(server, member);
    await createUploadedEntry(server, member);

    await member.client.delete(`/entries/${entry.id}`).expect(204);

    expect(await fetchProgress(member)).toMatchObject({ activeDayCount: 1, foundingDayCount: 1 });
  });
});

describe("the Space", () => {
  it("unlocks with the first entry of the 30th active day", async () => {
    const member = await createMember(server);
    await logActiveDays(server, member, 29);
    const initialProgress = await fetchProgress(member);

    await createUploadedEntry(server, member);

    expect(initialProgress.spaceUnlocked).toBe(false);
    expect((await fetchProgress(member)).spaceUnlocked).toBe(true);
  });

  it("unlocks when days 29 and 30 arrive concurrently", async () => {
    const member = await createMember(server);
    await logActiveDays(server, member, 28);

    await Promise.all([
      createUploadedEntry(server, member, { recordedAt: "2027-03-29T12:00:00Z" }),
      createUploadedEntry(server, member, { recordedAt: "2027-03-30T01:00:00Z" }),
    ]);

    expect(await fetchProgress(member)).toMatchObject({ activeDayCount: 30, spaceUnlocked: true });
  });

  it("stays unlocked after a deletion", async () => {
    const member = await createMember(server);
    const [firstEntry] = await logActiveDays(server, member, 30);

    await member.client.delete(`/entries/${firstEntry.id}`).expect(204);

    expect(await fetchProgress(member)).toMatchObject({ activeDayCount: 29, spaceUnlocked: true });
  });
});
