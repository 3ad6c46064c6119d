import { html, type SafeHtml } from '@foilio/domain/html';

const CIRCLE = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18Z';
const CALENDAR =
  'M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2ZM4 10h16M8 3v4M16 3v4';

const ICON_PATHS = {
  alert: `${CIRCLE}M12 8v5M12 16.2v.1`,
  back: 'm15 5-7 7 7 7',
  calendar: CALENDAR,
  calendarCheck: `${CALENDAR}M9 15l2 2 4-4`,
  calendarCross: `${CALENDAR}M10 13l4 4M14 13l-4 4`,
  check: 'm5 12.5 4.5 4.5L19 7.5',
  clock: `${CIRCLE}M12 7v5l3 2`,
  compare: 'm8 7-5 5 5 5M16 7l5 5-5 5',
  forward: 'm10 7 5 5-5 5',
  location: 'M12 21s7-6 7-11a7 7 0 0 0-14 0c0 5 7 11 7 11ZM12 8a2 2 0 1 0 0 4 2 2 0 0 0 0-4Z',
  scissors:
    'M6 4a3 3 0 1 0 0 6 3 3 0 0 0 0-6ZM6 14a3 3 0 1 0 0 6 3 3 0 0 0 0-6ZM8.5 8.7 21 18M8.5 15.3 21 6',
};

export type IconName = keyof typeof ICON_PATHS;

export function renderIcon(name: IconName): SafeHtml {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}
