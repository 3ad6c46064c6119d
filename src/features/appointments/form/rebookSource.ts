import type { Appointment, Service } from '@foilio/domain/entities/scheduling';
import { pickTiming } from '@foilio/domain/scheduling/processingGap';
import type { Instant } from '@foilio/domain/time/instant';
import type { SqlExecutor } from '../../../core/database/Database';
import { listRecords } from '../../../core/database/readRecords';
import { getServiceValues, type AppointmentFormValues } from './appointmentFormSchema';

export interface RebookSource {
  start: Instant;
  /** False for a visit without an appointment, whose time is only when it was logged. */
  hasBookedTime: boolean;
  values: Partial<Pick<AppointmentFormValues, 'service' | 'serviceId' | 'timing'>>;
}

export function toRebookSource(appointment: Appointment): RebookSource {
  const { start, service, serviceId } = appointment;
  const values = { service, serviceId, timing: pickTiming(appointment) };
  return { start, hasBookedTime: true, values };
}

/** The client's latest appointment or visit before `endOfToday`, else their next appointment. */
export async function findRebookSource(
  database: SqlExecutor,
  clientId: string,
  endOfToday: Instant,
  services: readonly Service[],
): Promise<RebookSource | null> {
  const findAppointment = async (rangeClauses: string) => {
    const clauses = `WHERE clientId = ? AND status IN ('booked', 'completed') ${rangeClauses} LIMIT 1`;
    return (await listRecords(database, 'appointment', clauses, [clientId, endOfToday]))[0];
  };
  const lastAppointment = await findAppointment('AND start < ? ORDER BY start DESC');
  const [laterVisit] = await listRecords(
    database,
    'visit',
    'WHERE clientId = ? AND date > ? AND appointmentId IS NULL ORDER BY date DESC LIMIT 1',
    [clientId, lastAppointment?.start ?? ''],
  );
  if (laterVisit) {
    const service = services.find(({ name }) => name === laterVisit.service);
    const values = service ? getServiceValues(service) : { service: laterVisit.service };
    return { start: laterVisit.date, hasBookedTime: false, values };
  }
  const appointment = lastAppointment ?? (await findAppointment('AND start >= ? ORDER BY start'));
  return appointment ? toRebookSource(appointment) : null;
}
