import type { Client } from '@foilio/domain/entities/clientBook';
import { CLIENT_DELETION_RULES } from '@foilio/domain/sync/clientDeletion';
import type { SqlExecutor } from '../../core/database/Database';
import { listRecords } from '../../core/database/readRecords';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import type { ClientFormFields } from './clientForm';

/** `baseline` is the client that the form opened with. Null creates one. */
export function saveClient(
  writer: RecordWriter,
  fields: ClientFormFields,
  baseline: Client | null,
): Promise<Client> {
  if (!baseline) return writer.create('client', fields);
  // The form opens on the notes when they need a review, so saving it completes that.
  return writer.update('client', baseline.id, { ...fields, needsAllergyReview: false }, baseline);
}

export function listPublicPosts(database: SqlExecutor, clientId: string) {
  return listRecords(database, 'post', 'WHERE clientId = ? AND isPublic', [clientId]);
}

export async function deleteClient(
  writer: RecordWriter,
  clientId: string,
  { unpublishesPosts }: { unpublishesPosts: boolean },
): Promise<void> {
  if (unpublishesPosts) {
    for (const post of await listPublicPosts(writer, clientId)) {
      await writer.update('post', post.id, { isPublic: false });
    }
  }
  for (const { entity, referenceField, effect } of CLIENT_DELETION_RULES) {
    const records = await listRecords(writer, entity, `WHERE ${referenceField} = ?`, [clientId]);
    const ids = records.map(record => record.id);
    if (effect === 'delete') await writer.deleteMany(entity, ids);
    else for (const id of ids) await writer.update(entity, id, effect);
  }
  await writer.delete('client', clientId);
}
