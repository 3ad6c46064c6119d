import { MINUTE_MS } from '../time/durations';
import {
  getBusyIntervals,
  hasOverlap,
  isActiveAppointment,
  type ScheduledAppointment,
} from './conflicts';

/** Returns each pair of conflicting appointments, with the earlier start first. */
export function findOverlappingPairs<Item extends ScheduledAppointment>(
  appointments: readonly Item[],
): [Item, Item][] {
  const entries = appointments
    .filter(isActiveAppointment)
    .map(appointment => {
      const startMs = Date.parse(appointment.start);
      const endMs = startMs + appointment.durationMin * MINUTE_MS;
      return { appointment, startMs, endMs, intervals: getBusyIntervals(startMs, appointment) };
    })
    .sort((left, right) => left.startMs - right.startMs);

  const pairs: [Item, Item][] = [];
  let openEntries: typeof entries = [];
  for (const entry of entries) {
    openEntries = openEntries.filter(earlier => earlier.endMs > entry.startMs);
    for (const earlier of openEntries) {
      if (hasOverlap(earlier.intervals, entry.intervals)) {
        pairs.push([earlier.appointment, entry.appointment]);
      }
    }
    openEntries.push(entry);
  }
  return pairs;
}
