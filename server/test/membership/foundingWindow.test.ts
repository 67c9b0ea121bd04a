import { expect, it } from "vitest";
import {
  createAnalysedEntry,
  createMember,
  createUploadedEntry,
  fetchAccount,
  logActiveDays,
} from "../support/factories.ts";
import { startTestServer } from "../support/server.ts";

const LAST_MINUTE_OF_DAY_45 = "2027-04-14T23:59:00-07:00";
const FIRST_MINUTE_OF_DAY_46 = "2027-04-15T00:00:00-07:00";

const server = await startTestServer();

async function createFoundingMember(activeDayCount: number) {
  const member = await createMember(server, { timezone: "America/Los_Angeles" });
  await logActiveDays(server, member, activeDayCount);

  return member;
}

async function fetchMembership(member) {
  return (await fetchAccount(member)).membership;
}

it("earns lifetime access with a 30th active day on day 45", async () => {
  const member = await createFoundingMember(29);
  server.clock.setNow(LAST_MINUTE_OF_DAY_45);

  await createUploadedEntry(server, member, { recordedAt: LAST_MINUTE_OF_DAY_45 });

  expect(await fetchMembership(member)).toMatchObject({ foundingStatus: "earned", lifetimeAccess: true });
});

it("is in progress until day 45 ends in the member's time zone", async () => {
  const member = await createFoundingMember(0);

  server.clock.setNow(LAST_MINUTE_OF_DAY_45);

  expect((await fetchMembership(member)).foundingStatus).toBe("in_progress");
});

it("lapses when day 45 passes with 29 active days", async () => {
  const member = await createFoundingMember(29);

  server.clock.setNow(FIRST_MINUTE_OF_DAY_46);

  expect(await fetchMembership(member)).toMatchObject({ foundingStatus: "lapsed", lifetimeAccess: false });
});

it("keeps the journal working after the window has lapsed", async () => {
  const member = await createFoundingMember(0);
  server.clock.setNow(FIRST_MINUTE_OF_DAY_46);

  const entry = await createAnalysedEntry(server, member);

  expect(entry.status).toBe("analysed");
});

it("turns lapsed into earned when the entry of day 45 syncs late", async () => {
  const member = await createFoundingMember(29);
  server.clock.setNow("2027-04-18T12:00:00Z");

  await createUploadedEntry(server, member, { recordedAt: LAST_MINUTE_OF_DAY_45 });

  expect((await fetchMembership(member)).foundingStatus).toBe("earned");
});

it("keeps earned access after a deletion", async () => {
  const member = await createFoundingMember(29);
  const entry = await createUploadedEntry(server, member);
  server.clock.setNow(FIRST_MINUTE_OF_DAY_46);

  await member.client.delete(`/entries/${entry.id}`).expect(204);

  expect((await fetchMembership(member)).foundingStatus).toBe("earned");
});

it.each([
  ["uploaded 7 days late", 1, "2027-03-02T12:00:00Z", "2027-03-09T12:00:00Z"],
  ["uploaded over 7 days late", 0, "2027-03-02T12:00:00Z", "2027-03-09T12:00:01Z"],
  ["dated 24 hours ahead", 1, "2027-03-03T12:00:00Z", "2027-03-02T12:00:00Z"],
  ["dated over 24 hours ahead", 0, "2027-03-03T12:00:01Z", "2027-03-02T12:00:00Z"],
  ["dated before the window", 0, "2027-02-28T12:00:00Z", "2027-03-01T12:00:00Z"],
  ["dated after the window", 0, FIRST_MINUTE_OF_DAY_46, FIRST_MINUTE_OF_DAY_46],
])(
  "counts an entry %s as one active day and %i founding days",
  async (_description, foundingDayCount, recordedAt, now) => {
    const member = await createFoundingMember(0);
    server.clock.setNow(now);

    await createUploadedEntry(server, member, { recordedAt });

    expect((await fetchAccount(member)).progress).toMatchObject({ activeDayCount: 1, foundingDayCount });
  },
);
