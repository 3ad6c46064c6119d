import { randomUUID } from 'node:crypto';
import {
  CreateBucketCommand,
  DeleteBucketCommand,
  DeleteObjectCommand,
  ListObjectsV2Command,
} from '@aws-sdk/client-s3';
import { uploadPhoto } from '../../../../test/support/photoUpload';
import {
  buildProductionServer,
  startProductionServer,
} from '../../../../test/support/productionServer';
import { startTestServer } from '../../../../test/support/testServer';
import { createS3Client, createS3MediaStore } from '../s3MediaStore';
import { testMediaStoreContract } from './mediaStoreContract';

const {
  S3_ENDPOINT,
  S3_ACCESS_KEY_ID,
  S3_SECRET_ACCESS_KEY,
  S3_REGION = 'us-east-1',
} = process.env;
if (!S3_ENDPOINT || !S3_ACCESS_KEY_ID || !S3_SECRET_ACCESS_KEY) {
  throw new Error('S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY are required');
}

const bucket = `foilio-test-${randomUUID()}`;
const client = createS3Client({
  endpoint: S3_ENDPOINT,
  region: S3_REGION,
  accessKeyId: S3_ACCESS_KEY_ID,
  secretAccessKey: S3_SECRET_ACCESS_KEY,
});

async function listKeys(prefix = '') {
  const command = new ListObjectsV2Command({ Bucket: bucket, Prefix: prefix });
  const { Contents = [] } = await client.send(command);
  return Contents.map(({ Key }) => Key);
}

beforeAll(() => client.send(new CreateBucketCommand({ Bucket: bucket })));
afterAll(async () => {
  for (const key of await listKeys()) {
    await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
  }
  await client.send(new DeleteBucketCommand({ Bucket: bucket }));
  client.destroy();
});

testMediaStoreContract(() => createS3MediaStore(client, bucket));

describe('the production server with S3', () => {
  let testServer, build, instance;

  beforeAll(async () => {
    [testServer, build] = await Promise.all([startTestServer(), buildProductionServer()]);
    instance = await startProductionServer(build, {
      DATABASE_URL: testServer.databaseUrl,
      SMTP_URL: testServer.inbox.smtpUrl,
      S3_BUCKET: bucket,
      S3_ENDPOINT,
      S3_REGION,
      S3_ACCESS_KEY_ID,
      S3_SECRET_ACCESS_KEY,
    });
  });
  afterAll(async () => {
    await instance.stop();
    await Promise.all([testServer.close(), build.deleteBuild()]);
  });

  it('serves an uploaded photo', async () => {
    const { token, headers } = await testServer.createAccount();
    const { url } = await uploadPhoto(instance.url, token);
    expect((await fetch(url, { headers })).headers.get('content-type')).toBe('image/jpeg');
  });

  it("removes a deleted account's objects", async () => {
    const { token, headers, stylist } = await testServer.createAccount();
    await uploadPhoto(instance.url, token);
    expect(await listKeys(stylist.id)).not.toEqual([]);
    await fetch(`${instance.url}/account`, { method: 'DELETE', headers });
    expect(await listKeys(stylist.id)).toEqual([]);
  });
});
