import { createFakePhotoDevice } from '../../../../test/fakes/createFakePhotoDevice';
import {
  createTemporaryPhoto,
  createTestPost,
  storeTestPhoto,
} from '../../../../test/support/testPosts';
import { startTestServer } from '../../../../test/support/testServer';
import { openDeviceSession } from '../../../../test/support/testSession';
import { getRecord } from '../../../core/database/readRecords';
import { saveLogo } from '../../logo/saveLogo';
import { loadPhotoFile } from '../../photos/photoFiles';
import { getPhotoPath } from '../../photos/photoPaths';
import { getPostPhoto } from '../../photos/photoReference';
import { updatePost } from '../../posts/posts.repository';
import { countPhoneOnlyPhotos } from '../countPhoneOnlyPhotos';
import { startTestQueue } from './startTestQueue';

let server, account, session, device, queue, uploadCount, onUploadRequest;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  account = await server.createAccount();
  session = await openDeviceSession(server, account);
  device = createFakePhotoDevice(server.url);
  queue = startTestQueue(session, device);
  uploadCount = 0;
  onUploadRequest = async () => {};
  session.api.interceptors.request.use(async request => {
    if (request.url !== '/media') return request;
    uploadCount++;
    await onUploadRequest();
    return request;
  });
});
afterEach(() => queue.stop());

const readPost = post => getRecord(session.database, 'post', post.id);
const editPost = (post, changes) =>
  session.write(writer => writer.update('post', post.id, changes));

async function createPublicPost() {
  const beforePhotoId = await storeTestPhoto(session, device);
  return createTestPost(session, device, { beforePhotoId, isPublic: true });
}

async function publishPost() {
  const post = await createPublicPost();
  await queue.uploadNow();
  await session.synchronize();
  return readPost(post);
}

async function fetchPublicProfile() {
  return (await fetch(`${server.url}/public/${account.stylist.handle}`)).json();
}

test('puts a public post on the public page', async () => {
  const post = await publishPost();
  expect((await fetchPublicProfile()).posts).toMatchObject([{ id: post.id }]);
});

test('never sends the photo of a private post', async () => {
  await createTestPost(session, device, { isPublic: false });
  await queue.uploadNow();
  expect(uploadCount).toBe(0);
});

test('does not send the second photo after the post was made private', async () => {
  const post = await createPublicPost();
  onUploadRequest = () => editPost(post, { isPublic: false });
  await queue.uploadNow();
  expect(uploadCount).toBe(1);
});

test('stores no URL when the post was made private during the upload', async () => {
  const post = await createTestPost(session, device, { isPublic: true });
  onUploadRequest = () => editPost(post, { isPublic: false });
  await queue.uploadNow();
  expect((await readPost(post)).afterUrl).toBeNull();
});

test('stores no URL when the photo was replaced during the upload', async () => {
  const post = await createTestPost(session, device, { isPublic: true });
  const afterPhotoId = await storeTestPhoto(session, device);
  onUploadRequest = () => editPost(post, { afterPhotoId });
  await queue.uploadNow();
  expect(await readPost(post)).toMatchObject({ afterPhotoId, afterUrl: null });
});

test('does not send a photo that another device made private meanwhile', async () => {
  const post = await createPublicPost();
  await session.synchronize();
  const secondSession = await openDeviceSession(server, account);
  await secondSession.synchronize();
  await secondSession.write(writer => writer.update('post', post.id, { isPublic: false }));
  await secondSession.synchronize();

  await queue.uploadNow();
  expect(uploadCount).toBe(0);
});

test('leaves a photo that is on another device to that device', async () => {
  const post = await createTestPost(session, createFakePhotoDevice(), { isPublic: true });
  await queue.uploadNow();
  expect(queue.getUploadState(post)).toBe('local');
});

test('reports the state uploading during the request', async () => {
  const post = await createTestPost(session, device, { isPublic: true });
  const states = [];
  onUploadRequest = async () => states.push(queue.getUploadState(post));
  await queue.uploadNow();
  expect(states).toEqual(['uploading']);
});

test('uploads the other posts when the server refuses one photo', async () => {
  const corruptPost = await createPublicPost();
  const corruptPath = getPhotoPath(session.stylistId, corruptPost.afterPhotoId);
  await device.files.moveFile(device.writeTemporaryFile(Buffer.from('text')), corruptPath);
  const validPost = await publishPost();
  expect([corruptPost, validPost].map(queue.getUploadState)).toEqual(['failed', 'uploaded']);
});

test('sends only the missing photo after a restart', async () => {
  const post = await createPublicPost();
  onUploadRequest = async () => uploadCount === 2 && queue.stop();
  await queue.uploadNow();

  uploadCount = 0;
  queue = startTestQueue(session, device);
  await queue.uploadNow();
  expect([uploadCount, queue.getUploadState(await readPost(post))]).toEqual([1, 'uploaded']);
});

test('the URL of a replaced photo returns 404', async () => {
  const post = await publishPost();
  const afterPhotoId = await storeTestPhoto(session, device);
  await session.write(writer => updatePost(writer, post, { ...post, afterPhotoId }));
  await queue.uploadNow();
  await session.synchronize();
  expect((await fetch(post.afterUrl)).status).toBe(404);
});

test('the URL of an unpublished post returns 404', async () => {
  const post = await publishPost();
  await editPost(post, { isPublic: false });
  await session.synchronize();
  expect((await fetch(post.afterUrl)).status).toBe(404);
});

test('another device downloads the uploaded photo of an unpublished post', async () => {
  const post = await editPost(await publishPost(), { isPublic: false });
  await session.synchronize();
  const secondDevice = createFakePhotoDevice(server.url);
  const uri = await loadPhotoFile(session, secondDevice, getPostPhoto(post, 'after'));
  expect(await secondDevice.files.hasFile(uri)).toBe(true);
});

test('puts a saved logo on the public page', async () => {
  await saveLogo(session, device, await createTemporaryPhoto(device));
  await queue.uploadNow();
  await session.synchronize();
  expect((await fetch((await fetchPublicProfile()).logoUrl)).status).toBe(200);
});

test('stores no logo URL when the logo was removed during the upload', async () => {
  await saveLogo(session, device, await createTemporaryPhoto(device));
  onUploadRequest = () => saveLogo(session, device, null);
  await queue.uploadNow();
  expect((await getRecord(session.database, 'stylist', session.stylistId)).logoUrl).toBeNull();
});

test('counts the private photos and the unsent logo of this device as phone-only', async () => {
  await publishPost();
  await createTestPost(session, device);
  await createTestPost(session, createFakePhotoDevice());
  await saveLogo(session, device, await createTemporaryPhoto(device));
  expect(await countPhoneOnlyPhotos(session, device)).toBe(2);
});
