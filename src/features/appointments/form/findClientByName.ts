import { getFirstName, normalizeForSearch } from '@foilio/domain/text';
import type { ClientSummary } from '../../clients/clientSummary';

/** Matches the whole name, else a first name that only one client has. Visitors often type just that. */
export function findClientByName(
  clients: readonly ClientSummary[],
  name: string,
): ClientSummary | undefined {
  const searchName = normalizeForSearch(name);
  const exactMatch = clients.find(client => normalizeForSearch(client.name) === searchName);
  const firstNameMatches = clients.filter(
    client => getFirstName(normalizeForSearch(client.name)) === getFirstName(searchName),
  );
  return exactMatch ?? (firstNameMatches.length === 1 ? firstNameMatches[0] : undefined);
}
