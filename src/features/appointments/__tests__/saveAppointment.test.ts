import { COLOR_GAP, createTiming, getInstant } from '../../../../test/support/appointmentFixtures';
import { countRecords, RecordNotFoundError } from '../../../core/database/readRecords';
import { openSalon } from './openSalon';

let salon;
beforeEach(async () => {
  salon = await openSalon();
});
afterEach(() => salon.close());

describe('createAppointment', () => {
  it('returns the conflicting appointment with its client', async () => {
    const existing = await salon.insertAppointment('10:00', 60);
    expect(await salon.bookAppointment('10:30', 45)).toMatchObject({
      outcome: 'conflict',
      conflict: { id: existing.id, client: { name: 'Maya Chen' } },
    });
  });

  it('saves an appointment that starts as another ends', async () => {
    await salon.insertAppointment('10:00', 60);
    expect((await salon.bookAppointment('11:00', 45)).outcome).toBe('saved');
  });

  it('finds a conflict with the longest appointment of the previous night', async () => {
    await salon.insertAppointment('23:00', 480, createTiming('23:00', 480, '2027-04-12'));
    expect((await salon.bookAppointment('06:55', 15)).outcome).toBe('conflict');
  });

  it('saves only one of two concurrent bookings of one time', async () => {
    await Promise.all([salon.bookAppointment('10:00', 60), salon.bookAppointment('10:00', 60)]);
    expect(await countRecords(salon.database, 'appointment')).toBe(1);
  });

  it('rejects a client who was deleted meanwhile', async () => {
    await salon.write(writer => writer.delete('client', salon.client.id));
    await expect(salon.bookAppointment('10:00', 60)).rejects.toThrow(RecordNotFoundError);
  });
});

describe('updateAppointment', () => {
  it('moves an appointment over its own previous time', async () => {
    const appointment = await salon.insertAppointment('10:00', 60);
    const result = await salon.editAppointment(appointment, { start: getInstant('10:30') });
    expect(result.appointment.start).toBe(getInstant('10:30'));
  });

  it('blocks a longer duration that reaches the next appointment', async () => {
    const appointment = await salon.insertAppointment('10:00', 60);
    await salon.insertAppointment('11:00', 60);
    expect((await salon.editAppointment(appointment, { durationMin: 65 })).outcome).toBe(
      'conflict',
    );
  });

  it('blocks the removal of a processing gap that holds an appointment', async () => {
    const color = await salon.insertAppointment('10:00', 120, COLOR_GAP);
    await salon.insertAppointment('10:30', 30);
    const changes = { processingOffsetMin: null, processingDurationMin: null };
    expect((await salon.editAppointment(color, changes)).outcome).toBe('conflict');
  });

  it.each([
    ['cancelled', 'booked'],
    ['noShow', 'completed'],
  ])('blocks a change from %s to %s when the time is taken', async (oldStatus, status) => {
    const appointment = await salon.insertAppointment('10:00', 60, { status: oldStatus });
    await salon.insertAppointment('10:00', 60);
    expect((await salon.editAppointment(appointment, { status })).outcome).toBe('conflict');
  });

  it('saves the note of an appointment that already overlaps another', async () => {
    const appointment = await salon.insertAppointment('10:00', 60);
    await salon.insertAppointment('10:00', 60);
    expect((await salon.editAppointment(appointment, { note: 'Call first' })).outcome).toBe(
      'saved',
    );
  });

  it('keeps a move that arrived while the form was open', async () => {
    const baseline = await salon.insertAppointment('10:00', 60);
    await salon.editAppointment(baseline, { start: getInstant('14:00') });
    const result = await salon.editAppointment(baseline, { start: baseline.start, note: 'Late' });
    expect(result.appointment).toMatchObject({ start: getInstant('14:00'), note: 'Late' });
  });
});
