import { randomUUID } from "node:crypto";
import { readdir, utimes, writeFile } from "node:fs/promises";
import path from "node:path";
import { describe, expect, it, vi } from "vitest";
import { runWithTemporaryAudio } from "../../src/audio/temporaryAudio.ts";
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
import { createTemporaryDirectory } from "../support/files.ts";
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

  it("removes the other orphaned objects when one cannot be deleted", async () => {
    const member = await createMember(server);
    await createUploadedEntry(server, member);
    await createUploadedEntry(server, member);
    vi.spyOn(server.audioStore, "listAudioKeys").mockRejectedValueOnce(new Error("store is offline"));
    await member.client.delete("/me").expect(204);
    vi.spyOn(server.audioStore, "deleteAudio").mockRejectedValueOnce(new Error("permission denied"));

    await runCleanup(server);

    expect(await listAudioKeys(server)).toHaveLength(1);
  });

  it("keeps an object that this database has never recorded", async () => {
    const audioKey = `${randomUUID()}/${randomUUID()}.m4a`;
    await server.audioStore.putAudio(audioKey, SHORT_RECORDING);
    server.clock.advanceTime(365 * DAY_MS);

    await runCleanup(server);

    expect(await listAudioKeys(server)).toEqual([audioKey]);
  });
});

describe("temporary files", () => {
  async function stubTemporaryDirectory() {
    const directory = await createTemporaryDirectory();
    vi.stubEnv("TMPDIR", directory);

    return directory;
  }

  function setFileAge(filePath: string, ageMs: number) {
    const modifiedAt = new Date(Date.now() - ageMs);

    return utimes(filePath, modifiedAt, modifiedAt);
  }

  it.each([
    ["keeps a recording that is being decoded", 0, 1],
    ["removes a recording that a killed process left behind", 2 * HOUR_MS, 0],
  ])("%s", async (_title, ageMs, expectedFileCount) => {
    const directory = await stubTemporaryDirectory();

    const fileNames = await runWithTemporaryAudio(SHORT_RECORDING, async (filePath) => {
      await setFileAge(filePath, ageMs);
      await runCleanup(server);
      return readdir(directory);
    });

    expect(fileNames).toHaveLength(expectedFileCount);
  });

  it("keeps another program's old file", async () => {
    const directory = await stubTemporaryDirectory();
    await writeFile(path.join(directory, "other.tmp"), "");
    await setFileAge(path.join(directory, "other.tmp"), DAY_MS);

    await runCleanup(server);

    expect(await readdir(directory)).toEqual(["other.tmp"]);
  });
});
