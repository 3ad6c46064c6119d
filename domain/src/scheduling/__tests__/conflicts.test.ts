import {
  buildAppointment,
  COLOR_GAP,
  createTiming,
} from '../../../../test/support/appointmentFixtures';
import { findConflictingAppointment } from '../conflicts';

describe('against 10:00 to 11:00', () => {
  const existing = buildAppointment('10:00', 60);

  it.each([
    ['10:30', 45],
    ['09:30', 35],
    ['10:15', 15],
    ['09:00', 180],
  ])('returns the conflict for %s for %i min', (time, durationMin) => {
    expect(findConflictingAppointment(createTiming(time, durationMin), [existing])).toBe(existing);
  });

  it('returns no conflict when an appointment starts as another ends', () => {
    expect(findConflictingAppointment(createTiming('11:00', 45), [existing])).toBeUndefined();
  });

  it('returns no conflict when an appointment ends as another starts', () => {
    expect(findConflictingAppointment(createTiming('09:00', 60), [existing])).toBeUndefined();
  });

  it('skips the appointment that is being edited', () => {
    const candidate = { ...createTiming('10:30', 60), id: existing.id };
    expect(findConflictingAppointment(candidate, [existing])).toBeUndefined();
  });

  it.each(['cancelled', 'noShow'])('ignores status %s', status => {
    const candidate = createTiming('10:00', 60);
    expect(findConflictingAppointment(candidate, [{ ...existing, status }])).toBeUndefined();
  });

  it('counts a completed appointment', () => {
    const completed = { ...existing, status: 'completed' };
    expect(findConflictingAppointment(createTiming('10:00', 60), [completed])).toBe(completed);
  });
});

describe('against 10:00 for 120 min with a gap of 35 min from 10:30', () => {
  const color = buildAppointment('10:00', 120, COLOR_GAP);

  it.each([30, 35])('allows 10:30 for %i min', durationMin => {
    expect(findConflictingAppointment(createTiming('10:30', durationMin), [color])).toBeUndefined();
  });

  it('blocks 10:30 for 45 min', () => {
    expect(findConflictingAppointment(createTiming('10:30', 45), [color])).toBe(color);
  });

  it('blocks a start before the gap', () => {
    expect(findConflictingAppointment(createTiming('10:25', 15), [color])).toBe(color);
  });

  it('allows the gap to be booked around an existing appointment', () => {
    expect(findConflictingAppointment(color, [buildAppointment('10:30', 30)])).toBeUndefined();
  });

  it('allows two services whose gaps interleave', () => {
    const gap = { processingOffsetMin: 35, processingDurationMin: 55 };
    const candidate = { ...createTiming('10:30', 120), ...gap };
    expect(findConflictingAppointment(candidate, [color])).toBeUndefined();
  });
});

it('measures a duration in elapsed time when the clocks go forward', () => {
  const existing = buildAppointment('01:30', 60, createTiming('01:30', 60, '2027-03-14'));
  const candidate = createTiming('03:00', 30, '2027-03-14');
  expect(findConflictingAppointment(candidate, [existing])).toBe(existing);
});
