import { listTimeRanges, listWeekdays } from '@foilio/domain/scheduling/workingHours';
import { formatLocalTimeRange } from '@foilio/domain/time/localTime';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStylist } from '../../core/session/useStylist';
import { Card } from '../../ui/components/Card';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { createStyles } from '../../ui/theme';
import { heights, radii, spacing } from '../../ui/tokens';
import { formatWeekday } from './formatHours';

export function WeeklyHoursCard({ onPressDay }: { onPressDay: (weekday: number) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { workingHours, weekStartsOn, uses24HourClock } = useStylist();
  const closedText = t(workingHours.length > 0 ? 'today.hours.closed' : 'today.hours.notSet');

  return (
    <Card variant="list">
      {listWeekdays(weekStartsOn).map((weekday, index) => {
        const rangeTexts = listTimeRanges(workingHours, weekday).map(range =>
          formatLocalTimeRange(range, uses24HourClock),
        );
        const isOpen = rangeTexts.length > 0;
        const hoursText = isOpen ? rangeTexts.join('\n') : closedText;
        return (
          <Touchable
            key={weekday}
            aria-label={`${formatWeekday(weekday)}: ${hoursText}`}
            onPress={() => onPressDay(weekday)}
            style={[styles.row, index > 0 && styles.divider]}
          >
            <View style={[styles.dot, isOpen && styles.openDot]} />
            <Text variant="bodyStrong" color={isOpen ? 'text' : 'textMuted'}>
              {formatWeekday(weekday, 'short')}
            </Text>
            <Text color={isOpen ? 'text' : 'textMuted'} isTabular style={styles.hours}>
              {hoursText}
            </Text>
            <Icon name="chevron-right" color="textMuted" />
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    minHeight: heights.touchTarget + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.border },
  openDot: { backgroundColor: colors.accent },
  hours: { flex: 1, textAlign: 'right' },
}));
