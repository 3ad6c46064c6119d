import fc from 'fast-check';
import { MINUTE_MS } from '../durations';
import { countMinutesBetween, toInstant } from '../instant';
import {
  getStartOfDay,
  isValidTimeZone,
  resolveLocalDateTime,
  resolveOrShiftLocalDateTime,
  toInstantRange,
  toLocalDateTime,
} from '../timeZone';

const CHICAGO = 'America/Chicago';

describe('toLocalDateTime', () => {
  it.each([
    [CHICAGO, '2027-04-13', '10:00'],
    ['Asia/Tokyo', '2027-04-14', '00:00'],
    ['Asia/Kolkata', '2027-04-13', '20:30'],
    ['Asia/Kathmandu', '2027-04-13', '20:45'],
    ['America/St_Johns', '2027-04-13', '12:30'],
    ['Pacific/Kiritimati', '2027-04-14', '05:00'],
  ])('reads 2027-04-13T15:00Z in %s as %s %s', (timeZone, date, time) => {
    expect(toLocalDateTime('2027-04-13T15:00:00.000Z', timeZone)).toEqual({ date, time });
  });

  it('changes the offset at the minute of a transition', () => {
    expect(toLocalDateTime('2027-03-14T07:59:00.000Z', CHICAGO).time).toBe('01:59');
    expect(toLocalDateTime('2027-03-14T08:00:00.000Z', CHICAGO).time).toBe('03:00');
  });
});

describe('resolveLocalDateTime', () => {
  it('returns null for a time that the clocks skip', () => {
    expect(resolveLocalDateTime({ date: '2027-03-14', time: '02:30' }, CHICAGO)).toBeNull();
  });

  it('returns the first pass of a repeated time', () => {
    expect(resolveLocalDateTime({ date: '2027-11-07', time: '01:30' }, CHICAGO)).toBe(
      '2027-11-07T06:30:00.000Z',
    );
  });

  it('skips only 30 minutes in a zone with a half-hour clock change', () => {
    const resolveTime = (time: string) =>
      resolveLocalDateTime({ date: '2027-10-03', time }, 'Australia/Lord_Howe');
    expect(resolveTime('02:15')).toBeNull();
    expect(resolveTime('02:30')).toBe('2027-10-02T15:30:00.000Z');
  });
});

describe('resolveOrShiftLocalDateTime', () => {
  it('moves a skipped time forward by the length of the gap', () => {
    const instant = resolveOrShiftLocalDateTime({ date: '2027-03-14', time: '02:30' }, CHICAGO);
    expect(toLocalDateTime(instant, CHICAGO).time).toBe('03:30');
  });
});

describe('getStartOfDay', () => {
  it('returns 01:00 where a clock change skips midnight', () => {
    const start = getStartOfDay('2027-03-14', 'America/Havana');
    expect(toLocalDateTime(start, 'America/Havana')).toEqual({ date: '2027-03-14', time: '01:00' });
  });
});

describe('toInstantRange', () => {
  it.each([
    ['2027-03-14', CHICAGO, 23],
    ['2027-04-13', CHICAGO, 24],
    ['2027-11-07', CHICAGO, 25],
    ['2027-04-04', 'Australia/Lord_Howe', 24.5],
  ])('gives %s in %s a length of %s hours', (date, timeZone, hourCount) => {
    const { start, end } = toInstantRange({ firstDate: date, lastDate: date }, timeZone);
    expect(countMinutesBetween(start, end)).toBe(hourCount * 60);
  });
});

describe('isValidTimeZone', () => {
  it('rejects an unknown zone name', () => {
    expect(isValidTimeZone('America/Gotham')).toBe(false);
  });
});

describe('around clock changes', () => {
  const transitions = [
    [CHICAGO, '2027-03-14T08:00Z'],
    [CHICAGO, '2027-11-07T07:00Z'],
    ['Europe/Berlin', '2027-10-31T01:00Z'],
    ['America/St_Johns', '2027-03-14T05:30Z'],
    ['America/Santiago', '2027-04-04T03:00Z'],
    ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
    ['Pacific/Chatham', '2027-09-25T14:00Z'],
  ];
  const samples = fc
    .tuple(fc.constantFrom(...transitions), fc.integer({ min: -360, max: 360 }))
    .map(([[timeZone, transition], stepCount]) => ({
      timeZone,
      instant: toInstant(Date.parse(transition) + stepCount * 5 * MINUTE_MS),
    }));
  const options = { seed: 20270413, numRuns: 500 };

  it('reads the same wall clock as Intl', () => {
    const property = fc.property(samples, ({ timeZone, instant }) => {
      const { date, time } = toLocalDateTime(instant, timeZone);
      expect(`${date} ${time}:00`).toBe(new Date(instant).toLocaleString('sv-SE', { timeZone }));
    });
    fc.assert(property, options);
  });

  it('resolves every existing local time to an instant that reads the same', () => {
    const property = fc.property(samples, ({ timeZone, instant }) => {
      const local = toLocalDateTime(instant, timeZone);
      expect(toLocalDateTime(resolveLocalDateTime(local, timeZone), timeZone)).toEqual(local);
    });
    fc.assert(property, options);
  });
});
