import type { DateRange, LocalDate } from '@foilio/domain/time/localDate';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useToday } from '../../core/session/useNow';
import { spacing } from '../../ui/tokens';
import { DayCell } from './DayCell';
import { useCalendarDays } from './useCalendarDays';

interface WeekStripProps extends Pick<ViewProps, 'style' | 'testID'> {
  weekRange: DateRange;
  selectedDate: LocalDate | null;
  onSelectDate: (date: LocalDate) => void;
}

export function WeekStrip({
  weekRange,
  selectedDate,
  onSelectDate,
  style,
  testID,
}: WeekStripProps) {
  const today = useToday();
  const days = useCalendarDays(weekRange);
  return (
    <View testID={testID} style={[styles.strip, style]}>
      {days.map(day => (
        <DayCell
          key={day.date}
          day={day}
          isSelected={day.date === selectedDate}
          isToday={day.date === today}
          hasWeekday
          onPress={() => onSelectDate(day.date)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row', paddingBottom: spacing.xs } });
