import { randomUUID } from "node:crypto";
import { difference } from "lodash-es";
import { describe, expect, it } from "vitest";
import { dumpDatabase } from "../support/database.ts";
import { createMember, createUploadedEntry, createUser } from "../support/factories.ts";
import { createClient, listAudioKeys, startTestServer } from "../support/server.ts";
import { buildValidInput, ENTRY_ROUTES, requestRoute, ROUTE_NAMES } from "./routes.ts";

// A route that is in neither of the first two lists must be for members only.
const PUBLIC_ROUTES = ["POST /auth/email", "GET /auth/link", "POST /auth/token", "GET /sports", "GET /health"];
const USER_ROUTES = [
  "DELETE /auth/session",
  "GET /me",
  "PATCH /me",
  "DELETE /me",
  "POST /applications",
  "POST /invites/redeem",
];
const PROTECTED_ROUTES = difference(ROUTE_NAMES, PUBLIC_ROUTES);
const MEMBER_ROUTES = difference(PROTECTED_ROUTES, USER_ROUTES);

const server = await startTestServer();

function sendValidRequest(client, routeName: string, id: string = randomUUID()) {
  return requestRoute(client, routeName, { ...buildValidInput(server, routeName), id });
}

/** Creates a member with a finished week of entries and its synthesis. */
async function createJournalOwner() {
  const owner = await createMember(server);
  const dates = ["2027-02-26", "2027-02-27", "2027-02-28"];
  const [entry] = await Promise.all(
    dates.map((date) => createUploadedEntry(server, owner, { recordedAt: `${date}T09:00:00Z` })),
  );

  return { ownerId: owner.id, entryId: entry.id };
}

async function dumpUserData(userId: string) {
  const rows = Object.values(await dumpDatabase(server.database)).flat();

  return [...rows, ...(await listAudioKeys(server))].filter((item) => JSON.stringify(item).includes(userId));
}

describe("without a token", () => {
  it.each(PROTECTED_ROUTES)("%s returns 401", async (routeName) => {
    const response = await sendValidRequest(createClient(server), routeName);

    expect(response).toMatchObject({ status: 401, body: { code: "unauthenticated" } });
  });
});

describe("as a user who is not a member", () => {
  it.each(MEMBER_ROUTES)("%s returns 403", async (routeName) => {
    const { client } = await createUser(server);

    const response = await sendValidRequest(client, routeName);

    expect(response).toMatchObject({ status: 403, body: { code: "not_a_member" } });
  });
});

describe("as another member", () => {
  it.each(ENTRY_ROUTES)("%s returns 404 for the owner's entry", async (routeName) => {
    const entry = await createUploadedEntry(server, await createMember(server));
    const { client } = await createMember(server);

    const response = await sendValidRequest(client, routeName, entry.id);

    expect(response).toMatchObject({ status: 404, body: { code: "not_found" } });
  });

  it.each(PROTECTED_ROUTES)("%s neither returns nor changes the owner's data", async (routeName) => {
    const { ownerId, entryId } = await createJournalOwner();
    const { client } = await createMember(server);
    const initialData = await dumpUserData(ownerId);

    const response = await sendValidRequest(client, routeName, entryId);

    expect(response.status).toBeOneOf([200, 204, 404, 409]);
    expect(response.text).not.toContain(ownerId);
    expect(await dumpUserData(ownerId)).toEqual(initialData);
  });
});

describe("as the owner of a deleted entry", () => {
  it.each(ENTRY_ROUTES.filter((routeName) => /^(PUT|POST|PATCH)/.test(routeName)))(
    "%s returns 410",
    async (routeName) => {
      const member = await createMember(server);
      const { id } = await createUploadedEntry(server, member);
      await member.client.delete(`/entries/${id}`).expect(204);

      const response = await sendValidRequest(member.client, routeName, id);

      expect(response).toMatchObject({ status: 410, body: { code: "entry_deleted" } });
    },
  );
});
