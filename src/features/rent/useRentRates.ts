import type { RentRate } from '@foilio/domain/entities/money';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { listRentRates } from './rent.repository';

export function useRentRates(): RentRate[] | undefined {
  return useLocalQuery({ queryKey: ['rentRates'], tables: ['rentRate'], read: listRentRates });
}
