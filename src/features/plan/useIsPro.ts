import { isProActive } from '@foilio/domain/plan';
import { useClockValue } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';

export function useIsPro(): boolean {
  const stylist = useStylist();
  return useClockValue(nowMs => isProActive(stylist, nowMs));
}
