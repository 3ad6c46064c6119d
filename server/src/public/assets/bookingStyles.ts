import { BOOKING_HORIZON_DAYS } from '@foilio/domain/scheduling/availability';
import { css } from './css';

// The checked day selects its list of times in CSS, so changing the day needs no script or request.
const SELECTED_DAY_SELECTOR = Array.from(
  { length: BOOKING_HORIZON_DAYS + 1 },
  (_, index) => `form:has(#day-${index}:checked) #times-${index}`,
).join(',');

const FORM_STYLES = css`
  form {
    display: flex;
    flex: 1;
    flex-direction: column;
  }
  form > .stack {
    margin-bottom: auto;
    padding-bottom: 24px;
  }
  fieldset {
    min-width: 0;
    padding: 0;
    border: 0;
  }
  .label {
    display: block;
    margin-bottom: 6px;
    padding: 0;
    font-size: 0.875rem;
    font-weight: 600;
  }
  .input {
    display: block;
    width: 100%;
    min-height: 52px;
    padding: 13px 14px;
    appearance: none;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--background);
    color: inherit;
    font: inherit;
    resize: vertical;
  }
  .input::placeholder {
    color: var(--text-muted);
    opacity: 1;
  }
  .input::-webkit-date-and-time-value {
    text-align: left;
  }
  .input:focus-visible {
    outline-offset: -1px;
  }
  .input[aria-invalid='true'] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
  .hint {
    margin-top: 6px;
  }
  .error {
    align-items: start;
    gap: 6px;
    margin-block: 6px;
    color: var(--danger);
    font-size: 0.875rem;
  }
  .error svg {
    width: 1.4em;
    height: 1.4em;
  }
  .notice {
    align-items: start;
    gap: 10px;
    padding: 14px;
    border-radius: 14px;
    background: var(--warning-surface);
    color: var(--warning);
  }
  .choice {
    position: relative;
    flex: none;
  }
  .choice input {
    position: absolute;
    inset: 0;
    z-index: 1;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
  .option {
    display: grid;
    place-content: center;
    min-height: 48px;
    border: 1px solid var(--border);
    border-radius: 12px;
    font-size: 0.9375rem;
    font-weight: 600;
    font-variant-numeric: tabular-nums;
    text-align: center;
    white-space: nowrap;
  }
  .choice:hover .option {
    background: var(--surface);
  }
  .choice :checked + .option {
    border-color: var(--primary);
    background: var(--primary);
    color: var(--on-primary);
  }
  .choice :checked + .option .muted {
    color: inherit;
  }
  .choice :focus-visible + .option {
    outline: 2px solid var(--accent-text);
    outline-offset: 2px;
  }
  .days {
    position: relative;
    display: flex;
    gap: 8px;
  }
  .days .option {
    width: 3.75rem;
    padding-block: 8px;
    font-size: 1.125rem;
    line-height: 1.3;
  }
  .days .muted {
    font-size: 0.75rem;
  }
  .times {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(5.5rem, 1fr));
    gap: 8px;
    isolation: isolate;
  }
  .service-options {
    display: grid;
    gap: 8px;
    isolation: isolate;
  }
  .service-options .option {
    justify-content: start;
    padding: 10px 14px;
    text-align: left;
    white-space: normal;
  }
  .times-date {
    grid-column: 1 / -1;
  }
  form:has(.days) .times,
  form:has(.days) .times-date {
    display: none;
  }
  .details {
    margin-top: 14px;
  }
  .details div {
    justify-content: space-between;
    align-items: baseline;
    padding-top: 10px;
    margin-top: 10px;
    border-top: 1px solid var(--border);
  }
  .details dt {
    flex: none;
  }
  .details dd {
    text-align: right;
  }
  .status-link {
    border: 1px dashed var(--accent);
    background: none;
  }
  .status-link .muted {
    margin-top: 2px;
  }
  .status-link .link {
    display: block;
    margin-block: 8px 0;
    font-size: 0.8125rem;
    font-weight: 400;
    word-break: break-all;
  }
  .status-link .button {
    display: none;
    width: 100%;
    margin-top: 6px;
  }
  .has-script .status-link .button {
    display: flex;
  }
  @media (forced-colors: active) {
    .choice :checked + .option {
      outline: 3px solid;
    }
  }
  @media (min-width: 768px) {
    form {
      flex: none;
    }
    form .action-bar {
      position: static;
      padding-block: 0 48px;
      border: 0;
    }
    .days {
      margin-inline: -4px;
      padding: 4px 4px 10px;
    }
    .days .option {
      width: 4.5rem;
    }
  }
`;

export const BOOKING_STYLES = `${FORM_STYLES}${SELECTED_DAY_SELECTOR}{display:grid}`;
