import type { DeviceServices } from '../../core/device/DeviceServices';
import type { AccountSession } from '../../core/session/AccountSession';
import { draftPhotoIds, storeDraftPhoto, type PhotoDevice } from '../photos/photoFiles';
import { LOCAL_LOGO_KEY, type LocalLogo } from './localLogo';

/**
 * Stores the JPEG at `temporaryUri` for the upload queue, or removes the logo when it is null.
 * The public page keeps the previous logo until the upload completes.
 */
export async function saveLogo(
  session: AccountSession,
  device: PhotoDevice & Pick<DeviceServices, 'createUuid'>,
  temporaryUri: string | null,
): Promise<void> {
  if (temporaryUri === null) {
    return session.write(async writer => {
      await writer.setLocalValue(LOCAL_LOGO_KEY, null);
      await writer.update('stylist', session.stylistId, { logoUrl: null });
    });
  }

  const logo: LocalLogo = { photoId: device.createUuid(), url: null };
  try {
    await storeDraftPhoto(device, session.stylistId, logo.photoId, temporaryUri);
    await session.write(writer => writer.setLocalValue(LOCAL_LOGO_KEY, logo));
  } finally {
    draftPhotoIds.delete(logo.photoId);
  }
}
