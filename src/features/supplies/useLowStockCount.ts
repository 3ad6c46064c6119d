import { useLocalQuery } from '../../core/query/useLocalQuery';
import { countLowSupplies, SUPPLY_TABLES } from './supplies.repository';

export function useLowStockCount(): number | undefined {
  return useLocalQuery({
    queryKey: ['lowStockCount'],
    tables: SUPPLY_TABLES,
    read: countLowSupplies,
  });
}
