import { MAX_NAME_LENGTH } from '@foilio/domain/entities/fields';
import { html, type SafeHtml } from '@foilio/domain/html';
import { BOOKING_HORIZON_DAYS } from '@foilio/domain/scheduling/availability';
import type { Instant } from '@foilio/domain/time/instant';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { MAX_REQUEST_COUNT } from '../booking/rateLimit';
import { MAX_MESSAGE_LENGTH, type FieldErrors, type Submission } from '../booking/submission';
import type { Content } from '../http/responses';
import { getPortfolioPath, getServiceListPath, getSubmissionPath } from '../paths';
import type { PublicPost, PublicProfile, PublicService } from '../profile/publicProfile';
import {
  formatServiceSummary,
  formatTimeZoneName,
  renderMessage,
  renderTopBar,
} from './components';
import { renderInputField, renderTextAreaField, type FieldState } from './formFields';
import { renderIcon } from './icons';
import { renderPage } from './layout';
import { renderThumbnail } from './photos';
import { renderSelectedPost } from './serviceListPage';
import { renderSlotPicker } from './slotPicker';

interface Schedule {
  service: PublicService;
  slots: Instant[];
}

interface BookingForm {
  profile: PublicProfile;
  post: PublicPost | undefined;
  /** Without one, the visitor types a service and any future time. */
  schedule: Schedule | undefined;
  values: Submission;
  fieldErrors: FieldErrors;
  isRateLimited: boolean;
  now: Instant;
}

const FIELD_ORDER = ['service', 'preferredStart', 'name', 'phone', 'message'] as const;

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

function getFieldState(
  { fieldErrors }: BookingForm,
  name: (typeof FIELD_ORDER)[number],
): FieldState {
  // The form has no control for serviceId, so its error belongs to the service text.
  const errors: Partial<FieldErrors> = { service: fieldErrors.serviceId, ...fieldErrors };
  return { error: errors[name], hasFocus: FIELD_ORDER.find(field => errors[field]) === name };
}

function renderSelectedService({ profile, post }: BookingForm, service: PublicService): SafeHtml {
  const changeLink = html`<a
    class="link"
    href="${getServiceListPath(profile.handle, post?.id)}"
    aria-label="Change service"
    >Change</a
  >`;
  return html`<div class="card row">
    ${post && renderThumbnail(post)}
    <div class="grow">
      <strong>${service.name}</strong>
      <p class="muted">${formatServiceSummary(profile, service)}</p>
    </div>
    ${profile.services.length > 1 && changeLink}
  </div>`;
}

function renderScheduledFields(form: BookingForm, { service, slots }: Schedule): SafeHtml {
  return html`<input type="hidden" name="serviceId" value="${service.id}" />
    <input type="hidden" name="service" value="${service.name}" />
    ${renderSelectedService(form, service)}
    ${renderSlotPicker(form.profile, slots, form.values, getFieldState(form, 'preferredStart'))}`;
}

function renderUnscheduledFields(form: BookingForm): SafeHtml {
  const { profile, post, values, now } = form;
  const serviceField = renderInputField({
    name: 'service',
    label: 'Service',
    value: values.service,
    attributes: {
      required: true,
      maxlength: MAX_NAME_LENGTH,
      list: 'service-names',
      placeholder: 'What would you like done?',
    },
    ...getFieldState(form, 'service'),
  });
  const startField = renderInputField({
    name: 'preferredStart',
    label: 'Preferred date and time',
    value: values.preferredStart,
    hint: formatTimeZoneName(profile),
    attributes: {
      type: 'datetime-local',
      required: true,
      min: `${toLocalDate(now, profile.timeZone)}T00:00`,
    },
    ...getFieldState(form, 'preferredStart'),
  });
  return html`${post && renderSelectedPost(post)} ${serviceField}
    <datalist id="service-names">
      ${profile.services.map(({ name }) => html`<option value="${name}"></option>`)}
    </datalist>
    ${startField}`;
}

function renderContactFields(form: BookingForm): SafeHtml[] {
  const { name, phone, message } = form.values;
  return [
    renderInputField({
      name: 'name',
      label: 'Your name',
      value: name,
      attributes: {
        required: true,
        maxlength: MAX_NAME_LENGTH,
        autocomplete: 'name',
        autocapitalize: 'words',
        'data-draft': true,
      },
      ...getFieldState(form, 'name'),
    }),
    renderInputField({
      name: 'phone',
      label: 'Mobile number',
      value: phone,
      hint: `Only ${form.profile.businessName} sees it, to reply to you.`,
      attributes: { type: 'tel', required: true, autocomplete: 'tel', 'data-draft': true },
      ...getFieldState(form, 'phone'),
    }),
    renderTextAreaField({
      name: 'message',
      label: 'Message (optional)',
      value: message ?? '',
      attributes: {
        rows: 3,
        maxlength: MAX_MESSAGE_LENGTH,
        placeholder: 'Tell us about your hair',
        'data-draft': true,
      },
      ...getFieldState(form, 'message'),
    }),
  ];
}

function renderForm(form: BookingForm): SafeHtml {
  const { profile, post, schedule } = form;
  return html`<form method="post" action="${getSubmissionPath(profile.handle)}" novalidate>
    <div class="container narrow stack">
      ${form.isRateLimited && RATE_LIMIT_NOTICE}
      ${post && html`<input type="hidden" name="postId" value="${post.id}" />`}
      ${schedule ? renderScheduledFields(form, schedule) : renderUnscheduledFields(form)}
      ${renderContactFields(form)}
    </div>
    <div class="action-bar">
      <div class="container narrow row"><button class="button">Send request</button></div>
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
