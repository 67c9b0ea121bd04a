import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from "@aws-sdk/client-s3";
import { compact } from "lodash-es";
import type { AudioStore } from "./audioStore.ts";

const CONNECTION_TIMEOUT_MS = 3_000;
const SOCKET_TIMEOUT_MS = 5_000;

type S3AudioStoreOptions = {
  bucket: string;
  /** URL of an S3-compatible service. Omitted for AWS. */
  endpoint?: string;
};

/** The region and credentials come from the AWS SDK's default providers, such as `AWS_REGION` and `AWS_ACCESS_KEY_ID`. */
export function createS3AudioStore({ bucket, endpoint }: S3AudioStoreOptions): AudioStore {
  const client = new S3Client({
    endpoint,
    // Self-hosted services rarely have a DNS name per bucket.
    forcePathStyle: endpoint !== undefined,
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });

  return {
    async putAudio(key, audio) {
      await client.send(new PutObjectCommand({ Bucket: bucket, Key: key, Body: audio }));
    },

    async getAudio(key) {
      try {
        const { Body: body } = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
        if (!body) throw new Error(`S3 returned no body for audio key "${key}"`);
        return Buffer.from(await body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async deleteAudio(key) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
    },

    async listAudioKeys(userId) {
      const keys: string[] = [];
      for await (const page of paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: `${userId}/` })) {
        keys.push(...compact(page.Contents?.map((object) => object.Key)));
      }

      return keys;
    },
  };
}
