import type { EntityInput } from '@foilio/domain/entities/entities';
import type { Service } from '@foilio/domain/entities/scheduling';
import { normalizeForSearch } from '@foilio/domain/text';
import type { SqlExecutor } from '../../core/database/Database';
import { listRecords } from '../../core/database/readRecords';
import type { RecordWriter } from '../../core/sync/RecordWriter';

export function listServices(database: SqlExecutor): Promise<Service[]> {
  return listRecords(database, 'service', 'ORDER BY name COLLATE NOCASE, id');
}

/** `baseline` is the service that the form opened with, or null for a new one. */
export function saveService(
  writer: RecordWriter,
  input: EntityInput<'service'>,
  baseline: Service | null,
): Promise<Service> {
  return baseline
    ? writer.update('service', baseline.id, input, baseline)
    : writer.create('service', input);
}

/** Skips each input whose name is already on the menu. */
export async function createMissingServices(
  writer: RecordWriter,
  inputs: EntityInput<'service'>[],
): Promise<Service[]> {
  const existingNames = (await listServices(writer)).map(({ name }) => normalizeForSearch(name));
  const missingInputs = inputs.filter(
    ({ name }) => !existingNames.includes(normalizeForSearch(name)),
  );
  return writer.createMany(
    'service',
    missingInputs.map(input => ({ input })),
  );
}
