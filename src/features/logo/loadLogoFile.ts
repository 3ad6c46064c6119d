import { getRecord } from '../../core/database/readRecords';
import type { AccountSession } from '../../core/session/AccountSession';
import { loadPhotoFile, type PhotoDevice } from '../photos/photoFiles';
import { readLocalLogo, resolveLogo } from './localLogo';

/** Returns null without a logo, and when its download fails: an export then shows initials. */
export async function loadLogoFile(
  session: AccountSession,
  device: PhotoDevice,
): Promise<string | null> {
  const { logoUrl } = await getRecord(session.database, 'stylist', session.stylistId);
  const logo = resolveLogo(await readLocalLogo(session.database), logoUrl);
  return logo && loadPhotoFile(session, device, logo).catch(() => null);
}
