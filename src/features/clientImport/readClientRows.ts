import { MAX_NAME_LENGTH } from '@foilio/domain/entities/fields';
import { forEachBatch, type ProgressListener } from '../../core/async/forEachBatch';
import { addToIndex, hasConflictingBirthday, listContactKeys } from './clientIdentity';
import type {
  ClientRow,
  ClientTable,
  ImportedClient,
  ImportRows,
  SkippedRow,
  SourceRow,
} from './clientImport.types';
import { hasNameColumn } from './clientTable';
import { createClientRow, type ReadSettings } from './createClientRow';
import { ImportError } from './ImportError';
import { MAX_CLIENT_COUNT } from './importLimits';
import { mergeClientRows } from './mergeClientRows';
import { createRowReader, type RowValues } from './rowValues';
import { hasText } from './values/cellText';

const TOTAL_PATTERN = /^(grand |sub ?)?totals?( (clients|customers|records|rows))?[\s:(\d,.)]*$/i;
const LETTER_PATTERN = /\p{L}/u;

function findSkipReason(row: SourceRow, { name }: RowValues): SkippedRow['reason'] | undefined {
  const firstCell = row.cells.find(hasText) ?? '';
  if (TOTAL_PATTERN.test(firstCell.trim()) || TOTAL_PATTERN.test(name)) return 'total';
  if (!LETTER_PATTERN.test(name)) return 'noName';
  return name.length > MAX_NAME_LENGTH ? 'nameTooLong' : undefined;
}

function describeRow({ name, phoneCells, emailCells, notes }: RowValues): string {
  const label = LETTER_PATTERN.test(name) ? name : (phoneCells[0]?.text ?? emailCells[0] ?? notes);
  return label.slice(0, MAX_NAME_LENGTH);
}

/** Without a phone or email, only an identical row is a repeat: two Sarahs can be two people. */
function listRepeatKeys(client: ImportedClient): string[] {
  const contactKeys = listContactKeys(client);
  return contactKeys.length > 0 ? contactKeys : [JSON.stringify(client)];
}

/** Reads the clients of a table. A client that the table repeats is merged into its first row. */
export async function readClientRows(
  table: ClientTable,
  settings: ReadSettings,
  onProgress?: ProgressListener,
): Promise<ImportRows> {
  if (!hasNameColumn(table)) throw new ImportError('noNameColumn');
  const readValues = createRowReader(table);
  const clientRows: ClientRow[] = [];
  const skippedRows: SkippedRow[] = [];
  const rowsByKey = new Map<string, ClientRow[]>();

  function addRow(sourceRow: SourceRow): void {
    const { rowNumber } = sourceRow;
    const values = readValues(sourceRow);
    const reason = findSkipReason(sourceRow, values);
    if (reason) {
      skippedRows.push({ rowNumber, label: describeRow(values), reason });
      return;
    }

    const row = createClientRow(rowNumber, values, settings);
    const keys = listRepeatKeys(row.client);
    const firstRow = keys
      .flatMap(key => rowsByKey.get(key) ?? [])
      .find(candidate => !hasConflictingBirthday(candidate.client, row.client));
    if (firstRow) {
      Object.assign(firstRow, mergeClientRows(firstRow, row));
      skippedRows.push({ rowNumber, label: row.client.name, reason: 'repeated' });
    } else {
      clientRows.push(row);
    }
    const newKeys = keys.filter(key => !firstRow || !rowsByKey.has(key));
    addToIndex(rowsByKey, newKeys, firstRow ?? row);
    if (clientRows.length > MAX_CLIENT_COUNT) throw new ImportError('tooManyClients');
  }

  await forEachBatch(table.rows, rows => rows.forEach(addRow), onProgress);
  return { clientRows, skippedRows };
}
