import type { Notifier } from '../../core/device/communication.types';

/** Cancels the scheduled notifications whose id starts with `idPrefix` and is not in `keptIds`. */
export async function cancelObsoleteNotifications(
  notifier: Notifier,
  idPrefix: string,
  keptIds: string[],
): Promise<void> {
  for (const id of await notifier.listScheduledIds()) {
    if (id.startsWith(idPrefix) && !keptIds.includes(id)) await notifier.cancel(id);
  }
}
