import { useLocalValue } from '../../core/query/useLocalQuery';
import { useStylist } from '../../core/session/useStylist';
import type { PhotoReference } from '../photos/photoReference';
import { LOCAL_LOGO_KEY, resolveLogo, type LocalLogo } from './localLogo';

/** Undefined while loading, and null without a logo. */
export function useLogo(): PhotoReference | null | undefined {
  const { logoUrl } = useStylist();
  const localLogo = useLocalValue<LocalLogo>(LOCAL_LOGO_KEY);
  return localLogo === undefined ? undefined : resolveLogo(localLogo, logoUrl);
}
