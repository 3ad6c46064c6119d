import { normalizeForSearch } from '@foilio/domain/text';
import type { Instant } from '@foilio/domain/time/instant';
import type { InstantRange } from '@foilio/domain/time/timeZone';
import { CLIENT_ACTIVITY_TABLES } from '../../core/database/clientActivity';
import type { SqlExecutor } from '../../core/database/Database';
import { countRecords } from '../../core/database/readRecords';
import { decodeRow } from '../../core/database/rowCodec';
import type { SqlValue } from '../../core/device/storage.types';
import type { Page } from '../../core/query/usePagedQuery';
import { CLIENT_SUMMARY_COLUMNS, type ClientSummary } from './clientSummary';
import { getSearchDigits } from './getSearchDigits';

export const CLIENT_LIST_TABLES = [...CLIENT_ACTIVITY_TABLES, 'post'] as const;

/** `lastVisit` and `name` sort every client. `rebookDue` lists only those who are due back. */
export type ClientListView = 'lastVisit' | 'name' | 'rebookDue';

export interface ClientListQuery {
  view: ClientListView;
  searchText: string;
  /** The current day in the business time zone. */
  todayRange: InstantRange;
}

export interface ClientListItem extends ClientSummary {
  lastVisitAt: Instant | null;
  lastService: string | null;
  isRebookDue: boolean;
}

interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

const ORDER_BY_VIEW: Record<ClientListView, string> = {
  lastVisit: 'lastVisitAt DESC, searchName',
  name: 'searchName',
  // The clients who most recently became due are the likeliest to return.
  rebookDue: 'rebookDueAt DESC',
};
const MATCH_ALL: SqlCondition = { sql: 'TRUE', parameters: [] };
const MAX_SEARCH_WORD_COUNT = 10;

/** An appointment earlier today still counts as booked, because its check-out is yet to come. */
function createRebookDueCondition({ start, end }: InstantRange): SqlCondition {
  return { sql: "rebookDueAt < ? AND coalesce(lastBookedStart, '') < ?", parameters: [end, start] };
}

/** Matches every word in the name, in any order, or the digits in the phone number. */
function createSearchCondition(searchText: string): SqlCondition {
  const searchKey = normalizeForSearch(searchText);
  const words = searchKey.split(/\s+/, MAX_SEARCH_WORD_COUNT);
  const nameSql = words.map(() => 'instr(searchName, ?)').join(' AND ');
  const digits = getSearchDigits(searchKey);
  if (digits === '') return { sql: nameSql, parameters: words };
  // E.164 replaces the leading zeros of a dialed number with "+" and up to three digits.
  return {
    sql: `(${nameSql} OR instr(phone, ?) OR instr(phone, ?) BETWEEN 2 AND 5)`,
    parameters: [...words, digits, digits.replace(/^0+/, '')],
  };
}

export async function listClients(
  database: SqlExecutor,
  { view, searchText, todayRange }: ClientListQuery,
  { limit, offset }: Page,
): Promise<ClientListItem[]> {
  const rebookDue = createRebookDueCondition(todayRange);
  const filter = view === 'rebookDue' ? rebookDue : MATCH_ALL;
  const search = createSearchCondition(searchText);
  const rows = await database.query(
    `SELECT ${CLIENT_SUMMARY_COLUMNS}, lastVisitAt, lastService, ${rebookDue.sql} AS isRebookDue
    FROM client WHERE ${filter.sql} AND ${search.sql}
    ORDER BY ${ORDER_BY_VIEW[view]} LIMIT ? OFFSET ?`,
    [...rebookDue.parameters, ...filter.parameters, ...search.parameters, limit, offset],
  );
  return rows.map(row => ({
    ...decodeRow<ClientListItem>('client', row),
    isRebookDue: row.isRebookDue === 1,
  }));
}

export async function listRebookDueClients(
  database: SqlExecutor,
  todayRange: InstantRange,
  limit: number,
): Promise<{ clients: ClientListItem[]; totalCount: number }> {
  const query: ClientListQuery = { view: 'rebookDue', searchText: '', todayRange };
  const clients = await listClients(database, query, { limit, offset: 0 });
  const { sql, parameters } = createRebookDueCondition(todayRange);
  return {
    clients,
    totalCount: await countRecords(database, 'client', `WHERE ${sql}`, parameters),
  };
}

export async function hasAnyClient(database: SqlExecutor): Promise<boolean> {
  return (await database.query('SELECT 1 FROM client LIMIT 1')).length > 0;
}
