import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { createPublicAccount } from '../../../../test/support/publicAccount';
import { setUpAccount, setUpServer } from '../../../../test/support/serverSetUp';
import { createDeleteOp } from '../../../../test/support/testServer';

const server = setUpServer();
const account = setUpAccount(server);

const getStatusCode = async (url: string, headers = {}) =>
  (await server.app.inject({ url, headers })).statusCode;

describe('access', () => {
  it('serves the photo of a published post to anyone', async () => {
    const { afterUrl } = await account.createPost();
    expect(await getStatusCode(afterUrl)).toBe(200);
  });

  it('serves the logo to anyone', async () => {
    const logoUrl = await account.uploadPhoto();
    await account.updateStylist({ logoUrl });
    expect(await getStatusCode(logoUrl)).toBe(200);
  });

  it('serves an unreferenced photo only to its owner', async () => {
    const url = await account.uploadPhoto();
    const otherAccount = await server.createAccount();
    expect(await getStatusCode(url, account.headers)).toBe(200);
    expect(await getStatusCode(url, otherAccount.headers)).toBe(404);
    expect(await getStatusCode(url)).toBe(404);
  });

  it.each(['', '?width=400'])('returns 404 for "%s" once the post is unpublished', async query => {
    const { id, afterUrl } = await account.createPost();
    const { headers } = await server.app.inject(afterUrl + query);
    await account.updateRecord('post', id, { isPublic: false });
    expect(await getStatusCode(afterUrl + query, { 'if-none-match': headers.etag })).toBe(404);
  });

  it('returns 404 for a replaced photo', async () => {
    const { id, afterUrl } = await account.createPost();
    await account.updateRecord('post', id, { afterUrl: await account.uploadPhoto() });
    expect(await getStatusCode(afterUrl)).toBe(404);
  });

  it('returns 404 for the photo of a deleted post', async () => {
    const { id, afterUrl } = await account.createPost();
    await account.sync([createDeleteOp('post', id)]);
    expect(await getStatusCode(afterUrl)).toBe(404);
  });

  it('returns 404 while the before photo of the post is not uploaded', async () => {
    const { afterUrl } = await account.createPost({ beforePhotoId: crypto.randomUUID() });
    expect(await getStatusCode(afterUrl)).toBe(404);
  });

  it('does not let another account publish a photo', async () => {
    const url = await account.uploadPhoto();
    const otherAccount = await createPublicAccount(server);
    await otherAccount.createPost({ afterUrl: url });
    await otherAccount.updateStylist({ logoUrl: url });
    expect(await getStatusCode(url)).toBe(404);
    const response = await server.app.inject(`/public/${otherAccount.handle}`);
    expect(response.json()).toMatchObject({ logoUrl: null, posts: [] });
  });

  it('makes caches revalidate a public photo', async () => {
    const { afterUrl } = await account.createPost();
    const { headers } = await server.app.inject(afterUrl);
    expect(headers['cache-control']).toBe('public, no-cache');
    expect(await getStatusCode(afterUrl, { 'if-none-match': headers.etag })).toBe(304);
  });
});

describe('content', () => {
  it.each(['', '?width=400'])('serves "%s" upright and without metadata', async query => {
    const photo = await sharp({
      create: { width: 100, height: 80, channels: 3, background: 'red' },
    })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(photo).metadata()).toMatchObject({
      orientation: 6,
      exif: expect.anything(),
    });
    const { afterUrl } = await account.createPost({ afterUrl: await account.uploadPhoto(photo) });

    const response = await server.app.inject(afterUrl + query);

    const metadata = await sharp(response.rawPayload).metadata();
    expect(metadata).toMatchObject({ width: 80, height: 100 });
    expect([metadata.exif, metadata.xmp, metadata.orientation]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  it('serves the owner a WebP of the requested width', async () => {
    const url = `${await account.uploadPhoto()}?width=400`;
    const response = await server.app.inject({ url, headers: account.headers });
    expect(response.headers['content-type']).toBe('image/webp');
    expect(await sharp(response.rawPayload).metadata()).toMatchObject({
      format: 'webp',
      width: 400,
    });
  });

  it('encodes a variant once for concurrent and later requests', async () => {
    const url = `${(await account.createPost()).afterUrl}?width=400`;
    const putObject = jest.spyOn(server.dependencies.mediaStore, 'putObject');
    await Promise.all([getStatusCode(url), getStatusCode(url), getStatusCode(url)]);
    await getStatusCode(url);
    expect(putObject).toHaveBeenCalledTimes(1);
  });

  it('keeps no variant of an account that is deleted during the encoding', async () => {
    const { afterUrl } = await account.createPost();
    const { mediaStore } = server.dependencies;
    const { putObject } = mediaStore;
    jest.spyOn(mediaStore, 'putObject').mockImplementationOnce(async (key, content) => {
      await server.app.inject({ method: 'DELETE', url: '/account', headers: account.headers });
      await putObject(key, content);
    });
    expect(await getStatusCode(`${afterUrl}?width=400`)).toBe(404);
    expect(await readdir(`${server.mediaDirectory}/${account.stylist.id}`)).toEqual([]);
  });

  it('rejects a width that is not in the list', async () => {
    const response = await server.app.inject(`${(await account.createPost()).afterUrl}?width=401`);
    expect(response.statusCode).toBe(400);
    expect(response.json().error.fields).toHaveProperty('width');
  });
});
