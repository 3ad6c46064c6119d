import {
  addDays,
  addMonths,
  getMonthRange,
  getWeekRange,
  type DateRange,
  type LocalDate,
} from '@foilio/domain/time/localDate';

export const CALENDAR_VIEWS = ['day', 'week', 'month'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];
export type Direction = -1 | 1;

export function shiftDate(date: LocalDate, view: CalendarView, direction: Direction): LocalDate {
  if (view === 'month') return addMonths(date, direction);
  return addDays(date, view === 'week' ? direction * 7 : direction);
}

/** The whole weeks that cover the month of `date`. */
export function getMonthGridRange(date: LocalDate, weekStartsOn: number): DateRange {
  const { firstDate, lastDate } = getMonthRange(date);
  return {
    firstDate: getWeekRange(firstDate, weekStartsOn).firstDate,
    lastDate: getWeekRange(lastDate, weekStartsOn).lastDate,
  };
}
