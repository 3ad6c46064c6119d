import {
  COLOR_GAP,
  getInstant,
  TEST_TIME_ZONE,
} from '../../../../test/support/appointmentFixtures';
import { resolveStart } from '../form/checkSchedule';
import { loadAppointmentDraft } from '../form/loadAppointmentDraft';
import { openSalon } from './openSalon';

let salon;
beforeEach(async () => {
  salon = await openSalon();
});
afterEach(() => salon.close());

const loadDraft = params => loadAppointmentDraft(salon.draftContext, params);

describe('a new appointment', () => {
  it('opens on the next available slot', async () => {
    await salon.insertAppointment('10:00', 60);
    expect((await loadDraft({})).values).toMatchObject({ date: '2027-04-13', time: '11:00' });
  });

  it('stays on a chosen date that has no available slot', async () => {
    expect((await loadDraft({ date: '2027-04-01' })).values.date).toBe('2027-04-01');
  });
});

describe('an edit', () => {
  it('returns null for a deleted appointment', async () => {
    const { id } = await salon.insertAppointment('10:00', 60);
    await salon.write(writer => writer.delete('appointment', id));
    expect(await loadDraft({ appointmentId: id })).toBeNull();
  });

  it('keeps an unchanged start in the second pass of a repeated hour', async () => {
    const start = '2027-11-07T07:30:00.000Z';
    const { id } = await salon.insertAppointment('10:00', 60, { start });
    const draft = await loadDraft({ appointmentId: id });
    expect(resolveStart(draft, draft.values, TEST_TIME_ZONE)).toBe(start);
  });
});

describe('a rebooking', () => {
  const loadRebookDraft = (params = {}) =>
    loadDraft({ clientId: salon.client.id, isRebook: true, ...params });

  it('puts six weeks after 2027-03-02 10:00 at 2027-04-13 10:00', async () => {
    await salon.insertAppointment('10:00', 60, { start: '2027-03-02T16:00:00Z' });
    const draft = await loadRebookDraft();
    expect(resolveStart(draft, draft.values, TEST_TIME_ZONE)).toBe('2027-04-13T15:00:00.000Z');
  });

  it('prefills the service and timing of the last appointment', async () => {
    await salon.insertAppointment('10:00', 30, {
      service: 'Trim',
      start: getInstant('10:00', '2027-04-01'),
    });
    await salon.insertAppointment('10:00', 120, { service: 'Roots', ...COLOR_GAP });
    expect((await loadRebookDraft()).values).toMatchObject({
      service: 'Roots',
      timing: { durationMin: 120, ...COLOR_GAP },
    });
  });

  it('opens as a new appointment today for a client without history', async () => {
    expect(await loadRebookDraft()).toMatchObject({
      mode: 'create',
      values: { clientId: salon.client.id, date: '2027-04-13' },
    });
  });

  it('ignores a cancelled appointment', async () => {
    await salon.insertAppointment('09:00', 30, { service: 'Trim' });
    await salon.insertAppointment('10:00', 60, { service: 'Gloss', status: 'cancelled' });
    expect((await loadRebookDraft()).values.service).toBe('Trim');
  });

  it('prefills from a later visit that had no appointment', async () => {
    const service = await salon.createRecord('service', {
      name: 'Fade',
      durationMin: 45,
      rebookIntervalWeeks: 2,
    });
    await salon.insertAppointment('10:00', 30, { start: getInstant('10:00', '2027-04-01') });
    await salon.createRecord('visit', {
      clientId: salon.client.id,
      date: getInstant('09:17'),
      service: 'Fade',
    });
    expect((await loadRebookDraft()).values).toMatchObject({
      serviceId: service.id,
      date: '2027-04-27',
      time: '09:00',
    });
  });

  it('counts from sourceAppointmentId when it is given', async () => {
    const { id } = await salon.insertAppointment('10:00', 60, {
      start: getInstant('14:00', '2027-05-04'),
    });
    await salon.insertAppointment('10:00', 60);
    const { values } = await loadRebookDraft({ sourceAppointmentId: id });
    expect(values).toMatchObject({ date: '2027-06-15', time: '14:00' });
  });
});

describe('a booking request', () => {
  async function loadRequestDraft(overrides, params = {}) {
    const { id } = await salon.createRecord('bookingRequest', {
      stylistHandle: 'juniper-hair',
      name: 'Lily Chen',
      phone: salon.client.phone,
      preferredStart: getInstant('14:00', '2027-04-15'),
      service: 'Gloss',
      ...overrides,
    });
    return loadDraft({ bookingRequestId: id, ...params });
  }

  it('takes the timing of its service', async () => {
    const service = await salon.createRecord('service', {
      name: 'Roots',
      durationMin: 120,
      ...COLOR_GAP,
    });
    const { values } = await loadRequestDraft({ serviceId: service.id });
    expect(values.timing).toEqual({ durationMin: 120, ...COLOR_GAP });
  });

  it('suggests a client with the same phone without selecting them', async () => {
    expect(await loadRequestDraft({})).toMatchObject({
      suggestedClients: [{ name: 'Maya Chen' }],
      values: { clientId: null, addsClient: false },
    });
  });

  it('selects a client whose phone and name both match', async () => {
    expect((await loadRequestDraft({ name: 'maya chen' })).values.clientId).toBe(salon.client.id);
  });

  it('selects a client whose phone and first name match', async () => {
    expect((await loadRequestDraft({ name: 'máya' })).values.clientId).toBe(salon.client.id);
  });

  it('selects nobody when two clients share the phone and the first name', async () => {
    await salon.createRecord('client', { name: 'Maya Lopez', phone: salon.client.phone });
    expect((await loadRequestDraft({ name: 'Maya' })).values.clientId).toBeNull();
  });

  it('adds a client when no client has the phone', async () => {
    expect((await loadRequestDraft({ phone: '+17735550142' })).values.addsClient).toBe(true);
  });

  it('opens on a start that was chosen instead of the preferred one', async () => {
    const { values } = await loadRequestDraft({}, { start: getInstant('11:00', '2027-04-16') });
    expect(values).toMatchObject({ date: '2027-04-16', time: '11:00' });
  });

  it('opens on the next available slot when the preferred start has passed', async () => {
    const draft = await loadRequestDraft({ preferredStart: getInstant('14:00', '2027-04-10') });
    expect(draft).toMatchObject({ isExpired: true, values: { date: '2027-04-13', time: '09:45' } });
  });
});
