import { usePagedQuery } from '../../core/query/usePagedQuery';
import { listFailedChanges } from './failedChanges.repository';

export function useFailedChanges() {
  return usePagedQuery({
    queryKey: ['failedChanges'],
    // Every write and every pulled record also reports a change to syncOp.
    tables: ['syncOp'],
    readPage: listFailedChanges,
  });
}
