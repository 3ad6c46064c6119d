import { useLocalQuery } from '../../core/query/useLocalQuery';
import { listClientFormulas, type ClientFormula } from './formulas.repository';

export function useClientFormulas(clientId: string | null): ClientFormula[] | undefined {
  return useLocalQuery({
    queryKey: ['clientFormulas', clientId],
    tables: ['formula', 'visit'],
    read: async database => (clientId ? listClientFormulas(database, clientId) : []),
  });
}
