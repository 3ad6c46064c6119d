import type { Expense, Payment } from '@foilio/domain/entities/money';
import type { ExpenseCategory } from '@foilio/domain/money/profit';
import { isChairRentPayment } from '@foilio/domain/money/rent';
import type { DateRange, LocalDate } from '@foilio/domain/time/localDate';
import { toInstantRange, toLocalDate } from '@foilio/domain/time/timeZone';
import type { SqlExecutor } from '../../core/database/Database';
import { listRecords } from '../../core/database/readRecords';
import type { Page } from '../../core/query/usePagedQuery';
import { listRentRates } from '../rent/rent.repository';

export const LEDGER_TABLES = ['payment', 'expense', 'visit', 'client', 'rentRate'] as const;

export type LedgerFilter =
  | { source: 'all' }
  | { source: 'payments' }
  | { source: 'expenses'; categories: readonly ExpenseCategory[] }
  | { source: 'visitProducts' }
  | { source: 'service'; service: string };

interface ClientEntry {
  id: string;
  date: LocalDate;
  amountCents: number;
  clientId: string | null;
  /** Null with a `clientId` means that the client was deleted. */
  clientName: string | null;
  visitId: string | null;
  service: string | null;
}

export type PaymentEntry = ClientEntry & Pick<Payment, 'tipCents' | 'method'> & { kind: 'payment' };
export type VisitEntry = ClientEntry & { kind: 'visitProducts' | 'service' };
export type ExpenseEntry = Expense & { kind: 'expense'; isChairRentPayment: boolean };
export type LedgerEntry = PaymentEntry | VisitEntry | ExpenseEntry;

interface LedgerQuery {
  filter: LedgerFilter;
  range: DateRange;
  timeZone: string;
}

function listPaymentEntries(database: SqlExecutor, ids: string[]): Promise<PaymentEntry[]> {
  return database.query<PaymentEntry>(
    `SELECT 'payment' AS kind, payment.id, payment.date, amountCents, tipCents, method, visitId,
       payment.clientId, client.name AS clientName, visit.service
     FROM payment LEFT JOIN client ON client.id = payment.clientId
       LEFT JOIN visit ON visit.id = visitId
     WHERE payment.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

async function listExpenseEntries(database: SqlExecutor, ids: string[]): Promise<ExpenseEntry[]> {
  const rates = await listRentRates(database);
  const expenses = await listRecords(
    database,
    'expense',
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return expenses.map(expense => ({
    ...expense,
    kind: 'expense',
    isChairRentPayment: isChairRentPayment(expense, rates),
  }));
}

/** Pages the ids of both tables first, so that only one page of rows is joined and decoded. */
async function listTransactionEntries(
  database: SqlExecutor,
  { filter, range }: LedgerQuery,
  { limit, offset }: Page,
): Promise<LedgerEntry[]> {
  const rows = await database.query<{ id: string }>(
    `SELECT id, date, createdAt FROM payment WHERE ? AND date BETWEEN ? AND ?
     UNION ALL
     SELECT id, date, createdAt FROM expense WHERE date BETWEEN ? AND ?
       AND (? OR category IN (SELECT value FROM json_each(?)))
     ORDER BY date DESC, createdAt DESC, id LIMIT ? OFFSET ?`,
    [
      Number(filter.source !== 'expenses'),
      range.firstDate,
      range.lastDate,
      range.firstDate,
      range.lastDate,
      Number(filter.source === 'all'),
      JSON.stringify(filter.source === 'expenses' ? filter.categories : []),
      limit,
      offset,
    ],
  );
  const ids = rows.map(row => row.id);
  const entries = [
    ...(await listPaymentEntries(database, ids)),
    ...(await listExpenseEntries(database, ids)),
  ];
  const entriesById = new Map(entries.map(entry => [entry.id, entry]));
  return ids.flatMap(id => entriesById.get(id) ?? []);
}

async function listVisitEntries(
  database: SqlExecutor,
  { filter, range, timeZone }: LedgerQuery,
  { limit, offset }: Page,
): Promise<VisitEntry[]> {
  const { start, end } = toInstantRange(range, timeZone);
  const [amountColumn, condition, conditionValue] =
    filter.source === 'service'
      ? ['priceChargedCents', 'service = ?', filter.service]
      : ['productCostCents', 'productCostCents > ?', 0];
  const rows = await database.query<VisitEntry>(
    `SELECT ? AS kind, visit.id, visit.id AS visitId, date, ${amountColumn} AS amountCents, service,
       clientId, client.name AS clientName
     FROM visit LEFT JOIN client ON client.id = clientId
     WHERE date >= ? AND date < ? AND ${condition} ORDER BY date DESC, visit.id LIMIT ? OFFSET ?`,
    [filter.source, start, end, conditionValue, limit, offset],
  );
  return rows.map(row => ({ ...row, date: toLocalDate(row.date, timeZone) }));
}

/** Newest first. */
export function listLedgerEntries(
  database: SqlExecutor,
  query: LedgerQuery,
  page: Page,
): Promise<LedgerEntry[]> {
  const { source } = query.filter;
  return source === 'visitProducts' || source === 'service'
    ? listVisitEntries(database, query, page)
    : listTransactionEntries(database, query, page);
}
