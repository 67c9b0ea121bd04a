import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  buildEntryInput,
  createMember,
  createUploadedEntry,
  createUser,
  fetchEntry,
  uploadAudio,
} from "../support/factories.ts";
import { startTestServer } from "../support/server.ts";

const server = await startTestServer();

const WRITES = [
  ["PUT /entries/{id}", (user, id) => user.client.put(`/entries/${id}`).send(buildEntryInput(server))],
  ["PUT /entries/{id}/audio", (user, id) => uploadAudio(user, id)],
  ["POST /entries/{id}/analyse", (user, id) => user.client.post(`/entries/${id}/analyse`)],
  [
    "PATCH /entries/{id}/transcript",
    (user, id) => user.client.patch(`/entries/${id}/transcript`).send({ transcript: "" }),
  ],
];

describe.each([
  ...WRITES,
  ["GET /entries/{id}", (user, id) => user.client.get(`/entries/${id}`)],
  ["GET /entries/{id}/audio", (user, id) => user.client.get(`/entries/${id}/audio`)],
  ["DELETE /entries/{id}", (user, id) => user.client.delete(`/entries/${id}`)],
])("%s", (_route, sendRequest) => {
  it("returns 403 to a user who is not a member", async () => {
    const user = await createUser(server);

    const response = await sendRequest(user, randomUUID());

    expect(response).toMatchObject({ status: 403, body: { code: "not_a_member" } });
  });

  it("returns 404 for another user's entry and leaves it unchanged", async () => {
    const owner = await createMember(server);
    const entry = await createUploadedEntry(server, owner);

    const response = await sendRequest(await createMember(server), entry.id);

    expect(response).toMatchObject({ status: 404, body: { code: "not_found" } });
    expect(await fetchEntry(owner, entry.id)).toEqual(entry);
  });
});

it.each(WRITES)("%s returns 410 for a deleted entry", async (_route, sendRequest) => {
  const member = await createMember(server);
  const entry = await createUploadedEntry(server, member);
  await member.client.delete(`/entries/${entry.id}`).expect(204);

  const response = await sendRequest(member, entry.id);

  expect(response).toMatchObject({ status: 410, body: { code: "entry_deleted" } });
});
