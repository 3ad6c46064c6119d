import { MAX_TEXT_LENGTH } from '@foilio/domain/entities/fields';

// Control characters, direction marks and unpaired surrogates. Tabs, line feeds and the joiners
// that emoji and Persian need are kept.
const INVISIBLE_PATTERN =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000B-\u001F\u007F\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uD800-\uDFFF]/gu;
/** Square and Foilio's own export put an apostrophe before text that looks like a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?=\s*[=+\-@])/;
const PLACEHOLDER_PATTERN = /^([-–—]+|#?n\/a|#(value|ref|name|num|null|div\/0)[!?])$/i;
const NEGATIVE_ANSWER_PATTERN =
  /^(no|n|none|none known|no( known)? allergies|nka|nkda|na|nil|null|false|unknown|0)\.?$/i;
/** Google separates the values of one cell with `:::`. */
const SEPARATOR_PATTERN = /:::|[;,|\n]| \/ | or /;

export function hasText(text: string): boolean {
  return text.trim() !== '';
}

/** Returns an empty string for a missing cell and for a placeholder such as `---`. */
export function cleanCell(cell: string | undefined): string {
  if (!cell) return '';
  const text = cell
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\u00A0\u202F]/g, ' ')
    .trim()
    .replace(FORMULA_ESCAPE_PATTERN, '')
    .trim();
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

/** Not for names: No, Na and Null are surnames. */
export function isNegativeAnswer(text: string): boolean {
  return NEGATIVE_ANSWER_PATTERN.test(text);
}

export function isEmailLike(text: string): boolean {
  return /\w@\w/.test(text);
}

export function isPhoneLike(text: string): boolean {
  return !/[a-z]/i.test(text) && text.replace(/\D/g, '').length >= 7;
}

export function splitValues(text: string): string[] {
  return text
    .split(SEPARATOR_PATTERN)
    .map(part => part.trim())
    .filter(part => part !== '');
}

export function joinLines(lines: string[]): string {
  return lines.filter(hasText).join('\n');
}

/** Cuts to the limit of a free text field, and never inside a surrogate pair. */
export function truncateText(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) return text;
  return text.slice(0, MAX_TEXT_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
}
