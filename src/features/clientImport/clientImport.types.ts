import type { Client } from '@foilio/domain/entities/clientBook';

export const COLUMN_FIELDS = [
  'ignored',
  'fullName',
  'firstName',
  'middleName',
  'lastName',
  'phone',
  'email',
  'birthday',
  'allergyNotes',
  'notes',
  'referrerName',
  'allergyTags',
  'birthDay',
  'birthMonth',
  'birthYear',
] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];

export const NAME_FIELDS: ColumnField[] = ['fullName', 'firstName', 'lastName'];

export interface SourceRow {
  /** 1-based, as a spreadsheet shows it. For a vCard file, the position of the card. */
  rowNumber: number;
  cells: string[];
}

export interface TableColumn {
  /** The index into `SourceRow.cells`. */
  index: number;
  /** The header text. Empty when the column has none. */
  name: string;
  field: ColumnField;
}

/** Every source is converted to this form, so the rules for reading a client exist once. */
export interface ClientTable {
  source: 'spreadsheet' | 'contacts';
  /** Empty unless the table is a sheet of a workbook. */
  sheetName: string;
  /** Omits payment columns. */
  columns: TableColumn[];
  /** A row with more cells than this has an unquoted delimiter. */
  columnCount: number;
  rows: SourceRow[];
}

export type ImportedClient = Omit<Client, 'id' | 'createdAt' | 'updatedAt' | 'referredByClientId'>;

export type RowWarning = 'phone' | 'email' | 'birthday' | 'extraCells' | 'truncatedText';

export interface ClientRow {
  rowNumber: number;
  client: ImportedClient;
  /** Empty without a referrer. */
  referrerName: string;
  warnings: RowWarning[];
}

export interface SkippedRow {
  rowNumber: number;
  /** The name, or any text that identifies a row without one. */
  label: string;
  reason: 'noName' | 'nameTooLong' | 'total' | 'repeated' | 'existing' | 'existingWithAllergy';
}

export interface ImportRows {
  clientRows: ClientRow[];
  skippedRows: SkippedRow[];
}
