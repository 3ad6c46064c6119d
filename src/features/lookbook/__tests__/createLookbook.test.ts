import sharp from 'sharp';
import { createFakePhotoDevice } from '../../../../test/fakes/createFakePhotoDevice';
import { createTestPost, storeTestPhoto } from '../../../../test/support/testPosts';
import { openOfflineSession } from '../../../../test/support/testSession';
import { createLookbook } from '../createLookbook';
import { MAX_TOTAL_PIXEL_COUNT } from '../lookbookLayout';

let session, device, markup;

beforeEach(async () => {
  session = await openOfflineSession({ bio: 'Lived-in color' });
  markup = undefined;
  device = {
    ...createFakePhotoDevice(),
    pdfRenderer: {
      getFontFaceCss: async () => '',
      async renderPdf({ html }) {
        markup = html;
        return 'cache/lookbook.pdf';
      },
    },
  };
});

const addPublicPost = (fields = {}) =>
  createTestPost(session, device, { isPublic: true, ...fields });
const buildLookbook = (onProgress = () => {}, signal = undefined) =>
  createLookbook(session, device, onProgress, signal);
const listPages = () => markup.split('<section class="page">').slice(1);
const countPosts = page => page.split('<article>').length - 1;

test('leaves out private posts', async () => {
  await addPublicPost();
  await createTestPost(session, device, { caption: 'Private look' });
  await buildLookbook();
  expect(markup).not.toContain('Private look');
});

test('leaves out the linked client and hidden services', async () => {
  const client = await session.write(writer => writer.create('client', { name: 'Maya Chen' }));
  await session.write(writer =>
    writer.create('service', { name: 'Family rate', durationMin: 60, isPublic: false }),
  );
  await addPublicPost({ clientId: client.id });
  await buildLookbook();
  expect(markup).not.toMatch(/Maya|Family rate/);
});

test('keeps markup in a caption as text', async () => {
  await addPublicPost({ caption: '<img src=x><b>Bold</b>' });
  await buildLookbook();
  expect(markup).toContain('&#60;img src=x&#62;&#60;b&#62;Bold&#60;/b&#62;');
});

test('keeps markup in the profile, tags and services as text', async () => {
  const text = '<marquee>';
  await session.write(async writer => {
    await writer.update('stylist', session.stylistId, {
      businessName: text,
      bio: text,
      location: text,
    });
    await writer.create('service', { name: text, durationMin: 60 });
  });
  await addPublicPost({ tags: [text] });
  await buildLookbook();
  expect(markup).not.toContain(text);
});

test('has a cover, two posts a page, and a last page', async () => {
  for (let index = 0; index < 3; index++) await addPublicPost();
  await buildLookbook();
  expect(listPages().map(countPosts)).toEqual([0, 2, 1, 0]);
});

test('ends with the bio, a QR code and the public address', async () => {
  await addPublicPost();
  await buildLookbook();
  expect(listPages().at(-1)).toMatch(/Lived-in color.*<svg.*\/@juniper-hair/s);
});

test('counts a post whose photo is on another device as skipped', async () => {
  await addPublicPost();
  await createTestPost(session, createFakePhotoDevice(), { isPublic: true });
  expect((await buildLookbook()).skippedCount).toBe(1);
});

test('returns null when no post has its photos', async () => {
  await createTestPost(session, createFakePhotoDevice(), { isPublic: true });
  expect(await buildLookbook()).toBeNull();
});

test('reports progress after each post', async () => {
  await addPublicPost();
  await addPublicPost();
  const preparedCounts = [];
  await buildLookbook(({ preparedCount }) => preparedCounts.push(preparedCount));
  expect(preparedCounts).toEqual([0, 1, 2]);
});

test('rejects when it is aborted', async () => {
  await addPublicPost();
  await expect(buildLookbook(undefined, AbortSignal.abort())).rejects.toThrow('aborted');
});

test('keeps the photos of 200 posts within the pixel budget', async () => {
  const photoId = await storeTestPhoto(session, device, 400);
  const input = { isPublic: true, beforePhotoId: photoId, afterPhotoId: photoId };
  await session.write(writer => writer.createMany('post', Array(200).fill({ input })));
  await buildLookbook();

  const images = [...markup.matchAll(/<img src="data:image\/jpeg;base64,([^"]+)"/g)];
  const { width, height } = await sharp(Buffer.from(images[0][1], 'base64')).metadata();
  expect(images).toHaveLength(400);
  expect(images.length * width * height).toBeLessThanOrEqual(MAX_TOTAL_PIXEL_COUNT);
});
