import { html, type SafeHtml } from '@foilio/domain/html';
import { renderAttributes, type Attributes } from './attributes';
import { renderIcon } from './icons';

export interface FieldState {
  error: string | undefined;
  /** True for the first invalid field, which the browser then scrolls to and announces. */
  hasFocus: boolean;
}

interface TextField extends FieldState {
  name: string;
  label: string;
  value: string;
  hint?: string;
  attributes: Attributes;
}

export function renderFieldError(id: string, error: string): SafeHtml {
  return html`<p class="error row" id="${id}">${renderIcon('alert')}${error}</p>`;
}

function renderControlAttributes({ name, error, hint, hasFocus, attributes }: TextField) {
  return renderAttributes({
    class: 'input',
    id: name,
    name,
    autofocus: hasFocus,
    'aria-invalid': error && 'true',
    'aria-describedby': (error ?? hint) && `${name}-note`,
    ...attributes,
  });
}

function renderField({ name, label, error, hint }: TextField, control: SafeHtml): SafeHtml {
  const hintElement = hint && html`<p class="hint muted" id="${name}-note">${hint}</p>`;
  return html`<div>
    <label class="label" for="${name}">${label}</label>
    ${control} ${error ? renderFieldError(`${name}-note`, error) : hintElement}
  </div>`;
}

export function renderInputField(field: TextField): SafeHtml {
  return renderField(
    field,
    html`<input ${renderControlAttributes(field)} value="${field.value}" />`,
  );
}

export function renderTextAreaField(field: TextField): SafeHtml {
  return renderField(
    field,
    html`<textarea ${renderControlAttributes(field)}>${field.value}</textarea>`,
  );
}
