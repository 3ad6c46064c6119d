import type { Birthday } from './entities/crossFieldRules';
import { createLocalDate, formatLocalDate } from './time/localDate';

const LEAP_YEAR = 2000;

/** For example `May 9, 1988` or `February 29`. Empty without a birthday. */
export function formatBirthday(birthday: Birthday | null): string {
  if (!birthday?.birthDay || !birthday.birthMonth) return '';
  const { birthDay, birthMonth, birthYear } = birthday;
  const date = createLocalDate(birthYear ?? LEAP_YEAR, birthMonth, birthDay);
  return formatLocalDate(date, birthYear ? 'MMMM D, YYYY' : 'MMMM D');
}
