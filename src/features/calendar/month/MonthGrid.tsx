import { formatLocalDate, type LocalDate } from '@foilio/domain/time/localDate';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../core/session/useNow';
import { useStylist } from '../../../core/session/useStylist';
import { Text } from '../../../ui/components/Text';
import { getMonthGridRange } from '../calendarPeriod';
import { DayCell, GRID_FONT_SIZE_MULTIPLIER } from '../DayCell';
import { useCalendarDays } from '../useCalendarDays';

interface MonthGridProps {
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function MonthGrid({ selectedDate, onSelectDate }: MonthGridProps) {
  const today = useToday();
  const days = useCalendarDays(getMonthGridRange(selectedDate, useStylist().weekStartsOn));
  const weeks = Array.from({ length: days.length / 7 }, (_, weekIndex) =>
    days.slice(weekIndex * 7, (weekIndex + 1) * 7),
  );

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {days.slice(0, 7).map(({ date }) => (
          <Text
            key={date}
            variant="caption"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={GRID_FONT_SIZE_MULTIPLIER}
            style={styles.weekday}
          >
            {formatLocalDate(date, 'dd').charAt(0)}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map(day => (
            <DayCell
              key={day.date}
              day={day}
              isSelected={day.date === selectedDate}
              isToday={day.date === today}
              isMuted={day.date.slice(0, 7) !== selectedDate.slice(0, 7)}
              onPress={() => onSelectDate(day.date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 4 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
});
