import { getInstant, TEST_TIME_ZONE } from '../../../../test/support/appointmentFixtures';
import { openSalon } from '../../appointments/__tests__/openSalon';
import { readDailyVisits } from '../dailyVisits.repository';

const TODAY = '2027-04-13';

let salon;
beforeEach(async () => {
  salon = await openSalon();
});
afterEach(() => salon.close());

const readToday = () => readDailyVisits(salon.database, TODAY, TEST_TIME_ZONE);

test('counts the visits of the day in the business time zone', async () => {
  await salon.createRecord('visit', { date: getInstant('23:30', '2027-04-12') });
  await salon.createRecord('visit', { date: getInstant('09:00') });
  await salon.createRecord('visit', { date: getInstant('23:30') });
  expect((await readToday()).visitCount).toBe(2);
});

test('sums the payments of the day', async () => {
  await salon.createRecord('payment', { date: TODAY, amountCents: 4500, method: 'cash' });
  await salon.createRecord('payment', { date: TODAY, amountCents: 2000, method: 'card' });
  await salon.createRecord('payment', { date: '2027-04-12', amountCents: 900, method: 'cash' });
  expect((await readToday()).revenueCents).toBe(6500);
});

test('lists only the visits without an appointment as walk-ins', async () => {
  const { id: appointmentId, clientId } = await salon.insertAppointment('08:00', 60);
  await salon.createRecord('visit', { date: getInstant('08:00'), clientId, appointmentId });
  await salon.createRecord('visit', { date: getInstant('09:00'), clientId, service: 'Fade' });
  expect((await readToday()).walkIns).toMatchObject([
    { service: 'Fade', client: { name: 'Maya Chen' } },
  ]);
});
