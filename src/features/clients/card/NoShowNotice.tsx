import type { Appointment } from '@foilio/domain/entities/scheduling';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/components/Banner';
import { useFormatVisitDate } from '../useFormatVisitDate';

/** `noShows` is newest first. Renders nothing when it is empty. */
export function NoShowNotice({ noShows }: { noShows: Appointment[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatVisitDate = useFormatVisitDate();
  const [lastNoShow] = noShows;
  if (!lastNoShow) return null;
  return (
    <Banner
      tone="neutral"
      icon="calendar-remove-outline"
      title={t('clients.card.noShows', { count: noShows.length })}
      message={t('clients.card.lastNoShow', { date: formatVisitDate(lastNoShow.start) })}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: lastNoShow.id })}
    />
  );
}
