import { randomBytes } from "node:crypto";
import { beforeEach, describe, expect, it, type TestContext } from "vitest";
import type { AudioStore } from "../../src/adapters/audioStore/audioStore.ts";
import { createDiskAudioStore } from "../../src/adapters/audioStore/diskAudioStore.ts";
import { createS3AudioStore } from "../../src/adapters/audioStore/s3AudioStore.ts";
import { createTestBucket, S3_ENDPOINT } from "../support/bucket.ts";
import { createTemporaryDirectory } from "../support/files.ts";

const AUDIO = randomBytes(1_000);

async function createTestDiskStore() {
  return createDiskAudioStore(await createTemporaryDirectory());
}

async function createTestS3Store({ skip }: TestContext) {
  skip(!S3_ENDPOINT, "S3_ENDPOINT is not set");

  return createS3AudioStore({ bucket: await createTestBucket(), endpoint: S3_ENDPOINT });
}

describe.each([
  ["disk", createTestDiskStore],
  ["S3", createTestS3Store],
])("%s audio store", (_name, createStore) => {
  let store: AudioStore;

  beforeEach(async (context) => {
    store = await createStore(context);
  });

  it("returns the stored bytes", async () => {
    await store.putAudio("user/entry.m4a", AUDIO);

    expect(await store.getAudio("user/entry.m4a")).toEqual(AUDIO);
  });

  it("returns null for an unknown key", async () => {
    expect(await store.getAudio("user/unknown.m4a")).toBeNull();
  });

  it("keeps one complete version after concurrent writes to a key", async () => {
    const versions = [randomBytes(2_000_000), randomBytes(1_500_000), randomBytes(1_000_000)];

    await Promise.all(versions.map((version) => store.putAudio("user/entry.m4a", version)));

    const stored = await store.getAudio("user/entry.m4a");
    expect(versions.some((version) => version.equals(stored))).toBe(true);
    expect(await store.listAudioKeys("user")).toEqual(["user/entry.m4a"]);
  });

  it("deletes only the given key", async () => {
    await store.putAudio("user/first.m4a", AUDIO);
    await store.putAudio("user/second.m4a", AUDIO);

    await store.deleteAudio("user/first.m4a");

    expect(await store.listAudioKeys("user")).toEqual(["user/second.m4a"]);
  });

  it("succeeds in deleting an unknown key", async () => {
    await expect(store.deleteAudio("user/unknown.m4a")).resolves.toBeUndefined();
  });

  it.each([
    ["user-1", ["user-1/entry.m4a"]],
    ["user-2", []],
  ])("lists for userId %s the keys %j", async (userId, expectedKeys) => {
    await store.putAudio("user-1/entry.m4a", AUDIO);
    await store.putAudio("user-10/entry.m4a", AUDIO);

    const keys = await store.listAudioKeys(userId);

    expect(keys).toEqual(expectedKeys);
  });
});

describe("disk audio store keys", () => {
  it("refuses a key that resolves outside its directory", async () => {
    const store = await createTestDiskStore();

    const write = store.putAudio("../entry.m4a", AUDIO);

    await expect(write).rejects.toThrow("outside the audio directory");
  });
});
