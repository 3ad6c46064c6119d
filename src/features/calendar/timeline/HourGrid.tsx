import { toLocalTime } from '@foilio/domain/time/localTime';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStylist } from '../../../core/session/useStylist';
import { Text } from '../../../ui/components/Text';
import { createStyles } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';

export const HOUR_AXIS_WIDTH = 52;
const LABELED_HOURS = Array.from({ length: 23 }, (_, index) => index + 1);

/** The hour lines, with their labels to the left of the parent. */
export function HourGrid({ minuteHeight }: { minuteHeight: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uses24HourClock } = useStylist();

  function formatHour(hour: number): string {
    if (uses24HourClock) return toLocalTime(hour * 60);
    if (hour === 12) return t('appointments.calendar.noon');
    return hour < 12 ? `${hour} AM` : `${hour - 12} PM`;
  }

  return LABELED_HOURS.map(hour => (
    <View key={hour} aria-hidden style={[styles.row, { top: hour * 60 * minuteHeight - 8 }]}>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.1} style={styles.label}>
        {formatHour(hour)}
      </Text>
      <View style={styles.line} />
    </View>
  ));
}

const useStyles = createStyles(colors => ({
  row: {
    position: 'absolute',
    left: -HOUR_AXIS_WIDTH,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  label: {
    width: HOUR_AXIS_WIDTH,
    paddingRight: spacing.xs,
    fontSize: 12,
    lineHeight: 16,
    textAlign: 'right',
  },
  line: { flex: 1, height: 1, marginTop: 8, backgroundColor: colors.border },
}));
