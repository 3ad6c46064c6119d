import { MAX_TEXT_LENGTH } from '@foilio/domain/entities/fields';
import { areConflicting } from './clientIdentity';
import type { ClientRow } from './clientImport.types';
import { formatNoteLine } from './formatNoteLine';
import { joinLines, truncateText } from './values/cellText';

function appendText(text: string, additions: string[]): string {
  return joinLines([text, ...additions.filter(addition => !text.includes(addition))]);
}

/** Combines two rows of one file that describe the same client. `row` wins a conflict. */
export function mergeClientRows(row: ClientRow, repeatedRow: ClientRow): ClientRow {
  const { client } = row;
  const repeated = repeatedRow.client;
  const additions = [repeated.notes];
  if (repeated.phone && areConflicting(client.phone, repeated.phone)) {
    additions.push(formatNoteLine('otherPhone', repeated.phone));
  }
  if (repeated.email && areConflicting(client.email, repeated.email)) {
    additions.push(formatNoteLine('otherEmail', repeated.email));
  }
  const notes = appendText(client.notes, additions);
  const allergyNotes = appendText(client.allergyNotes, [
    repeated.allergyNotes,
    ...repeated.allergyTags.filter(tag => !client.allergyTags.includes(tag)),
  ]);
  const warnings = new Set([...row.warnings, ...repeatedRow.warnings]);
  if (Math.max(notes.length, allergyNotes.length) > MAX_TEXT_LENGTH) warnings.add('truncatedText');

  return {
    rowNumber: row.rowNumber,
    referrerName: row.referrerName || repeatedRow.referrerName,
    warnings: [...warnings],
    client: {
      ...client,
      phone: client.phone ?? repeated.phone,
      email: client.email ?? repeated.email,
      birthDay: client.birthDay ?? repeated.birthDay,
      birthMonth: client.birthMonth ?? repeated.birthMonth,
      birthYear: client.birthYear ?? repeated.birthYear,
      allergyNotes: truncateText(allergyNotes),
      needsAllergyReview: client.needsAllergyReview || repeated.needsAllergyReview,
      notes: truncateText(notes),
    },
  };
}
