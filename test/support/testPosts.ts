import { randomUUID } from 'node:crypto';
import type { EntityInput } from '@foilio/domain/entities/entities';
import type { AccountSession } from '../../src/core/session/AccountSession';
import { draftPhotoIds, storeDraftPhoto } from '../../src/features/photos/photoFiles';
import type { createFakePhotoDevice } from '../fakes/createFakePhotoDevice';
import { createImage } from './photoUpload';

type FakePhotoDevice = ReturnType<typeof createFakePhotoDevice>;

export async function createTemporaryPhoto(device: FakePhotoDevice, widthPx = 40) {
  return device.writeTemporaryFile(
    await createImage(widthPx, widthPx * 1.25)
      .jpeg()
      .toBuffer(),
  );
}

/** Stores a photo's files on `device`, and returns its id. */
export async function storeTestPhoto(
  session: AccountSession,
  device: FakePhotoDevice,
  widthPx?: number,
) {
  const photoId = randomUUID();
  await storeDraftPhoto(
    device,
    session.stylistId,
    photoId,
    await createTemporaryPhoto(device, widthPx),
  );
  draftPhotoIds.delete(photoId);
  return photoId;
}

/** Creates a post whose after photo is on `device`. */
export async function createTestPost(
  session: AccountSession,
  device: FakePhotoDevice,
  fields: EntityInput<'post'> = {},
) {
  const afterPhotoId = await storeTestPhoto(session, device);
  return session.write(writer => writer.create('post', { afterPhotoId, ...fields }));
}
