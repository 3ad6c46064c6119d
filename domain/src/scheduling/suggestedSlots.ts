import type { WorkingPeriod } from '../entities/stylist';
import { addMinutes, type Instant } from '../time/instant';
import { resolveLocalDateTime, toLocalDateTime } from '../time/timeZone';
import { findAvailableSlots, type AvailabilityQuery } from './availability';

const MIN_SUGGESTION_SPACING_MIN = 60;

/** Used for suggestions while the stylist has no working hours that fit the service. */
export const FALLBACK_WORKING_HOURS: WorkingPeriod[] = [0, 1, 2, 3, 4, 5, 6].map(weekday => ({
  weekday,
  start: '09:00',
  end: '20:00',
}));

/** A form holds a local time, which cannot name the second pass of a repeated hour. */
function isUnambiguous(slot: Instant, timeZone: string): boolean {
  return resolveLocalDateTime(toLocalDateTime(slot, timeZone), timeZone) === slot;
}

/** The earliest start that is a real alternative to a suggestion at `slot`. */
export function getNextSuggestionStart(slot: Instant, durationMin: number): Instant {
  return addMinutes(slot, Math.max(durationMin, MIN_SUGGESTION_SPACING_MIN));
}

/** Returns up to `maxCount` available slots, earliest first and spaced apart. */
export function suggestSlots(query: AvailabilityQuery, maxCount: number): Instant[] {
  const suggestions: Instant[] = [];
  let earliestStart = query.earliestStart;
  for (const slot of findAvailableSlots(query)) {
    if (suggestions.length === maxCount) break;
    if (slot < earliestStart || !isUnambiguous(slot, query.timeZone)) continue;
    suggestions.push(slot);
    earliestStart = getNextSuggestionStart(slot, query.timing.durationMin);
  }
  return suggestions;
}
