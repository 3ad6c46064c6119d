import { MAX_NAME_LENGTH } from '@foilio/domain/entities/fields';
import { html, type SafeHtml } from '@foilio/domain/html';
import type { Instant } from '@foilio/domain/time/instant';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { hasSchedule } from '../booking/availableSlots';
import { MAX_MESSAGE_LENGTH, type FieldErrors, type Submission } from '../booking/submission';
import { getServiceListPath } from '../paths';
import type { PublicPost, PublicProfile, PublicService } from '../profile/publicProfile';
import { formatServiceSummary, formatTimeZoneName } from './components';
import { renderInputField, renderTextAreaField, type FieldState } from './formFields';
import { renderThumbnail } from './photos';
import { renderSelectedPost } from './serviceListPage';
import { renderServicePicker } from './servicePicker';
import { renderSlotPicker } from './slotPicker';

interface Schedule {
  service: PublicService;
  slots: Instant[];
}

export interface BookingForm {
  profile: PublicProfile;
  post: PublicPost | undefined;
  /** Absent when the stylist has no schedule or the submitted service is not listed. */
  schedule: Schedule | undefined;
  values: Submission;
  fieldErrors: FieldErrors;
  isRateLimited: boolean;
  now: Instant;
}

const FIELD_ORDER = ['service', 'preferredStart', 'name', 'phone', 'message'] as const;

function getFieldState(
  { fieldErrors }: BookingForm,
  name: (typeof FIELD_ORDER)[number],
): FieldState {
  // One control stands for both `service` and `serviceId`.
  const errors: Partial<FieldErrors> = {
    ...fieldErrors,
    service: fieldErrors.serviceId ?? fieldErrors.service,
  };
  return { error: errors[name], hasFocus: FIELD_ORDER.find(field => errors[field]) === name };
}

export function renderSelectedService(
  { profile, post }: BookingForm,
  service: PublicService,
): SafeHtml {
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

export function renderContactFields(form: BookingForm): SafeHtml[] {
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

export function renderServiceFields(form: BookingForm): SafeHtml {
  if (form.schedule) return renderScheduledFields(form, form.schedule);
  return hasSchedule(form.profile)
    ? renderServicePicker(form.profile, getFieldState(form, 'service'))
    : renderUnscheduledFields(form);
}
