import type { EntityInput } from '@foilio/domain/entities/entities';
import type { Appointment } from '@foilio/domain/entities/scheduling';
import { isActiveAppointment, type AppointmentTiming } from '@foilio/domain/scheduling/conflicts';
import { createUpdatePayload } from '@foilio/domain/sync/opPayload';
import { getRecord } from '../../core/database/readRecords';
import type { RecordChanges, RecordWriter } from '../../core/sync/RecordWriter';
import type { AppointmentWithClient } from './appointments.repository';
import { findConflict } from './availability.repository';

export type NewAppointment = EntityInput<'appointment'> & AppointmentTiming;

export type SaveResult =
  | { outcome: 'saved'; appointment: Appointment }
  | { outcome: 'conflict'; conflict: AppointmentWithClient };

export async function createAppointment(
  writer: RecordWriter,
  fields: NewAppointment,
): Promise<SaveResult> {
  // Throws when the client was deleted while the form was open.
  await getRecord(writer, 'client', fields.clientId);
  const conflict = await findConflict(writer, fields);
  if (conflict) return { outcome: 'conflict', conflict };
  return { outcome: 'saved', appointment: await writer.create('appointment', fields) };
}

/** An overlap that arrived through sync must not block an edit that leaves the time alone. */
export function needsConflictCheck(current: Appointment, edited: Appointment): boolean {
  const isRescheduled =
    edited.start !== current.start ||
    edited.durationMin !== current.durationMin ||
    edited.processingOffsetMin !== current.processingOffsetMin ||
    edited.processingDurationMin !== current.processingDurationMin;
  return isActiveAppointment(edited) && (isRescheduled || !isActiveAppointment(current));
}

/** Edits, moves, cancels or restores. Only the fields that differ from `baseline` are written. */
export async function updateAppointment(
  writer: RecordWriter,
  { baseline, changes }: { baseline: Appointment; changes: RecordChanges<'appointment'> },
): Promise<SaveResult> {
  const current = await getRecord(writer, 'appointment', baseline.id);
  const edited = { ...current, ...createUpdatePayload('appointment', baseline, changes) };
  if (edited.clientId !== current.clientId) await getRecord(writer, 'client', edited.clientId);
  const conflict = needsConflictCheck(current, edited) ? await findConflict(writer, edited) : null;
  if (conflict) return { outcome: 'conflict', conflict };
  const appointment = await writer.update('appointment', baseline.id, changes, baseline);
  return { outcome: 'saved', appointment };
}
