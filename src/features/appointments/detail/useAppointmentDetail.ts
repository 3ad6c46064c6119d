import { useLocalQuery } from '../../../core/query/useLocalQuery';
import { APPOINTMENT_TABLES } from '../appointments.repository';
import { loadAppointmentDetail } from './loadAppointmentDetail';

/** Returns undefined while loading, and null when the appointment does not exist. */
export function useAppointmentDetail(appointmentId: string) {
  return useLocalQuery({
    queryKey: ['appointmentDetail', appointmentId],
    tables: [...APPOINTMENT_TABLES, 'bookingRequest', 'visit'],
    read: database => loadAppointmentDetail(database, appointmentId),
  });
}
