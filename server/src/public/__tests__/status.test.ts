import ICAL from 'ical.js';
import { createPublicAccount } from '../../../../test/support/publicAccount';
import { setUpAccount, setUpServer } from '../../../../test/support/serverSetUp';
import { TEST_NOW } from '../../../../test/support/testClock';
import { createDeleteOp } from '../../../../test/support/testServer';

const server = setUpServer();
const account = setUpAccount(server);

let request: { id: string; statusUrl: string };

beforeEach(async () => {
  request = await account.createRequest();
});
afterEach(() => server.clock.setNow(TEST_NOW));

const getHeading = async (url = request.statusUrl) =>
  /<h1>(.*)<\/h1>/.exec((await server.app.inject(url)).body)?.[1];
const getCalendarFile = () => server.app.inject(`${request.statusUrl}/appointment.ics`);
const acceptRequest = (payload = {}) =>
  account.createAppointment({ bookingRequestId: request.id, ...payload });

describe('the status page', () => {
  it('shows a pending request as sent', async () => {
    expect(await getHeading()).toBe('Request sent');
  });

  it('says when the time of a pending request has passed', async () => {
    server.clock.setNow('2027-04-16T00:00:00Z');
    expect(await getHeading()).toBe('That time has passed');
  });

  it('shows a declined request', async () => {
    await account.updateRecord('bookingRequest', request.id, { status: 'declined' });
    expect(await getHeading()).toBe('That time didn’t work out');
  });

  it('keeps the service in the link to another request', async () => {
    const serviceId = await account.createSchedule();
    const { id, statusUrl } = await account.createRequest({ serviceId });
    await account.updateRecord('bookingRequest', id, { status: 'declined' });
    expect((await server.app.inject(statusUrl)).body).toContain(`/book?serviceId=${serviceId}`);
  });

  it('counts a request with an appointment as accepted', async () => {
    await acceptRequest();
    expect(await getHeading()).toBe('You’re booked');
  });

  it('shows a cancelled appointment', async () => {
    await acceptRequest({ status: 'cancelled' });
    expect(await getHeading()).toBe('Appointment cancelled');
  });

  it('shows a deleted appointment as cancelled', async () => {
    await account.updateRecord('bookingRequest', request.id, { status: 'accepted' });
    await account.sync([createDeleteOp('appointment', await acceptRequest())]);
    expect(await getHeading()).toBe('Appointment cancelled');
  });

  it('prefers a booked appointment to a cancelled one', async () => {
    await acceptRequest();
    await acceptRequest({ status: 'cancelled' });
    expect(await getHeading()).toBe('You’re booked');
  });

  it('does not find a request that was erased with its client', async () => {
    const clientId = await account.createRecord('client', { name: 'Lily Vega' });
    await account.updateRecord('bookingRequest', request.id, { status: 'accepted', clientId });
    await account.sync([createDeleteOp('client', clientId)]);
    expect(await getHeading()).toBe('Request not found');
  });

  it('does not find a request under another handle', async () => {
    const { pageUrl } = await createPublicAccount(server);
    expect(await getHeading(`${pageUrl}/requests/${request.id}`)).toBe('Request not found');
  });

  it('does not find a truncated link', async () => {
    expect(await getHeading(request.statusUrl.slice(0, -4))).toBe('Request not found');
  });
});

describe('the calendar file', () => {
  async function getEvent() {
    const calendar = ICAL.Component.fromString((await getCalendarFile()).body);
    return new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
  }

  it('has the time of the appointment, not the requested one', async () => {
    await acceptRequest({ start: '2027-04-20T15:00:00Z', durationMin: 90 });
    const { startDate, endDate } = await getEvent();
    expect([startDate.toString(), endDate.toString()]).toEqual([
      '2027-04-20T15:00:00Z',
      '2027-04-20T16:30:00Z',
    ]);
  });

  it('keeps calendar syntax in a service name as text', async () => {
    request = await account.createRequest({ service: 'Cut; wash, dry\rURL:x\r\nEND:VEVENT' });
    await acceptRequest();
    expect((await getEvent()).summary).toBe('Cut; wash, dry URL:x END:VEVENT at Juniper Hair');
  });

  it('returns 404 while the request is pending', async () => {
    expect((await getCalendarFile()).statusCode).toBe(404);
  });

  it('returns 404 for a cancelled appointment', async () => {
    await acceptRequest({ status: 'cancelled' });
    expect((await getCalendarFile()).statusCode).toBe(404);
  });
});
