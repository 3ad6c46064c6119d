import type { Appointment } from '../entities/scheduling';
import { MINUTE_MS } from '../time/durations';
import { addMinutes } from '../time/instant';
import type { InstantRange } from '../time/timeZone';

export type ServiceTiming = Pick<
  Appointment,
  'durationMin' | 'processingOffsetMin' | 'processingDurationMin'
>;
export type AppointmentTiming = ServiceTiming & Pick<Appointment, 'start'>;
export type ScheduledAppointment = AppointmentTiming & Pick<Appointment, 'id' | 'status'>;

/** `startMs` is inclusive and `endMs` is exclusive. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export function isActiveAppointment({ status }: Pick<Appointment, 'status'>): boolean {
  return status === 'booked' || status === 'completed';
}

export function getAppointmentRange({ start, durationMin }: AppointmentTiming): InstantRange {
  return { start, end: addMinutes(start, durationMin) };
}

/** Returns null without a processing gap. */
export function getProcessingRange(timing: AppointmentTiming): InstantRange | null {
  if (timing.processingOffsetMin === null || timing.processingDurationMin === null) return null;
  const start = addMinutes(timing.start, timing.processingOffsetMin);
  return { start, end: addMinutes(start, timing.processingDurationMin) };
}

/** The parts of a service that occupy the stylist: all of it except the processing gap. */
export function getBusyIntervals(startMs: number, timing: ServiceTiming): Interval[] {
  const endMs = startMs + timing.durationMin * MINUTE_MS;
  if (timing.processingOffsetMin === null || timing.processingDurationMin === null) {
    return [{ startMs, endMs }];
  }
  const gapStartMs = startMs + timing.processingOffsetMin * MINUTE_MS;
  const gapEndMs = gapStartMs + timing.processingDurationMin * MINUTE_MS;
  return [
    { startMs, endMs: gapStartMs },
    { startMs: gapEndMs, endMs },
  ].filter(interval => interval.startMs < interval.endMs);
}

export function hasOverlap(leftIntervals: Interval[], rightIntervals: Interval[]): boolean {
  return leftIntervals.some(left =>
    rightIntervals.some(right => left.startMs < right.endMs && right.startMs < left.endMs),
  );
}

/** Skips the appointment with the candidate's `id`, and cancelled and no-show appointments. */
export function findConflictingAppointment<Existing extends ScheduledAppointment>(
  candidate: AppointmentTiming & { id?: string },
  appointments: readonly Existing[],
): Existing | undefined {
  const candidateIntervals = getBusyIntervals(Date.parse(candidate.start), candidate);
  return appointments.find(
    existing =>
      existing.id !== candidate.id &&
      isActiveAppointment(existing) &&
      hasOverlap(candidateIntervals, getBusyIntervals(Date.parse(existing.start), existing)),
  );
}
