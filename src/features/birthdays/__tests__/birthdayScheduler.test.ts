import { addDays, getDateParts } from '@foilio/domain/time/localDate';
import { createFakeNotifier } from '../../../../test/fakes/createFakeNotifier';
import { createRecord } from '../../../../test/support/clientBook';
import { openOfflineSession } from '../../../../test/support/testSession';
import { listClientsWithBirthdayOn } from '../birthdays.repository';
import { createBirthdayScheduler } from '../birthdayScheduler';

let session;
let notifier;
let scheduler;
beforeEach(async () => {
  session = await openOfflineSession();
  notifier = createFakeNotifier(session.clock);
  scheduler = createBirthdayScheduler(session, { notifier, clock: session.clock });
});
afterEach(() => session.close());

function createClient(birthMonth, birthDay, name = 'Sofia Reyes') {
  return createRecord(session, 'client', { name, birthMonth, birthDay });
}

async function refillAt(now = '2027-04-13T13:00:00.000Z') {
  session.clock.setNow(now);
  await scheduler.refill();
  return notifier.listScheduled().map(notification => notification.date);
}

test('names the client at 09:00 in the business time zone', async () => {
  const { id: clientId } = await createClient(4, 13);
  await refillAt();
  expect(notifier.listScheduled()).toMatchObject([
    {
      date: '2027-04-13T14:00:00.000Z',
      title: 'It’s Sofia Reyes’s birthday',
      target: { type: 'client', clientId },
    },
  ]);
});

test('fires a year-less 29 February on 2027-02-28 and 2028-02-29', async () => {
  await createClient(2, 29);
  await refillAt('2027-02-01T12:00:00.000Z');
  for (const now of ['2027-02-28T15:00:00.000Z', '2028-02-29T15:00:00.000Z']) {
    session.clock.setNow(now);
    notifier.deliverDue();
    await scheduler.refill();
  }
  expect(notifier.listDelivered().map(notification => notification.date)).toEqual([
    '2027-02-28T15:00:00.000Z',
    '2028-02-29T15:00:00.000Z',
  ]);
});

test('skips a client without a birthday', async () => {
  await createClient(null, null);
  expect(await refillAt()).toEqual([]);
});

test('schedules next year when the hour has passed', async () => {
  await createClient(4, 13);
  expect(await refillAt('2027-04-13T14:41:00.000Z')).toEqual(['2028-04-13T14:00:00.000Z']);
});

test('keeps a reminder that the system has not delivered on time', async () => {
  await createClient(4, 13);
  await refillAt();
  await refillAt('2027-04-13T14:05:00.000Z');
  notifier.deliverDue();
  expect(notifier.listDelivered()).toHaveLength(1);
});

test('keeps the soonest 40 across the end of the year', async () => {
  for (let dayOffset = 59; dayOffset >= 0; dayOffset--) {
    const { month, day } = getDateParts(addDays('2027-12-10', dayOffset));
    await createClient(month, day);
  }
  const dates = await refillAt('2027-12-10T12:00:00.000Z');
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([
    40,
    '2027-12-10T15:00:00.000Z',
    '2028-01-18T15:00:00.000Z',
  ]);
});

test('follows a change of the reminder hour', async () => {
  await createClient(4, 20);
  await refillAt();
  await session.write(writer =>
    writer.update('stylist', session.stylistId, { birthdayReminderHour: 18 }),
  );
  expect(await refillAt()).toEqual(['2027-04-20T23:00:00.000Z']);
});

test('cancels the reminder of a deleted client', async () => {
  const { id } = await createClient(4, 20);
  await refillAt();
  await session.write(writer => writer.delete('client', id));
  expect(await refillAt()).toEqual([]);
});

test('leaves other notifications pending', async () => {
  await notifier.schedule('timer:1', new Date('2027-04-14T00:00:00.000Z'), {});
  expect(await refillAt()).toEqual(['2027-04-14T00:00:00.000Z']);
});

test('does not schedule an unchanged reminder again', async () => {
  await createClient(4, 20);
  await refillAt();
  const schedule = jest.spyOn(notifier, 'schedule');
  await refillAt();
  expect(schedule).not.toHaveBeenCalled();
});

test('schedules nothing after it is stopped', async () => {
  await createClient(4, 20);
  scheduler.stop();
  expect(await refillAt()).toEqual([]);
});

test.each([
  ['2027-02-28', 1],
  ['2028-02-28', 0],
  ['2028-02-29', 1],
])('on %s lists %d clients born on 29 February', async (date, expectedCount) => {
  await createClient(2, 29);
  expect(await listClientsWithBirthdayOn(session.database, date)).toHaveLength(expectedCount);
});
