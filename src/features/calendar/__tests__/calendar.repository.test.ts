import { getInstant, TEST_TIME_ZONE } from '../../../../test/support/appointmentFixtures';
import { openSalon } from '../../appointments/__tests__/openSalon';
import { listDaySummaries } from '../calendar.repository';

let salon;
beforeEach(async () => {
  salon = await openSalon();
});
afterEach(() => salon.close());

const listSummaries = () =>
  listDaySummaries(
    salon.database,
    { firstDate: '2027-04-13', lastDate: '2027-04-14' },
    TEST_TIME_ZONE,
  );

it('counts a late appointment on its date in the business time zone', async () => {
  await salon.insertAppointment('23:30', 15);
  expect((await listSummaries()).map(day => day.appointmentCount)).toEqual([1, 0]);
});

it('does not count a cancelled appointment', async () => {
  await salon.insertAppointment('10:00', 60, { status: 'cancelled' });
  expect((await listSummaries())[0].appointmentCount).toBe(0);
});

it('does not mark the day at whose start time off ends', async () => {
  await salon.createRecord('timeOff', {
    start: getInstant('00:00'),
    end: getInstant('00:00', '2027-04-14'),
  });
  expect((await listSummaries()).map(day => day.hasTimeOff)).toEqual([true, false]);
});
