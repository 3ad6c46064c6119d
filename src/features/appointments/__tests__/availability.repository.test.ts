import { toLocalDateTime } from '@foilio/domain/time/timeZone';
import {
  createTiming,
  getInstant,
  TEST_TIME_ZONE,
} from '../../../../test/support/appointmentFixtures';
import { TEST_NOW } from '../../../../test/support/testClock';
import { findNextSlots } from '../availability.repository';
import { openSalon } from './openSalon';

const TUESDAY_MORNINGS = [{ weekday: 2, start: '09:00', end: '12:00' }];

let salon;
beforeEach(async () => {
  salon = await openSalon();
});
afterEach(() => salon.close());

async function listSlots(candidate, workingHours = []) {
  const settings = { timeZone: TEST_TIME_ZONE, workingHours };
  const slots = await findNextSlots(salon.database, candidate, settings, TEST_NOW);
  return slots
    .map(slot => toLocalDateTime(slot, TEST_TIME_ZONE))
    .map(({ date, time }) => `${date.slice(5)} ${time}`);
}

it('offers the next times when no working hours are set', async () => {
  await salon.insertAppointment('10:00', 60);
  expect(await listSlots(createTiming('10:30', 45))).toEqual([
    '04-13 11:00',
    '04-13 12:00',
    '04-13 13:00',
  ]);
});

it('continues on the next working day', async () => {
  await salon.insertAppointment('10:00', 60);
  expect(await listSlots(createTiming('10:30', 60), TUESDAY_MORNINGS)).toEqual([
    '04-13 11:00',
    '04-20 09:00',
    '04-20 10:00',
  ]);
});

it('offers no time in the past', async () => {
  expect((await listSlots(createTiming('09:00', 60, '2027-04-01')))[0]).toBe('04-13 09:45');
});

it('skips time off', async () => {
  await salon.createRecord('timeOff', {
    start: getInstant('00:00'),
    end: getInstant('00:00', '2027-04-27'),
  });
  expect((await listSlots(createTiming('10:00', 60), TUESDAY_MORNINGS))[0]).toBe('04-27 09:00');
});

it('offers the time that the moved appointment itself holds', async () => {
  const { id } = await salon.insertAppointment('11:00', 60);
  expect((await listSlots({ ...createTiming('11:00', 60), id }))[0]).toBe('04-13 11:00');
});

it('offers times outside working hours when the service fits in none', async () => {
  expect((await listSlots(createTiming('10:00', 240), TUESDAY_MORNINGS))[0]).toBe('04-13 10:00');
});
