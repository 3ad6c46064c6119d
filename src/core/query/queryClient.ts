import { MutationCache, QueryClient, type Query } from '@tanstack/react-query';
import type { TableName } from '../database/TableName';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables?: readonly TableName[] };
    /** `handlesError` turns off the default error message. */
    mutationMeta: { handlesError?: boolean };
  }
}

export function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  return new QueryClient({
    // The default network mode pauses while offline, and local reads and writes must not.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.handlesError) onMutationError(error);
      },
    }),
  });
}

export async function refreshQueries(
  queryClient: QueryClient,
  changedTables: readonly TableName[],
): Promise<void> {
  const predicate = (query: Query) =>
    query.meta?.tables?.some(table => changedTables.includes(table)) ?? false;
  // A form must never open with a cached record that is out of date.
  queryClient.removeQueries({
    predicate: query => predicate(query) && query.getObserversCount() === 0,
  });
  // Invalidation alone would let a first read that started before the change finish.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
