import { getWeekRange, type LocalDate } from '@foilio/domain/time/localDate';
import { View } from 'react-native';
import { useStylist } from '../../../core/session/useStylist';
import { useGutter } from '../../../ui/layout/useGutter';
import { createStyles } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';
import { shiftDate } from '../calendarPeriod';
import { SwipeArea } from '../SwipeArea';
import { useSchedule } from '../useSchedule';
import { WeekStrip } from '../WeekStrip';
import { Timeline, useTimelineInsets } from './Timeline';
import { TimelineNotice } from './TimelineNotice';

interface TimelineViewProps {
  view: 'day' | 'week';
  date: LocalDate;
  onChangeDate: (date: LocalDate) => void;
  onOpenDay: (date: LocalDate) => void;
}

export function TimelineView({ view, date, onChangeDate, onOpenDay }: TimelineViewProps) {
  const styles = useStyles();
  const gutter = useGutter();
  const isWeek = view === 'week';
  const columnInsets = useTimelineInsets(isWeek);
  const weekRange = getWeekRange(date, useStylist().weekStartsOn);
  const dateRange = isWeek ? weekRange : { firstDate: date, lastDate: date };
  const schedule = useSchedule(dateRange);

  return (
    <View style={styles.container}>
      <SwipeArea onSwipe={direction => onChangeDate(shiftDate(date, 'week', direction))}>
        <WeekStrip
          weekRange={weekRange}
          selectedDate={isWeek ? null : date}
          onSelectDate={onOpenDay}
          testID={isWeek ? 'timeScaled' : undefined}
          style={isWeek ? columnInsets : { paddingHorizontal: gutter - spacing.md }}
        />
      </SwipeArea>
      <View style={styles.divider} />
      <SwipeArea
        onSwipe={direction => onChangeDate(shiftDate(date, view, direction))}
        style={styles.container}
      >
        <Timeline key={view} dateRange={dateRange} schedule={schedule} />
      </SwipeArea>
      {schedule && <TimelineNotice schedule={schedule} />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: { flex: 1, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
}));
