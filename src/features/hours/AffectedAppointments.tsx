import type { InstantRange } from '@foilio/domain/time/timeZone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { Banner } from '../../ui/components/Banner';
import { Text } from '../../ui/components/Text';
import { AppointmentRow } from '../appointments/AppointmentRow';
import {
  APPOINTMENT_TABLES,
  listAppointmentsInRange,
} from '../appointments/appointments.repository';

const MAX_ROW_COUNT = 20;

/** The booked appointments inside time off. Saving the time off does not change them. */
export function AffectedAppointments({ range }: { range: InstantRange }) {
  const { t } = useTranslation();
  const appointments = useLocalQuery({
    queryKey: ['appointments', range],
    tables: APPOINTMENT_TABLES,
    read: database => listAppointmentsInRange(database, range),
    keepsPreviousData: true,
  })?.filter(({ status }) => status === 'booked');

  if (!appointments) return null;
  if (appointments.length === 0) {
    return (
      <Banner
        tone="success"
        icon="calendar-check-outline"
        message={t('today.timeOff.noAppointments')}
      />
    );
  }
  return (
    <View>
      <Banner
        tone="warning"
        icon="calendar-alert"
        title={t('today.timeOff.appointments', { count: appointments.length })}
        message={t('today.timeOff.appointmentsAdvice', { count: appointments.length })}
      />
      {appointments.slice(0, MAX_ROW_COUNT).map(appointment => (
        <AppointmentRow key={appointment.id} appointment={appointment} showsDate />
      ))}
      {appointments.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="textMuted" isCentered>
          {t('today.timeOff.moreAppointments', { count: appointments.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </View>
  );
}
