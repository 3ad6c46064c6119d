import { MINUTE_MS } from './durations';

/** ISO 8601 in UTC with milliseconds. The fixed width makes string order equal time order. */
export type Instant = string;

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function addMinutes(instant: Instant, minuteCount: number): Instant {
  return toInstant(Date.parse(instant) + minuteCount * MINUTE_MS);
}

export function countMinutesBetween(start: Instant, end: Instant): number {
  return (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
}
