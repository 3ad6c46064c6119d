import { allergyTagsSchema } from '@foilio/domain/entities/clientBook';
import type { Birthday } from '@foilio/domain/entities/crossFieldRules';
import { emailSchema, MAX_TEXT_LENGTH } from '@foilio/domain/entities/fields';
import { addAllergyTags } from '../clients/allergies';
import { mentionsAllergy } from '../clients/mentionsAllergy';
import type { ClientRow, RowWarning } from './clientImport.types';
import { formatNoteLine } from './formatNoteLine';
import type { RowValues } from './rowValues';
import { hasText, joinLines, splitValues, truncateText } from './values/cellText';
import { parseBirthday, type DateOrder } from './values/parseBirthday';
import { readPhones } from './values/readPhones';

const NO_BIRTHDAY: Birthday = { birthDay: null, birthMonth: null, birthYear: null };

export interface ReadSettings {
  country: string;
  currentYear: number;
  dateOrder: DateOrder;
}

/** `noteLines` keeps the text that `value` does not represent. */
interface FieldResult<Value> {
  value: Value;
  noteLines: string[];
  isUnreadable: boolean;
}

function choosePhone({ phoneCells }: RowValues, country: string): FieldResult<string | null> {
  const phones = phoneCells.flatMap(cell => readPhones(cell, country));
  const value = phones.find(({ phone }) => phone !== null)?.phone ?? null;
  const noteLines = phones.flatMap(({ text, phone }) => {
    if (phone !== null && phone !== value) return formatNoteLine('otherPhone', text);
    // Letters are an extension or a remark such as "mom's".
    return phone === null || /[a-z]/i.test(text) ? formatNoteLine('phone', text) : [];
  });
  return { value, noteLines, isUnreadable: value === null && phones.length > 0 };
}

function chooseEmail({ emailCells }: RowValues): FieldResult<string | null> {
  const emails = emailCells
    .flatMap(splitValues)
    .map(text => ({ text, email: emailSchema.safeParse(text).data }));
  const value = emails.find(({ email }) => email !== undefined)?.email ?? null;
  const noteLines = emails
    .filter(({ email }) => email !== value)
    .map(({ text, email }) => formatNoteLine(email ? 'otherEmail' : 'email', text));
  return { value, noteLines, isUnreadable: value === null && emails.length > 0 };
}

function readBirthday({ birthday }: RowValues, settings: ReadSettings): FieldResult<Birthday> {
  const value = parseBirthday(birthday, settings.dateOrder, settings.currentYear);
  const isUnreadable = value === null && /[^-0/.]/.test(birthday);
  const noteLines = isUnreadable ? [formatNoteLine('birthday', birthday)] : [];
  return { value: value ?? NO_BIRTHDAY, noteLines, isUnreadable };
}

/** Tags that exceed their limits are kept as free text. */
function readAllergies({ allergyTags, allergyNotes }: RowValues) {
  const tags = addAllergyTags([], allergyTags);
  return allergyTagsSchema.safeParse(tags).success
    ? { tags, text: allergyNotes }
    : { tags: [], text: joinLines([allergyTags, allergyNotes]) };
}

/** A value that cannot be read moves to the notes and adds a warning. It never drops the client. */
export function createClientRow(
  rowNumber: number,
  values: RowValues,
  settings: ReadSettings,
): ClientRow {
  const phone = choosePhone(values, settings.country);
  const email = chooseEmail(values);
  const birthday = readBirthday(values, settings);
  const allergies = readAllergies(values);
  const notes = joinLines([
    [values.notes, ...values.extraCells].filter(hasText).join(', '),
    ...new Set([...phone.noteLines, ...email.noteLines, ...birthday.noteLines]),
  ]);

  const warnings: RowWarning[] = [];
  if (values.extraCells.length > 0) warnings.push('extraCells');
  if (phone.isUnreadable) warnings.push('phone');
  if (email.isUnreadable) warnings.push('email');
  if (birthday.isUnreadable) warnings.push('birthday');
  if (Math.max(notes.length, allergies.text.length) > MAX_TEXT_LENGTH) {
    warnings.push('truncatedText');
  }

  const client = {
    name: values.name,
    phone: phone.value,
    email: email.value,
    ...birthday.value,
    allergyTags: allergies.tags,
    allergyNotes: truncateText(allergies.text),
    needsAllergyReview: mentionsAllergy(notes),
    notes: truncateText(notes),
  };
  return { rowNumber, client, referrerName: values.referrerName, warnings };
}
