import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { Readable } from "node:stream";
import { CreateBucketCommand, DeleteBucketCommand, S3Client } from "@aws-sdk/client-s3";
import { beforeEach, describe, expect, it, type TestContext } from "vitest";
import type { AudioStore } from "../../src/adapters/audioStore/audioStore.ts";
import { createDiskAudioStore } from "../../src/adapters/audioStore/diskAudioStore.ts";
import { createS3AudioStore } from "../../src/adapters/audioStore/s3AudioStore.ts";

const AUDIO = randomBytes(1_000);

async function createTestDiskStore({ onTestFinished }: TestContext) {
  const directory = await mkdtemp(path.join(tmpdir(), "warmdown-test-"));
  onTestFinished(() => rm(directory, { recursive: true }));

  return createDiskAudioStore(path.join(directory, "audio"));
}

/** Also needs AWS_REGION, AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY, which the SDK reads itself. */
async function createTestS3Store({ onTestFinished, skip }: TestContext) {
  const endpoint = process.env.S3_ENDPOINT;
  skip(!endpoint, "S3_ENDPOINT is not set");
  // Without a key, the SDK would go on to ask the instance metadata service for credentials.
  if (!process.env.AWS_ACCESS_KEY_ID) throw new Error("AWS_ACCESS_KEY_ID must be set together with S3_ENDPOINT");

  const bucket = `warmdown-test-${randomUUID()}`;
  const client = new S3Client({ endpoint, forcePathStyle: true });
  await client.send(new CreateBucketCommand({ Bucket: bucket }));

  const store = createS3AudioStore({ bucket, endpoint });
  onTestFinished(async () => {
    for await (const { key } of store.listAudio()) await store.deleteAudio(key);
    await client.send(new DeleteBucketCommand({ Bucket: bucket }));
  });
  return store;
}

describe.each([
  ["disk", createTestDiskStore],
  ["S3", createTestS3Store],
])("%s audio store", (_name, createStore) => {
  let store: AudioStore;

  async function listKeys(userId?: string) {
    const objects = await Readable.from(store.listAudio(userId)).toArray();
    return objects.map(({ key }) => key).sort();
  }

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
    expect(await listKeys()).toEqual(["user/entry.m4a"]);
  });

  it("deletes only the given key", async () => {
    await store.putAudio("user/first.m4a", AUDIO);
    await store.putAudio("user/second.m4a", AUDIO);

    await store.deleteAudio("user/first.m4a");

    expect(await listKeys()).toEqual(["user/second.m4a"]);
  });

  it("succeeds in deleting an unknown key", async () => {
    await expect(store.deleteAudio("user/unknown.m4a")).resolves.toBeUndefined();
  });

  it.each([
    ["user-1", ["user-1/entry.m4a"]],
    ["user-2", []],
    [undefined, ["user-1/entry.m4a", "user-10/entry.m4a"]],
  ])("lists for userId %s the keys %j", async (userId, expectedKeys) => {
    await store.putAudio("user-1/entry.m4a", AUDIO);
    await store.putAudio("user-10/entry.m4a", AUDIO);

    const keys = await listKeys(userId);

    expect(keys).toEqual(expectedKeys);
  });

  it("reports when an object was written", async () => {
    await store.putAudio("user/entry.m4a", AUDIO);

    const [{ modifiedAt }] = await Readable.from(store.listAudio()).toArray();

    expect(Math.abs(Date.now() - modifiedAt.getTime())).toBeLessThan(60_000);
  });
});

describe("disk audio store keys", () => {
  it("refuses a key that resolves outside its directory", async (context) => {
    const store = await createTestDiskStore(context);

    const write = store.putAudio("../entry.m4a", AUDIO);

    await expect(write).rejects.toThrow("outside the audio directory");
  });
});
