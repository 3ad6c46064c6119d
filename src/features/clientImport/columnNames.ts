import { normalizeForSearch } from '@foilio/domain/text';
import type { ColumnField } from './clientImport.types';

const OWNER_PREFIX_PATTERN = /^(client|customer|guest|contact)s?(?!s?$)/;
const PAYMENT_PATTERN = /credit|debit|bank|iban|routing|cvv|cvc|^(cc|card)(number|no|onfile)?$/;
const GENERIC_TEXT_PATTERN =
  /^((stylist|private|general|internal)?notes?|notas?|notizen|memo|comments?|remarks?|(known)?allerg(y|ies)(notes?)?)$/;

/** Matched in order against the result of `createHeaderKey`. */
const FIELD_PATTERNS: [ColumnField, RegExp][] = [
  [
    'fullName',
    /^((full|display)?names?|clients?|customers?|guests?|nombre(completo)?|nom|nome|naam)$/,
  ],
  ['firstName', /^((first|given|fore|f)name|first|prenom|vorname)$/],
  ['middleName', /^(middle|additional)(name|initial)$/],
  ['lastName', /^((last|family|sur|l)name|last|apellidos?|nachname|nomdefamille)$/],
  [
    'phone',
    /^(primary|main|home|work|business|other|alt|alternate|secondary|day|daytime|night|evening)?(mobile|cell|phone|telephone|tel)(phone)?(number|no)?\d?(value)?$/,
  ],
  ['phone', /^(day|night|whatsapp|telefono?|telefone|celular|movil|portable|handy)$/],
  ['email', /^((primary|home|work|other)?e?mail\d?(address)?\d?(value)?|correo|courriel)$/],
  [
    'birthday',
    /^(birthdays?|birthdate|dateofbirth|dob|bday|born|cumpleanos|fechadenacimiento|datedenaissance|geburtstag|geburtsdatum)$/,
  ],
  ['birthDay', /^(dayofbirth|birthdayday)$/],
  ['birthMonth', /^(birth(day)?month|monthofbirth)$/],
  ['birthYear', /^(birth(day)?year|yearofbirth)$/],
  ['allergyTags', /^allergytags$/],
  ['notes', /^(allergy|patch|skin)test/],
  ['allergyNotes', /^(?!needsallergyreview).*(allerg|alergia|sensitivit)/],
  ['referrerName', /^(referr?edby|referrer|referral(source)?)$/],
  ['notes', /(notes?|comments?|formulas?|alerts?)$|^(notas?|notizen|memo|remarks?|medical.*)$/],
];

function removePunctuation(columnName: string): string {
  return normalizeForSearch(columnName)
    .replace(/\(.*\)/, '')
    .replace(/[^a-z0-9]/g, '');
}

/** `Client's E-mail (optional)` becomes `email`. */
function createHeaderKey(columnName: string): string {
  return removePunctuation(columnName).replace(OWNER_PREFIX_PATTERN, '');
}

export function guessFieldFromName(columnName: string): ColumnField {
  // Without its prefix, `Contact number` is the same as `Client number`, which is an id.
  if (/^contact(number|no)$/.test(removePunctuation(columnName))) return 'phone';
  const key = createHeaderKey(columnName);
  return FIELD_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? 'ignored';
}

export function isPaymentColumn(columnName: string): boolean {
  return PAYMENT_PATTERN.test(createHeaderKey(columnName));
}

/** False for a name such as `Formula` or `PPD allergy?`, without which the value is unclear. */
export function isGenericTextColumn(columnName: string): boolean {
  return columnName === '' || GENERIC_TEXT_PATTERN.test(createHeaderKey(columnName));
}
