import { useLocalQuery } from '../../core/query/useLocalQuery';
import { findSupply, listSupplies, SUPPLY_TABLES, type Supply } from './supplies.repository';

export function useSupplies(): Supply[] | undefined {
  return useLocalQuery({ queryKey: ['supplies'], tables: SUPPLY_TABLES, read: listSupplies });
}

/** Returns undefined while loading, and null when `id` is not given or its item does not exist. */
export function useSupply(id: string | undefined): Supply | null | undefined {
  const supply = useLocalQuery({
    queryKey: ['supply', id],
    tables: SUPPLY_TABLES,
    read: async database => (id ? findSupply(database, id) : null),
  });
  return id ? supply : null;
}
