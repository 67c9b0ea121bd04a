import { range, times } from "lodash-es";
import { expect, it } from "vitest";
import { entryChangesSchema } from "../../src/features/entries/schemas.ts";
import {
  createAnalysedEntry,
  createMember,
  createRecordedEntry,
  createUploadedEntry,
  fetchChanges,
} from "../support/factories.ts";
import { runDueJobs, startTestServer } from "../support/server.ts";

const server = await startTestServer();

it("returns the whole journal by default, in the documented shape", async () => {
  const member = await createMember(server);
  const entry = await createAnalysedEntry(server, member);

  const changes = await fetchChanges(member);

  expect(entryChangesSchema.parse(changes)).toEqual({
    entries: [entry],
    deletedIds: [],
    revision: entry.revision,
    hasMore: false,
  });
});

it("leaves out other users' entries and deletions", async () => {
  const otherMember = await createMember(server);
  await createRecordedEntry(server, otherMember);
  await otherMember.client.delete(`/entries/${crypto.randomUUID()}`).expect(204);
  const member = await createMember(server);
  const entry = await createUploadedEntry(server, member);

  const changes = await fetchChanges(member);

  expect(changes).toMatchObject({ entries: [entry], deletedIds: [] });
});

it("returns nothing for the current revision", async () => {
  const member = await createMember(server);
  const { revision } = await createRecordedEntry(server, member);

  const changes = await fetchChanges(member, revision);

  expect(changes).toEqual({ entries: [], deletedIds: [], revision, hasMore: false });
});

it("returns an older entry again after the worker has changed it", async () => {
  const member = await createMember(server);
  const { id } = await createUploadedEntry(server, member);
  const { revision } = await createRecordedEntry(server, member);
  await runDueJobs(server);

  const changes = await fetchChanges(member, revision);

  expect(changes.entries).toMatchObject([{ id, status: "analysed" }]);
});

it("pages entries and deletions together, 200 changes at a time", async () => {
  const member = await createMember(server);
  const deletedEntry = await createRecordedEntry(server, member);
  await member.client.delete(`/entries/${deletedEntry.id}`).expect(204);
  await Promise.all(
    times(201, (index) => createRecordedEntry(server, member, { recordedAt: `2027-02-1${index % 5}T12:00:00Z` })),
  );

  const firstPage = await fetchChanges(member);
  const secondPage = await fetchChanges(member, firstPage.revision);

  expect(firstPage).toMatchObject({ deletedIds: [deletedEntry.id], hasMore: true });
  expect(firstPage.entries.map(({ revision }) => revision)).toEqual(range(3, 202));
  expect(secondPage).toMatchObject({ entries: [{ revision: 202 }, { revision: 203 }], deletedIds: [], hasMore: false });
});

it.each(["-1", "1.5", "latest"])("refuses sinceRevision=%s", async (sinceRevision) => {
  const { client } = await createMember(server);

  const response = await client.get("/entries").query({ sinceRevision });

  expect(response.body).toEqual({ code: "invalid_request", message: expect.stringContaining("query.sinceRevision") });
});
