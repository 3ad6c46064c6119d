import { createTiming, getInstant } from '../../../../test/support/appointmentFixtures';
import { startTestServer } from '../../../../test/support/testServer';
import { openDeviceSession } from '../../../../test/support/testSession';
import { countRecords, getRecord, listRecords } from '../../../core/database/readRecords';
import { acceptBookingRequest } from '../acceptBookingRequest';
import { openSalon } from './openSalon';

const VISITOR = {
  name: 'Lily Chen',
  phone: '+13125550100',
  preferredStart: getInstant('14:00', '2027-04-15'),
  service: 'Gloss',
};

function acceptRequest(session, requestId, clientId = null) {
  const fields = { clientId, ...createTiming('14:00', 60, '2027-04-15') };
  return session.write(writer => acceptBookingRequest(writer, requestId, fields));
}

describe('on one device', () => {
  let salon;
  let request;
  const createRequest = (overrides = {}) =>
    salon.createRecord('bookingRequest', {
      stylistHandle: 'juniper-hair',
      ...VISITOR,
      ...overrides,
    });

  beforeEach(async () => {
    salon = await openSalon();
    request = await createRequest();
    salon.clock.advance(60_000);
  });
  afterEach(() => salon.close());

  it('links the appointment to the request and gives it the request’s createdAt', async () => {
    const { appointment } = await acceptRequest(salon, request.id);
    expect(appointment).toMatchObject({
      bookingRequestId: request.id,
      createdAt: request.createdAt,
    });
  });

  it('sets the status and client of the request', async () => {
    const { appointment } = await acceptRequest(salon, request.id);
    expect(await getRecord(salon.database, 'bookingRequest', request.id)).toMatchObject({
      status: 'accepted',
      clientId: appointment.clientId,
    });
  });

  it('flags a new client whose message mentions an allergy', async () => {
    const message = 'I am allergic to latex';
    const { appointment } = await acceptRequest(salon, (await createRequest({ message })).id);
    expect(await getRecord(salon.database, 'client', appointment.clientId)).toMatchObject({
      notes: message,
      needsAllergyReview: true,
    });
  });

  it('adds the visitor as a new client', async () => {
    const { appointment } = await acceptRequest(salon, request.id);
    expect(await getRecord(salon.database, 'client', appointment.clientId)).toMatchObject({
      name: VISITOR.name,
      phone: VISITOR.phone,
    });
  });

  it.each([
    ['a new client', () => null],
    ['that client', () => salon.client.id],
  ])('leaves a client with the same phone unchanged when booked for %s', async (_, getClientId) => {
    await acceptRequest(salon, request.id, getClientId());
    expect(await getRecord(salon.database, 'client', salon.client.id)).toEqual(salon.client);
  });

  it('creates one appointment when accepted twice', async () => {
    await acceptRequest(salon, request.id);
    expect((await acceptRequest(salon, request.id)).outcome).toBe('saved');
    expect(await countRecords(salon.database, 'appointment')).toBe(1);
  });

  it('derives another id after the first appointment was deleted', async () => {
    const { appointment } = await acceptRequest(salon, request.id);
    await salon.write(writer => writer.delete('appointment', appointment.id));
    expect((await acceptRequest(salon, request.id)).appointment.id).not.toBe(appointment.id);
  });

  describe('with a second request for the same time', () => {
    let secondRequest;
    let result;
    beforeEach(async () => {
      secondRequest = await createRequest({ name: 'Noor Haddad' });
      await acceptRequest(salon, request.id);
      result = await acceptRequest(salon, secondRequest.id);
    });

    it('names the first visitor in the conflict', () => {
      expect(result.conflict.client.name).toBe(VISITOR.name);
    });

    it('leaves the second request pending', async () => {
      const { status } = await getRecord(salon.database, 'bookingRequest', secondRequest.id);
      expect(status).toBe('pending');
    });

    it('adds no client for the second request', async () => {
      expect(await countRecords(salon.database, 'client', "WHERE name = 'Noor Haddad'")).toBe(0);
    });
  });
});

describe('on two devices', () => {
  let server;
  let phone;
  let tablet;
  let requestId;

  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  beforeEach(async () => {
    const account = await server.createAccount();
    const url = `/public/${account.stylist.handle}/requests`;
    requestId = (await server.app.inject({ method: 'POST', url, body: VISITOR })).json().id;
    phone = await openDeviceSession(server, account);
    tablet = await openDeviceSession(server, account);
    await synchronizeDevices();
  });
  afterEach(() => Promise.all([phone.close(), tablet.close()]));

  async function synchronizeDevices() {
    for (const device of [phone, tablet, phone]) await device.synchronize();
  }

  it.each(['appointment', 'client'])('leaves one %s on each when both accept', async entity => {
    await acceptRequest(phone, requestId);
    await acceptRequest(tablet, requestId);
    await synchronizeDevices();
    const records = await listRecords(phone.database, entity);
    expect(records).toHaveLength(1);
    expect(await listRecords(tablet.database, entity)).toEqual(records);
  });

  it('keeps an edit when a stale second accept arrives after it', async () => {
    const start = getInstant('16:00', '2027-04-15');
    const { appointment } = await acceptRequest(phone, requestId);
    await phone.write(writer => writer.update('appointment', appointment.id, { start }));
    await acceptRequest(tablet, requestId);
    await synchronizeDevices();
    expect((await getRecord(tablet.database, 'appointment', appointment.id)).start).toBe(start);
  });
});
