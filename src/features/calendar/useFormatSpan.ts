import { formatLocalTimeRange, toLocalTime } from '@foilio/domain/time/localTime';
import { useTranslation } from 'react-i18next';
import { useStylist } from '../../core/session/useStylist';
import { MINUTES_PER_DAY, type DaySpan } from './timeline/daySpans';

export function useFormatSpan(): (span: DaySpan) => string {
  const { t } = useTranslation();
  const { uses24HourClock } = useStylist();

  return function formatSpan({ startMinute, endMinute }) {
    if (endMinute - startMinute === MINUTES_PER_DAY) return t('appointments.calendar.allDay');
    const range = {
      start: toLocalTime(startMinute),
      end: toLocalTime(endMinute % MINUTES_PER_DAY),
    };
    return formatLocalTimeRange(range, uses24HourClock);
  };
}
