import { useLocalQuery } from '../../core/query/useLocalQuery';
import { CLIENT_SUMMARY_TABLES, findClientSummaries, type ClientSummary } from './clientSummary';

/** Returns undefined while loading, and null when `id` is not given or the client is deleted. */
export function useClientSummary(id: string | null | undefined): ClientSummary | null | undefined {
  const client = useLocalQuery({
    queryKey: ['clientSummary', id],
    tables: CLIENT_SUMMARY_TABLES,
    read: async database =>
      id ? ((await findClientSummaries(database, [id])).get(id) ?? null) : null,
  });
  return id ? client : null;
}
