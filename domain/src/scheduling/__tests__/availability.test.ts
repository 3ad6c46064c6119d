import {
  buildAppointment,
  COLOR_GAP,
  createTiming,
  getInstant,
  getLocalTime,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../../../test/support/appointmentFixtures';
import { findAvailableSlots } from '../availability';
import { suggestSlots } from '../suggestedSlots';

const SUNDAY = 0;
const TUESDAY = 2;

function createQuery(overrides = {}, date = TEST_DATE) {
  return {
    timing: createTiming('09:00', 60),
    dateRange: { firstDate: date, lastDate: date },
    earliestStart: getInstant('00:00', date),
    timeZone: TEST_TIME_ZONE,
    workingHours: [{ weekday: TUESDAY, start: '09:00', end: '12:00' }],
    appointments: [],
    timeOff: [],
    stepMin: 30,
    ...overrides,
  };
}

function listSlotTimes(overrides = {}, date = TEST_DATE) {
  return findAvailableSlots(createQuery(overrides, date)).map(getLocalTime);
}

describe('findAvailableSlots', () => {
  it('offers each start at which the service ends by closing time', () => {
    expect(listSlotTimes()).toEqual(['09:00', '09:30', '10:00', '10:30', '11:00']);
  });

  it('offers nothing on a day without working hours', () => {
    expect(listSlotTimes({}, '2027-04-14')).toEqual([]);
  });

  it('offers nothing before earliestStart', () => {
    expect(listSlotTimes({ earliestStart: getInstant('10:01') })).toEqual(['10:30', '11:00']);
  });

  it('leaves out starts that conflict with an appointment', () => {
    const appointments = [buildAppointment('10:00', 60)];
    expect(listSlotTimes({ appointments })).toEqual(['09:00', '11:00']);
  });

  it('leaves out starts that run into time off', () => {
    const timeOff = [{ start: getInstant('10:00'), end: getInstant('11:00') }];
    expect(listSlotTimes({ timeOff })).toEqual(['09:00', '11:00']);
  });

  it('offers a processing gap to a service that fits in it', () => {
    const appointments = [buildAppointment('10:00', 120, COLOR_GAP)];
    const timing = createTiming('09:00', 30);
    expect(listSlotTimes({ appointments, timing })).toEqual(['09:00', '09:30', '10:30']);
  });

  it('never offers a time that the clocks skip', () => {
    const workingHours = [{ weekday: SUNDAY, start: '01:00', end: '04:00' }];
    expect(listSlotTimes({ workingHours }, '2027-03-14')).toEqual(['01:00', '01:30', '03:00']);
  });

  it('follows the wall clock of a half-hour zone', () => {
    const query = createQuery({
      timeZone: 'Asia/Kolkata',
      earliestStart: '2027-04-12T00:00:00.000Z',
    });
    expect(findAvailableSlots(query)[0]).toBe('2027-04-13T03:30:00.000Z');
  });
});

describe('suggestSlots', () => {
  it('spaces suggestions at least an hour apart', () => {
    const query = createQuery({ timing: createTiming('09:00', 15) });
    expect(suggestSlots(query, 3).map(getLocalTime)).toEqual(['09:00', '10:00', '11:00']);
  });

  it('returns at most maxCount slots', () => {
    expect(suggestSlots(createQuery(), 2)).toHaveLength(2);
  });

  it('leaves out the second pass of a repeated hour', () => {
    const workingHours = [{ weekday: SUNDAY, start: '01:00', end: '03:00' }];
    const query = createQuery({ workingHours }, '2027-11-07');
    expect(suggestSlots(query, 3).map(getLocalTime)).toEqual(['01:00', '02:00']);
  });
});
