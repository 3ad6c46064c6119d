import { formatLocalTime, toLocalTime } from '@foilio/domain/time/localTime';
import { useTranslation } from 'react-i18next';
import { useStylist } from '../../core/session/useStylist';
import { MINUTES_PER_DAY, type DaySpan } from './timeline/daySpans';

export function useFormatSpan(): (span: DaySpan) => string {
  const { t } = useTranslation();
  const { uses24HourClock } = useStylist();
  const formatMinute = (minute: number) =>
    formatLocalTime(toLocalTime(minute % MINUTES_PER_DAY), uses24HourClock);

  return ({ startMinute, endMinute }) =>
    endMinute - startMinute === MINUTES_PER_DAY
      ? t('appointments.calendar.allDay')
      : `${formatMinute(startMinute)}–${formatMinute(endMinute)}`;
}
