import type { Appointment } from '@foilio/domain/entities/scheduling';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../core/session/useStylist';
import { IconCircle } from '../../../ui/components/IconCircle';
import { ListRow } from '../../../ui/components/ListRow';
import { Section } from '../../../ui/components/Section';

export function UpcomingAppointments({ appointments }: { appointments: Appointment[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  if (appointments.length === 0) return null;
  return (
    <Section title={t('clients.card.upcoming')}>
      {appointments.map(({ id, start, service }, index) => (
        <ListRow
          key={id}
          title={formatDateTime(start)}
          subtitle={service}
          leading={<IconCircle icon="calendar-blank-outline" size={44} />}
          hasChevron
          hasDivider={index < appointments.length - 1}
          onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: id })}
        />
      ))}
    </Section>
  );
}
