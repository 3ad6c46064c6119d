import { formatShortDate } from '@foilio/domain/formatters';
import type { Instant } from '@foilio/domain/time/instant';
import { countDaysBetween, formatLocalDate } from '@foilio/domain/time/localDate';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';

/** The returned function gives `today`, `yesterday`, a weekday within a week, or a short date. */
export function useFormatVisitDate(): (instant: Instant) => string {
  const { t } = useTranslation();
  const { timeZone } = useStylist();
  const today = useToday();

  return function formatVisitDate(instant) {
    const date = toLocalDate(instant, timeZone);
    const elapsedDayCount = countDaysBetween(date, today);
    if (elapsedDayCount === 0) return t('clients.dates.today');
    if (elapsedDayCount === 1) return t('clients.dates.yesterday');
    const isWithinWeek = elapsedDayCount > 1 && elapsedDayCount < 7;
    return isWithinWeek ? formatLocalDate(date, 'dddd') : formatShortDate(date, today);
  };
}
