import { randomUUID } from "node:crypto";
import { S3 } from "@aws-sdk/client-s3";
import { onTestFinished } from "vitest";

export const { S3_ENDPOINT } = process.env;

/**
 * Creates a bucket at `S3_ENDPOINT` for the calling test and returns its name.
 * Also needs AWS_REGION, AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY, which the SDK reads itself.
 */
export async function createTestBucket() {
  // Without a key, the SDK would go on to ask the instance metadata service for credentials.
  if (!process.env.AWS_ACCESS_KEY_ID) throw new Error("AWS_ACCESS_KEY_ID must be set together with S3_ENDPOINT");

  const bucket = `warmdown-test-${randomUUID()}`;
  const client = new S3({ endpoint: S3_ENDPOINT, forcePathStyle: true });
  await client.createBucket({ Bucket: bucket });

  onTestFinished(async () => {
    const { Contents: objects = [] } = await client.listObjectsV2({ Bucket: bucket });
    for (const object of objects) await client.deleteObject({ Bucket: bucket, Key: object.Key });
    await client.deleteBucket({ Bucket: bucket });
  });

  return bucket;
}
