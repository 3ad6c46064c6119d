import { clampProcessingGap } from '@foilio/domain/scheduling/processingGap';
import { addMinutes } from '@foilio/domain/time/instant';
import { resolveLocalDateTime, toLocalDateTime } from '@foilio/domain/time/timeZone';
import fc from 'fast-check';
import { getInstant, TEST_TIME_ZONE } from '../../../../test/support/appointmentFixtures';
import { listRecords } from '../../../core/database/readRecords';
import { acceptBookingRequest } from '../acceptBookingRequest';
import { findNextSlots } from '../availability.repository';
import { createSeries } from '../series.repository';
import { openSalon } from './openSalon';

const OPTIONS = { seed: 20270413, numRuns: 60 };
// Starts cover the night on which the clocks go back.
const EARLIEST_START = getInstant('18:00', '2027-11-06');
const WEEK_MIN = 7 * 24 * 60;

const createMinutes = (min, max) =>
  fc.integer({ min: min / 5, max: max / 5 }).map(stepCount => stepCount * 5);
const starts = createMinutes(0, 18 * 60).map(offsetMin => addMinutes(EARLIEST_START, offsetMin));
const serviceTimings = fc
  .record({
    durationMin: createMinutes(15, 480),
    processingOffsetMin: fc.option(createMinutes(5, 60), { freq: 2 }),
    processingDurationMin: createMinutes(5, 240),
  })
  .map(clampProcessingGap);
const timings = fc.tuple(starts, serviceTimings).map(([start, timing]) => ({ start, ...timing }));
const edits = fc.oneof(
  fc.record({ start: starts }),
  serviceTimings,
  fc.record({ status: fc.constantFrom('booked', 'completed', 'cancelled', 'noShow') }),
);
const operations = fc.array(
  fc.oneof(
    fc.record({ kind: fc.constantFrom('create', 'repeat', 'accept'), timing: timings }),
    fc.record({ kind: fc.constant('edit'), baselineIndex: fc.nat(), changes: edits }),
  ),
  { minLength: 10, maxLength: 30 },
);
const workingHours = fc.constantFrom(
  [],
  [{ weekday: 0, start: '00:00', end: '12:00' }],
  [0, 2, 6].map(weekday => ({ weekday, start: '09:10', end: '22:00' })),
);

async function applyOperation(salon, { kind, timing, baselineIndex, changes }, baselines) {
  const fields = { clientId: salon.client.id, ...timing };
  if (kind === 'create') return salon.bookAppointment('10:00', 60, fields);
  if (kind === 'repeat') {
    return salon.write(writer =>
      createSeries(writer, fields, [addMinutes(fields.start, WEEK_MIN)]),
    );
  }
  if (kind === 'accept') {
    const { id } = await salon.createRecord('bookingRequest', {
      stylistHandle: 'juniper-hair',
      name: 'Lily Chen',
      phone: '+13125550101',
      preferredStart: fields.start,
      service: 'Gloss',
    });
    return salon.write(writer => acceptBookingRequest(writer, id, fields));
  }
  if (baselines.length === 0) return {};
  return salon.editAppointment(baselines[baselineIndex % baselines.length], changes);
}

/** An edit starts from any earlier version of an appointment, as a form that stayed open does. */
async function applyOperations(salon, operationList) {
  const baselines = [];
  for (const operation of operationList) {
    const { appointment } = await applyOperation(salon, operation, baselines);
    if (appointment) baselines.push(appointment);
  }
}

/** Independent of the interval arithmetic under test: the instant of every busy 5-minute step. */
function listBusySteps({ start, durationMin, processingOffsetMin, processingDurationMin }) {
  const isInGap = minute =>
    processingOffsetMin !== null &&
    minute >= processingOffsetMin &&
    minute < processingOffsetMin + processingDurationMin;
  return Array.from({ length: durationMin / 5 }, (_, index) => index * 5)
    .filter(minute => !isInGap(minute))
    .map(minute => addMinutes(start, minute));
}

it('leaves no conflict after any sequence of saves on one device', async () => {
  const property = fc.asyncProperty(operations, async operationList => {
    const salon = await openSalon();
    await applyOperations(salon, operationList);
    const appointments = await listRecords(
      salon.database,
      'appointment',
      "WHERE status IN ('booked', 'completed')",
    );
    await salon.close();
    const busySteps = appointments.flatMap(listBusySteps);
    expect(new Set(busySteps).size).toBe(busySteps.length);
  });
  await fc.assert(property, OPTIONS);
});

it('can book every offered time', async () => {
  const property = fc.asyncProperty(
    operations,
    timings,
    workingHours,
    async (operationList, timing, hours) => {
      const salon = await openSalon({ workingHours: hours });
      await applyOperations(salon, operationList);
      const slots = await findNextSlots(salon.database, timing, salon.stylist, EARLIEST_START);
      expect(slots).toHaveLength(3);
      for (const slot of slots) {
        // The form holds the slot as a local date and time.
        const start = resolveLocalDateTime(toLocalDateTime(slot, TEST_TIME_ZONE), TEST_TIME_ZONE);
        const result = await salon.bookAppointment('10:00', 60, { ...timing, start });
        expect(result).toMatchObject({ outcome: 'saved', appointment: { start: slot } });
      }
      await salon.close();
    },
  );
  await fc.assert(property, OPTIONS);
});
