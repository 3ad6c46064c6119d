import { randomUUID } from 'node:crypto';
import { createFakePhotoDevice } from '../../../../test/fakes/createFakePhotoDevice';
import {
  createTemporaryPhoto,
  createTestPost,
  storeTestPhoto,
} from '../../../../test/support/testPosts';
import { openOfflineSession } from '../../../../test/support/testSession';
import { applyPulledRecords } from '../../../core/sync/applyPulledRecords';
import { readLocalLogo } from '../../logo/localLogo';
import { saveLogo } from '../../logo/saveLogo';
import { draftPhotoIds, listStoredPhotoIds, storeDraftPhoto } from '../../photos/photoFiles';
import { deleteUnreferencedPhotos } from '../deleteUnreferencedPhotos';

let session, device;

beforeEach(async () => {
  session = await openOfflineSession();
  device = createFakePhotoDevice();
});

async function listIdsAfterCleanUp() {
  await deleteUnreferencedPhotos(session, device);
  return [...(await listStoredPhotoIds(device, session.stylistId))];
}

async function createDraftPhoto() {
  const photoId = randomUUID();
  await storeDraftPhoto(device, session.stylistId, photoId, await createTemporaryPhoto(device));
  return photoId;
}

test('keeps both photos of a post', async () => {
  const beforePhotoId = await storeTestPhoto(session, device);
  const post = await createTestPost(session, device, { beforePhotoId });
  expect(await listIdsAfterCleanUp()).toEqual([beforePhotoId, post.afterPhotoId]);
});

test('deletes the photo and thumbnail of a deleted post', async () => {
  const post = await createTestPost(session, device);
  await session.write(writer => writer.delete('post', post.id));
  expect(await listIdsAfterCleanUp()).toEqual([]);
});

test('keeps the photo of an open form', async () => {
  const photoId = await createDraftPhoto();
  expect(await listIdsAfterCleanUp()).toEqual([photoId]);
});

test('keeps the photo of a form that is saved and closed during the clean-up', async () => {
  const afterPhotoId = await createDraftPhoto();
  const { listFiles } = device.files;
  jest.spyOn(device.files, 'listFiles').mockImplementationOnce(async directory => {
    await session.write(writer => writer.create('post', { afterPhotoId }));
    draftPhotoIds.delete(afterPhotoId);
    return listFiles(directory);
  });
  expect(await listIdsAfterCleanUp()).toEqual([afterPhotoId]);
});

test('keeps the photo of an unsent post that another device deleted', async () => {
  const { id, updatedAt, afterPhotoId } = await createTestPost(session, device);
  const deletedRecord = { entity: 'post', id, payload: {}, updatedAt, deleted: true };
  await session.database.runTransaction(transaction =>
    applyPulledRecords(transaction, [deletedRecord], []),
  );
  expect(await listIdsAfterCleanUp()).toEqual([afterPhotoId]);
});

test('keeps only the latest logo', async () => {
  await saveLogo(session, device, await createTemporaryPhoto(device));
  await saveLogo(session, device, await createTemporaryPhoto(device));
  expect(await listIdsAfterCleanUp()).toEqual([(await readLocalLogo(session.database)).photoId]);
});
