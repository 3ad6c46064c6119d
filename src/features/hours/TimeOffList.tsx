import { toTimeOffSpan } from '@foilio/domain/scheduling/timeOffSpan';
import { getStartOfDay } from '@foilio/domain/time/timeZone';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';
import { Text } from '../../ui/components/Text';
import { formatTimeOffSpan } from './formatHours';
import { listTimeOffEndingAfter } from './hours.repository';

/** The time off from today on. */
export function TimeOffList({ onPress }: { onPress: (timeOffId: string) => void }) {
  const { t } = useTranslation();
  const { timeZone, uses24HourClock } = useStylist();
  const today = useToday();
  const startOfToday = getStartOfDay(today, timeZone);
  const entries = useLocalQuery({
    queryKey: ['upcomingTimeOff', startOfToday],
    tables: ['timeOff'],
    read: database => listTimeOffEndingAfter(database, startOfToday),
  });

  if (entries?.length === 0) return <Text color="textMuted">{t('today.timeOff.empty')}</Text>;
  return entries?.map((timeOff, index) => {
    const span = toTimeOffSpan(timeOff, timeZone);
    return (
      <ListRow
        key={timeOff.id}
        title={timeOff.title || t('today.timeOff.title')}
        subtitle={formatTimeOffSpan(span, today, uses24HourClock)}
        leading={<IconCircle icon={span.isAllDay ? 'beach' : 'coffee-outline'} />}
        hasChevron
        hasDivider={index < entries.length - 1}
        onPress={() => onPress(timeOff.id)}
      />
    );
  });
}
