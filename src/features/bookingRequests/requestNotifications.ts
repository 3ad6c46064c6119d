import type { BookingRequest } from '@foilio/domain/entities/scheduling';
import { createFormatters, type FormatSettings } from '@foilio/domain/formatters';
import type { SqlExecutor } from '../../core/database/Database';
import { readLocalValue, writeLocalValue } from '../../core/database/localValues';
import { getRecord } from '../../core/database/readRecords';
import type { NotificationContent } from '../../core/device/communication.types';
import type { DeviceServices } from '../../core/device/DeviceServices';
import { i18n } from '../../core/i18n/i18n';
import type { AccountSession } from '../../core/session/AccountSession';
import { readSyncState } from '../../core/sync/syncState';
import { listRequests } from './bookingRequests.repository';

const HAS_STORED_FIRST_SYNC_KEY = 'hasStoredFirstSyncRequests';
const UNLIMITED_PAGE = { limit: -1, offset: 0 };

type NotificationSession = Pick<AccountSession, 'database' | 'stylistId' | 'subscribeToChanges'>;
type NotificationDevice = Pick<DeviceServices, 'notifier' | 'clock'>;

/**
 * Stores every request as known, and returns the pending ones that were not. The requests of the
 * first sync are only stored. Returns null while that sync is incomplete.
 */
export async function claimNewRequests(transaction: SqlExecutor): Promise<BookingRequest[] | null> {
  const newRows = await transaction.query<{ id: string }>(
    'UPDATE bookingRequest SET isKnown = 1 WHERE NOT isKnown RETURNING id',
  );
  if ((await readSyncState(transaction)).lastSyncedAt === null) return null;
  if (!(await readLocalValue<boolean>(transaction, HAS_STORED_FIRST_SYNC_KEY))) {
    await writeLocalValue(transaction, HAS_STORED_FIRST_SYNC_KEY, true);
    return [];
  }

  const newIds = new Set(newRows.map(row => row.id));
  const pendingRequests = await listRequests(transaction, 'pending', UNLIMITED_PAGE);
  return pendingRequests.filter(request => newIds.has(request.id));
}

function createContent(requests: BookingRequest[], settings: FormatSettings): NotificationContent {
  const { formatDateTime } = createFormatters(settings);
  const lines = requests.map(({ name, service, preferredStart }) =>
    i18n.t('today.requests.notification.body', {
      name,
      service,
      dateTime: formatDateTime(preferredStart),
    }),
  );
  return {
    title: i18n.t('today.requests.notification.title', { count: requests.length }),
    body: lines.join('\n'),
    target: { type: 'bookingRequests' },
  };
}

/** Shows one notification for the requests that each sync brings in. Returns the stop function. */
export function startRequestNotifications(
  { database, stylistId, subscribeToChanges }: NotificationSession,
  { notifier, clock }: NotificationDevice,
): () => void {
  let isFirstSyncStored = false;
  let isStopped = false;

  async function notifyOfNewRequests(): Promise<void> {
    const requests = await database.runTransaction(claimNewRequests);
    isFirstSyncStored = requests !== null;
    if (!requests?.[0]) return;
    const content = createContent(requests, await getRecord(database, 'stylist', stylistId));
    if (isStopped) return;
    await notifier.schedule(
      `bookingRequest:${requests[0].id}`,
      new Date(clock.getNowMs()),
      content,
    );
  }

  const unsubscribe = subscribeToChanges(({ origin, tables }) => {
    if (origin === 'sync' && (!isFirstSyncStored || tables.includes('bookingRequest'))) {
      notifyOfNewRequests().catch(console.warn);
    }
  });
  // The app may have been terminated between a sync and its notification.
  notifyOfNewRequests().catch(console.warn);

  return function stopRequestNotifications() {
    isStopped = true;
    unsubscribe();
  };
}
