import type { LocalDate } from '@foilio/domain/time/localDate';
import { ScrollView, StyleSheet } from 'react-native';
import { useContentPadding } from '../../../ui/layout/Screen';
import { spacing } from '../../../ui/tokens';
import { shiftDate } from '../calendarPeriod';
import { SwipeArea } from '../SwipeArea';
import { DayAgenda } from './DayAgenda';
import { MonthGrid } from './MonthGrid';

interface MonthViewProps {
  date: LocalDate;
  onChangeDate: (date: LocalDate) => void;
  onOpenDay: (date: LocalDate) => void;
}

export function MonthView({ date, onChangeDate, onOpenDay }: MonthViewProps) {
  return (
    <ScrollView contentContainerStyle={[styles.content, useContentPadding()]}>
      <SwipeArea
        onSwipe={direction => onChangeDate(shiftDate(date, 'month', direction))}
        style={styles.grid}
      >
        <MonthGrid selectedDate={date} onSelectDate={onChangeDate} />
      </SwipeArea>
      <DayAgenda date={date} onOpenDay={onOpenDay} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  // Seven touch targets need more than the width between the gutters of a small phone.
  grid: { marginHorizontal: -spacing.md },
});
