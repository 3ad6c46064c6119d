import {
  NAME_FIELDS,
  type ClientTable,
  type ColumnField,
  type SourceRow,
  type TableColumn,
} from './clientImport.types';
import { guessFieldFromName, isPaymentColumn } from './columnNames';
import { findHeaderRowIndex } from './findHeaderRow';
import { cleanCell, hasText, isEmailLike, isPhoneLike } from './values/cellText';
import { isDateText } from './values/parseBirthday';

const SAMPLE_ROW_COUNT = 50;

export function hasNameColumn({ columns }: ClientTable): boolean {
  return columns.some(column => NAME_FIELDS.includes(column.field));
}

export function listColumns({ columns }: ClientTable, field: ColumnField): TableColumn[] {
  return columns.filter(column => column.field === field);
}

export function setColumnField(
  table: ClientTable,
  columnIndex: number,
  field: ColumnField,
): ClientTable {
  const columns = table.columns.map(column =>
    column.index === columnIndex ? { ...column, field } : column,
  );
  return { ...table, columns };
}

/** The column's first value on one line, or an empty string for an empty column. */
export function findSampleValue({ rows }: ClientTable, { index }: TableColumn): string {
  const row = rows.find(({ cells }) => cleanCell(cells[index]) !== '');
  return cleanCell(row?.cells[index]).replaceAll('\n', ' · ');
}

/** True when more than half of the column's first values satisfy `predicate`. */
export function isTypicalOfColumn(
  rows: SourceRow[],
  columnIndex: number,
  predicate: (value: string) => boolean,
): boolean {
  const values = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(row => cleanCell(row.cells[columnIndex]))
    .filter(hasText);
  return values.filter(predicate).length > values.length / 2;
}

function guessFieldsFromNames(columnNames: string[]): ColumnField[] {
  const fields = columnNames.map(guessFieldFromName);
  return fields.map(field => {
    if (field === 'birthday' && fields.includes('birthMonth') && !fields.includes('birthDay')) {
      return 'birthDay';
    }
    if (field === 'fullName' && fields.includes('lastName') && !fields.includes('firstName')) {
      return 'firstName';
    }
    return field;
  });
}

/** The one or two columns before the first phone, email or date are the name. */
function guessFieldsFromValues(rows: SourceRow[], columnCount: number): ColumnField[] {
  const fields = Array.from({ length: columnCount }, (_, index): ColumnField => {
    if (isTypicalOfColumn(rows, index, isEmailLike)) return 'email';
    if (isTypicalOfColumn(rows, index, isDateText)) return 'birthday';
    return isTypicalOfColumn(rows, index, isPhoneLike) ? 'phone' : 'notes';
  });
  const nameColumnCount = fields.findIndex(field => field !== 'notes');
  if (nameColumnCount === 1) return ['fullName', ...fields.slice(1)];
  if (nameColumnCount === 2) return ['firstName', 'lastName', ...fields.slice(2)];
  return fields.map(field => (field === 'notes' ? 'ignored' : field));
}

/** Finds the header and guesses the field of each column. `sourceRows` must have no blank rows. */
export function createClientTable(sourceRows: SourceRow[], sheetName: string): ClientTable {
  const headerIndex = findHeaderRowIndex(sourceRows);
  const headerCells = sourceRows[headerIndex]?.cells;
  // Reports and concatenated files repeat their header.
  const rows = sourceRows
    .slice(headerIndex + 1)
    .filter(({ cells }) => !headerCells?.every((name, index) => name === cells[index]));

  const columnNames = headerCells?.map(cleanCell);
  const columnCount =
    columnNames?.length ?? rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  const fields = columnNames
    ? guessFieldsFromNames(columnNames)
    : guessFieldsFromValues(rows, columnCount);
  const columns = fields
    .map((field, index) => ({ index, name: columnNames?.[index] ?? '', field }))
    .filter(column => !isPaymentColumn(column.name));
  return { source: 'spreadsheet', sheetName, columns, columnCount, rows };
}
