import { DAY_MS, MINUTE_MS } from './durations';
import { toInstant, type Instant } from './instant';
import { addDays, type DateRange, type LocalDate } from './localDate';
import { toMinuteOfDay, type LocalTime } from './localTime';

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

/** `start` is inclusive and `end` is exclusive. */
export interface InstantRange {
  start: Instant;
  end: Instant;
}

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  offsetMsByUtcDay: Map<number, number>;
}

const MAX_CACHED_DAY_COUNT = 5000;
const zoneCaches = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  let cache = zoneCaches.get(timeZone);
  if (!cache) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    cache = { formatter, offsetMsByUtcDay: new Map() };
    zoneCaches.set(timeZone, cache);
  }
  return cache;
}

// Hermes on iOS mislabels the output of formatToParts, so this parses the digits of format().
function measureOffsetMs({ formatter }: ZoneCache, epochMs: number): number {
  const digitGroups = formatter.format(epochMs).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = digitGroups.map(Number);
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

function getOffsetMsAtUtcDay(cache: ZoneCache, utcDay: number): number {
  let offsetMs = cache.offsetMsByUtcDay.get(utcDay);
  if (offsetMs === undefined) {
    if (cache.offsetMsByUtcDay.size >= MAX_CACHED_DAY_COUNT) cache.offsetMsByUtcDay.clear();
    offsetMs = measureOffsetMs(cache, utcDay * DAY_MS);
    cache.offsetMsByUtcDay.set(utcDay, offsetMs);
  }
  return offsetMs;
}

// Intl calls cross into platform code on Hermes, so only transition days are measured each time.
function getOffsetMs(epochMs: number, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  const utcDay = Math.floor(epochMs / DAY_MS);
  const offsetMs = getOffsetMsAtUtcDay(cache, utcDay);
  const isTransitionDay = offsetMs !== getOffsetMsAtUtcDay(cache, utcDay + 1);
  return isTransitionDay ? measureOffsetMs(cache, epochMs) : offsetMs;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const epochMs = Date.parse(instant);
  const wallClock = toInstant(epochMs + getOffsetMs(epochMs, timeZone));
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return toLocalDateTime(instant, timeZone).date;
}

/** Returns null for a time that a clock change skips, and the first of a time that it repeats. */
export function resolveLocalDateTime(
  { date, time }: LocalDateTime,
  timeZone: string,
): Instant | null {
  const wallClockMs = Date.parse(date) + toMinuteOfDay(time) * MINUTE_MS;
  for (const probeMs of [wallClockMs - DAY_MS, wallClockMs + DAY_MS]) {
    const offsetMs = getOffsetMs(probeMs, timeZone);
    const epochMs = wallClockMs - offsetMs;
    if (getOffsetMs(epochMs, timeZone) === offsetMs) return toInstant(epochMs);
  }
  return null;
}

/** Like `resolveLocalDateTime`, but moves a skipped time forward by the length of the gap. */
export function resolveOrShiftLocalDateTime(local: LocalDateTime, timeZone: string): Instant {
  const wallClockMs = Date.parse(local.date) + toMinuteOfDay(local.time) * MINUTE_MS;
  return (
    resolveLocalDateTime(local, timeZone) ??
    toInstant(wallClockMs - getOffsetMs(wallClockMs - DAY_MS, timeZone))
  );
}

export function getStartOfDay(date: LocalDate, timeZone: string): Instant {
  return resolveOrShiftLocalDateTime({ date, time: '00:00' }, timeZone);
}

export function toInstantRange({ firstDate, lastDate }: DateRange, timeZone: string): InstantRange {
  return {
    start: getStartOfDay(firstDate, timeZone),
    end: getStartOfDay(addDays(lastDate, 1), timeZone),
  };
}
