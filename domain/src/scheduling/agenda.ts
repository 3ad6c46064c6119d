import { addMinutes, type Instant } from '../time/instant';
import { getBusyIntervals, type AppointmentTiming, type ScheduledAppointment } from './conflicts';

export type AppointmentPhase = 'upcoming' | 'inProgress' | 'processing' | 'ended';

export interface Agenda<Item> {
  /** The appointment that needs the stylist now, or next. */
  featured: Item | undefined;
  /** Booked and over. */
  awaitingCheckout: Item[];
  /** Booked and not over. */
  remaining: Item[];
  /** Completed or no-show. */
  closed: Item[];
}

export function getAppointmentPhase(timing: AppointmentTiming, now: Instant): AppointmentPhase {
  if (now < timing.start) return 'upcoming';
  if (now >= addMinutes(timing.start, timing.durationMin)) return 'ended';
  const nowMs = Date.parse(now);
  const isBusy = getBusyIntervals(Date.parse(timing.start), timing).some(
    ({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs,
  );
  return isBusy ? 'inProgress' : 'processing';
}

/** Splits one day's appointments, which must be sorted by start. Cancelled ones are left out. */
export function createAgenda<Item extends ScheduledAppointment>(
  appointments: readonly Item[],
  now: Instant,
): Agenda<Item> {
  const booked = appointments.filter(({ status }) => status === 'booked');
  const listInPhase = (phase: AppointmentPhase) =>
    booked.filter(appointment => getAppointmentPhase(appointment, now) === phase);
  const ended = listInPhase('ended');
  const featured =
    listInPhase('inProgress').at(0) ??
    listInPhase('processing').at(0) ??
    listInPhase('upcoming').at(0) ??
    ended.at(-1);

  return {
    featured,
    awaitingCheckout: ended.filter(appointment => appointment !== featured),
    remaining: booked.filter(
      appointment => appointment !== featured && !ended.includes(appointment),
    ),
    closed: appointments.filter(({ status }) => status === 'completed' || status === 'noShow'),
  };
}

/** Returns the booked appointment in whose processing gap `appointment` starts. */
export function findProcessingAppointment<Item extends ScheduledAppointment>(
  appointment: Item,
  appointments: readonly Item[],
): Item | undefined {
  return appointments.find(
    other =>
      other.status === 'booked' && getAppointmentPhase(other, appointment.start) === 'processing',
  );
}
