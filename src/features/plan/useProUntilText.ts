import { formatLocalDate } from '@foilio/domain/time/localDate';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { useStylist } from '../../core/session/useStylist';

/** The date on which Pro ends or ended. Null when the account has never had it. */
export function useProUntilText(): string | null {
  const { proUntil, timeZone } = useStylist();
  return proUntil && formatLocalDate(toLocalDate(proUntil, timeZone), 'MMMM D, YYYY');
}
