import { html, type SafeHtml } from '@foilio/domain/html';
import { BOOKING_HORIZON_DAYS } from '@foilio/domain/scheduling/availability';
import { hasSchedule } from '../booking/availableSlots';
import { MAX_REQUEST_COUNT } from '../booking/rateLimit';
import type { Content } from '../http/responses';
import { getPortfolioPath, getSubmissionPath } from '../paths';
import type { PublicService } from '../profile/publicProfile';
import {
  renderContactFields,
  renderSelectedService,
  renderServiceFields,
  type BookingForm,
} from './bookingFields';
import { renderMessage, renderTopBar } from './components';
import { renderIcon } from './icons';
import { renderPage } from './layout';

const RATE_LIMIT_NOTICE = html`<div class="notice row" role="alert">
  ${renderIcon('clock')}
  <div>
    <strong>Too many requests</strong>
    <p>
      You can send ${MAX_REQUEST_COUNT} an hour, so this one wasn’t sent. Your details are still
      here to send later.
    </p>
  </div>
</div>`;

function renderForm(form: BookingForm): SafeHtml {
  const { profile, post, schedule } = form;
  const submitLabel = hasSchedule(profile) && !schedule ? 'See open times' : 'Send request';
  return html`<form method="post" action="${getSubmissionPath(profile.handle)}" novalidate>
    <div class="container narrow stack">
      ${form.isRateLimited && RATE_LIMIT_NOTICE}
      ${post && html`<input type="hidden" name="postId" value="${post.id}" />`}
      ${renderServiceFields(form)} ${renderContactFields(form)}
    </div>
    <div class="action-bar">
      <div class="container narrow row"><button class="button">${submitLabel}</button></div>
    </div>
  </form>`;
}

function renderFullyBooked(form: BookingForm, service: PublicService): SafeHtml {
  const message = renderMessage({
    icon: 'calendar',
    heading: html`<h2>Fully booked for now</h2>`,
    text: `This service has no open times in the next ${BOOKING_HORIZON_DAYS} days. Check back soon for cancellations.`,
    action: { label: 'See the portfolio', path: getPortfolioPath(form.profile.handle) },
  });
  return html`<div class="container narrow stack">
    ${renderSelectedService(form, service)} ${message}
  </div>`;
}

export function renderBookingPage(form: BookingForm): Content {
  const { profile, schedule } = form;
  const hasError = form.isRateLimited || Object.keys(form.fieldErrors).length > 0;
  return renderPage({
    profile,
    title: `${hasError ? 'Not sent yet' : 'Request booking'} · ${profile.businessName}`,
    body: html`${renderTopBar(profile, { title: 'Request booking', isNarrow: true })}
      <main>
        ${schedule?.slots.length === 0 ? renderFullyBooked(form, schedule.service) : renderForm(form)}
      </main>`,
  });
}
