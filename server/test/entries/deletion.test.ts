import { randomUUID } from "node:crypto";
import { pickBy } from "lodash-es";
import { expect, it } from "vitest";
import { dumpDatabase } from "../support/database.ts";
import {
  buildEntryInput,
  createAnalysedEntry,
  createMember,
  createRecordedEntry,
  createUploadedEntry,
  fetchChanges,
  uploadAudio,
} from "../support/factories.ts";
import { runBeforeNextCall } from "../support/interleaving.ts";
import { listAudioKeys, runDueJobs, startTestServer } from "../support/server.ts";

const server = await startTestServer();

async function listTablesContaining(text: string) {
  return Object.keys(pickBy(await dumpDatabase(server.database), (rows) => JSON.stringify(rows).includes(text)));
}

it("removes an analysed entry from the change feed", async () => {
  const member = await createMember(server);
  const { id } = await createAnalysedEntry(server, member);

  await member.client.delete(`/entries/${id}`).expect(204);

  expect(await fetchChanges(member)).toMatchObject({ entries: [], deletedIds: [id] });
});

it("leaves only a tombstone of an analysed entry and its audio", async () => {
  const member = await createMember(server);
  const { id } = await createAnalysedEntry(server, member);

  await member.client.delete(`/entries/${id}`).expect(204);

  expect(await listTablesContaining(id)).toEqual(["entry_tombstones"]);
  expect(await listAudioKeys(server)).toEqual([]);
});

it("changes nothing when it is repeated", async () => {
  const member = await createMember(server);
  const { id } = await createUploadedEntry(server, member);
  await member.client.delete(`/entries/${id}`).expect(204);
  const initialRows = await dumpDatabase(server.database);

  const response = await member.client.delete(`/entries/${id}`);

  expect(response.status).toBe(204);
  expect(await dumpDatabase(server.database)).toEqual(initialRows);
});

it("refuses a creation request that arrives after the deletion", async () => {
  const { client } = await createMember(server);
  const id = randomUUID();
  await client.delete(`/entries/${id}`).expect(204);

  const response = await client.put(`/entries/${id}`).send(buildEntryInput(server));

  expect(response.status).toBe(410);
});

it("leaves only a tombstone when the entry is deleted during its upload", async () => {
  const member = await createMember(server);
  const { id } = await createRecordedEntry(server, member);
  runBeforeNextCall(server.audioStore, "putAudio", () => member.client.delete(`/entries/${id}`).expect(204));

  await uploadAudio(member, id).expect(410);

  expect(await listTablesContaining(id)).toEqual(["entry_tombstones"]);
  expect(await listAudioKeys(server)).toEqual([]);
});

it.each([
  ["transcription", server.transcriber, "transcribeAudio"],
  ["analysis", server.analyser, "analyseEntry"],
])("leaves only a tombstone when the entry is deleted during its %s", async (_stage, adapter, methodName) => {
  const member = await createMember(server);
  const { id } = await createUploadedEntry(server, member);
  runBeforeNextCall(adapter, methodName, () => member.client.delete(`/entries/${id}`).expect(204));

  await runDueJobs(server);

  expect(await listTablesContaining(id)).toEqual(["entry_tombstones"]);
  expect(await listAudioKeys(server)).toEqual([]);
});
