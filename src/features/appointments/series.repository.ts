import type { Appointment } from '@foilio/domain/entities/scheduling';
import type { AppointmentTiming } from '@foilio/domain/scheduling/conflicts';
import { listRepeatDates, type Recurrence } from '@foilio/domain/scheduling/recurrence';
import type { Instant } from '@foilio/domain/time/instant';
import type { LocalDate } from '@foilio/domain/time/localDate';
import { resolveLocalDateTime, toLocalDateTime } from '@foilio/domain/time/timeZone';
import type { SqlExecutor } from '../../core/database/Database';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import type { AppointmentWithClient } from './appointments.repository';
import { findConflict } from './availability.repository';
import { createAppointment, type NewAppointment, type SaveResult } from './saveAppointment';

export interface SkippedRepeat {
  date: LocalDate;
  /** Null when a clock change skips the time on `date`. */
  conflict: AppointmentWithClient | null;
}

/** The repeats after a first appointment. */
export interface RepeatPlan {
  starts: Instant[];
  skipped: SkippedRepeat[];
}

export async function planRepeats(
  database: SqlExecutor,
  first: AppointmentTiming,
  recurrence: Recurrence,
  timeZone: string,
): Promise<RepeatPlan> {
  const { date: firstDate, time } = toLocalDateTime(first.start, timeZone);
  const plan: RepeatPlan = { starts: [], skipped: [] };
  for (const date of listRepeatDates(firstDate, recurrence)) {
    const start = resolveLocalDateTime({ date, time }, timeZone);
    const conflict = start === null ? null : await findConflict(database, { ...first, start });
    if (start === null || conflict) plan.skipped.push({ date, conflict });
    else plan.starts.push(start);
  }
  return plan;
}

/** Saves nothing when any start conflicts, so no date is left out without having been listed. */
export async function createSeries(
  writer: RecordWriter,
  first: NewAppointment,
  repeatStarts: readonly Instant[],
): Promise<SaveResult> {
  for (const start of repeatStarts) {
    const conflict = await findConflict(writer, { ...first, start });
    if (conflict) return { outcome: 'conflict', conflict };
  }
  const fields = { ...first, seriesId: writer.createUuid() };
  const result = await createAppointment(writer, fields);
  if (result.outcome === 'saved') {
    await writer.createMany(
      'appointment',
      repeatStarts.map(start => ({ input: { ...fields, start } })),
    );
  }
  return result;
}

/** The booked appointments of the same series that start after `appointment`. */
export async function listLaterRepeatIds(
  database: SqlExecutor,
  { clientId, seriesId, start }: Appointment,
): Promise<string[]> {
  const rows = await database.query<{ id: string }>(
    `SELECT id FROM appointment
     WHERE clientId = ? AND start > ? AND seriesId = ? AND status = 'booked'`,
    [clientId, start, seriesId],
  );
  return rows.map(row => row.id);
}

export async function deleteAppointments(writer: RecordWriter, ids: string[]): Promise<void> {
  await writer.deleteMany('appointment', ids);
}
