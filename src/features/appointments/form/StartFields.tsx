import { formatWeekdayDate } from '@foilio/domain/formatters';
import type { Instant } from '@foilio/domain/time/instant';
import { formatLocalDate } from '@foilio/domain/time/localDate';
import { toLocalDateTime, type LocalDateTime } from '@foilio/domain/time/timeZone';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../core/session/useNow';
import { useStylist } from '../../../core/session/useStylist';
import { Banner } from '../../../ui/components/Banner';
import { DateField, TimeField } from '../../../ui/forms/DateTimeFields';
import { Row } from '../../../ui/layout/Stacks';
import { ConflictBanner } from '../ConflictBanner';
import type { ScheduleCheck } from './checkSchedule';

interface StartFieldsProps {
  local: LocalDateTime;
  /** Null when a clock change skips `local`. */
  start: Instant | null;
  check: ScheduleCheck | null;
  onChange: (local: LocalDateTime) => void;
}

function StartMessage({ start, check, onChange }: Omit<StartFieldsProps, 'local'>) {
  const { t } = useTranslation();
  const { timeZone } = useStylist();
  if (start === null) {
    return (
      <Banner tone="danger" icon="clock-alert-outline" message={t('appointments.skippedTime')} />
    );
  }
  if (check?.conflict) {
    return (
      <ConflictBanner
        conflict={check.conflict}
        requestedStart={start}
        nextSlots={check.nextSlots}
        onChooseSlot={slot => onChange(toLocalDateTime(slot, timeZone))}
      />
    );
  }
  if (!check?.timeOff) return null;
  return (
    <Banner
      tone="warning"
      icon="coffee-outline"
      title={t('appointments.form.duringTimeOff')}
      message={t('appointments.form.canStillBook')}
    />
  );
}

export function StartFields({ local, ...messageProps }: StartFieldsProps) {
  const { t } = useTranslation();
  const { uses24HourClock } = useStylist();
  const today = useToday();
  const { start, check, onChange } = messageProps;
  const isThisYear = local.date.slice(0, 4) === today.slice(0, 4);
  return (
    <>
      <Row align="flex-start">
        <DateField
          isFlexible
          label={t('appointments.form.date')}
          value={local.date}
          valueText={
            isThisYear ? formatWeekdayDate(local.date) : formatLocalDate(local.date, 'MMM D, YYYY')
          }
          hint={local.date < today ? t('appointments.form.pastDate') : undefined}
          onChange={date => onChange({ ...local, date })}
        />
        <TimeField
          isFlexible
          label={t('appointments.form.start')}
          value={local.time}
          uses24HourClock={uses24HourClock}
          isInvalid={start === null || Boolean(check?.conflict)}
          onChange={time => onChange({ ...local, time })}
        />
      </Row>
      <StartMessage {...messageProps} />
    </>
  );
}
