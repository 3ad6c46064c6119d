import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { SECOND_MS } from '@foilio/domain/time/durations';
import type { MediaStore } from './mediaStore';

const DELETE_BATCH_SIZE = 25;

export interface S3Config {
  endpoint: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Client({ endpoint, region, ...credentials }: S3Config): S3Client {
  return new S3Client({
    endpoint,
    region,
    credentials,
    // Not every S3-compatible store supports bucket subdomains or CRC checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 10 * SECOND_MS, socketTimeout: 30 * SECOND_MS },
  });
}

export function createS3MediaStore(client: S3Client, bucket: string): MediaStore {
  return {
    async putObject(key, content) {
      await client.send(new PutObjectCommand({ Bucket: bucket, Key: key, Body: content }));
    },

    async getObject(key) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    // DeleteObjects requires a checksum on which compatible stores disagree.
    async deleteDirectory(directoryKey) {
      const pages = paginateListObjectsV2(
        { client, pageSize: DELETE_BATCH_SIZE },
        { Bucket: bucket, Prefix: `${directoryKey}/` },
      );
      for await (const { Contents = [] } of pages) {
        await Promise.all(
          Contents.map(({ Key }) => client.send(new DeleteObjectCommand({ Bucket: bucket, Key }))),
        );
      }
    },
  };
}
