import { html, type SafeHtml } from '@foilio/domain/html';
import type { Instant } from '@foilio/domain/time/instant';
import { formatLocalDate, type LocalDate } from '@foilio/domain/time/localDate';
import { formatLocalTime, type LocalTime } from '@foilio/domain/time/localTime';
import { toLocalDateTime } from '@foilio/domain/time/timeZone';
import type { Submission } from '../booking/submission';
import type { PublicProfile } from '../profile/publicProfile';
import { formatTimeZoneName } from './components';
import { renderFieldError, type FieldState } from './formFields';

const ERROR_ID = 'preferredStart-note';

function groupTimesByDate(slots: Instant[], timeZone: string): Map<LocalDate, LocalTime[]> {
  const timesByDate = new Map<LocalDate, LocalTime[]>();
  for (const slot of slots) {
    const { date, time } = toLocalDateTime(slot, timeZone);
    timesByDate.set(date, [...(timesByDate.get(date) ?? []), time]);
  }
  return timesByDate;
}

function renderDayOption(
  date: LocalDate,
  index: number,
  isChecked: boolean,
  hasFocus: boolean,
): SafeHtml {
  return html`<label class="choice">
    <input
      type="radio"
      id="day-${index}"
      name="day"
      value="${date}"
      ${isChecked && 'checked'}
      ${hasFocus && html`autofocus aria-describedby="${ERROR_ID}"`}
    />
    <span class="option">
      <span class="muted">${formatLocalDate(date, 'ddd')}</span>
      ${formatLocalDate(date, 'D')}
      <span class="muted">${formatLocalDate(date, 'MMM')}</span>
    </span>
  </label>`;
}

function renderTimeOption(value: string, label: string, isChecked: boolean): SafeHtml {
  return html`<label class="choice">
    <input type="radio" name="preferredStart" value="${value}" ${isChecked && 'checked'} />
    <span class="option">${label}</span>
  </label>`;
}

/** Renders the times of every day. The style sheet displays those of the checked day. */
export function renderSlotPicker(
  profile: PublicProfile,
  slots: Instant[],
  { day, preferredStart }: Submission,
  { error, hasFocus }: FieldState,
): SafeHtml {
  const timesByDate = groupTimesByDate(slots, profile.timeZone);
  const dates = [...timesByDate.keys()];
  const selectedDate = day && timesByDate.has(day) ? day : dates[0];

  const dayOptions = dates.map((date, index) =>
    renderDayOption(date, index, date === selectedDate, hasFocus && date === selectedDate),
  );
  const timeLists = [...timesByDate].map(([date, times], index) => {
    const timeOptions = times.map(time => {
      const value = `${date}T${time}`;
      const label = formatLocalTime(time, profile.uses24HourClock);
      return renderTimeOption(value, label, date === selectedDate && value === preferredStart);
    });
    return html`<div class="times" id="times-${index}">
      <p class="times-date muted">${formatLocalDate(date, 'dddd, MMMM D')}</p>
      ${timeOptions}
    </div>`;
  });

  return html`<fieldset>
      <legend class="label">Day</legend>
      <div class="days scrolling">${dayOptions}</div>
    </fieldset>
    <fieldset ${error && html`aria-describedby="${ERROR_ID}"`}>
      <legend class="label">
        Open times <span class="muted">· ${formatTimeZoneName(profile)}</span>
      </legend>
      ${error && renderFieldError(ERROR_ID, error)} ${timeLists}
    </fieldset>`;
}
