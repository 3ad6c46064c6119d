import type { Service } from '@foilio/domain/entities/scheduling';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { listServices } from './services.repository';

/** Sorted by name. */
export function useServices(): Service[] | undefined {
  return useLocalQuery({ queryKey: ['services'], tables: ['service'], read: listServices });
}
