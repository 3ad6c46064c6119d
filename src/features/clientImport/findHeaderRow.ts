import { NAME_FIELDS, type ColumnField, type SourceRow } from './clientImport.types';
import { guessFieldFromName } from './columnNames';
import { hasText, isEmailLike, isPhoneLike } from './values/cellText';

export const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_HEADER_LENGTH = 60;
const FREE_TEXT_FIELDS: ColumnField[] = ['notes', 'allergyNotes'];

function hasContactDetails(cells: string[]): boolean {
  return cells.some(cell => isPhoneLike(cell) || isEmailLike(cell));
}

/** The number of cells that are known column names. */
export function scoreHeader(cells: string[]): number {
  if (hasContactDetails(cells)) return 0;
  const fields = cells
    .filter(cell => cell.length <= MAX_HEADER_LENGTH)
    .map(guessFieldFromName)
    .filter(field => field !== 'ignored');
  if (fields.some(field => NAME_FIELDS.includes(field))) return fields.length;
  // A client's own notes, such as "latex allergy", match the names of these columns.
  return fields.filter(field => !FREE_TEXT_FIELDS.includes(field)).length;
}

/** Returns -1 when `rows` has no header. Rows above the header are titles. */
export function findHeaderRowIndex(rows: SourceRow[]): number {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(row => row.cells);
  const scores = firstRows.map(scoreHeader);
  const bestScore = Math.max(0, ...scores);
  if (bestScore > 1) return scores.indexOf(bestScore);

  // One match can be a title such as "Clients". A header also spans the table, and precedes the
  // first phone number or email.
  const filledCounts = firstRows.map(cells => cells.filter(hasText).length);
  const tableWidth = Math.max(...filledCounts);
  const canBeHeader = (index: number) =>
    filledCounts[index] === tableWidth && !firstRows.slice(0, index + 1).some(hasContactDetails);
  const matchIndex = scores.findIndex(
    (score, index) => score === 1 && scores[index + 1] !== 1 && canBeHeader(index),
  );
  if (matchIndex !== -1 || tableWidth === 1) return matchIndex;
  return firstRows.findIndex((_, index) => canBeHeader(index));
}
