import { getStartOfDay } from '@foilio/domain/time/timeZone';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { IconButton } from '../../ui/components/IconButton';
import { Section } from '../../ui/components/Section';
import { Column, Row } from '../../ui/layout/Stacks';
import { AppointmentRow } from '../appointments/AppointmentRow';
import {
  APPOINTMENT_TABLES,
  listOverdueCheckouts,
  type AppointmentWithClient,
} from '../appointments/appointments.repository';
import { getClientName } from '../appointments/getClientName';

/** Lists `endedToday`, then the appointments of earlier days that were never checked out. */
export function AwaitingCheckoutSection({ endedToday }: { endedToday: AppointmentWithClient[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const todayStart = getStartOfDay(useToday(), useStylist().timeZone);
  const overdue =
    useLocalQuery({
      queryKey: ['overdueCheckouts', todayStart],
      tables: APPOINTMENT_TABLES,
      read: database => listOverdueCheckouts(database, todayStart),
    }) ?? [];
  const appointments = [...endedToday, ...overdue];
  if (appointments.length === 0) return null;

  return (
    <Section title={t('today.agenda.awaitingCheckout')}>
      {appointments.map(appointment => (
        <Row key={appointment.id}>
          <Column isFlexible>
            <AppointmentRow
              appointment={appointment}
              showsDate={appointment.start < todayStart}
              hasDivider={false}
            />
          </Column>
          <IconButton
            icon="check"
            label={t('today.agenda.checkOutLabel', { name: getClientName(appointment) })}
            variant="primary"
            onPress={() => navigation.navigate('VisitLog', { appointmentId: appointment.id })}
          />
        </Row>
      ))}
    </Section>
  );
}
