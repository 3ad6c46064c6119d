import type { Birthday } from '@foilio/domain/entities/crossFieldRules';
import { createLocalDate, formatLocalDate } from '@foilio/domain/time/localDate';

const LEAP_YEAR = 2000;

export function formatBirthday(birthday: Birthday | null): string {
  if (!birthday?.birthDay || !birthday.birthMonth) return '';
  const date = createLocalDate(
    birthday.birthYear ?? LEAP_YEAR,
    birthday.birthMonth,
    birthday.birthDay,
  );
  return formatLocalDate(date, birthday.birthYear ? 'MMM D, YYYY' : 'MMM D');
}
