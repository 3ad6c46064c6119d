import type { Appointment } from '@foilio/domain/entities/scheduling';
import type { InstantRange } from '@foilio/domain/time/timeZone';
import type { SqlExecutor } from '../../core/database/Database';
import { readLocalValue } from '../../core/database/localValues';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import { listAppointmentsInRange } from '../appointments/appointments.repository';
import type { ClientSummary } from '../clients/clientSummary';

const SENT_REMINDERS_KEY = 'sentReminders';

/** Includes `start`, so that a moved appointment needs a new reminder. */
type SentReminder = Pick<Appointment, 'id' | 'start'>;

export interface Reminder {
  appointment: Appointment;
  client: ClientSummary;
  isSent: boolean;
}

async function listSentReminders(database: SqlExecutor): Promise<SentReminder[]> {
  return (await readLocalValue<SentReminder[]>(database, SENT_REMINDERS_KEY)) ?? [];
}

/** Returns one reminder per client, for their first booked appointment that starts in `range`. */
export async function listReminders(
  database: SqlExecutor,
  range: InstantRange,
): Promise<Reminder[]> {
  const sentReminders = await listSentReminders(database);
  const remindersByClientId = new Map<string, Reminder>();
  for (const { client, ...appointment } of await listAppointmentsInRange(database, range)) {
    const needsReminder = appointment.status === 'booked' && appointment.start >= range.start;
    if (!client || !needsReminder || remindersByClientId.has(client.id)) continue;
    const isSent = sentReminders.some(
      ({ id, start }) => id === appointment.id && start === appointment.start,
    );
    remindersByClientId.set(client.id, { appointment, client, isSent });
  }
  return [...remindersByClientId.values()];
}

/** Also drops the entries of past appointments, which bounds the stored list. */
export async function saveReminderState(
  writer: RecordWriter,
  { appointment: { id, start }, isSent }: { appointment: SentReminder; isSent: boolean },
): Promise<void> {
  const others = (await listSentReminders(writer)).filter(
    sent => sent.id !== id && sent.start > writer.now,
  );
  await writer.setLocalValue(SENT_REMINDERS_KEY, isSent ? [...others, { id, start }] : others);
}
