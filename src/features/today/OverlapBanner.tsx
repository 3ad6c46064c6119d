import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../core/session/useStylist';
import { Banner } from '../../ui/components/Banner';
import { getClientName } from '../appointments/getClientName';
import { useUpcomingOverlaps } from '../appointments/useUpcomingOverlaps';

/** Names the earliest overlap, and opens the later appointment of that pair. */
export function OverlapBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const [firstPair, ...otherPairs] = useUpcomingOverlaps() ?? [];
  if (!firstPair) return null;

  const [earlier, later] = firstPair;
  const sentences: string[] = [
    t('today.overlaps.message', {
      earlierName: getClientName(earlier),
      laterName: getClientName(later),
      dateTime: formatDateTime(later.start),
    }),
  ];
  if (otherPairs.length > 0) sentences.push(t('today.overlaps.more', { count: otherPairs.length }));
  return (
    <Banner
      tone="danger"
      icon="calendar-alert"
      title={t('today.overlaps.title')}
      message={sentences.join(' ')}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: later.id })}
    />
  );
}
