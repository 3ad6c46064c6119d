import { findTimeRangeError, listWeekdays, replaceTimeRanges } from '../workingHours';

const morning = { start: '09:00', end: '12:00' };
const afternoon = { start: '13:00', end: '18:00' };

test('listWeekdays starts on the given weekday', () => {
  expect(listWeekdays(1)).toEqual([1, 2, 3, 4, 5, 6, 0]);
});

describe('replaceTimeRanges', () => {
  test('replaces only the given weekdays', () => {
    const workingHours = [
      { weekday: 1, ...morning },
      { weekday: 2, ...morning },
    ];
    expect(replaceTimeRanges(workingHours, [2, 3], [afternoon])).toEqual([
      { weekday: 1, ...morning },
      { weekday: 2, ...afternoon },
      { weekday: 3, ...afternoon },
    ]);
  });

  test('sorts the periods of a day by start', () => {
    expect(replaceTimeRanges([], [2], [afternoon, morning])).toMatchObject([morning, afternoon]);
  });

  test('closes a day that has no ranges', () => {
    expect(replaceTimeRanges([{ weekday: 2, ...morning }], [2], [])).toEqual([]);
  });
});

describe('findTimeRangeError', () => {
  test('rejects a range that ends at its start', () => {
    expect(findTimeRangeError({ start: '09:00', end: '09:00' }, [])).toBe('endNotAfterStart');
  });

  test('rejects a range that overlaps a preceding one', () => {
    expect(findTimeRangeError({ start: '11:00', end: '14:00' }, [morning])).toBe('overlap');
  });

  test('accepts a range that starts as a preceding one ends', () => {
    expect(findTimeRangeError({ start: '12:00', end: '14:00' }, [morning])).toBeUndefined();
  });
});
