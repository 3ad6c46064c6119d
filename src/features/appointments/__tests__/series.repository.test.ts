import {
  createTiming,
  getInstant,
  getLocalTime,
  TEST_TIME_ZONE,
} from '../../../../test/support/appointmentFixtures';
import { countRecords } from '../../../core/database/readRecords';
import { createSeries, listLaterRepeatIds, planRepeats } from '../series.repository';
import { openSalon } from './openSalon';

const THREE_WEEKLY_OCCURRENCES = { intervalWeeks: 1, occurrenceCount: 3 };
const REPEAT_STARTS = [getInstant('10:00', '2027-04-20'), getInstant('10:00', '2027-04-27')];

let salon;
beforeEach(async () => {
  salon = await openSalon();
});
afterEach(() => salon.close());

const planFrom = (time, date) =>
  planRepeats(
    salon.database,
    createTiming(time, 60, date),
    THREE_WEEKLY_OCCURRENCES,
    TEST_TIME_ZONE,
  );
const saveSeries = () =>
  salon.write(writer => createSeries(writer, salon.createFields('10:00', 60), REPEAT_STARTS));

describe('planRepeats', () => {
  it('keeps the wall-clock time across a clock change', async () => {
    const { starts } = await planFrom('10:00', '2027-03-02');
    expect(starts.map(getLocalTime)).toEqual(['10:00', '10:00']);
  });

  it('lists a conflicting date with its appointment', async () => {
    const { id } = await salon.insertAppointment('10:00', 60, { start: REPEAT_STARTS[0] });
    expect(await planFrom('10:00', '2027-04-13')).toMatchObject({
      starts: [REPEAT_STARTS[1]],
      skipped: [{ date: '2027-04-20', conflict: { id } }],
    });
  });

  it('lists a date on which the clocks skip the time', async () => {
    const { skipped } = await planFrom('02:30', '2027-03-07');
    expect(skipped).toEqual([{ date: '2027-03-14', conflict: null }]);
  });
});

describe('createSeries', () => {
  it('creates the first appointment and each repeat', async () => {
    await saveSeries();
    expect(await countRecords(salon.database, 'appointment')).toBe(3);
  });

  it('creates nothing when a repeat was taken after it was planned', async () => {
    await salon.insertAppointment('10:00', 60, { start: REPEAT_STARTS[1] });
    expect((await saveSeries()).outcome).toBe('conflict');
    expect(await countRecords(salon.database, 'appointment')).toBe(1);
  });
});

describe('listLaterRepeatIds', () => {
  it('leaves out the client’s appointments outside the series', async () => {
    const { appointment } = await saveSeries();
    await salon.insertAppointment('15:00', 60);
    expect(await listLaterRepeatIds(salon.database, appointment)).toHaveLength(2);
  });

  it('returns nothing for an appointment without a series', async () => {
    const appointment = await salon.insertAppointment('10:00', 60);
    await salon.insertAppointment('15:00', 60);
    expect(await listLaterRepeatIds(salon.database, appointment)).toEqual([]);
  });
});
