import ICAL from 'ical.js';
import { forEachBatch } from '../../../core/async/forEachBatch';
import { ImportError } from '../ImportError';
import { MAX_ROW_COUNT } from '../importLimits';
import { isMobileLabel } from '../values/readPhones';
import type { ContactText } from './contactTable';
import { normalizeVcard } from './normalizeVcard';

const CARD_START_PATTERN = /^BEGIN:VCARD/im;
const CARD_END_PATTERN = /^END:VCARD/im;

/** A jCard property (RFC 7095). */
type CardProperty = [
  name: string,
  parameters: { type?: string | string[] },
  valueType: string,
  ...values: (string | string[])[],
];

export function isVcardText(text: string): boolean {
  return CARD_START_PATTERN.test(text);
}

/** ical.js splits a note at each comma that is not escaped. */
function getText([, , , ...values]: CardProperty): string {
  return values.join(',');
}

function formatStructuredName([, , , parts = []]: CardProperty): string {
  const [familyName, givenName, middleName] = [parts].flat();
  return [givenName, middleName, familyName].flat().join(' ');
}

function rankPhone([, { type = '' }]: CardProperty): number {
  const label = String(type);
  return (isMobileLabel(label) ? 2 : 0) + (/pref/i.test(label) ? 1 : 0);
}

function convertCard(properties: CardProperty[]): ContactText {
  const select = (name: string) => properties.filter(property => property[0] === name);
  return {
    name: select('fn').map(getText)[0] || (select('n').map(formatStructuredName)[0] ?? ''),
    phones: select('tel')
      .sort((left, right) => rankPhone(right) - rankPhone(left))
      .map(property => getText(property).replace(/^tel:/i, '').replace(';ext=', ' ext. ')),
    emails: select('email').map(getText),
    birthday: select('bday').map(getText)[0] ?? '',
    notes: select('note').map(getText).join('\n'),
  };
}

function parseCard(cardText: string, rowNumber: number): ContactText {
  if (!CARD_END_PATTERN.test(cardText)) throw new ImportError('damagedCard', { rowNumber });
  const normalizedText = normalizeVcard(cardText);
  try {
    const [, properties] = ICAL.parse(normalizedText) as [string, CardProperty[]];
    return convertCard(properties);
  } catch {
    throw new ImportError('damagedCard', { rowNumber });
  }
}

/** `text` must use `\n` line ends. */
export async function parseVcards(text: string): Promise<ContactText[]> {
  const cardTexts = text.split(CARD_START_PATTERN).slice(1);
  if (cardTexts.length > MAX_ROW_COUNT) throw new ImportError('tooManyClients');
  const contacts: ContactText[] = [];
  await forEachBatch(cardTexts, batch => {
    for (const cardText of batch) contacts.push(parseCard(cardText, contacts.length + 1));
  });
  return contacts;
}
