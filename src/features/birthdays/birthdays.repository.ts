import { getNextBirthday } from '@foilio/domain/birthdays';
import { getDateParts, getDaysInMonth, type LocalDate } from '@foilio/domain/time/localDate';
import type { SqlExecutor } from '../../core/database/Database';
import { listClientSummaries, type ClientSummary } from '../clients/clientSummary';

export interface Birthday {
  clientId: string;
  name: string;
  date: LocalDate;
}

interface BirthdayRow {
  clientId: string;
  name: string;
  birthMonth: number;
  birthDay: number;
}

export function listClientsWithBirthdayOn(
  database: SqlExecutor,
  date: LocalDate,
): Promise<ClientSummary[]> {
  const { year, month, day } = getDateParts(date);
  // The last day of February also stands for a 29th that the year lacks.
  const lastDay = day === getDaysInMonth(year, month) ? 31 : day;
  return listClientSummaries(
    database,
    'WHERE birthMonth = ? AND birthDay BETWEEN ? AND ? ORDER BY searchName',
    [month, day, lastDay],
  );
}

/** The next `limit` birthdays on or after `firstDate`, soonest first. */
export async function listUpcomingBirthdays(
  database: SqlExecutor,
  firstDate: LocalDate,
  limit: number,
): Promise<Birthday[]> {
  const { month, day } = getDateParts(firstDate);
  const selectRows = (operator: '>=' | '<', rowLimit: number) =>
    database.query<BirthdayRow>(
      `SELECT id AS clientId, name, birthMonth, birthDay FROM client
      WHERE birthMonth IS NOT NULL AND (birthMonth, birthDay) ${operator} (?, ?)
      ORDER BY birthMonth, birthDay LIMIT ?`,
      [month, day, rowLimit],
    );
  const thisYearRows = await selectRows('>=', limit);
  const nextYearRows = await selectRows('<', limit - thisYearRows.length);
  return [...thisYearRows, ...nextYearRows].map(({ clientId, name, birthMonth, birthDay }) => ({
    clientId,
    name,
    date: getNextBirthday(birthMonth, birthDay, firstDate),
  }));
}
