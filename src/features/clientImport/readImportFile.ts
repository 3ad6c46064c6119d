import type { ClientTable } from './clientImport.types';
import { createClientTable, hasNameColumn } from './clientTable';
import { createContactTable } from './formats/contactTable';
import { parseCsv } from './formats/parseCsv';
import { isVcardText, parseVcards } from './formats/parseVcards';
import { parseXlsx } from './formats/parseXlsx';
import { ImportError } from './ImportError';
import { MAX_FILE_BYTES } from './importLimits';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Both .xls files and password-protected .xlsx files start with it. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const TEXT_FILE_NAME_PATTERN = /\.(csv|tsv|txt|vcf|vcard)$/i;

export interface ImportFile {
  name: string;
  sizeBytes: number;
  /** Not called for a file above the size limit. */
  readBytes(): Promise<Uint8Array>;
}

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function decodeText(bytes: Uint8Array, fileName: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(TEXT_FILE_NAME_PATTERN.test(fileName) ? 'notUtf8' : 'unsupportedFormat');
  }
}

async function parseTables(bytes: Uint8Array, fileName: string): Promise<ClientTable[]> {
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) throw new ImportError('legacyWorkbook');
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    const sheets = await parseXlsx(bytes);
    return sheets.map(({ name, rows }) => createClientTable(rows, name));
  }
  const text = decodeText(bytes, fileName).replace(/\r\n?/g, '\n');
  // UTF-16 without a byte order mark can be valid UTF-8, with a NUL beside each Latin letter.
  if (text.slice(0, 2).includes('\0')) throw new ImportError('notUtf8');
  if (isVcardText(text)) return [createContactTable(await parseVcards(text))];
  return [createClientTable(await parseCsv(text.trimEnd()), '')];
}

function scoreTable(table: ClientTable): number {
  if (!hasNameColumn(table)) return 0;
  return table.columns.filter(column => column.field !== 'ignored').length;
}

/**
 * Returns each table that has rows, the most likely client list first. Only a workbook can have
 * more than one. Rejects with an `ImportError` that names the cause.
 */
export async function readImportFile(file: ImportFile): Promise<[ClientTable, ...ClientTable[]]> {
  if (file.sizeBytes > MAX_FILE_BYTES) throw new ImportError('fileTooLarge');
  const tables = await parseTables(await file.readBytes(), file.name);
  const [bestTable, ...otherTables] = tables
    .filter(table => table.rows.length > 0)
    .sort((left, right) => scoreTable(right) - scoreTable(left));
  if (!bestTable) throw new ImportError('noRows');
  return [bestTable, ...otherTables];
}
