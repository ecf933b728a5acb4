import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from "@aws-sdk/client-s3";

const TIMEOUT_MS = 15_000;

/**
 * Stores photos in a bucket of a self-hosted S3-compatible server.
 * @returns {import("./diskPhotoStorage.js").PhotoStorage}
 */
export function createS3PhotoStorage({ endpoint, bucket, region, accessKeyId, secretAccessKey }) {
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // Not every self-hosted server knows the checksum headers. Each read checks our own digest.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: { connectionTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
  });

  async function deleteKey(key) {
    await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
  }

  return {
    async write(key, bytes) {
      await client.send(new PutObjectCommand({ Bucket: bucket, Key: key, Body: bytes }));
    },

    async read(key) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
        return Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    delete: deleteKey,

    async deleteHome(homeId) {
      const pages = paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: `${homeId}/` });
      for await (const { Contents = [] } of pages) {
        for (const { Key } of Contents) await deleteKey(Key);
      }
    },
  };
}
