import type { Instant } from '@foilio/domain/time/instant';
import type { LocalDate } from '@foilio/domain/time/localDate';

export interface AppointmentEditParams {
  appointmentId?: string;
  clientId?: string;
  start?: Instant;
  /** Without `start`, the form opens on the first available slot of this date. */
  date?: LocalDate;
  durationMin?: number;
  /** Prefills the last service of `clientId`. */
  isRebook?: boolean;
  /** With `isRebook`, the appointment to prefill from instead of the last one. */
  sourceAppointmentId?: string;
  /** Accepts that request, at `start` when it is given. */
  bookingRequestId?: string;
}

export type AppointmentRoutes = {
  AppointmentDetail: { appointmentId: string };
  AppointmentEdit: AppointmentEditParams | undefined;
};
