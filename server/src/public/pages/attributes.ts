import { html, type SafeHtml } from '@foilio/domain/html';

/** `true` renders a boolean attribute. `false` and `undefined` render nothing. */
export type Attributes = Record<string, string | number | boolean | undefined>;

export function renderAttributes(attributes: Attributes): SafeHtml[] {
  return Object.entries(attributes).flatMap(([name, value]) => {
    if (value === false || value === undefined) return [];
    return value === true ? html` ${name}` : html` ${name}="${value}"`;
  });
}
