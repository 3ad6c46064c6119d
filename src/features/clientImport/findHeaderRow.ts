import type { SourceRow } from './clientImport.types';
import { guessFieldFromName } from './columnNames';
import { hasText, isEmailLike, isPhoneLike } from './values/cellText';

export const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_HEADER_LENGTH = 60;

function hasContactDetails(cells: string[]): boolean {
  return cells.some(cell => isPhoneLike(cell) || isEmailLike(cell));
}

/** The number of cells that are known column names. */
export function scoreHeader(cells: string[]): number {
  if (hasContactDetails(cells)) return 0;
  return cells.filter(
    cell => cell.length <= MAX_HEADER_LENGTH && guessFieldFromName(cell) !== 'ignored',
  ).length;
}

/** Returns -1 when `rows` has no header. Rows above the header are titles. */
export function findHeaderRowIndex(rows: SourceRow[]): number {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(row => row.cells);
  const scores = candidates.map(scoreHeader);
  const bestScore = Math.max(0, ...scores);
  if (bestScore > 1) return scores.indexOf(bestScore);

  // One match can be a title, or a note such as "latex allergy". A header also spans the table
  // and precedes the first phone number or email.
  const filledCounts = candidates.map(cells => cells.filter(hasText).length);
  const index = filledCounts.indexOf(Math.max(...filledCounts));
  const isAboveData = !candidates.slice(0, index + 1).some(hasContactDetails);
  const isNameList = filledCounts[index] === 1 && scores[index] === 0;
  return isAboveData && !isNameList ? index : -1;
}
