import { addDays, type LocalDate } from '../time/localDate';

const WEEKS_PER_YEAR = 52;
const STANDARD_REBOOK_WEEKS = [2, 4, 6, 8];
const DEFAULT_REBOOK_WEEKS = 6;

export interface Recurrence {
  intervalWeeks: number;
  /** Includes the first appointment. */
  occurrenceCount: number;
}

export interface RebookOptions {
  /** The date that the weeks count from. */
  baseDate: LocalDate;
  /** Ascending. None of them gives a date before today. */
  weekCounts: number[];
  defaultWeekCount: number;
}

/** Counts calendar days, so the wall-clock time stays the same across a clock change. */
export function addWeeks(date: LocalDate, weekCount: number): LocalDate {
  return addDays(date, weekCount * 7);
}

/** The most occurrences that fit in a year from the first. */
export function getMaxOccurrenceCount(intervalWeeks: number): number {
  return Math.floor(WEEKS_PER_YEAR / intervalWeeks) + 1;
}

/** The dates after `firstDate`, limited to a year. */
export function listRepeatDates(firstDate: LocalDate, recurrence: Recurrence): LocalDate[] {
  const { intervalWeeks, occurrenceCount } = recurrence;
  const repeatCount = Math.min(occurrenceCount, getMaxOccurrenceCount(intervalWeeks)) - 1;
  return Array.from({ length: repeatCount }, (_, index) =>
    addWeeks(firstDate, (index + 1) * intervalWeeks),
  );
}

/** Counts from `lastDate`, or from `today` once the client's usual interval has passed. */
export function getRebookOptions(
  lastDate: LocalDate,
  today: LocalDate,
  serviceIntervalWeeks: number | null,
): RebookOptions {
  const defaultWeekCount = serviceIntervalWeeks ?? DEFAULT_REBOOK_WEEKS;
  const isOverdue = addWeeks(lastDate, defaultWeekCount) < today;
  const baseDate = isOverdue ? today : lastDate;
  const weekCounts = [...new Set([...STANDARD_REBOOK_WEEKS, defaultWeekCount])]
    .filter(weekCount => addWeeks(baseDate, weekCount) >= today)
    .sort((left, right) => left - right);
  return {
    baseDate,
    weekCounts,
    defaultWeekCount: isOverdue ? Math.min(...weekCounts) : defaultWeekCount,
  };
}
