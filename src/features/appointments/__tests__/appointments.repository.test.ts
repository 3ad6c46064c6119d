import {
  COLOR_GAP,
  createTiming,
  getInstant,
  getLocalTime,
} from '../../../../test/support/appointmentFixtures';
import { TEST_NOW } from '../../../../test/support/testClock';
import { listAppointmentsInRange, listUpcomingOverlaps } from '../appointments.repository';
import { openSalon } from './openSalon';

let salon;
beforeEach(async () => {
  salon = await openSalon();
});
afterEach(() => salon.close());

describe('listAppointmentsInRange', () => {
  const range = { start: getInstant('00:00'), end: getInstant('00:00', '2027-04-14') };
  const listStartTimes = async () =>
    (await listAppointmentsInRange(salon.database, range)).map(({ start }) => getLocalTime(start));

  it('sorts by start', async () => {
    await salon.insertAppointment('14:00', 60);
    await salon.insertAppointment('09:00', 60);
    expect(await listStartTimes()).toEqual(['09:00', '14:00']);
  });

  it('includes an appointment that runs in from the previous night', async () => {
    await salon.insertAppointment('23:00', 65, createTiming('23:00', 65, '2027-04-12'));
    expect(await listStartTimes()).toEqual(['23:00']);
  });

  it('leaves out an appointment that ends as the range starts', async () => {
    await salon.insertAppointment('23:00', 60, createTiming('23:00', 60, '2027-04-12'));
    expect(await listStartTimes()).toEqual([]);
  });
});

describe('listUpcomingOverlaps', () => {
  it('returns an overlapping pair with its clients', async () => {
    const first = await salon.insertAppointment('10:00', 60);
    const second = await salon.insertAppointment('10:30', 60);
    expect(await listUpcomingOverlaps(salon.database, TEST_NOW)).toMatchObject([
      [{ id: first.id, client: { name: 'Maya Chen' } }, { id: second.id }],
    ]);
  });

  it('returns two appointments with one start as one pair', async () => {
    await salon.insertAppointment('10:00', 60);
    await salon.insertAppointment('10:00', 60);
    expect(await listUpcomingOverlaps(salon.database, TEST_NOW)).toHaveLength(1);
  });

  it('leaves out an appointment inside a processing gap', async () => {
    await salon.insertAppointment('10:00', 120, COLOR_GAP);
    await salon.insertAppointment('10:30', 30);
    expect(await listUpcomingOverlaps(salon.database, TEST_NOW)).toEqual([]);
  });

  it('leaves out an overlap that has ended', async () => {
    await salon.insertAppointment('08:00', 60);
    await salon.insertAppointment('08:30', 120);
    expect(await listUpcomingOverlaps(salon.database, TEST_NOW)).toEqual([]);
  });
});
