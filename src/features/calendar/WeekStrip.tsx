import type { DateRange, LocalDate } from '@foilio/domain/time/localDate';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useToday } from '../../core/session/useNow';
import { spacing } from '../../ui/tokens';
import { DayCell } from './DayCell';
import { useCalendarDays } from './useCalendarDays';

interface WeekStripProps {
  weekRange: DateRange;
  selectedDate: LocalDate | null;
  onSelectDate: (date: LocalDate) => void;
  style: StyleProp<ViewStyle>;
}

export function WeekStrip({ weekRange, selectedDate, onSelectDate, style }: WeekStripProps) {
  const today = useToday();
  const days = useCalendarDays(weekRange);
  return (
    <View style={[styles.strip, style]}>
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
