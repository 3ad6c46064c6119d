import { getRebookOptions, listRepeatDates } from '../recurrence';

describe('listRepeatDates', () => {
  it('lists the dates after the first', () => {
    const dates = listRepeatDates('2027-03-02', { intervalWeeks: 6, occurrenceCount: 3 });
    expect(dates).toEqual(['2027-04-13', '2027-05-25']);
  });

  it('stops within a year of the first date', () => {
    const dates = listRepeatDates('2027-04-13', { intervalWeeks: 4, occurrenceCount: 99 });
    expect(dates.at(-1)).toBe('2028-04-11');
  });
});

describe('getRebookOptions', () => {
  const today = '2027-04-13';

  it('offers 2, 4, 6 and 8 weeks, with 6 as the default', () => {
    expect(getRebookOptions(today, today, null)).toEqual({
      baseDate: today,
      weekCounts: [2, 4, 6, 8],
      defaultWeekCount: 6,
    });
  });

  it('adds the interval of the service as the default', () => {
    expect(getRebookOptions(today, today, 5)).toMatchObject({
      weekCounts: [2, 4, 5, 6, 8],
      defaultWeekCount: 5,
    });
  });

  it('leaves out week counts that give a past date', () => {
    expect(getRebookOptions('2027-03-23', today, null).weekCounts).toEqual([4, 6, 8]);
  });

  it('counts from today and defaults to the earliest option for an overdue client', () => {
    expect(getRebookOptions('2026-12-01', today, null)).toMatchObject({
      baseDate: today,
      defaultWeekCount: 2,
    });
  });
});
