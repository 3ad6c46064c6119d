import type { LocalDate } from '@foilio/domain/time/localDate';
import { useEffect, useState } from 'react';
import { useToday } from '../../core/session/useNow';
import { CalendarHeader } from '../../features/calendar/CalendarHeader';
import type { CalendarView } from '../../features/calendar/calendarPeriod';
import { MonthView } from '../../features/calendar/month/MonthView';
import { TimelineView } from '../../features/calendar/timeline/TimelineView';
import type { TabScreenProps } from '../../navigation/routes/root.routes';
import { Screen } from '../../ui/layout/Screen';

export function CalendarScreen({ route: { params } }: TabScreenProps<'Calendar'>) {
  const today = useToday();
  const [view, setView] = useState<CalendarView>('day');
  // Null follows today, so a calendar that is left open overnight moves on.
  const [chosenDate, setChosenDate] = useState(params?.date ?? null);
  const date = chosenDate ?? today;

  // Each navigation brings a new `params` object, even when it names the same date.
  useEffect(() => {
    if (!params?.date) return;
    setChosenDate(params.date);
    setView('day');
  }, [params]);

  function changeDate(nextDate: LocalDate): void {
    setChosenDate(nextDate === today ? null : nextDate);
  }

  function openDay(nextDate: LocalDate): void {
    changeDate(nextDate);
    setView('day');
  }

  return (
    <Screen
      header={
        <CalendarHeader date={date} view={view} onChangeDate={changeDate} onChangeView={setView} />
      }
      isScrollable={false}
    >
      {view === 'month' ? (
        <MonthView date={date} onChangeDate={changeDate} onOpenDay={openDay} />
      ) : (
        <TimelineView view={view} date={date} onChangeDate={changeDate} onOpenDay={openDay} />
      )}
    </Screen>
  );
}
