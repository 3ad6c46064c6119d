import type { EntityInput } from '@foilio/domain/entities/entities';
import { forEachBatch, forEachItem, type ProgressListener } from '../../core/async/forEachBatch';
import type { SqlExecutor } from '../../core/database/Database';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import { addToIndex, getNameKey, type ClientIdentity } from './clientIdentity';
import type { ClientRow, ImportRows } from './clientImport.types';
import { excludeExistingClients } from './excludeExistingClients';
import { formatNoteLine } from './formatNoteLine';
import { joinLines, truncateText } from './values/cellText';

function listClientIdentities(database: SqlExecutor) {
  return database.query<ClientIdentity & { id: string }>(
    'SELECT id, name, phone, email, birthDay, birthMonth, birthYear FROM client',
  );
}

/** A referrer is linked when exactly one other client has that name, and is otherwise noted. */
function createClientInput(
  { id, client, referrerName }: ClientRow & { id: string },
  idsByName: Map<string, string[]>,
): EntityInput<'client'> {
  if (referrerName === '') return client;
  const referrerIds = idsByName.get(getNameKey(referrerName)) ?? [];
  if (referrerIds.length === 1 && referrerIds[0] !== id) {
    return { ...client, referredByClientId: referrerIds[0] };
  }
  const notes = joinLines([client.notes, formatNoteLine('referrer', referrerName)]);
  return { ...client, notes: truncateText(notes) };
}

/** Returns what `saveImport` would add and skip now. */
export async function previewImport(database: SqlExecutor, rows: ImportRows): Promise<ImportRows> {
  return excludeExistingClients(rows, await listClientIdentities(database));
}

/** Checks for existing clients inside the transaction, because a sync can follow the preview. */
export async function saveImport(
  writer: RecordWriter,
  rows: ImportRows,
  onProgress?: ProgressListener,
): Promise<ImportRows> {
  const existingClients = await listClientIdentities(writer);
  const report = await excludeExistingClients(rows, existingClients);

  const idsByName = new Map<string, string[]>();
  await forEachItem(existingClients, ({ id, name }) =>
    addToIndex(idsByName, [getNameKey(name)], id),
  );
  const newRows: (ClientRow & { id: string })[] = [];
  await forEachItem(report.clientRows, row => {
    const id = writer.createUuid();
    newRows.push({ ...row, id });
    addToIndex(idsByName, [getNameKey(row.client.name)], id);
  });

  await forEachBatch(
    newRows,
    batch =>
      writer.createMany(
        'client',
        batch.map(row => ({ id: row.id, input: createClientInput(row, idsByName) })),
      ),
    onProgress,
  );
  return report;
}
