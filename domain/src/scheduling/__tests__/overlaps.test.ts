import { buildAppointment, COLOR_GAP } from '../../../../test/support/appointmentFixtures';
import { findOverlappingPairs } from '../overlaps';

it('pairs a long appointment with each one that it covers, earlier start first', () => {
  const long = buildAppointment('10:00', 180);
  const first = buildAppointment('10:30', 30);
  const second = buildAppointment('12:00', 30);
  expect(findOverlappingPairs([second, first, long])).toEqual([
    [long, first],
    [long, second],
  ]);
});

it('does not pair an appointment inside a processing gap', () => {
  const appointments = [buildAppointment('10:00', 120, COLOR_GAP), buildAppointment('10:30', 30)];
  expect(findOverlappingPairs(appointments)).toEqual([]);
});

it('does not pair a cancelled appointment', () => {
  const cancelled = buildAppointment('10:00', 60, { status: 'cancelled' });
  expect(findOverlappingPairs([cancelled, buildAppointment('10:00', 60)])).toEqual([]);
});
