import { openOfflineSession } from '../../../../test/support/testSession';
import {
  countPendingRequests,
  listRequestItems,
  setRequestStatus,
  type RequestStatus,
} from '../bookingRequests.repository';

const PREFERRED_START = '2027-04-15T15:00:00.000Z';

async function setUpAccount() {
  const { database, write } = await openOfflineSession();
  const client = await write(writer =>
    writer.create('client', { name: 'Maya Chen', phone: '+13125550100' }),
  );
  return {
    database,
    write,
    listItems: (status: RequestStatus) =>
      listRequestItems(database, status, { limit: 50, offset: 0 }),
    createRequest: (overrides = {}) =>
      write(writer =>
        writer.create('bookingRequest', {
          stylistHandle: 'juniper-hair',
          name: 'Lily Vega',
          phone: '+17735550142',
          service: 'Gloss',
          preferredStart: PREFERRED_START,
          ...overrides,
        }),
      ),
    createAppointment: (overrides = {}) =>
      write(writer =>
        writer.create('appointment', {
          clientId: client.id,
          start: PREFERRED_START,
          durationMin: 60,
          ...overrides,
        }),
      ),
  };
}

test.each(['pending', 'declined'] as const)(
  'a %s request that has an appointment is listed only as accepted',
  async status => {
    const { createAppointment, createRequest, listItems } = await setUpAccount();
    const request = await createRequest({ status });
    const { id } = await createAppointment({ bookingRequestId: request.id });
    expect(await listItems(status)).toEqual([]);
    expect(await listItems('accepted')).toMatchObject([
      { request: { status: 'accepted' }, appointment: { id } },
    ]);
  },
);

test('the pending count excludes a request that has an appointment', async () => {
  const { createAppointment, createRequest, database } = await setUpAccount();
  await createRequest();
  await createAppointment({ bookingRequestId: (await createRequest()).id });
  expect(await countPendingRequests(database)).toBe(1);
});

test('a pending request names the appointment that took its time', async () => {
  const { createAppointment, createRequest, listItems } = await setUpAccount();
  await createRequest();
  await createAppointment();
  expect(await listItems('pending')).toMatchObject([
    { conflict: { client: { name: 'Maya Chen' } } },
  ]);
});

test('the conflict check uses the duration of the requested service', async () => {
  const { createAppointment, createRequest, listItems, write } = await setUpAccount();
  const service = await write(writer =>
    writer.create('service', { name: 'Line-up', durationMin: 15 }),
  );
  await createRequest({ serviceId: service.id });
  await createAppointment({ start: '2027-04-15T15:15:00Z' });
  expect(await listItems('pending')).toMatchObject([{ conflict: null }]);
});

test('a request carries the post that prompted it', async () => {
  const { createRequest, listItems, write } = await setUpAccount();
  const post = await write(writer => writer.create('post', { caption: 'Honey balayage' }));
  await createRequest({ postId: post.id });
  expect(await listItems('pending')).toMatchObject([{ post: { caption: 'Honey balayage' } }]);
});

test('a pending request lists the clients with its phone number', async () => {
  const { createRequest, listItems } = await setUpAccount();
  await createRequest({ phone: '+13125550100' });
  expect(await listItems('pending')).toMatchObject([
    { clientsWithSamePhone: [{ name: 'Maya Chen' }] },
  ]);
});

test('undoing a decline makes the request pending again', async () => {
  const { createRequest, listItems, write } = await setUpAccount();
  const { id } = await createRequest({ status: 'declined' });
  await write(writer => setRequestStatus(writer, { id, status: 'pending' }));
  expect(await listItems('pending')).toMatchObject([{ request: { id } }]);
});

test('pending requests are ordered by preferred start', async () => {
  const { createRequest, listItems } = await setUpAccount();
  for (const day of ['16', '14', '15']) {
    await createRequest({ name: day, preferredStart: `2027-04-${day}T15:00:00Z` });
  }
  expect((await listItems('pending')).map(({ request }) => request.name)).toEqual([
    '14',
    '15',
    '16',
  ]);
});
