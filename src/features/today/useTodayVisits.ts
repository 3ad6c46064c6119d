import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { DAILY_VISIT_TABLES, readDailyVisits, type DailyVisits } from './dailyVisits.repository';

export function useTodayVisits(): DailyVisits | undefined {
  const today = useToday();
  const { timeZone } = useStylist();
  return useLocalQuery({
    queryKey: ['dailyVisits', today, timeZone],
    tables: DAILY_VISIT_TABLES,
    read: database => readDailyVisits(database, today, timeZone),
  });
}
