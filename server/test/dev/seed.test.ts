import { DateTime } from "luxon";
import { expect, it, vi } from "vitest";
import { FakeIdentityVerifier } from "../../dev/fakeIdentityVerifier.ts";
import { getUnusedInviteCode } from "../../dev/seed/inviteCode.ts";
import { seedDatabase } from "../../dev/seed/seedDatabase.ts";
import { DAY_MS } from "../../src/clock.ts";
import { dumpDatabase } from "../support/database.ts";
import { createUploadedEntry, createUser, fetchAccount, fetchEntry, redeemCode } from "../support/factories.ts";
import { createClient, startTestServer } from "../support/server.ts";

// Most tests seed 100 analysed entries, some of them twice.
vi.setConfig({ testTimeout: 300_000 });

const server = await startTestServer({ identityVerifiers: { google: new FakeIdentityVerifier() } });

async function signInTestAccount(accountId: string) {
  const response = await createClient(server)
    .post("/auth/token")
    .send({ provider: "google", identityToken: accountId });
  const client = createClient(server, response.body.sessionToken);
  const account = await fetchAccount({ client });

  return { id: account.user.id, client, ...account };
}

it("creates each test account in the state that its id names", async () => {
  await seedDatabase(server);

  const accountIds = ["applicant", "new-member", "18-days", "29-days", "space-unlocked", "lapsed"];
  expect(await Promise.all(accountIds.map(signInTestAccount))).toMatchObject([
    { application: { status: "pending" }, membership: null },
    { user: { onboardingCompleted: true }, progress: { activeDayCount: 0 } },
    { membership: { foundingStatus: "in_progress" }, progress: { foundingDayCount: 18 } },
    { membership: { foundingStatus: "in_progress" }, progress: { foundingDayCount: 29, spaceUnlocked: false } },
    { membership: { foundingStatus: "earned" }, progress: { activeDayCount: 44, spaceUnlocked: true } },
    { membership: { foundingStatus: "lapsed" } },
  ]);
});

it("unlocks the Space with today's entry in the 29-days account", async () => {
  await seedDatabase(server);
  const member = await signInTestAccount("29-days");

  await createUploadedEntry(server, member, { recordedAt: DateTime.fromJSDate(server.clock.getNow()).toISO() });

  expect((await fetchAccount(member)).progress.spaceUnlocked).toBe(true);
});

it("gives the longest journal a drop and a sleep pattern to show on Insights", async () => {
  await seedDatabase(server);
  const { client } = await signInTestAccount("space-unlocked");

  const response = await client.post("/syntheses?period=month");

  const { drops, patterns } = response.body.synthesis;
  expect(drops).toContainEqual(expect.objectContaining({ metric: "performance", value: 3 }));
  expect(patterns).toContainEqual(expect.objectContaining({ factor: expect.stringMatching(/sleep/) }));
});

it("changes nothing when it runs twice on one day", async () => {
  await seedDatabase(server);
  const initialRows = await dumpDatabase(server.database);

  await seedDatabase(server);

  expect(await dumpDatabase(server.database)).toEqual(initialRows);
});

it("moves an untouched journal and its window to the current date", async () => {
  await seedDatabase(server);
  server.clock.advanceTime(60 * DAY_MS);

  await seedDatabase(server);

  expect(await signInTestAccount("18-days")).toMatchObject({
    membership: { foundingStatus: "in_progress" },
    progress: { activeDayCount: 18, foundingDayCount: 18 },
  });
});

it("keeps an entry that a developer recorded", async () => {
  await seedDatabase(server);
  const member = await signInTestAccount("18-days");
  const entry = await createUploadedEntry(server, member);
  server.clock.advanceTime(DAY_MS);

  await seedDatabase(server);

  expect(await fetchEntry(member, entry.id)).toEqual(entry);
});

it("completes an interrupted run", async () => {
  vi.spyOn(server.audioStore, "putAudio").mockRejectedValueOnce(new Error("disk is full"));
  await expect(seedDatabase(server)).rejects.toThrow("disk is full");

  await seedDatabase(server);

  expect((await signInTestAccount("18-days")).progress.activeDayCount).toBe(18);
});

it("offers a new invite code once the previous one is redeemed", async () => {
  const firstCode = await getUnusedInviteCode(server.database, server.clock.getNow());
  await redeemCode(await createUser(server), firstCode).expect(200);

  const secondCode = await getUnusedInviteCode(server.database, server.clock.getNow());

  expect((await redeemCode(await createUser(server), secondCode)).status).toBe(200);
});
