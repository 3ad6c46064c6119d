import { getInstant } from '../../../../test/support/appointmentFixtures';
import { listOverdueCheckouts } from '../appointments.repository';
import { openSalon } from './openSalon';

let salon;
beforeEach(async () => {
  salon = await openSalon();
});
afterEach(() => salon.close());

const listOverdue = () => listOverdueCheckouts(salon.database, getInstant('00:00'));

test('lists an appointment of yesterday that is still booked', async () => {
  const { id } = await salon.insertAppointment('10:00', 60, {
    start: getInstant('10:00', '2027-04-12'),
  });
  expect(await listOverdue()).toMatchObject([{ id, client: { name: 'Maya Chen' } }]);
});

test.each([
  ['was checked out', { start: getInstant('10:00', '2027-04-12'), status: 'completed' }],
  ['runs into today', { start: getInstant('23:30', '2027-04-12') }],
  ['is older than two weeks', { start: getInstant('10:00', '2027-03-29') }],
])('omits an appointment that %s', async (_description, overrides) => {
  await salon.insertAppointment('10:00', 60, overrides);
  expect(await listOverdue()).toEqual([]);
});
