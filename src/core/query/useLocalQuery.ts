import type { EntityName } from '@foilio/domain/entities/entities';
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import type { SqlExecutor } from '../database/Database';
import { readLocalValue } from '../database/localValues';
import { findRecord } from '../database/readRecords';
import type { TableName } from '../database/TableName';
import { useSession } from '../session/useSession';

interface LocalQueryOptions<Data> {
  queryKey: QueryKey;
  /** Every table that `read` uses. A change to one of them runs it again. */
  tables: readonly TableName[];
  read: (database: SqlExecutor) => Promise<Data>;
  /** Shows the result of the previous key while the next one loads. */
  keepsPreviousData?: boolean;
}

/** Returns undefined until the first read finishes. A failed read reaches the error boundary. */
export function useLocalQuery<Data>({
  queryKey,
  tables,
  read,
  keepsPreviousData,
}: LocalQueryOptions<Data>): Data | undefined {
  const { database } = useSession();
  return useQuery({
    queryKey,
    queryFn: () => read(database),
    meta: { tables },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    throwOnError: true,
  }).data;
}

/** Returns undefined while loading, and null when `id` is not given or its record does not exist. */
export function useRecord<Name extends EntityName>(entity: Name, id: string | null | undefined) {
  const record = useLocalQuery({
    queryKey: ['record', entity, id],
    tables: [entity],
    read: async database => (id ? findRecord(database, entity, id) : null),
  });
  return id ? record : null;
}

/** Returns undefined while loading, and null when the key has no value. */
export function useLocalValue<Value>(key: string): Value | null | undefined {
  return useLocalQuery({
    queryKey: ['localValue', key],
    tables: ['localValue'],
    read: database => readLocalValue<Value>(database, key),
  });
}
