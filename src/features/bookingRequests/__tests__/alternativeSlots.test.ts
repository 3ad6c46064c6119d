import { getInstant } from '../../../../test/support/appointmentFixtures';
import { TEST_NOW } from '../../../../test/support/testClock';
import { openSalon } from '../../appointments/__tests__/openSalon';
import { listAlternativeDays } from '../alternativeSlots';

const THURSDAY = '2027-04-15';
const WORKING_HOURS = [4, 6].map(weekday => ({ weekday, start: '09:00', end: '12:00' }));

let salon;
beforeEach(async () => {
  salon = await openSalon({ workingHours: WORKING_HOURS });
});
afterEach(() => salon.close());

async function listDays(overrides = {}) {
  const request = await salon.createRecord('bookingRequest', {
    stylistHandle: 'juniper-hair',
    name: 'Lily Vega',
    phone: '+17735550142',
    service: 'Gloss',
    preferredStart: getInstant('10:00', THURSDAY),
    ...overrides,
  });
  return listAlternativeDays(salon.database, request, salon.stylist, TEST_NOW);
}

test('lists three working days from the requested one', async () => {
  const dates = (await listDays()).map(({ date }) => date);
  expect(dates).toEqual([THURSDAY, '2027-04-17', '2027-04-22']);
});

test('offers the slots before and after the requested start, but not that start', async () => {
  const [thursday] = await listDays();
  expect(thursday.slots).toEqual([getInstant('09:00', THURSDAY), getInstant('11:00', THURSDAY)]);
});

test('skips a day on which the requested service does not fit', async () => {
  const service = await salon.createRecord('service', { name: 'Balayage', durationMin: 180 });
  await salon.insertAppointment('10:00', 30, { start: getInstant('10:00', THURSDAY) });
  const [firstDay] = await listDays({ serviceId: service.id });
  expect(firstDay.date).toBe('2027-04-17');
});

test('starts from now when the requested start has passed', async () => {
  const [firstDay] = await listDays({ preferredStart: getInstant('10:00', '2027-04-01') });
  expect(firstDay.date).toBe(THURSDAY);
});
