import { html, type SafeHtml } from '@foilio/domain/html';
import { formatLocalDate } from '@foilio/domain/time/localDate';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import type { RequestState, RequestStatus } from '../booking/requestStatus';
import type { Content } from '../http/responses';
import { getBookingPath, getCalendarFilePath, getStatusPath } from '../paths';
import type { PublicProfile } from '../profile/publicProfile';
import {
  CREDIT,
  formatTimeZoneName,
  renderButtonLink,
  renderMessage,
  renderTopBar,
} from './components';
import type { IconName } from './icons';
import { renderPage } from './layout';
import { renderThumbnail } from './photos';

interface StateCopy {
  icon: IconName;
  title: string;
  text: string;
  badge: string;
}

function getStateCopy(state: RequestState, businessName: string): StateCopy {
  const copyByState: Record<RequestState, StateCopy> = {
    pending: {
      icon: 'check',
      title: 'Request sent',
      text: `${businessName} will get back to you. Your time isn’t held until they confirm it.`,
      badge: 'Waiting for a reply',
    },
    expired: {
      icon: 'clock',
      title: 'That time has passed',
      text: `${businessName} didn’t get to confirm it. You’re welcome to ask for another.`,
      badge: 'Not confirmed',
    },
    declined: {
      icon: 'calendarCross',
      title: 'That time didn’t work out',
      text: `${businessName} couldn’t take this request. You’re welcome to ask for another time.`,
      badge: 'Declined',
    },
    booked: {
      icon: 'calendarCheck',
      title: 'You’re booked',
      text: `${businessName} accepted your request for the time below. See you then!`,
      badge: 'Accepted',
    },
    cancelled: {
      icon: 'calendarCross',
      title: 'Appointment cancelled',
      text: `This appointment is no longer booked with ${businessName}. Remove it from your calendar if you added it.`,
      badge: 'Cancelled',
    },
    ended: {
      icon: 'scissors',
      title: 'Ready for the next one?',
      text: `This appointment with ${businessName} is in the past.`,
      badge: 'Past appointment',
    },
  };
  return copyByState[state];
}

function renderDetails(profile: PublicProfile, status: RequestStatus, badge: string): SafeHtml {
  const { formatTime, formatTimeRange } = profile.formatters;
  const { start, appointment, post } = status;
  const details = Object.entries({
    Day: formatLocalDate(toLocalDate(start, profile.timeZone), 'dddd, MMMM D, YYYY'),
    Time: appointment ? formatTimeRange(start, appointment.durationMin) : formatTime(start),
    'Time zone': formatTimeZoneName(profile),
    Where: profile.location,
  }).filter(([, value]) => value !== '');
  return html`<div class="card">
    <div class="row">
      ${post && renderThumbnail(post)}
      <div class="grow">
        <p class="overline">${badge}</p>
        <h2>${status.serviceName}</h2>
      </div>
    </div>
    <dl class="details">
      ${details.map(
        ([label, value]) =>
          html`<div class="row">
            <dt class="muted">${label}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>
  </div>`;
}

function renderStatusLink(statusUrl: string): SafeHtml {
  return html`<div class="card status-link">
    <strong>Keep your private link</strong>
    <p class="muted">
      It shows the answer, and adds the appointment to your calendar once it’s accepted.
    </p>
    <a class="link" href="${statusUrl}">${statusUrl}</a>
    <button
      class="button secondary small"
      type="button"
      aria-live="polite"
      data-copy="${statusUrl}"
    >
      Copy link
    </button>
  </div>`;
}

function renderNextStep(
  { handle }: PublicProfile,
  { state, requestId, serviceId, post }: RequestStatus,
  publicUrl: string,
): SafeHtml {
  if (state === 'pending') return renderStatusLink(publicUrl + getStatusPath(handle, requestId));
  if (state === 'booked') {
    return renderButtonLink({
      label: 'Add to calendar',
      path: getCalendarFilePath(handle, requestId),
    });
  }
  return renderButtonLink({
    label: state === 'ended' ? 'Book again' : 'Request another time',
    path: getBookingPath(handle, { serviceId, postId: post?.id }),
  });
}

export function renderStatusPage(
  profile: PublicProfile,
  status: RequestStatus,
  publicUrl: string,
): Content {
  const { icon, title, text, badge } = getStateCopy(status.state, profile.businessName);
  const isSuccess = status.state === 'pending' || status.state === 'booked';
  return renderPage({
    profile,
    title: `${title} · ${profile.businessName}`,
    body: html`${renderTopBar(profile, { isNarrow: true })}
      <main>
        <div class="container narrow stack">
          ${renderMessage({ icon, isSuccess, heading: html`<h1>${title}</h1>`, text })}
          ${renderDetails(profile, status, badge)} ${renderNextStep(profile, status, publicUrl)}
        </div>
        ${CREDIT}
      </main>`,
  });
}
