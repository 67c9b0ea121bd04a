import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { AAC_MP4_FORMAT } from "../../src/audio/formats.ts";
import { DAY_MS } from "../../src/clock.ts";
import { findOrCreateUser } from "../../src/features/auth/identities.ts";
import { createSession } from "../../src/features/auth/sessions.ts";
import { storeAudio } from "../../src/features/entries/audio.ts";
import { getEntry } from "../../src/features/entries/queries.ts";
import type { EntryInput } from "../../src/features/entries/schemas.ts";
import { createCohort, createInvites } from "../../src/features/membership/cohorts.ts";
import { createClient, runDueJobs, type TestServer } from "./server.ts";

/** Three seconds of AAC in MP4. */
export const SHORT_RECORDING = readFileSync(new URL("./short-recording.m4a", import.meta.url));

export const APPLICATION_INPUT = {
  displayName: "Test Applicant",
  sport: "tennis",
  level: "amateur",
  motivation: "I want to know why my third sets fall apart.",
};

type TestUser = Awaited<ReturnType<typeof createUser>>;

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Creates a signed-in user without a membership. */
export async function createUser(server: TestServer, { email = generateEmail() } = {}) {
  const now = server.clock.getNow();
  const identity = { provider: "email", subject: email, email, isEmailAuthoritative: true, refreshToken: null };
  const id = await findOrCreateUser(server.database, identity, now);
  const sessionToken = await createSession(server.database, id, now);

  return { id, email, sessionToken, client: createClient(server, sessionToken) };
}

/** Creates a cohort and returns `codeCount` of its invite codes. */
export async function createInviteCodes(server: TestServer, codeCount = 1) {
  const now = server.clock.getNow();

  return createInvites(server.database, await createCohort(server.database, now), codeCount, now);
}

export function redeemCode(user: TestUser, code: string, timezone = "UTC") {
  return user.client.post("/invites/redeem").send({ code, timezone });
}

/** Creates a signed-in member of a new cohort. */
export async function createMember(server: TestServer, { email = generateEmail(), timezone = "UTC" } = {}) {
  const user = await createUser(server, { email });
  const [code] = await createInviteCodes(server);
  await redeemCode(user, code, timezone).expect(200);

  return user;
}

export async function createApplicant(server: TestServer, overrides = {}) {
  const user = await createUser(server);
  await user.client
    .post("/applications")
    .send({ ...APPLICATION_INPUT, ...overrides })
    .expect(200);

  return user;
}

export async function fetchAccount(user: Pick<TestUser, "client">) {
  return (await user.client.get("/me").expect(200)).body;
}

export async function fetchEntry(member: TestUser, entryId: string) {
  return (await member.client.get(`/entries/${entryId}`).expect(200)).body;
}

export function buildEntryInput(server: TestServer, overrides: Partial<EntryInput> = {}) {
  return {
    type: "training",
    sportId: "tennis",
    recordedAt: server.clock.getNow().toISOString(),
    durationSec: 3,
    sleepQuality: 4,
    sleepHours: 7.5,
    soreness: 2,
    nutrition: 4,
    mentalEnergy: 4,
    performance: 7,
    ...overrides,
  };
}

export function uploadAudio(member: TestUser, entryId: string, audio = SHORT_RECORDING) {
  return member.client.put(`/entries/${entryId}/audio`).type("audio/mp4").send(audio);
}

export function downloadAudio(member: TestUser, entryId: string) {
  return member.client.get(`/entries/${entryId}/audio`).responseType("blob");
}

export function editTranscript(member: TestUser, entryId: string, transcript: string) {
  return member.client.patch(`/entries/${entryId}/transcript`).send({ transcript });
}

export async function fetchChanges(member: TestUser, sinceRevision?: number) {
  return (await member.client.get("/entries").query({ sinceRevision }).expect(200)).body;
}

export function putEntry(server: TestServer, member: TestUser, overrides = {}, entryId: string = randomUUID()) {
  return member.client.put(`/entries/${entryId}`).send(buildEntryInput(server, overrides));
}

/** Creates an entry without audio. */
export async function createRecordedEntry(server: TestServer, member: TestUser, overrides: Partial<EntryInput> = {}) {
  return (await putEntry(server, member, overrides).expect(200)).body;
}

/** Creates an entry with audio and a pending job. It skips the upload's validation, which starts ffmpeg. */
export async function createUploadedEntry(server: TestServer, member: TestUser, overrides: Partial<EntryInput> = {}) {
  const { id } = await createRecordedEntry(server, member, overrides);
  const key = { userId: member.id, entryId: id };
  await storeAudio(server, key, SHORT_RECORDING, AAC_MP4_FORMAT);

  return getEntry(server.database, key);
}

export async function createAnalysedEntry(server: TestServer, member: TestUser, overrides: Partial<EntryInput> = {}) {
  const { id } = await createUploadedEntry(server, member, overrides);
  await runDueJobs(server);

  return fetchEntry(member, id);
}

/** Logs one entry on each of `dayCount` days from today, and leaves the clock on the day after the last. */
export async function logActiveDays(server: TestServer, member: TestUser, dayCount: number) {
  const entries = [];
  for (let index = 0; index < dayCount; index += 1) {
    entries.push(await createUploadedEntry(server, member));
    server.clock.advanceTime(DAY_MS);
  }

  return entries;
}
