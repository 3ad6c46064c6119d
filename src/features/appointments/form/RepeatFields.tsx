import { formatShortDate, formatWeekdayDate } from '@foilio/domain/formatters';
import {
  addWeeks,
  getMaxOccurrenceCount,
  type Recurrence,
} from '@foilio/domain/scheduling/recurrence';
import type { LocalDate } from '@foilio/domain/time/localDate';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../core/session/useNow';
import { Banner } from '../../../ui/components/Banner';
import { Card } from '../../../ui/components/Card';
import { Text } from '../../../ui/components/Text';
import { StepperField } from '../../../ui/forms/StepperField';
import { SwitchRow } from '../../../ui/forms/SwitchRow';
import { Column } from '../../../ui/layout/Stacks';
import { spacing } from '../../../ui/tokens';
import { getClientName } from '../getClientName';
import type { SkippedRepeat } from '../series.repository';

const DEFAULT_INTERVAL_WEEKS = 4;
const DEFAULT_OCCURRENCE_COUNT = 6;
const MAX_INTERVAL_WEEKS = 26;

interface RepeatFieldsProps {
  firstDate: LocalDate;
  /** The chosen service's rebook interval, which a new recurrence starts with. */
  serviceIntervalWeeks: number | null;
  recurrence: Recurrence | null;
  skipped: readonly SkippedRepeat[];
  onChange: (recurrence: Recurrence | null) => void;
}

function createRecurrence(intervalWeeks: number, occurrenceCount: number): Recurrence {
  const limitedWeeks = Math.min(intervalWeeks, MAX_INTERVAL_WEEKS);
  return {
    intervalWeeks: limitedWeeks,
    occurrenceCount: Math.min(occurrenceCount, getMaxOccurrenceCount(limitedWeeks)),
  };
}

function SkippedDates({ skipped }: Pick<RepeatFieldsProps, 'skipped'>) {
  const { t } = useTranslation();
  if (skipped.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="calendar-remove-outline"
      title={t('appointments.repeat.skippedTitle', { count: skipped.length })}
      message={t('appointments.repeat.skippedMessage')}
    >
      {skipped.map(({ date, conflict }) => (
        <Text key={date} variant="caption" color="warning">
          {t(conflict ? 'appointments.repeat.taken' : 'appointments.repeat.clockChange', {
            date: formatWeekdayDate(date),
            name: conflict ? getClientName(conflict) : '',
          })}
        </Text>
      ))}
    </Banner>
  );
}

function RecurrenceSteppers({
  firstDate,
  recurrence: { intervalWeeks, occurrenceCount },
  onChange,
}: Pick<RepeatFieldsProps, 'firstDate' | 'onChange'> & { recurrence: Recurrence }) {
  const { t } = useTranslation();
  const today = useToday();
  const lastDate = addWeeks(firstDate, intervalWeeks * (occurrenceCount - 1));
  return (
    <>
      <StepperField
        label={t('appointments.repeat.interval')}
        value={intervalWeeks}
        min={1}
        max={MAX_INTERVAL_WEEKS}
        step={1}
        valueText={t('appointments.repeat.every', { count: intervalWeeks })}
        onChange={weekCount => onChange(createRecurrence(weekCount, occurrenceCount))}
      />
      <StepperField
        label={t('appointments.repeat.occurrences')}
        value={occurrenceCount}
        min={2}
        max={getMaxOccurrenceCount(intervalWeeks)}
        step={1}
        valueText={t('appointments.appointmentCount', { count: occurrenceCount })}
        detailText={t('appointments.repeat.until', { date: formatShortDate(lastDate, today) })}
        onChange={count => onChange({ intervalWeeks, occurrenceCount: count })}
      />
    </>
  );
}

export function RepeatFields({
  firstDate,
  serviceIntervalWeeks,
  recurrence,
  skipped,
  onChange,
}: RepeatFieldsProps) {
  const { t } = useTranslation();
  const defaultRecurrence = createRecurrence(
    serviceIntervalWeeks ?? DEFAULT_INTERVAL_WEEKS,
    DEFAULT_OCCURRENCE_COUNT,
  );
  return (
    <Card variant="list">
      <SwitchRow
        label={t('appointments.repeat.label')}
        description={t('appointments.repeat.description')}
        value={recurrence !== null}
        onChange={isOn => onChange(isOn ? defaultRecurrence : null)}
      />
      {recurrence && (
        <Column style={{ paddingBottom: spacing.md }}>
          <RecurrenceSteppers firstDate={firstDate} recurrence={recurrence} onChange={onChange} />
          <SkippedDates skipped={skipped} />
        </Column>
      )}
    </Card>
  );
}
