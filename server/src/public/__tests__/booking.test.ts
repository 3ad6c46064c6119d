import { DAY_MS, HOUR_MS } from '@foilio/domain/time/durations';
import { createPublicAccount, VALID_SUBMISSION } from '../../../../test/support/publicAccount';
import { setUpAccount, setUpServer } from '../../../../test/support/serverSetUp';
import { TEST_NOW } from '../../../../test/support/testClock';
import { createDeleteOp } from '../../../../test/support/testServer';
import { buildApp } from '../../buildApp';
import { retryRequestEmails } from '../booking/requestEmailQueue';

const server = setUpServer();
const account = setUpAccount(server);

afterEach(() => server.clock.setNow(TEST_NOW));

function submitForm(fields: Record<string, string>) {
  return server.app.inject({
    method: 'POST',
    url: `/public/${account.handle}/requests`,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ ...VALID_SUBMISSION, ...fields }).toString(),
  });
}

/** Submits to a second instance, and closes it to wait for its emails. */
async function submitToOtherInstance(submissionCount: number, overrides = {}) {
  const instance = buildApp({ ...server.dependencies, ...overrides });
  const url = `/public/${account.handle}/requests`;
  const responses = await Promise.all(
    Array.from({ length: submissionCount }, () =>
      instance.inject({ method: 'POST', url, body: VALID_SUBMISSION }),
    ),
  );
  await instance.close();
  return responses;
}

async function listOfferedTimes(date = '2027-04-15') {
  const { body } = await server.app.inject(`${account.pageUrl}/book`);
  return [...body.matchAll(new RegExp(`value="${date}T(.{5})"`, 'g'))].map(match => match[1]);
}

const listEmails = () => server.inbox.emails.filter(email => email.to === account.email);

describe('submitting', () => {
  it('creates a pending request that syncs to the stylist', async () => {
    const post = await account.createPost();
    const { id } = await account.createRequest({ postId: post.id, message: 'Hello' });
    expect((await account.findRecord(id)).payload).toMatchObject({
      ...VALID_SUBMISSION,
      phone: '+13125550142',
      postId: post.id,
      message: 'Hello',
      status: 'pending',
    });
  });

  it('reads a local time in the business time zone', async () => {
    const { id } = await account.createRequest({ preferredStart: '2027-04-15T09:00' });
    expect((await account.findRecord(id)).payload.preferredStart).toBe('2027-04-15T14:00:00.000Z');
  });

  it.each(['2027-04-15T20:00:00+02:00', '2027-04-15T13:00-05:00', '2027-04-15T13:00:00'])(
    'reads preferredStart %s',
    async preferredStart => {
      const { id } = await account.createRequest({ preferredStart });
      const { payload } = await account.findRecord(id);
      expect(payload.preferredStart).toBe(VALID_SUBMISSION.preferredStart);
    },
  );

  it('treats an empty serviceId and postId as absent', async () => {
    const { id } = await account.createRequest({ serviceId: '', postId: '' });
    expect((await account.findRecord(id)).payload).toMatchObject({ serviceId: null, postId: null });
  });

  it('keeps a request whose post was deleted', async () => {
    const post = await account.createPost();
    await account.sync([createDeleteOp('post', post.id)]);
    const { id } = await account.createRequest({ postId: post.id });
    expect((await account.findRecord(id)).payload.postId).toBeNull();
  });

  it('ignores fields that a visitor cannot set', async () => {
    const { id } = await account.createRequest({ status: 'accepted' });
    expect((await account.findRecord(id)).payload.status).toBe('pending');
  });

  it('keeps a request whose post is no longer published', async () => {
    const post = await account.createPost({ isPublic: false });
    const { id } = await account.createRequest({ postId: post.id });
    expect((await account.findRecord(id)).payload.postId).toBeNull();
  });

  it('creates one request and one email for concurrent identical submissions', async () => {
    const responses = await submitToOtherInstance(12);
    const [request, ...duplicates] = await account.listRecords('bookingRequest');
    expect(duplicates).toEqual([]);
    expect(responses.map(response => response.json().id)).toEqual(Array(12).fill(request.id));
    expect(listEmails()).toHaveLength(1);
  });

  it('emails the stylist the details in her time zone', async () => {
    await submitToOtherInstance(1);
    expect(listEmails()[0]).toMatchObject({
      subject: 'New booking request from Lily Vega',
      text: expect.stringContaining('Thu, Apr 15 at 1:00 PM'),
    });
  });

  it('keeps the request when the email fails', async () => {
    const mailer = { sendEmail: jest.fn().mockRejectedValue(new Error('ECONNREFUSED')) };
    const [response] = await submitToOtherInstance(1, { mailer });
    expect(mailer.sendEmail).toHaveBeenCalled();
    expect(response.statusCode).toBe(201);
    expect(await account.listRecords('bookingRequest')).toHaveLength(1);
  });

  it.each([
    ['name', 'blank', '  '],
    ['name', 'containing NUL', 'Li\u0000ly'],
    ['name', 'too long', 'a'.repeat(201)],
    ['name', 'not a string', 42],
    ['phone', 'incomplete', '555'],
    ['service', 'missing', undefined],
    ['serviceId', 'unknown', '00000000-0000-4000-8000-000000000000'],
    ['preferredStart', 'before 1900', '0001-01-01T00:00Z'],
    ['message', 'containing a lone surrogate', 'Hi \ud83d'],
    ['message', 'too long', 'a'.repeat(501)],
    ['preferredStart', 'in the past', '2027-04-13T09:00'],
    ['preferredStart', 'skipped by a clock change', '2028-03-12T02:30'],
    ['preferredStart', 'not on the calendar', '2028-02-30T10:00'],
    ['preferredStart', 'out of range', '2999-12-31T23:00'],
    ['preferredStart', 'free text', 'tomorrow'],
  ])('rejects %s that is %s and names the field', async (field, _, value) => {
    const response = await account.submitRequest({ [field]: value });
    expect(response.statusCode).toBe(400);
    expect(Object.keys(response.json().error.fields)).toEqual([field]);
  });
});

describe('an email that failed', () => {
  let requestId: string;

  beforeEach(async () => {
    const mailer = { sendEmail: jest.fn().mockRejectedValue(new Error('ECONNREFUSED')) };
    const [response] = await submitToOtherInstance(1, { mailer });
    requestId = response.json().id;
  });

  /** Runs the job twice concurrently, as two instances do. */
  function retryAfter(durationMs: number) {
    server.clock.advance(durationMs);
    return Promise.all([1, 2].map(() => retryRequestEmails(server.dependencies, server.app.log)));
  }

  it('is sent once by the retry job', async () => {
    await retryAfter(HOUR_MS);
    await retryAfter(HOUR_MS);
    expect(listEmails()).toHaveLength(1);
  });

  it('is not sent once the stylist has answered the request', async () => {
    await account.updateRecord('bookingRequest', requestId, { status: 'declined' });
    await retryAfter(HOUR_MS);
    expect(listEmails()).toEqual([]);
  });

  it('is not sent after a day', async () => {
    await retryAfter(DAY_MS + 1);
    expect(listEmails()).toEqual([]);
  });
});

describe('the HTML form', () => {
  it('redirects to the status page', async () => {
    const { statusCode, headers } = await submitForm({});
    expect(statusCode).toBe(303);
    expect((await server.app.inject(headers.location)).body).toContain('Request sent');
  });

  it('counts a line break as one character', async () => {
    expect((await submitForm({ message: 'abcd\r\n'.repeat(100) })).statusCode).toBe(303);
  });

  it('rejects a time that is not on the selected day', async () => {
    const { body } = await submitForm({ day: '2027-04-22', preferredStart: '2027-04-15T13:00' });
    expect(body).toContain('Choose a day and time.');
  });
});

describe('available slots', () => {
  let serviceId: string;
  beforeEach(async () => {
    serviceId = await account.createSchedule();
  });

  it('offers times that fit around appointments', async () => {
    await account.createAppointment();
    expect(await listOfferedTimes()).toEqual(['12:00', '14:00']);
  });

  it('offers no time during time off', async () => {
    await account.createRecord('timeOff', {
      start: '2027-04-15T05:00:00Z',
      end: '2027-04-15T19:00:00Z',
    });
    expect(await listOfferedTimes()).toEqual(['14:00']);
  });

  it('offers no time within the minimum notice', async () => {
    await account.updateStylist({ minimumNoticeHours: 51 });
    expect(await listOfferedTimes()).toEqual(['13:00', '13:30', '14:00']);
  });

  it('offers no time more than 90 days ahead', async () => {
    expect(await listOfferedTimes('2027-07-08')).not.toEqual([]);
    expect(await listOfferedTimes('2027-07-15')).toEqual([]);
  });

  it('lets two visitors request the same time', async () => {
    await account.createRequest({ serviceId });
    await account.createRequest({ serviceId, name: 'Marcus Webb' });
    expect(await account.listRecords('bookingRequest')).toHaveLength(2);
  });

  it('rejects a time that was booked after the form was opened', async () => {
    await account.createAppointment();
    const response = await account.submitRequest({ serviceId });
    expect(response.json().error.fields).toHaveProperty('preferredStart');
  });

  it('checks the time of a listed service that is named without its id', async () => {
    await account.createAppointment();
    const response = await account.submitRequest({ service: ' gloss ' });
    expect(response.json().error.fields).toHaveProperty('preferredStart');
  });

  it('accepts any future time for a service that is not listed', async () => {
    const fields = { service: 'Wedding updo', preferredStart: '2027-09-04T07:15' };
    expect((await account.submitRequest(fields)).statusCode).toBe(201);
  });

  it('rejects a time more than 90 days ahead', async () => {
    const response = await account.submitRequest({ serviceId, preferredStart: '2027-07-15T13:00' });
    expect(response.json().error.fields).toHaveProperty('preferredStart');
  });

  it('rejects a hidden service', async () => {
    await account.updateRecord('service', serviceId, { isPublic: false });
    const response = await account.submitRequest({ serviceId });
    expect(response.json().error.fields).toHaveProperty('serviceId');
  });

  it('returns the accepted request when its submission is repeated', async () => {
    const request = await account.createRequest({ serviceId });
    await account.createAppointment({ bookingRequestId: request.id });
    expect(await account.createRequest({ serviceId })).toEqual(request);
  });
});

describe('the rate limit', () => {
  beforeEach(() =>
    Promise.all(
      Array.from({ length: 10 }, (_, index) => account.createRequest({ name: `Guest ${index}` })),
    ),
  );

  it('rejects the eleventh request of an hour, on another instance too', async () => {
    const [response] = await submitToOtherInstance(1);
    expect([response.statusCode, response.json().error.code]).toEqual([429, 'rate_limited']);
  });

  it('keeps what was typed in the form', async () => {
    const { statusCode, body } = await submitForm({});
    expect(statusCode).toBe(429);
    expect(body).toMatch(/Too many requests.*value="Lily Vega"/s);
  });

  it('allows a request an hour later', async () => {
    server.clock.advance(HOUR_MS);
    expect((await account.submitRequest()).statusCode).toBe(201);
  });

  it('allows another IP address', async () => {
    expect((await account.submitRequest({}, '127.0.0.2')).statusCode).toBe(201);
  });

  it('allows a request to another stylist', async () => {
    const otherAccount = await createPublicAccount(server);
    expect((await otherAccount.submitRequest()).statusCode).toBe(201);
  });

  it('stores no IP address', async () => {
    const { rows } = await server.dependencies.pool.query('SELECT * FROM booking_submissions');
    expect(rows.length).toBeGreaterThanOrEqual(10);
    expect(JSON.stringify(rows)).not.toContain('127.0.0.1');
  });
});
