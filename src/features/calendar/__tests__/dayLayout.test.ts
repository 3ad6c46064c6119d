import {
  buildAppointment,
  COLOR_GAP,
  createTiming,
  getInstant,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../../../test/support/appointmentFixtures';
import { createDayLayout, NESTED_INSET } from '../timeline/dayLayout';
import { listClosedSpans } from '../timeline/daySpans';
import { getFocusMinute } from '../timeline/getFocusMinute';
import { listFreeSpans } from '../timeline/listFreeSpans';

function createLayout(appointments, date = TEST_DATE, timeOff = []) {
  return createDayLayout(date, { appointments, timeOff }, TEST_TIME_ZONE);
}

function createSpan(startHour, endHour) {
  return { startMinute: startHour * 60, endMinute: endHour * 60 };
}

describe('createDayLayout', () => {
  it('draws 2027-04-13T15:00Z at 10:00', () => {
    const appointment = buildAppointment('00:00', 60, { start: '2027-04-13T15:00:00.000Z' });
    expect(createLayout([appointment]).entries[0].span).toEqual(createSpan(10, 11));
  });

  it('gives back-to-back appointments the full width', () => {
    const { entries } = createLayout([
      buildAppointment('10:00', 60),
      buildAppointment('11:00', 60),
    ]);
    expect(entries.map(entry => entry.width)).toEqual([1, 1]);
  });

  it('puts overlapping appointments side by side and flags both', () => {
    const { entries } = createLayout([
      buildAppointment('10:00', 60),
      buildAppointment('10:30', 60),
    ]);
    expect(entries).toMatchObject([
      { left: 0, width: 0.5, hasOverlap: true },
      { left: 0.5, width: 0.5, hasOverlap: true },
    ]);
  });

  it('nests an appointment inside a processing gap', () => {
    const { entries } = createLayout([
      buildAppointment('10:00', 120, COLOR_GAP),
      buildAppointment('10:30', 30),
    ]);
    expect(entries).toMatchObject([
      { width: 1, isNested: false, gapSpan: { startMinute: 630, endMinute: 665 } },
      { left: NESTED_INSET, isNested: true, hasOverlap: false },
    ]);
  });

  it('leaves out a cancelled appointment', () => {
    expect(createLayout([buildAppointment('10:00', 60, { status: 'cancelled' })]).entries).toEqual(
      [],
    );
  });

  it('splits an appointment at midnight', () => {
    const appointments = [buildAppointment('23:00', 180)];
    expect(createLayout(appointments).entries[0].span).toEqual(createSpan(23, 24));
    expect(createLayout(appointments, '2027-04-14').entries[0].span).toEqual(createSpan(0, 2));
  });

  it('draws nothing on the next day for an appointment that ends at midnight', () => {
    expect(createLayout([buildAppointment('23:00', 60)], '2027-04-14').entries).toEqual([]);
  });

  it('ends an appointment at its wall-clock end when the clocks go forward', () => {
    const appointment = buildAppointment('01:30', 60, createTiming('01:30', 60, '2027-03-14'));
    expect(createLayout([appointment], '2027-03-14').entries[0].span).toEqual(createSpan(1.5, 3.5));
  });

  it('draws the two passes of a repeated hour side by side without a flag', () => {
    const appointments = ['2027-11-07T06:00:00.000Z', '2027-11-07T07:00:00.000Z'].map(start =>
      buildAppointment('01:00', 30, { start }),
    );
    expect(createLayout(appointments, '2027-11-07').entries).toMatchObject([
      { width: 0.5, hasOverlap: false },
      { width: 0.5, hasOverlap: false },
    ]);
  });

  it('clips time off that lasts several days to the day', () => {
    const period = {
      start: getInstant('12:00', '2027-04-12'),
      end: getInstant('12:00', '2027-04-14'),
    };
    expect(createLayout([], TEST_DATE, [period]).timeOff[0].span).toEqual(createSpan(0, 24));
  });
});

describe('listClosedSpans', () => {
  const workingHours = [
    { weekday: 2, start: '14:00', end: '18:00' },
    { weekday: 2, start: '09:00', end: '12:00' },
  ];

  it('returns the time around and between working periods', () => {
    expect(listClosedSpans(TEST_DATE, workingHours)).toEqual([
      createSpan(0, 9),
      createSpan(12, 14),
      createSpan(18, 24),
    ]);
  });

  it('closes the whole of a day off', () => {
    expect(listClosedSpans('2027-04-14', workingHours)).toEqual([createSpan(0, 24)]);
  });

  it('closes nothing when no working hours are set', () => {
    expect(listClosedSpans(TEST_DATE, [])).toEqual([]);
  });
});

describe('listFreeSpans', () => {
  it('resumes where an appointment ends', () => {
    const spans = listFreeSpans(createLayout([buildAppointment('10:00', 75)]), 60);
    expect(spans.slice(9, 11)).toEqual([createSpan(9, 10), createSpan(11.25, 12)]);
  });
});

describe('getFocusMinute', () => {
  const now = { date: TEST_DATE, time: '14:41' };

  it('opens today shortly before now', () => {
    expect(getFocusMinute([createLayout([])], [], now)).toBe(14 * 60);
  });

  it('opens another day on an appointment before opening time', () => {
    const early = buildAppointment('07:30', 60, { start: getInstant('07:30', '2027-04-14') });
    expect(getFocusMinute([createLayout([early], '2027-04-14')], [], now)).toBe(7 * 60);
  });
});
