import type { ClientTable, ColumnField, SourceRow, TableColumn } from './clientImport.types';
import { isTypicalOfColumn, listColumns } from './clientTable';
import { isGenericTextColumn } from './columnNames';
import { cleanCell, hasText, isNegativeAnswer, joinLines } from './values/cellText';
import { isBareInternationalNumber, isMobileLabel, type PhoneCell } from './values/readPhones';

/** The cleaned text of one row, by meaning instead of by column. */
export interface RowValues {
  name: string;
  /** Mobile numbers are first. */
  phoneCells: PhoneCell[];
  emailCells: string[];
  birthday: string;
  allergyTags: string;
  allergyNotes: string;
  notes: string;
  referrerName: string;
  extraCells: string[];
}

function readCell(row: SourceRow, column: TableColumn): string {
  return cleanCell(row.cells[column.index]);
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function isAnswer(text: string): boolean {
  return text !== '' && !isNegativeAnswer(text);
}

function createCellReader(table: ClientTable, field: ColumnField) {
  const columns = listColumns(table, field);
  return (row: SourceRow) => columns.map(column => readCell(row, column)).filter(hasText);
}

function createNameReader(table: ClientTable) {
  const readFullNames = createCellReader(table, 'fullName');
  const partReaders = (['firstName', 'middleName', 'lastName'] as const).map(field =>
    createCellReader(table, field),
  );
  return (row: SourceRow) =>
    collapseWhitespace(readFullNames(row)[0] ?? partReaders.flatMap(read => read(row)).join(' '));
}

function createPhoneReader(table: ClientTable) {
  const phoneColumns = listColumns(table, 'phone').map(column => ({
    column,
    // Google pairs `Phone 1 - Value` with `Phone 1 - Label`, or in older files `Phone 1 - Type`.
    labelColumn: table.columns.find(
      ({ name }) => name !== column.name && name.replace(/(Label|Type)$/, 'Value') === column.name,
    ),
    hasBareCountryCode: isTypicalOfColumn(table.rows, column.index, isBareInternationalNumber),
  }));
  return (row: SourceRow): PhoneCell[] =>
    phoneColumns
      .map(({ column, labelColumn, hasBareCountryCode }) => ({
        text: readCell(row, column),
        hasBareCountryCode,
        isMobile: isMobileLabel(labelColumn ? readCell(row, labelColumn) : column.name),
      }))
      .filter(cell => isAnswer(cell.text))
      .sort((left, right) => Number(right.isMobile) - Number(left.isMobile));
}

/** Separate day, month and year columns are joined in an unambiguous order. */
export function createBirthdayReader(table: ClientTable) {
  const readBirthdays = createCellReader(table, 'birthday');
  const readDays = createCellReader(table, 'birthDay');
  const readMonths = createCellReader(table, 'birthMonth');
  const readYears = createCellReader(table, 'birthYear');
  return (row: SourceRow): string => {
    const [day] = readDays(row);
    const [month] = readMonths(row);
    const [year = '0000'] = readYears(row);
    const isSplitDate = month !== undefined && day !== undefined && day.length <= 2;
    if (isSplitDate) return `${year.length === 4 ? year : '0000'}-${month}-${day}`;
    return readBirthdays(row).find(isAnswer) ?? day ?? month ?? '';
  };
}

function createTextReader(table: ClientTable, field: ColumnField, isKept: typeof hasText) {
  const textColumns = listColumns(table, field).map(column => ({
    column,
    prefix: isGenericTextColumn(column.name) ? '' : `${column.name}: `,
  }));
  return (row: SourceRow) =>
    joinLines(
      textColumns.map(({ column, prefix }) => {
        const text = readCell(row, column);
        return isKept(text) ? prefix + text : '';
      }),
    );
}

/** Resolves the columns of `table` once, and returns the function that reads each row. */
export function createRowReader(table: ClientTable): (row: SourceRow) => RowValues {
  const readName = createNameReader(table);
  const readPhoneCells = createPhoneReader(table);
  const readEmails = createCellReader(table, 'email');
  const readBirthday = createBirthdayReader(table);
  const readAllergyTags = createCellReader(table, 'allergyTags');
  const readAllergyNotes = createTextReader(table, 'allergyNotes', isAnswer);
  const readNotes = createTextReader(table, 'notes', hasText);
  const readReferrers = createCellReader(table, 'referrerName');
  return row => ({
    name: readName(row),
    phoneCells: readPhoneCells(row),
    emailCells: readEmails(row).filter(isAnswer),
    birthday: readBirthday(row),
    allergyTags: readAllergyTags(row).filter(isAnswer).join(),
    allergyNotes: readAllergyNotes(row),
    notes: readNotes(row),
    referrerName: collapseWhitespace(readReferrers(row).find(isAnswer) ?? ''),
    extraCells: row.cells.slice(table.columnCount).map(cleanCell).filter(hasText),
  });
}
