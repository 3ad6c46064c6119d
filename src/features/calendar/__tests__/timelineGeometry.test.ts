import {
  applyDragOffset,
  getAutoScrollOffset,
  getDragOffset,
  getHourHeight,
} from '../timeline/timelineGeometry';

describe('getDragOffset', () => {
  const geometry = { minuteHeight: 1, columnWidth: 50, columnCount: 7 };
  const origin = { columnIndex: 1, startMinute: 10 * 60 + 5 };

  it('snaps to a column and a quarter hour', () => {
    expect(getDragOffset({ x: 90, y: 27 }, origin, geometry)).toEqual({
      dayCount: 2,
      minuteCount: 25,
    });
  });

  it('keeps the time when the finger barely moves', () => {
    expect(getDragOffset({ x: 0, y: -4 }, origin, geometry).minuteCount).toBe(0);
  });

  it('stops at the edges of the timeline', () => {
    expect(getDragOffset({ x: -500, y: -5000 }, origin, geometry)).toEqual({
      dayCount: -1,
      minuteCount: -605,
    });
  });
});

describe('getAutoScrollOffset', () => {
  const viewport = { offsetY: 800, height: 500, contentHeight: 2000 };

  it('scrolls down while the finger is dragged to the bottom edge', () => {
    expect(getAutoScrollOffset(viewport, 200, 280)).toBeGreaterThan(viewport.offsetY);
  });

  it('does not scroll for a block that is only lifted near an edge', () => {
    expect(getAutoScrollOffset(viewport, 480, 0)).toBe(viewport.offsetY);
  });

  it('stops at the top of the timeline', () => {
    expect(getAutoScrollOffset({ ...viewport, offsetY: 2 }, 200, -190)).toBe(0);
  });
});

describe('applyDragOffset', () => {
  it('keeps the wall-clock time when only the day changes', () => {
    const start = { date: '2027-03-13', time: '10:00' };
    expect(applyDragOffset(start, { dayCount: 1, minuteCount: 0 })).toEqual({
      date: '2027-03-14',
      time: '10:00',
    });
  });

  it('carries minutes past midnight into the next day', () => {
    const start = { date: '2027-04-13', time: '23:00' };
    expect(applyDragOffset(start, { dayCount: 0, minuteCount: 90 })).toEqual({
      date: '2027-04-14',
      time: '00:30',
    });
  });
});

it('doubles the hour height of a day at 200% text size', () => {
  expect(getHourHeight(320, 2)).toBe(2 * getHourHeight(320, 1));
});
