import type { EntityInput } from '@foilio/domain/entities/entities';
import type { TimeOff } from '@foilio/domain/entities/scheduling';
import { replaceTimeRanges, type TimeRange } from '@foilio/domain/scheduling/workingHours';
import type { Instant } from '@foilio/domain/time/instant';
import type { SqlExecutor } from '../../core/database/Database';
import { getRecord, listRecords } from '../../core/database/readRecords';
import type { RecordWriter } from '../../core/sync/RecordWriter';

export interface WorkingDaysChange {
  stylistId: string;
  weekdays: readonly number[];
  ranges: readonly TimeRange[];
}

/** Reads the hours inside the transaction, so other weekdays keep changes that synced in. */
export async function saveWorkingDays(
  writer: RecordWriter,
  { stylistId, weekdays, ranges }: WorkingDaysChange,
): Promise<void> {
  const { workingHours } = await getRecord(writer, 'stylist', stylistId);
  await writer.update('stylist', stylistId, {
    workingHours: replaceTimeRanges(workingHours, weekdays, ranges),
  });
}

export function listTimeOffEndingAfter(
  database: SqlExecutor,
  instant: Instant,
): Promise<TimeOff[]> {
  return listRecords(database, 'timeOff', 'WHERE "end" > ? ORDER BY start, id', [instant]);
}

/** `baseline` is the time off that the form opened with, or null for a new one. */
export function saveTimeOff(
  writer: RecordWriter,
  input: EntityInput<'timeOff'>,
  baseline: TimeOff | null,
): Promise<TimeOff> {
  return baseline
    ? writer.update('timeOff', baseline.id, input, baseline)
    : writer.create('timeOff', input);
}
