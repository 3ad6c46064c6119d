import { createLocalDate, getDateParts, getDaysInMonth, type LocalDate } from './time/localDate';

/** 29 February falls on the 28th in a year that has none. */
function getBirthdayInYear(birthMonth: number, birthDay: number, year: number): LocalDate {
  return createLocalDate(year, birthMonth, Math.min(birthDay, getDaysInMonth(year, birthMonth)));
}

/** The first birthday on or after `firstDate`. */
export function getNextBirthday(
  birthMonth: number,
  birthDay: number,
  firstDate: LocalDate,
): LocalDate {
  const { year } = getDateParts(firstDate);
  const birthday = getBirthdayInYear(birthMonth, birthDay, year);
  return birthday >= firstDate ? birthday : getBirthdayInYear(birthMonth, birthDay, year + 1);
}
