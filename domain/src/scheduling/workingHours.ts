import type { WorkingPeriod } from '../entities/stylist';
import type { LocalTime } from '../time/localTime';

/** Seven days of this many periods is the limit of `Stylist.workingHours`. */
export const MAX_DAILY_PERIOD_COUNT = 4;

export interface TimeRange {
  start: LocalTime;
  end: LocalTime;
}

export type TimeRangeError = 'endNotAfterStart' | 'overlap';

/** Returns the seven weekdays, starting at `weekStartsOn`. 0 is Sunday. */
export function listWeekdays(weekStartsOn: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (weekStartsOn + index) % 7);
}

export function listTimeRanges(
  workingHours: readonly WorkingPeriod[],
  weekday: number,
): TimeRange[] {
  return workingHours
    .filter(period => period.weekday === weekday)
    .map(({ start, end }) => ({ start, end }));
}

/** Sets `ranges` on each of `weekdays`, and sorts the result. Empty `ranges` closes those days. */
export function replaceTimeRanges(
  workingHours: readonly WorkingPeriod[],
  weekdays: readonly number[],
  ranges: readonly TimeRange[],
): WorkingPeriod[] {
  return [
    ...workingHours.filter(period => !weekdays.includes(period.weekday)),
    ...weekdays.flatMap(weekday => ranges.map(({ start, end }) => ({ weekday, start, end }))),
  ].sort((left, right) => left.weekday - right.weekday || (left.start < right.start ? -1 : 1));
}

/** Validates `range` against the ranges that are listed before it on the same day. */
export function findTimeRangeError(
  range: TimeRange,
  precedingRanges: readonly TimeRange[],
): TimeRangeError | undefined {
  if (range.end <= range.start) return 'endNotAfterStart';
  const overlaps = precedingRanges.some(({ start, end }) => start < range.end && range.start < end);
  return overlaps ? 'overlap' : undefined;
}
