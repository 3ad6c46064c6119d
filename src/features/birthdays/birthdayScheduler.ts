import { toInstant } from '@foilio/domain/time/instant';
import { addDays, type LocalDate } from '@foilio/domain/time/localDate';
import { toLocalTime } from '@foilio/domain/time/localTime';
import { resolveOrShiftLocalDateTime, toLocalDate } from '@foilio/domain/time/timeZone';
import { Mutex } from 'async-mutex';
import { getRecord } from '../../core/database/readRecords';
import type { DeviceServices } from '../../core/device/DeviceServices';
import { i18n } from '../../core/i18n/i18n';
import type { AccountSession } from '../../core/session/AccountSession';
import { cancelObsoleteNotifications } from '../notifications/cancelObsoleteNotifications';
import { listClientsWithBirthdayOn, listUpcomingBirthdays } from './birthdays.repository';

/** Android holds 50 pending notifications and iOS 64, and processing timers need some. */
const MAX_PENDING_BIRTHDAY_COUNT = 40;
const ID_PREFIX = 'birthday:';

function getNotificationId(clientId: string, date: LocalDate): string {
  return `${ID_PREFIX}${clientId}:${date}`;
}

/** `refill` makes the pending notifications equal the next birthdays. It is safe to call often. */
export function createBirthdayScheduler(
  { database, stylistId }: Pick<AccountSession, 'database' | 'stylistId'>,
  { notifier, clock }: Pick<DeviceServices, 'notifier' | 'clock'>,
) {
  const mutex = new Mutex();
  // Starts empty, so each launch restores the alarms that a reboot or force stop has dropped.
  const fingerprintsById = new Map<string, string>();
  let isStopped = false;

  async function refillNotifications(): Promise<void> {
    if (isStopped || (await notifier.getPermission()) !== 'granted') return;
    const { timeZone, birthdayReminderHour } = await getRecord(database, 'stylist', stylistId);
    const getReminderInstant = (date: LocalDate) =>
      resolveOrShiftLocalDateTime({ date, time: toLocalTime(birthdayReminderHour * 60) }, timeZone);
    const now = toInstant(clock.getNowMs());
    const today = toLocalDate(now, timeZone);
    const hasHourPassed = getReminderInstant(today) <= now;
    const scheduledIds = await notifier.listScheduledIds();

    // Android can deliver late, so a reminder that is still pending after its hour is kept.
    const overdueIds = (hasHourPassed ? await listClientsWithBirthdayOn(database, today) : [])
      .map(client => getNotificationId(client.id, today))
      .filter(id => scheduledIds.includes(id));
    const birthdays = await listUpcomingBirthdays(
      database,
      hasHourPassed ? addDays(today, 1) : today,
      MAX_PENDING_BIRTHDAY_COUNT - overdueIds.length,
    );
    const upcomingIds = birthdays.map(({ clientId, date }) => getNotificationId(clientId, date));
    await cancelObsoleteNotifications(notifier, ID_PREFIX, [...overdueIds, ...upcomingIds]);

    for (const { clientId, name, date } of birthdays) {
      if (isStopped) return;
      const id = getNotificationId(clientId, date);
      const instant = getReminderInstant(date);
      const fingerprint = `${instant} ${name}`;
      if (scheduledIds.includes(id) && fingerprintsById.get(id) === fingerprint) continue;
      await notifier.schedule(id, new Date(instant), {
        title: i18n.t('clients.birthdays.notificationTitle', { name }),
        body: i18n.t('clients.birthdays.notificationBody'),
        target: { type: 'client', clientId },
      });
      fingerprintsById.set(id, fingerprint);
    }
  }

  return {
    refill: () => mutex.runExclusive(refillNotifications),
    /** Ends a refill in progress, so that nothing is scheduled after sign-out. */
    stop(): void {
      isStopped = true;
    },
  };
}
