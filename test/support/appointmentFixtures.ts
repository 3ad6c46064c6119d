import { randomUUID } from 'node:crypto';
import type { Appointment } from '@foilio/domain/entities/scheduling';
import type { AppointmentTiming } from '@foilio/domain/scheduling/conflicts';
import { resolveOrShiftLocalDateTime, toLocalDateTime } from '@foilio/domain/time/timeZone';
import { TEST_NOW } from './testClock';

export const TEST_TIME_ZONE = 'America/Chicago';
export const TEST_DATE = '2027-04-13';

/** The gap of the product rules' example: 35 minutes from the 30th. */
export const COLOR_GAP = { processingOffsetMin: 30, processingDurationMin: 35 };

export function getInstant(time: string, date = TEST_DATE): string {
  return resolveOrShiftLocalDateTime({ date, time }, TEST_TIME_ZONE);
}

export function getLocalTime(instant: string): string {
  return toLocalDateTime(instant, TEST_TIME_ZONE).time;
}

export function createTiming(
  time: string,
  durationMin: number,
  date = TEST_DATE,
): AppointmentTiming {
  const start = getInstant(time, date);
  return { start, durationMin, processingOffsetMin: null, processingDurationMin: null };
}

/** An appointment that is in no database. */
export function buildAppointment(
  time: string,
  durationMin: number,
  overrides: Partial<Appointment> = {},
) {
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    status: 'booked',
    createdAt: TEST_NOW,
    ...createTiming(time, durationMin),
    ...overrides,
  } as Appointment;
}
