/** A wall-clock time without a zone, as `HH:mm`. */
export type LocalTime = string;

const NOON: LocalTime = '12:00';

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function toLocalTime(minuteOfDay: number): LocalTime {
  const hour = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  const minute = String(minuteOfDay % 60).padStart(2, '0');
  return `${hour}:${minute}`;
}

export function formatLocalTime(time: LocalTime, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** For example `3:00–4:00 PM` or `11:00 AM–1:00 PM`. An `end` before `start` is on the next day. */
export function formatLocalTimeRange(
  { start, end }: { start: LocalTime; end: LocalTime },
  uses24HourClock: boolean,
): string {
  const isWithinHalfDay = start < end && (end < NOON || start >= NOON);
  const startText = formatLocalTime(start, uses24HourClock);
  const endText = formatLocalTime(end, uses24HourClock);
  return `${isWithinHalfDay ? startText.replace(/ [AP]M$/, '') : startText}–${endText}`;
}
