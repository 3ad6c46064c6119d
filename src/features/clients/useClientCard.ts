import { useLocalQuery } from '../../core/query/useLocalQuery';
import { CLIENT_CARD_TABLES, readClientCard, type ClientCard } from './clientCard.repository';
import { useTodayRange } from './useTodayRange';

/** Returns undefined while loading, and null when the client is deleted. */
export function useClientCard(clientId: string): ClientCard | null | undefined {
  const todayStart = useTodayRange().start;
  return useLocalQuery({
    queryKey: ['clientCard', clientId, todayStart],
    tables: CLIENT_CARD_TABLES,
    read: database => readClientCard(database, clientId, todayStart),
  });
}
