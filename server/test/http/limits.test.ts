import { like } from "drizzle-orm";
import { omit, times } from "lodash-es";
import { describe, expect, it } from "vitest";
import { rateLimits } from "../../src/database/schema/accounts.ts";
import { dumpDatabase } from "../support/database.ts";
import {
  createMember,
  createRecordedEntry,
  createUploadedEntry,
  editTranscript,
  generateEmail,
  putEntry,
  redeemCode,
  SHORT_RECORDING,
  uploadAudio,
} from "../support/factories.ts";
import { listAudioKeys, startTestServer } from "../support/server.ts";

const server = await startTestServer();

/** Leaves out the rate limit counters, which count refused requests too. */
async function dumpStoredData() {
  return { rows: omit(await dumpDatabase(server.database), "rate_limits"), audioKeys: await listAudioKeys(server) };
}

/** Appends an MP4 `free` box, which decoders skip. */
function padRecording(byteCount: number) {
  const box = Buffer.alloc(byteCount - SHORT_RECORDING.length);
  box.writeUInt32BE(box.length);
  box.write("free", 4);

  return Buffer.concat([SHORT_RECORDING, box]);
}

async function createJournal() {
  const member = await createMember(server);

  return {
    member,
    recordedEntry: await createRecordedEntry(server, member),
    uploadedEntry: await createUploadedEntry(server, member),
  };
}

describe.each([
  {
    unit: "bytes of audio",
    limit: 2 * 1024 * 1024,
    sendInput: ({ member, recordedEntry }, size) => uploadAudio(member, recordedEntry.id, padRecording(size)),
    refusal: { status: 413, body: { code: "audio_too_large", message: "audio exceeds 2 MB" } },
  },
  {
    unit: "bytes of JSON",
    limit: 64 * 1024,
    sendInput: ({ member }, size) => member.client.patch("/me").type("json").send('{"level":"pro"}'.padEnd(size)),
    refusal: { status: 413, body: { code: "body_too_large", message: "JSON body exceeds 64 KB" } },
  },
  {
    unit: "emoji in a transcript",
    limit: 4000,
    sendInput: ({ member, uploadedEntry }, size) => editTranscript(member, uploadedEntry.id, "🎾".repeat(size)),
    refusal: { status: 400, body: { message: expect.stringMatching(/transcript.*4000 characters/) } },
  },
  {
    unit: "emoji in a display name",
    limit: 60,
    sendInput: ({ member }, size) => member.client.patch("/me").send({ displayName: "🎾".repeat(size) }),
    refusal: { status: 400, body: { message: expect.stringMatching(/displayName.*60 characters/) } },
  },
])("the limit of $limit $unit", ({ limit, sendInput, refusal }) => {
  it("accepts input of that size", async () => {
    const journal = await createJournal();

    const response = await sendInput(journal, limit);

    expect(response.status).toBe(200);
  });

  it("is named in the refusal of larger input, which changes nothing", async () => {
    const journal = await createJournal();
    const initialData = await dumpStoredData();

    const response = await sendInput(journal, limit + 1);

    expect(response).toMatchObject(refusal);
    expect(await dumpStoredData()).toEqual(initialData);
  });
});

describe.each([
  {
    unit: "new entries per day",
    limitName: "newEntries",
    limit: 1000,
    sendRequest: (member) => putEntry(server, member),
    expectedStatus: 200,
  },
  {
    unit: "sign-in mails per address in 15 minutes",
    limitName: "signInMailsPerAddress",
    limit: 5,
    sendRequest: ({ client, email }) => client.post("/auth/email").send({ email }),
    expectedStatus: 202,
  },
  {
    unit: "sign-in mails per IP address in 15 minutes",
    limitName: "signInMailsPerIp",
    limit: 100,
    sendRequest: ({ client }) => client.post("/auth/email").send({ email: generateEmail() }),
    expectedStatus: 202,
  },
  {
    unit: "wrong invite codes per hour",
    limitName: "wrongInviteCodes",
    limit: 10,
    sendRequest: (member) => redeemCode(member, "AAAAAAAA"),
    expectedStatus: 404,
  },
])("the limit of $limit $unit", ({ unit, limitName, limit, sendRequest, expectedStatus }) => {
  /** Sends one request, which creates the member's counter, and then overwrites that counter. */
  async function createMemberWithCounter(counter: { points: number; expire?: number }) {
    const member = await createMember(server);
    await sendRequest(member);
    await server.database
      .update(rateLimits)
      .set(counter)
      .where(like(rateLimits.key, `${limitName}:%`));

    return member;
  }

  it("allows the request that reaches it", async () => {
    const member = await createMemberWithCounter({ points: limit - 1 });

    const response = await sendRequest(member);

    expect(response.status).toBe(expectedStatus);
  });

  it("is named in the refusal of the next request, which changes nothing", async () => {
    const member = await createMemberWithCounter({ points: limit });
    const initialData = await dumpStoredData();

    const response = await sendRequest(member);

    expect(response).toMatchObject({ status: 429, body: { message: `exceeded the limit of ${limit} ${unit}` } });
    expect(await dumpStoredData()).toEqual(initialData);
  });

  it("allows requests again once its period has ended", async () => {
    const member = await createMemberWithCounter({ points: limit, expire: 0 });

    const response = await sendRequest(member);

    expect(response.status).toBe(expectedStatus);
  });
});

describe("the limit of 50 entries per local date", () => {
  it("is named in the refusal of the next entry, which changes nothing", async () => {
    const member = await createMember(server);
    await Promise.all(times(50, () => createRecordedEntry(server, member)));
    const initialData = await dumpStoredData();

    const response = await putEntry(server, member);

    expect(response).toMatchObject({ status: 422, body: { message: expect.stringContaining("limit of 50 entries") } });
    expect(await dumpStoredData()).toEqual(initialData);
  });
});
