import { listRecords } from '../../src/core/database/readRecords';
import type { AccountSession } from '../../src/core/session/AccountSession';
import { saveImport } from '../../src/features/clientImport/clientImport.repository';
import { ImportError } from '../../src/features/clientImport/ImportError';
import { inferDateOrder } from '../../src/features/clientImport/inferDateOrder';
import { readClientRows } from '../../src/features/clientImport/readClientRows';
import { readImportFile, type ImportFile } from '../../src/features/clientImport/readImportFile';
import type { DateOrder } from '../../src/features/clientImport/values/parseBirthday';

interface ImportOptions {
  currentYear?: number;
  /** Answers the question that the app asks about an ambiguous birthday. */
  dateOrder?: DateOrder;
}

export function createImportFile(content: string | Uint8Array, name = 'clients.csv'): ImportFile {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

/** Runs the app's import steps with the guessed columns and the country US. */
export async function importClients(
  session: AccountSession,
  file: ImportFile,
  { currentYear = 2027, dateOrder: chosenOrder }: ImportOptions = {},
) {
  const [table, ...otherTables] = await readImportFile(file);
  const dateOrder = chosenOrder ?? (await inferDateOrder(table));
  if (typeof dateOrder !== 'string') throw new ImportError('ambiguousDate', dateOrder);
  const rows = await readClientRows(table, { country: 'US', currentYear, dateOrder });
  const report = await session.write(writer => saveImport(writer, rows));
  return { ...report, otherSheetNames: otherTables.map(({ sheetName }) => sheetName) };
}

export function listClientsInOrder(session: AccountSession) {
  return listRecords(session.database, 'client', 'ORDER BY rowid');
}
