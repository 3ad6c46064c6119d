import {
  findProcessingAppointment,
  getAppointmentPhase,
  type Agenda,
} from '@foilio/domain/scheduling/agenda';
import { getFirstName } from '@foilio/domain/text';
import { addDays, type LocalDate } from '@foilio/domain/time/localDate';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNow, useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { Badge } from '../../ui/components/Badge';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';
import { Section } from '../../ui/components/Section';
import { AppointmentRow } from '../appointments/AppointmentRow';
import type { AppointmentWithClient } from '../appointments/appointments.repository';
import { getClientName } from '../appointments/getClientName';
import { useAppointmentsOn } from '../appointments/useAppointmentsOn';

interface AppointmentListProps {
  appointments: AppointmentWithClient[];
}

function useCalendarAction(date: LocalDate) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('today.agenda.calendar'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Calendar', params: { date } }),
  };
}

function AppointmentList({ appointments }: AppointmentListProps) {
  return appointments.map((appointment, index) => (
    <AppointmentRow
      key={appointment.id}
      appointment={appointment}
      hasDivider={index < appointments.length - 1}
    />
  ));
}

interface RemainingSectionProps {
  agenda: Agenda<AppointmentWithClient>;
  birthdayClientIds: string[];
}

export function RemainingSection({
  agenda: { featured, remaining },
  birthdayClientIds,
}: RemainingSectionProps) {
  const { t } = useTranslation();
  const now = useNow();
  const calendarAction = useCalendarAction(useToday());
  const candidates = featured ? [featured, ...remaining] : remaining;

  function getTimingNote(appointment: AppointmentWithClient): string | undefined {
    const phase = getAppointmentPhase(appointment, now);
    if (phase === 'processing' || phase === 'inProgress') return t(`today.agenda.${phase}`);
    const processing = findProcessingAppointment(appointment, candidates);
    return (
      processing &&
      t('today.agenda.duringGap', { firstName: getFirstName(getClientName(processing)) })
    );
  }

  return (
    <Section title={t('today.agenda.later')} action={calendarAction}>
      {remaining.map((appointment, index) => (
        <AppointmentRow
          key={appointment.id}
          appointment={appointment}
          detailText={getTimingNote(appointment)}
          trailing={
            birthdayClientIds.includes(appointment.clientId) && (
              <Badge icon="cake-variant" label={t('today.agenda.birthday')} />
            )
          }
          hasDivider={index < remaining.length - 1}
        />
      ))}
    </Section>
  );
}

export function TomorrowSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = addDays(useToday(), 1);
  const calendarAction = useCalendarAction(date);
  const { timeZone } = useStylist();
  const appointments = useAppointmentsOn({ firstDate: date, lastDate: date })?.filter(
    ({ status, start }) => status === 'booked' && toLocalDate(start, timeZone) === date,
  );
  if (!appointments) return null;
  return (
    <Section title={t('today.agenda.tomorrow')} action={calendarAction}>
      <AppointmentList appointments={appointments} />
      {appointments.length === 0 && (
        <ListRow
          title={t('today.agenda.tomorrowEmpty')}
          subtitle={t('today.agenda.tomorrowEmptyAction')}
          leading={<IconCircle icon="calendar-blank-outline" size={44} />}
          hasChevron
          hasDivider={false}
          onPress={() => navigation.navigate('ShareLink')}
        />
      )}
    </Section>
  );
}

export function ClosedSection({ appointments }: AppointmentListProps) {
  const { t } = useTranslation();
  if (appointments.length === 0) return null;
  return (
    <Section title={t('today.agenda.closed')}>
      <AppointmentList appointments={appointments} />
    </Section>
  );
}
