import type { Instant } from '@foilio/domain/time/instant';
import { useId } from 'react';
import { useLocalQuery } from '../../../core/query/useLocalQuery';
import { useNow } from '../../../core/session/useNow';
import { useStylist } from '../../../core/session/useStylist';
import { APPOINTMENT_TABLES } from '../appointments.repository';
import type { AppointmentFormValues } from './appointmentFormSchema';
import { checkSchedule, type ScheduleCheck } from './checkSchedule';
import type { AppointmentDraft } from './loadAppointmentDraft';

/** `check` is the previous result, and `isCurrent` is false, until the given values are checked. */
export function useScheduleCheck(
  draft: AppointmentDraft,
  start: Instant | null,
  { timing, recurrence }: Pick<AppointmentFormValues, 'timing' | 'recurrence'>,
): { check: ScheduleCheck | null; isCurrent: boolean } {
  const settings = useStylist();
  const now = useNow();
  const valuesKey = JSON.stringify([start, timing, recurrence]);
  const result = useLocalQuery({
    queryKey: ['scheduleCheck', useId(), valuesKey],
    tables: [...APPOINTMENT_TABLES, 'timeOff', 'stylist'],
    read: async database => ({
      valuesKey,
      check: start
        ? await checkSchedule(database, { draft, start, timing, recurrence, settings, now })
        : null,
    }),
    keepsPreviousData: true,
  });
  return { check: result?.check ?? null, isCurrent: result?.valuesKey === valuesKey };
}
