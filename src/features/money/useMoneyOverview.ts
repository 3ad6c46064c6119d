import type { Period } from '@foilio/domain/money/period';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useStylist } from '../../core/session/useStylist';
import { PROFIT_TABLES, readMoneyOverview, type MoneyOverview } from './profit.repository';

/** While a new `period` loads, returns the previous overview, which carries its own period. */
export function useMoneyOverview(period: Period): MoneyOverview | undefined {
  const stylist = useStylist();
  return useLocalQuery({
    queryKey: ['moneyOverview', period, stylist.timeZone],
    tables: PROFIT_TABLES,
    read: database => readMoneyOverview(database, period, stylist),
    keepsPreviousData: true,
  });
}
