import { html, type SafeHtml } from '@foilio/domain/html';
import type { PublicProfile } from '../profile/publicProfile';
import { renderAttributes } from './attributes';
import { formatServiceSummary } from './components';
import { renderFieldError, type FieldState } from './formFields';

const ERROR_ID = 'service-note';

/** Replaces a service that was hidden while the form was open, without leaving the form. */
export function renderServicePicker(
  profile: PublicProfile,
  { error, hasFocus }: FieldState,
): SafeHtml {
  const options = profile.services.map(
    (service, index) =>
      html`<label class="choice">
        <input
          type="radio"
          name="serviceId"
          ${renderAttributes({ value: service.id, autofocus: hasFocus && index === 0 })}
        />
        <span class="option">
          ${service.name}
          <span class="muted">${formatServiceSummary(profile, service)}</span>
        </span>
      </label>`,
  );
  return html`<fieldset ${error && html`aria-describedby="${ERROR_ID}"`}>
    <legend class="label">Service</legend>
    ${error && renderFieldError(ERROR_ID, error)}
    <div class="service-options">${options}</div>
  </fieldset>`;
}
