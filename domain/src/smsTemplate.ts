import type { Stylist } from './entities/stylist';
import { formatWeekdayDate } from './formatters';
import { getFirstName } from './text';
import type { Instant } from './time/instant';
import { formatLocalTime } from './time/localTime';
import { toLocalDateTime } from './time/timeZone';

export const SMS_PLACEHOLDERS = ['firstName', 'date', 'time', 'businessName'] as const;

export type SmsPlaceholder = (typeof SMS_PLACEHOLDERS)[number];
export type SmsSender = Pick<Stylist, 'businessName' | 'timeZone' | 'uses24HourClock'>;

export interface SmsRecipient {
  name: string;
  /** The value of `{date}` and `{time}`. */
  start: Instant;
}

const PLACEHOLDER_PATTERN = /\{([^{}]*)\}/g;

function isSmsPlaceholder(name: string): name is SmsPlaceholder {
  return SMS_PLACEHOLDERS.some(placeholder => placeholder === name);
}

/** Replaces in one pass with a function, so `$&` or `{time}` inside a value stays literal. */
export function fillSmsTemplate(
  template: string,
  sender: SmsSender,
  recipient: SmsRecipient,
): string {
  const { date, time } = toLocalDateTime(recipient.start, sender.timeZone);
  const values: Record<SmsPlaceholder, string> = {
    firstName: getFirstName(recipient.name),
    date: formatWeekdayDate(date),
    time: formatLocalTime(time, sender.uses24HourClock),
    businessName: sender.businessName,
  };
  return template.replace(PLACEHOLDER_PATTERN, (token, name: string) =>
    isSmsPlaceholder(name) ? values[name] : token,
  );
}

/** Returns the first token in braces that `fillSmsTemplate` would leave unreplaced. */
export function findUnknownPlaceholder(template: string): string | undefined {
  return template.match(PLACEHOLDER_PATTERN)?.find(token => !isSmsPlaceholder(token.slice(1, -1)));
}

/** Replaces the characters from `start` to `end`. `cursorIndex` is the position after the token. */
export function insertPlaceholder(
  template: string,
  placeholder: SmsPlaceholder,
  { start, end }: { start: number; end: number },
): { template: string; cursorIndex: number } {
  const precedingText = template.slice(0, start);
  const followingText = template.slice(end);
  const leadingSpace = /[^\s(]$/.test(precedingText) ? ' ' : '';
  const trailingSpace = /^[^\s.,!?)]/.test(followingText) ? ' ' : '';
  const head = `${precedingText}${leadingSpace}{${placeholder}}`;
  return { template: head + trailingSpace + followingText, cursorIndex: head.length };
}
