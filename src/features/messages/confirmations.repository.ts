import type { Appointment } from '@foilio/domain/entities/scheduling';
import type { RecordWriter } from '../../core/sync/RecordWriter';

/** `appointment.start` is the start that the text named, which a sync may have changed since. */
export function markConfirmationSent(
  writer: RecordWriter,
  appointment: Pick<Appointment, 'id' | 'start'>,
): Promise<Appointment> {
  return writer.update('appointment', appointment.id, {
    confirmationSentAt: writer.now,
    confirmedStart: appointment.start,
  });
}
