import { openOfflineSession } from '../../../../test/support/testSession';
import { listReminders, saveReminderState } from '../reminders.repository';

const TOMORROW = { start: '2027-04-14T05:00:00.000Z', end: '2027-04-15T05:00:00.000Z' };

async function setUpClient() {
  const { database, write } = await openOfflineSession();
  const client = await write(writer => writer.create('client', { name: 'Maya Chen' }));
  return {
    write,
    readReminders: () => listReminders(database, TOMORROW),
    bookAppointment: (start = '2027-04-14T15:00:00Z', overrides = {}) =>
      write(writer =>
        writer.create('appointment', { clientId: client.id, start, durationMin: 60, ...overrides }),
      ),
  };
}

test('lists only the first appointment of a client', async () => {
  const { bookAppointment, readReminders } = await setUpClient();
  await bookAppointment('2027-04-14T19:00:00Z');
  const first = await bookAppointment('2027-04-14T15:00:00Z');
  expect(await readReminders()).toMatchObject([{ appointment: { id: first.id }, isSent: false }]);
});

test('omits a cancelled appointment', async () => {
  const { bookAppointment, readReminders } = await setUpClient();
  await bookAppointment(undefined, { status: 'cancelled' });
  expect(await readReminders()).toEqual([]);
});

test('omits an appointment that starts today and crosses midnight', async () => {
  const { bookAppointment, readReminders } = await setUpClient();
  await bookAppointment('2027-04-14T04:30:00Z');
  expect(await readReminders()).toEqual([]);
});

test('stores a sent reminder', async () => {
  const { bookAppointment, readReminders, write } = await setUpClient();
  const appointment = await bookAppointment();
  await write(writer => saveReminderState(writer, { appointment, isSent: true }));
  expect(await readReminders()).toMatchObject([{ isSent: true }]);
});

test('clears a sent reminder', async () => {
  const { bookAppointment, readReminders, write } = await setUpClient();
  const appointment = await bookAppointment();
  await write(writer => saveReminderState(writer, { appointment, isSent: true }));
  await write(writer => saveReminderState(writer, { appointment, isSent: false }));
  expect(await readReminders()).toMatchObject([{ isSent: false }]);
});

test('a moved appointment needs a new reminder', async () => {
  const { bookAppointment, readReminders, write } = await setUpClient();
  const appointment = await bookAppointment();
  await write(writer => saveReminderState(writer, { appointment, isSent: true }));
  await write(writer =>
    writer.update('appointment', appointment.id, { start: '2027-04-14T17:00:00.000Z' }),
  );
  expect(await readReminders()).toMatchObject([{ isSent: false }]);
});
