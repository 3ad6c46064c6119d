import { formatShortDate } from '@foilio/domain/formatters';
import {
  moveTimeOffSpan,
  type TimeOffSpan,
  type TimeOffSpanError,
} from '@foilio/domain/scheduling/timeOffSpan';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { Banner } from '../../ui/components/Banner';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { DateField, TimeField } from '../../ui/forms/DateTimeFields';
import { Row } from '../../ui/layout/Stacks';

interface TimeOffSpanFieldsProps {
  span: TimeOffSpan;
  error: TimeOffSpanError | undefined;
  onChange: (span: TimeOffSpan) => void;
}

export function TimeOffSpanFields({ span, error, onChange }: TimeOffSpanFieldsProps) {
  const { t } = useTranslation();
  const { uses24HourClock } = useStylist();
  const today = useToday();
  const isStartInvalid = error === 'nonexistentStart';
  const isEndInvalid = error !== undefined && !isStartInvalid;

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'days', label: t('today.timeOff.wholeDays') },
          { value: 'hours', label: t('today.timeOff.someHours') },
        ]}
        value={span.isAllDay ? 'days' : 'hours'}
        onChange={unit => onChange({ ...span, isAllDay: unit === 'days' })}
      />
      <Row align="flex-start">
        <DateField
          label={t('today.timeOff.startDate')}
          value={span.startDate}
          valueText={formatShortDate(span.startDate, today)}
          isFlexible
          onChange={startDate => onChange(moveTimeOffSpan(span, startDate))}
        />
        <DateField
          label={t('today.timeOff.endDate')}
          value={span.endDate}
          valueText={formatShortDate(span.endDate, today)}
          isInvalid={span.endDate < span.startDate}
          isFlexible
          onChange={endDate => onChange({ ...span, endDate })}
        />
      </Row>
      {!span.isAllDay && (
        <Row align="flex-start">
          <TimeField
            label={t('today.timeOff.startTime')}
            value={span.startTime}
            uses24HourClock={uses24HourClock}
            isInvalid={isStartInvalid}
            isFlexible
            onChange={startTime => onChange({ ...span, startTime })}
          />
          <TimeField
            label={t('today.timeOff.endTime')}
            value={span.endTime}
            uses24HourClock={uses24HourClock}
            isInvalid={isEndInvalid}
            isFlexible
            onChange={endTime => onChange({ ...span, endTime })}
          />
        </Row>
      )}
      {error && (
        <Banner tone="danger" icon="alert-circle" message={t(`today.timeOff.errors.${error}`)} />
      )}
    </>
  );
}
