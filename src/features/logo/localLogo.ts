import type { SqlExecutor } from '../../core/database/Database';
import { readLocalValue } from '../../core/database/localValues';
import type { PhotoReference } from '../photos/photoReference';

export const LOCAL_LOGO_KEY = 'localLogo';

/** The logo that was last chosen on this device. `url` is null until it is uploaded. */
export interface LocalLogo {
  photoId: string;
  url: string | null;
}

export function readLocalLogo(database: SqlExecutor): Promise<LocalLogo | null> {
  return readLocalValue(database, LOCAL_LOGO_KEY);
}

/** The local logo applies until it is uploaded and another device changes `logoUrl`. */
export function resolveLogo(
  localLogo: LocalLogo | null,
  logoUrl: string | null,
): PhotoReference | null {
  if (localLogo && (localLogo.url === null || localLogo.url === logoUrl)) return localLogo;
  return logoUrl === null ? null : { photoId: null, url: logoUrl };
}
