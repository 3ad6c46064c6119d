import type { LocalDate } from '@foilio/domain/time/localDate';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { CLIENT_SUMMARY_TABLES, type ClientSummary } from '../clients/clientSummary';
import { listClientsWithBirthdayOn } from './birthdays.repository';

export function useBirthdaysOn(date: LocalDate): ClientSummary[] | undefined {
  return useLocalQuery({
    queryKey: ['birthdaysOn', date],
    tables: CLIENT_SUMMARY_TABLES,
    read: database => listClientsWithBirthdayOn(database, date),
  });
}
