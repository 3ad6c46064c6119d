import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null | undefined;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's default pattern misses a formula that follows whitespace or contains a line break.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/**
 * Returns a complete CSV file. A string that a spreadsheet would evaluate gets a leading
 * apostrophe, so pass amounts as numbers.
 */
export function toCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
