import { randomUUID } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import { DAY_MS, HOUR_MS } from "../../src/clock.ts";
import { rateLimits, sessions, signInTokens } from "../../src/database/schema/accounts.ts";
import { runCleanup } from "../../src/worker/cleanup.ts";
import {
  createMember,
  createRecordedEntry,
  createUploadedEntry,
  createUser,
  SHORT_RECORDING,
  uploadAudio,
} from "../support/factories.ts";
import { createClient, listAudioKeys, startTestServer } from "../support/server.ts";

const server = await startTestServer();

describe("expired rows", () => {
  it("removes only expired sessions", async () => {
    await createUser(server);
    server.clock.advanceTime(91 * DAY_MS);
    const activeUser = await createUser(server);

    await runCleanup(server);

    expect(await server.database.select().from(sessions)).toMatchObject([{ userId: activeUser.id }]);
  });

  it("removes sign-in tokens a day after they expire", async () => {
    for (const email of ["old@example.com", "recent@example.com"]) {
      await createClient(server).post("/auth/email").send({ email }).expect(202);
      server.clock.advanceTime(DAY_MS);
    }

    await runCleanup(server);

    expect(await server.database.select().from(signInTokens)).toMatchObject([{ email: "recent@example.com" }]);
  });

  it("removes only expired rate limit counters", async () => {
    const nowMs = server.clock.getNow().getTime();
    await server.database.insert(rateLimits).values([
      { key: "expired", expire: nowMs - 1 },
      { key: "current", expire: nowMs + 1 },
    ]);

    await runCleanup(server);

    expect(await server.database.select().from(rateLimits)).toMatchObject([{ key: "current" }]);
  });
});

describe("audio", () => {
  it.each([
    ["keeps the object of an unfinished upload for an hour", HOUR_MS - 1, 1],
    ["removes the object of an unfinished upload after an hour", HOUR_MS, 0],
  ])("%s", async (_title, elapsedMs, expectedObjectCount) => {
    const member = await createMember(server);
    const { id } = await createRecordedEntry(server, member);
    vi.spyOn(server.database, "transaction").mockRejectedValueOnce(new Error("commit failed"));
    await uploadAudio(member, id).expect(500);
    server.clock.advanceTime(elapsedMs);

    await runCleanup(server);

    expect(await listAudioKeys(server)).toHaveLength(expectedObjectCount);
  });

  it("removes the object that an entry's deletion left behind, and keeps the other entries' audio", async () => {
    const member = await createMember(server);
    const keptEntry = await createUploadedEntry(server, member);
    const deletedEntry = await createUploadedEntry(server, member);
    vi.spyOn(server.audioStore, "deleteAudio").mockRejectedValueOnce(new Error("store is offline"));
    await member.client.delete(`/entries/${deletedEntry.id}`).expect(204);
    server.clock.advanceTime(DAY_MS);

    await runCleanup(server);

    expect(await listAudioKeys(server)).toEqual([expect.stringContaining(keptEntry.id)]);
  });

  it("keeps an object that this database has never recorded", async () => {
    const audioKey = `${randomUUID()}/${randomUUID()}.m4a`;
    await server.audioStore.putAudio(audioKey, SHORT_RECORDING);
    server.clock.advanceTime(365 * DAY_MS);

    await runCleanup(server);

    expect(await listAudioKeys(server)).toEqual([audioKey]);
  });
});
