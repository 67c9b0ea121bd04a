import { isEmpty, omitBy } from "lodash-es";
import { expect, it, vi } from "vitest";
import { runCleanup } from "../../src/worker/cleanup.ts";
import { dumpDatabase } from "../support/database.ts";
import {
  createAnalysedEntry,
  createApplicant,
  createMember,
  createRecordedEntry,
  createUploadedEntry,
  fetchEntry,
  redeemCode,
  uploadAudio,
} from "../support/factories.ts";
import { runBeforeNextCall } from "../support/interleaving.ts";
import { getMailVariables, readOperatorJson } from "../support/operator.ts";
import { listAudioKeys, runDueJobs, startTestServer } from "../support/server.ts";

const COHORT_TABLES = ["cohorts", "founding_counter", "invites"];

const server = await startTestServer();

async function createMemberWithAllData() {
  const member = await createApplicant(server);
  const { cohortNumber } = await readOperatorJson(server, "create-cohort");
  const inviteCommand = `invite-applicant ${member.email} --cohort ${cohortNumber}`;
  const { code } = await readOperatorJson(server, inviteCommand, getMailVariables(server));
  await redeemCode(member, "AAAAAAAA").expect(404);
  await redeemCode(member, code).expect(200);
  await member.client.post("/auth/email").send({ email: member.email }).expect(202);

  const deletedEntry = await createUploadedEntry(server, member);
  await member.client.delete(`/entries/${deletedEntry.id}`).expect(204);
  await createAnalysedEntry(server, member);
  await createUploadedEntry(server, member);
  await createUploadedEntry(server, member);
  await member.client.post("/syntheses?period=week").expect(200);

  return member;
}

async function dumpNonEmptyTables() {
  return omitBy(await dumpDatabase(server.database), isEmpty);
}

it("leaves nothing of the user in any table or in the audio store", async () => {
  const member = await createMemberWithAllData();

  await member.client.delete("/me").expect(204);

  const tables = await dumpNonEmptyTables();
  expect(Object.keys(tables)).toEqual([...COHORT_TABLES, "rate_limits"]);
  expect(tables.rate_limits).toMatchObject([{ key: expect.stringMatching(/^signInMailsPerIp:/) }]);
  expect(JSON.stringify(tables)).not.toContain(member.id);
  expect(await listAudioKeys(server)).toEqual([]);
});

it("keeps other users' entries and audio", async () => {
  const otherMember = await createMember(server);
  const entry = await createAnalysedEntry(server, otherMember);
  const member = await createMember(server);

  await member.client.delete("/me").expect(204);

  expect(await fetchEntry(otherMember, entry.id)).toEqual(entry);
  expect(await listAudioKeys(server)).toHaveLength(1);
});

it("removes audio whose upload finishes after the deletion", async () => {
  const member = await createMember(server);
  const entry = await createRecordedEntry(server, member);
  runBeforeNextCall(server.audioStore, "putAudio", () => member.client.delete("/me").expect(204));

  const response = await uploadAudio(member, entry.id);

  expect(response.status).toBe(404);
  expect(await listAudioKeys(server)).toEqual([]);
  expect(Object.keys(await dumpNonEmptyTables())).toEqual(COHORT_TABLES);
});

it("stores no result of an analysis that finishes after the deletion", async () => {
  const member = await createMember(server);
  await createUploadedEntry(server, member);
  runBeforeNextCall(server.analyser, "analyseEntry", () => member.client.delete("/me").expect(204));

  await runDueJobs(server);

  expect(Object.keys(await dumpNonEmptyTables())).toEqual(COHORT_TABLES);
});

it("deletes the audio at the next cleanup when the audio store is unavailable", async () => {
  const member = await createMember(server);
  await createUploadedEntry(server, member);
  vi.spyOn(server.audioStore, "deleteAudio").mockRejectedValueOnce(new Error("store is offline"));
  await member.client.delete("/me").expect(204);

  await runCleanup(server);

  expect(await listAudioKeys(server)).toEqual([]);
  expect(Object.keys(await dumpNonEmptyTables())).toEqual(COHORT_TABLES);
});
