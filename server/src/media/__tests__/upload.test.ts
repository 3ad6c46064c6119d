import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createImage, uploadPhoto } from '../../../../test/support/photoUpload';
import { setUpAccount, setUpServer } from '../../../../test/support/serverSetUp';

const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;

const server = setUpServer();
const account = setUpAccount(server);
let jpeg: Buffer;

beforeAll(async () => {
  jpeg = await createImage(800, 600).jpeg().toBuffer();
});

const uploadContent = content => uploadPhoto(server.url, account.token, content);

async function readStoredMetadata(content: Buffer) {
  const { url } = await uploadContent(content);
  const response = await fetch(url, { headers: account.headers });
  return sharp(Buffer.from(await response.arrayBuffer())).metadata();
}

it.each(['jpeg', 'png', 'webp'])('stores a %s as a JPEG', async format => {
  const content = await createImage().toFormat(format).toBuffer();
  expect(await readStoredMetadata(content)).toMatchObject({ format: 'jpeg', width: 64 });
});

it('removes EXIF data', async () => {
  const image = createImage().withExif({ IFD3: { GPSLatitudeRef: 'N' } });
  expect((await readStoredMetadata(await image.jpeg().toBuffer())).exif).toBeUndefined();
});

it('applies the EXIF orientation', async () => {
  const content = await createImage(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await readStoredMetadata(content)).toMatchObject({ width: 48, height: 64 });
});

it.each([
  [MAX_UPLOAD_BYTES, 200],
  [MAX_UPLOAD_BYTES + 1, 413],
  [2 * MAX_UPLOAD_BYTES, 413],
])('answers a file of %i bytes with %i', async (sizeBytes, expectedStatus) => {
  expect((await uploadContent(Buffer.concat([jpeg], sizeBytes))).status).toBe(expectedStatus);
});

it.each([
  [5000, 200],
  [5001, 413],
])('answers an image of 10,000 × %i pixels with %i', async (height, expectedStatus) => {
  const content = await createImage(10_000, height).jpeg({ optimiseCoding: false }).toBuffer();
  expect((await uploadContent(content)).status).toBe(expectedStatus);
});

it('refuses a photo beyond 5 GB an account', async () => {
  for (let index = 0; index < 5; index += 1) {
    await server.dependencies.pool.query(
      `INSERT INTO media (stylist_id, id, size_bytes, width, height, created_at)
       VALUES ($1, $2, $3, 1, 1, now())`,
      [account.stylist.id, randomUUID(), 1024 ** 3],
    );
  }
  expect((await uploadContent(jpeg)).error.code).toBe('storage_full');
});

it.each([
  ['an empty file', () => ''],
  ['text', () => 'not an image'],
  ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a truncated JPEG', () => jpeg.subarray(0, jpeg.length / 2)],
  ['a JPEG signature followed by zeros', () => Buffer.concat([jpeg.subarray(0, 4)], 4096)],
])('refuses %s', async (_description, createContent) => {
  expect(await uploadContent(createContent())).toMatchObject({
    status: 400,
    error: { code: 'invalid_image' },
  });
});

it('accepts a photo after a corrupt one', async () => {
  await uploadContent(jpeg.subarray(0, jpeg.length / 2));
  expect((await uploadContent(jpeg)).status).toBe(200);
});

const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const createPart = disposition => `--b\r\ncontent-disposition: form-data; ${disposition}\r\n\r\nx`;

it.each([
  ['JSON', 'application/json', '{}'],
  ['no boundary', 'multipart/form-data', 'x'],
  ['no part', MULTIPART_TYPE, '--b--\r\n'],
  ['no content', MULTIPART_TYPE, ''],
  ['an unterminated part', MULTIPART_TYPE, createPart('name="file"; filename="a"')],
  ['another field name', MULTIPART_TYPE, `${createPart('name="a"; filename="a"')}\r\n--b--\r\n`],
  ['a text field', MULTIPART_TYPE, `${createPart('name="file"')}\r\n--b--\r\n`],
])('answers a body with %s with 400', async (_description, contentType, body) => {
  const headers = { ...account.headers, 'content-type': contentType };
  const response = await fetch(`${server.url}/media`, { method: 'POST', headers, body });
  expect(response.status).toBe(400);
});
