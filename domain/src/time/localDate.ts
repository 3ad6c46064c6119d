import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { DAY_MS } from './durations';

dayjs.extend(utc);

/** A calendar date without a zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export function createLocalDate(year: number, month: number, day: number): LocalDate {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

/** `month` is 1–12. */
export function getDateParts(date: LocalDate): { year: number; month: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs.utc(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function getWeekRange(date: LocalDate, weekStartsOn: number): DateRange {
  const firstDate = addDays(date, -((getWeekday(date) - weekStartsOn + 7) % 7));
  return { firstDate, lastDate: addDays(firstDate, 6) };
}

export function getMonthRange(date: LocalDate): DateRange {
  const { year, month } = getDateParts(date);
  return {
    firstDate: createLocalDate(year, month, 1),
    lastDate: createLocalDate(year, month, getDaysInMonth(year, month)),
  };
}

export function listDates({ firstDate, lastDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

/** `pattern` uses dayjs format tokens. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return dayjs.utc(date).format(pattern);
}
