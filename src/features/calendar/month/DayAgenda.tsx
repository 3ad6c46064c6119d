import { findOverlappingPairs } from '@foilio/domain/scheduling/overlaps';
import { formatLocalDate, type LocalDate } from '@foilio/domain/time/localDate';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStylist } from '../../../core/session/useStylist';
import { Badge } from '../../../ui/components/Badge';
import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { IconCircle } from '../../../ui/components/IconCircle';
import { ListRow } from '../../../ui/components/ListRow';
import { Section } from '../../../ui/components/Section';
import { Text } from '../../../ui/components/Text';
import { AppointmentRow } from '../../appointments/AppointmentRow';
import { getDaySpan } from '../timeline/daySpans';
import { useFormatSpan } from '../useFormatSpan';
import { useSchedule } from '../useSchedule';

interface DayAgendaProps {
  date: LocalDate;
  onOpenDay: (date: LocalDate) => void;
}

export function DayAgenda({ date, onOpenDay }: DayAgendaProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useStylist();
  const formatSpan = useFormatSpan();
  const schedule = useSchedule({ firstDate: date, lastDate: date });
  const overlapping = findOverlappingPairs(schedule?.appointments ?? []).flat();

  return (
    <Section
      title={formatLocalDate(date, 'dddd, MMM D')}
      action={{ label: t('appointments.calendar.openDay'), onPress: () => onOpenDay(date) }}
    >
      {schedule?.appointments.map(appointment => (
        <AppointmentRow
          key={appointment.id}
          appointment={appointment}
          trailing={
            overlapping.includes(appointment) && (
              <Badge tone="danger" icon="alert" label={t('appointments.calendar.overlap')} />
            )
          }
        />
      ))}
      {schedule?.appointments.length === 0 && (
        <Card>
          <Text color="textMuted" isCentered>
            {t('appointments.calendar.emptyDay')}
          </Text>
          <Button
            label={t('appointments.calendar.bookDay')}
            variant="secondary"
            isSmall
            onPress={() => navigation.navigate('AppointmentEdit', { date })}
          />
        </Card>
      )}
      {schedule?.timeOff.map(period => {
        const span = getDaySpan(period, date, timeZone);
        return (
          <ListRow
            key={period.id}
            title={period.title || t('appointments.calendar.timeOff')}
            subtitle={span ? formatSpan(span) : undefined}
            leading={<IconCircle icon="coffee-outline" tone="neutral" />}
            hasChevron
            onPress={() => navigation.navigate('TimeOffEdit', { timeOffId: period.id })}
          />
        );
      })}
    </Section>
  );
}
