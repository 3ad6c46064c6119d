import type { Appointment, BookingRequest } from '@foilio/domain/entities/scheduling';
import { isActiveAppointment } from '@foilio/domain/scheduling/conflicts';
import type { SqlExecutor } from '../../../core/database/Database';
import { findDerivedRecord } from '../../../core/database/findDerivedRecord';
import { countRecords, findRecord } from '../../../core/database/readRecords';
import { attachClients, type AppointmentWithClient } from '../appointments.repository';
import { findConflict } from '../availability.repository';
import { listLaterRepeatIds } from '../series.repository';

export interface AppointmentDetail {
  appointment: AppointmentWithClient;
  /** Set once the appointment is checked out. */
  visitId: string | null;
  overlap: AppointmentWithClient | null;
  laterRepeatIds: string[];
  /** The request that the appointment came from, until a confirmation is sent. */
  unansweredRequest: BookingRequest | null;
  /** The client's no-shows before this appointment. */
  earlierNoShowCount: number;
}

async function findUnansweredRequest(
  database: SqlExecutor,
  { bookingRequestId, status, confirmationSentAt }: Appointment,
): Promise<BookingRequest | null> {
  const isUnanswered = bookingRequestId !== null && status === 'booked' && !confirmationSentAt;
  return isUnanswered ? findRecord(database, 'bookingRequest', bookingRequestId) : null;
}

export async function loadAppointmentDetail(
  database: SqlExecutor,
  appointmentId: string,
): Promise<AppointmentDetail | null> {
  const record = await findRecord(database, 'appointment', appointmentId);
  const [appointment] = await attachClients(database, record ? [record] : []);
  if (!appointment) return null;
  const { record: visit } = await findDerivedRecord(database, 'visit', appointmentId);
  return {
    appointment,
    visitId: visit?.id ?? null,
    overlap: isActiveAppointment(appointment) ? await findConflict(database, appointment) : null,
    laterRepeatIds: await listLaterRepeatIds(database, appointment),
    unansweredRequest: await findUnansweredRequest(database, appointment),
    earlierNoShowCount: await countRecords(
      database,
      'appointment',
      "WHERE clientId = ? AND start < ? AND status = 'noShow'",
      [appointment.clientId, appointment.start],
    ),
  };
}
