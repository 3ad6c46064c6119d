import type { Instant } from '@foilio/domain/time/instant';
import { countDaysBetween, formatLocalDate } from '@foilio/domain/time/localDate';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { useTranslation } from 'react-i18next';
import { useFormatters, useStylist } from '../../core/session/useStylist';
import { useToday } from '../../core/session/useNow';
import { Banner } from '../../ui/components/Banner';
import { Chip } from '../../ui/components/Chip';
import { ChipRow } from '../../ui/components/ChipRow';
import type { AppointmentWithClient } from './appointments.repository';
import { getClientName } from './getClientName';

interface ConflictBannerProps {
  conflict: AppointmentWithClient;
  requestedStart: Instant;
  nextSlots: readonly Instant[];
  onChooseSlot: (start: Instant) => void;
}

export function ConflictBanner({
  conflict,
  requestedStart,
  nextSlots,
  onChooseSlot,
}: ConflictBannerProps) {
  const { t } = useTranslation();
  const { timeZone } = useStylist();
  const { formatTime, formatTimeRange } = useFormatters();
  const today = useToday();

  function formatSlot(slot: Instant): string {
    const date = toLocalDate(slot, timeZone);
    if (date === toLocalDate(requestedStart, timeZone)) return formatTime(slot);
    const isWithinWeek = countDaysBetween(today, date) < 7;
    return `${formatLocalDate(date, isWithinWeek ? 'ddd' : 'ddd, MMM D,')} ${formatTime(slot)}`;
  }

  return (
    <Banner
      tone="danger"
      icon="calendar-alert"
      title={t('appointments.conflict.title')}
      message={t('appointments.conflict.message', {
        name: getClientName(conflict),
        timeRange: formatTimeRange(conflict.start, conflict.durationMin),
      })}
    >
      <ChipRow>
        {nextSlots.map(slot => (
          <Chip key={slot} label={formatSlot(slot)} onPress={() => onChooseSlot(slot)} />
        ))}
      </ChipRow>
    </Banner>
  );
}
