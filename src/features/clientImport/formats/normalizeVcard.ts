import { ImportError } from '../ImportError';

const IMPORTED_PROPERTY_PATTERN = /^(?:[\w-]+\.)?(?:FN|N|TEL|EMAIL|BDAY|NOTE)[;:]/i;
const QUOTED_PRINTABLE_LINE_PATTERN = /^([^:\n]*QUOTED-PRINTABLE[^:\n]*):((?:.*=\n)*.*)/gim;

function decodeQuotedPrintable(value: string): string {
  const percentEncoded = value
    .replace(/=\n/g, '')
    .replace(/%/g, '%25')
    .replace(/=([0-9A-F]{2})/gi, '%$1');
  try {
    return decodeURIComponent(percentEncoded).replace(/\r\n?|\n/g, '\\n');
  } catch {
    throw new ImportError('notUtf8');
  }
}

/** Turns `TEL;CELL:` into `TEL;TYPE=CELL:`. */
function nameBareParameters(line: string): string {
  return line.replace(/^[^:]*:/, prefix => prefix.replace(/;([\w-]+)(?=[;:])/g, ';TYPE=$1'));
}

/**
 * Returns the imported properties of one card as vCard 3.0. Android exports version 2.1, whose
 * quoted-printable values and bare parameters ical.js rejects.
 */
export function normalizeVcard(cardText: string): string {
  const lines = cardText
    .replace(
      QUOTED_PRINTABLE_LINE_PATTERN,
      (_line, prefix: string, value: string) => `${prefix}:${decodeQuotedPrintable(value)}`,
    )
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .filter(line => IMPORTED_PROPERTY_PATTERN.test(line))
    .map(line => nameBareParameters(line.trimEnd()));
  return ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD'].join('\n');
}
