import type { TimeOff } from '@foilio/domain/entities/scheduling';
import { getAppointmentRange } from '@foilio/domain/scheduling/conflicts';
import type { Instant } from '@foilio/domain/time/instant';
import { resolveLocalDateTime, type LocalDateTime } from '@foilio/domain/time/timeZone';
import type { SqlExecutor } from '../../../core/database/Database';
import { findDerivedRecord } from '../../../core/database/findDerivedRecord';
import type { AppointmentWithClient } from '../appointments.repository';
import {
  findConflict,
  findNextSlots,
  listTimeOffInRange,
  type ScheduleSettings,
} from '../availability.repository';
import { needsConflictCheck } from '../saveAppointment';
import { planRepeats, type RepeatPlan } from '../series.repository';
import type { AppointmentFormValues } from './appointmentFormSchema';
import type { AppointmentDraft } from './loadAppointmentDraft';

export interface ScheduleCheck {
  conflict: AppointmentWithClient | null;
  nextSlots: Instant[];
  /** Time off is only a warning. The stylist can book during it. */
  timeOff: TimeOff | null;
  repeatPlan: RepeatPlan | null;
}

interface ScheduleCheckInput extends Pick<AppointmentFormValues, 'timing' | 'recurrence'> {
  draft: AppointmentDraft;
  start: Instant;
  settings: ScheduleSettings;
  now: Instant;
}

/** Returns null for a time that a clock change skips. */
export function resolveStart(
  draft: AppointmentDraft,
  local: LocalDateTime,
  timeZone: string,
): Instant | null {
  const isUnchanged = local.date === draft.values.date && local.time === draft.values.time;
  // Resolving again would move a start in the second pass of a repeated hour to the first.
  if (draft.mode === 'edit' && isUnchanged) return draft.appointment.start;
  return resolveLocalDateTime(local, timeZone);
}

async function findOwnId(database: SqlExecutor, draft: AppointmentDraft) {
  if (draft.mode === 'edit') return draft.appointment.id;
  if (draft.mode !== 'accept') return undefined;
  return (await findDerivedRecord(database, 'appointment', draft.request.id)).id;
}

/** The preview that the form shows. The save checks for conflicts again in its transaction. */
export async function checkSchedule(
  database: SqlExecutor,
  { draft, start, timing, recurrence, settings, now }: ScheduleCheckInput,
): Promise<ScheduleCheck> {
  const candidate = { ...timing, start, id: await findOwnId(database, draft) };
  const isChecked =
    draft.mode !== 'edit' ||
    needsConflictCheck(draft.appointment, { ...draft.appointment, ...timing, start });
  const conflict = isChecked ? await findConflict(database, candidate) : null;
  const [timeOff = null] = await listTimeOffInRange(database, getAppointmentRange(candidate));
  return {
    conflict,
    nextSlots: conflict ? await findNextSlots(database, candidate, settings, now) : [],
    timeOff,
    repeatPlan:
      recurrence && (await planRepeats(database, candidate, recurrence, settings.timeZone)),
  };
}
