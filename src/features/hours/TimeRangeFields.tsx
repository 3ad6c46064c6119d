import {
  findTimeRangeError,
  MAX_DAILY_PERIOD_COUNT,
  type TimeRange,
} from '@foilio/domain/scheduling/workingHours';
import { toLocalTime, toMinuteOfDay } from '@foilio/domain/time/localTime';
import { useTranslation } from 'react-i18next';
import { useStylist } from '../../core/session/useStylist';
import { Button } from '../../ui/components/Button';
import { Text } from '../../ui/components/Text';
import { TextButton } from '../../ui/components/TextButton';
import { TimeField } from '../../ui/forms/DateTimeFields';
import { Column, Row } from '../../ui/layout/Stacks';

const BREAK_DURATION_MIN = 60;
const MIN_SPLITTABLE_DURATION_MIN = 3 * BREAK_DURATION_MIN;

/** Returns the parts of `range` before and after a break near its middle, or null if too short. */
function splitTimeRange(range: TimeRange): TimeRange[] | null {
  const startMinute = toMinuteOfDay(range.start);
  const durationMin = toMinuteOfDay(range.end) - startMinute;
  if (durationMin < MIN_SPLITTABLE_DURATION_MIN) return null;
  const hourCountBeforeBreak = Math.floor((durationMin - BREAK_DURATION_MIN) / 2 / 60);
  const breakStartMinute = startMinute + hourCountBeforeBreak * 60;
  return [
    { start: range.start, end: toLocalTime(breakStartMinute) },
    { start: toLocalTime(breakStartMinute + BREAK_DURATION_MIN), end: range.end },
  ];
}

interface TimeRangeFieldsProps {
  ranges: TimeRange[];
  onChange: (ranges: TimeRange[]) => void;
}

/** The working periods of one day. The time between two periods is a break. */
export function TimeRangeFields({ ranges, onChange }: TimeRangeFieldsProps) {
  const { t } = useTranslation();
  const { uses24HourClock } = useStylist();
  const lastRange = ranges.at(-1);
  const splitRanges =
    lastRange && ranges.length < MAX_DAILY_PERIOD_COUNT ? splitTimeRange(lastRange) : null;

  function changeRange(changedIndex: number, changes: Partial<TimeRange>): void {
    onChange(
      ranges.map((range, index) => (index === changedIndex ? { ...range, ...changes } : range)),
    );
  }

  function removeBreakBefore(index: number, range: TimeRange): void {
    const earlierRanges = ranges.slice(0, index - 1);
    const mergedRange = { start: ranges[index - 1]?.start ?? range.start, end: range.end };
    onChange([...earlierRanges, mergedRange, ...ranges.slice(index + 1)]);
  }

  return (
    <Column>
      {ranges.map((range, index) => {
        const error = findTimeRangeError(range, ranges.slice(0, index));
        return (
          <Column key={index} gap="xs">
            {index > 0 && (
              <Row>
                <Column isFlexible>
                  <Text variant="overline" color="textMuted">
                    {t('today.hours.day.afterBreak')}
                  </Text>
                </Column>
                <TextButton
                  label={t('today.hours.day.removeBreak')}
                  onPress={() => removeBreakBefore(index, range)}
                />
              </Row>
            )}
            <Row align="flex-start">
              <TimeField
                label={t('today.hours.day.start')}
                value={range.start}
                uses24HourClock={uses24HourClock}
                isInvalid={error === 'overlap'}
                isFlexible
                onChange={start => changeRange(index, { start })}
              />
              <TimeField
                label={t('today.hours.day.end')}
                value={range.end}
                uses24HourClock={uses24HourClock}
                isInvalid={error !== undefined}
                isFlexible
                onChange={end => changeRange(index, { end })}
              />
            </Row>
            {error && (
              <Text variant="caption" color="danger" role="alert" aria-live="polite">
                {t(`today.hours.day.errors.${error}`)}
              </Text>
            )}
          </Column>
        );
      })}
      {splitRanges && (
        <Button
          label={t('today.hours.day.addBreak')}
          icon="coffee-outline"
          variant="secondary"
          isSmall
          onPress={() => onChange([...ranges.slice(0, -1), ...splitRanges])}
        />
      )}
    </Column>
  );
}
