import type { EntityName, EntityRecord } from '@foilio/domain/entities/entities';
import { useState } from 'react';
import { useRecord } from './useLocalQuery';

/**
 * Like `useRecord`, but keeps the first version that it reads. An edit form compares its values
 * with that version, and stays open when a sync changes or deletes the record.
 */
export function useBaselineRecord<Name extends EntityName>(
  entity: Name,
  id: string | undefined,
): EntityRecord<Name> | null | undefined {
  const record = useRecord(entity, id);
  const [baseline, setBaseline] = useState(record);
  if (record && !baseline) setBaseline(record);
  return baseline ?? record;
}
