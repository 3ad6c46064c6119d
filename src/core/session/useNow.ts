import { MINUTE_MS, SECOND_MS } from '@foilio/domain/time/durations';
import { toInstant, type Instant } from '@foilio/domain/time/instant';
import type { LocalDate } from '@foilio/domain/time/localDate';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { useCallback, useSyncExternalStore } from 'react';
import { useDevice } from '../device/DeviceServices';
import { useStylist } from './useStylist';

/** Renders again only when `select` returns a different value. */
export function useClockValue<Value extends string | number | boolean>(
  select: (nowMs: number) => Value,
): Value {
  const { clock } = useDevice();
  const subscribe = useCallback((onTick: () => void) => {
    const timer = setInterval(onTick, SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return useSyncExternalStore(subscribe, () => select(clock.getNowMs()));
}

/** The start of the current minute. */
export function useNow(): Instant {
  return useClockValue(nowMs => toInstant(nowMs - (nowMs % MINUTE_MS)));
}

/** The current date in the business time zone. */
export function useToday(): LocalDate {
  const { timeZone } = useStylist();
  return useClockValue(nowMs => toLocalDate(toInstant(nowMs), timeZone));
}
