import { formatLocalDate } from '@foilio/domain/time/localDate';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { createStyles, type ColorName } from '../../ui/theme';
import { heights, radii } from '../../ui/tokens';
import type { CalendarDay } from './useCalendarDays';

const MAX_DOT_COUNT = 4;
// Seven cells share the width of a phone, which leaves no room for larger text.
export const GRID_FONT_SIZE_MULTIPLIER = 1.3;

interface DayCellProps {
  day: CalendarDay;
  isSelected: boolean;
  isToday: boolean;
  isMuted?: boolean;
  hasWeekday?: boolean;
  onPress: () => void;
}

export function DayCell({ day, isSelected, isToday, isMuted, hasWeekday, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { date, appointmentCount, hasTimeOff, hasOverlap } = day;
  const getColor = (color: ColorName) => (isSelected ? 'onPrimary' : color);
  const labelParts = [
    formatLocalDate(date, 'dddd, MMMM D'),
    isToday && t('appointments.calendar.today'),
    t('appointments.appointmentCount', { count: appointmentCount }),
    hasTimeOff && t('appointments.calendar.timeOff'),
    hasOverlap && t('appointments.calendar.overlap'),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}>
        {hasWeekday && (
          <Text
            variant="caption"
            color={getColor('textMuted')}
            maxFontSizeMultiplier={GRID_FONT_SIZE_MULTIPLIER}
          >
            {formatLocalDate(date, 'dd').charAt(0)}
          </Text>
        )}
        <Text
          variant={isMuted ? 'body' : 'heading'}
          color={getColor(isMuted ? 'textMuted' : 'text')}
          isTabular
          maxFontSizeMultiplier={GRID_FONT_SIZE_MULTIPLIER}
        >
          {formatLocalDate(date, 'D')}
        </Text>
        <View style={styles.markers}>
          {hasOverlap ? (
            <Icon name="alert" size={11} color={getColor('danger')} />
          ) : (
            Array.from({ length: Math.min(appointmentCount, MAX_DOT_COUNT) }, (_, index) => (
              <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
            ))
          )}
          {hasTimeOff && appointmentCount === 0 && <View style={styles.timeOffBar} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  touchTarget: { flex: 1, minHeight: heights.touchTarget, alignItems: 'center' },
  cell: {
    width: '92%',
    maxWidth: 48,
    alignItems: 'center',
    paddingTop: 7,
    paddingBottom: 4,
    borderRadius: radii.button,
  },
  today: { backgroundColor: colors.accentSurface },
  selected: { backgroundColor: colors.primary },
  markers: { height: 11, flexDirection: 'row', alignItems: 'center', gap: 2 },
  dot: { width: 4, height: 4, borderRadius: radii.full, backgroundColor: colors.accent },
  selectedDot: { backgroundColor: colors.onPrimary },
  timeOffBar: { width: 14, height: 2, borderRadius: radii.full, backgroundColor: colors.textMuted },
}));
