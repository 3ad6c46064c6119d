import { toInstantRange, type InstantRange } from '@foilio/domain/time/timeZone';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';

export function useTodayRange(): InstantRange {
  const today = useToday();
  return toInstantRange({ firstDate: today, lastDate: today }, useStylist().timeZone);
}
