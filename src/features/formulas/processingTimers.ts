import type { Formula } from '@foilio/domain/entities/clientBook';
import { addMinutes, type Instant } from '@foilio/domain/time/instant';
import type { SqlExecutor } from '../../core/database/Database';
import { readLocalValue } from '../../core/database/localValues';
import type { Notifier } from '../../core/device/communication.types';
import { i18n } from '../../core/i18n/i18n';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import { findClientSummaries } from '../clients/clientSummary';
import { cancelObsoleteNotifications } from '../notifications/cancelObsoleteNotifications';

const TIMERS_KEY = 'processingTimers';
const NOTIFICATION_ID_PREFIX = 'timer:';
const FINISHED_TIMER_RETENTION_MIN = 60;

/** A formula has at most one timer. Its instants are on the device's clock, as alarms are. */
interface StoredTimer {
  formulaId: string;
  clientId: string;
  title: string;
  startedAt: Instant;
  endsAt: Instant;
}

export interface ProcessingTimer extends StoredTimer {
  clientName: string;
}

async function readStoredTimers(database: SqlExecutor): Promise<StoredTimer[]> {
  return (await readLocalValue<StoredTimer[]>(database, TIMERS_KEY)) ?? [];
}

/** A finished timer stays for a while, until it is dismissed or has become irrelevant. */
export function isTimerExpired({ endsAt }: StoredTimer, now: Instant): boolean {
  return addMinutes(endsAt, FINISHED_TIMER_RETENTION_MIN) <= now;
}

/** Omits the timers of deleted clients. */
export async function listTimers(database: SqlExecutor): Promise<ProcessingTimer[]> {
  const timers = await readStoredTimers(database);
  const clients = await findClientSummaries(
    database,
    timers.map(timer => timer.clientId),
  );
  return timers.flatMap(timer => {
    const client = clients.get(timer.clientId);
    return client ? [{ ...timer, clientName: client.name }] : [];
  });
}

export async function startTimer(
  writer: RecordWriter,
  { id: formulaId, clientId, title }: Formula,
  durationMin: number,
  now: Instant,
): Promise<void> {
  const otherTimers = (await readStoredTimers(writer)).filter(
    timer => timer.formulaId !== formulaId && !isTimerExpired(timer, now),
  );
  const endsAt = addMinutes(now, durationMin);
  await writer.setLocalValue(TIMERS_KEY, [
    ...otherTimers,
    { formulaId, clientId, title, startedAt: now, endsAt },
  ]);
}

/** A finished timer runs again for `durationMin` from `now`. */
export async function extendTimer(
  writer: RecordWriter,
  formulaId: string,
  durationMin: number,
  now: Instant,
): Promise<void> {
  const timers = (await readStoredTimers(writer)).map(timer =>
    timer.formulaId === formulaId
      ? { ...timer, endsAt: addMinutes(timer.endsAt > now ? timer.endsAt : now, durationMin) }
      : timer,
  );
  await writer.setLocalValue(TIMERS_KEY, timers);
}

export async function stopTimer(writer: RecordWriter, formulaId: string): Promise<void> {
  const timers = (await readStoredTimers(writer)).filter(timer => timer.formulaId !== formulaId);
  await writer.setLocalValue(TIMERS_KEY, timers);
}

/** A running timer stays, because a client can pay while the color is still processing. */
export async function dismissFinishedTimers(
  writer: RecordWriter,
  clientId: string | null,
  now: Instant,
): Promise<void> {
  for (const timer of await readStoredTimers(writer)) {
    if (timer.clientId === clientId && timer.endsAt <= now)
      await stopTimer(writer, timer.formulaId);
  }
}

/** A finished timer is not scheduled again, and keeps a notification that is still pending. */
export async function scheduleTimerNotifications(
  notifier: Notifier,
  timers: ProcessingTimer[],
  now: Instant,
): Promise<void> {
  const getNotificationId = (timer: ProcessingTimer) => NOTIFICATION_ID_PREFIX + timer.formulaId;
  await cancelObsoleteNotifications(
    notifier,
    NOTIFICATION_ID_PREFIX,
    timers.map(getNotificationId),
  );
  for (const timer of timers.filter(({ endsAt }) => endsAt > now)) {
    await notifier.schedule(getNotificationId(timer), new Date(timer.endsAt), {
      title: i18n.t('clients.formulas.timer.notificationTitle', { name: timer.clientName }),
      body: i18n.t('clients.formulas.timer.notificationBody', { title: timer.title }),
      target: { type: 'client', clientId: timer.clientId },
      isExact: true,
    });
  }
}
