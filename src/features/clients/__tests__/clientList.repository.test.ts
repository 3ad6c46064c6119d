import { parseNewRecord } from '@foilio/domain/sync/validatePayload';
import { addDays } from '@foilio/domain/time/localDate';
import { toInstantRange } from '@foilio/domain/time/timeZone';
import { createRecord } from '../../../../test/support/clientBook';
import { openOfflineSession } from '../../../../test/support/testSession';
import { applyPulledRecords } from '../../../core/sync/applyPulledRecords';
import { listClients, listRebookDueClients } from '../clientList.repository';

const TODAY = '2027-04-13';
const todayRange = toInstantRange({ firstDate: TODAY, lastDate: TODAY }, 'America/Chicago');

let session;
beforeEach(async () => {
  session = await openOfflineSession();
});
afterEach(() => session.close());

const getInstant = dayOffset => `${addDays(TODAY, dayOffset)}T15:00:00.000Z`;

async function createClient(name, visitDayOffsets = []) {
  const { id: clientId } = await createRecord(session, 'client', { name });
  for (const dayOffset of visitDayOffsets) {
    await createRecord(session, 'visit', { clientId, date: getInstant(dayOffset), service: 'Cut' });
  }
  return clientId;
}

function createAppointment(clientId, dayOffset, status = 'booked') {
  const start = getInstant(dayOffset);
  return createRecord(session, 'appointment', { clientId, start, durationMin: 60, status });
}

async function listNames(view, searchText = '', page = { limit: 50, offset: 0 }) {
  const clients = await listClients(session.database, { view, searchText, todayRange }, page);
  return clients.map(client => client.name);
}

describe('search', () => {
  beforeEach(async () => {
    await createRecord(session, 'client', { name: 'Zoë O’Neil', phone: '+13125550142' });
    await createRecord(session, 'client', { name: 'Ava Smith', phone: '+447700900123' });
  });

  test.each(['ZOE', "o'neil", 'neil zoë', '(312) 555-0142', '\u202D+1 312 555 0142\u202C', '0142'])(
    'finds a client by %j',
    async searchText => {
      expect(await listNames('name', searchText)).toEqual(['Zoë O’Neil']);
    },
  );

  test('finds a number typed with its national prefix', async () => {
    expect(await listNames('name', '07700 900123')).toEqual(['Ava Smith']);
  });

  test.each(['%', '_', "' OR 1 --"])('treats %j as plain text', async searchText => {
    expect(await listNames('name', searchText)).toEqual([]);
  });
});

describe('sorting', () => {
  test('by name ignores case and accents', async () => {
    for (const name of ['Zara', 'Élodie', 'ava', 'Fay']) await createClient(name);
    expect(await listNames('name')).toEqual(['ava', 'Élodie', 'Fay', 'Zara']);
  });

  test('by last visit puts clients without one last, by name', async () => {
    await createClient('Dee');
    await createClient('Cam', [-30]);
    await createClient('Bea', [-60, -2]);
    await createClient('Ann');
    expect(await listNames('lastVisit')).toEqual(['Bea', 'Cam', 'Ann', 'Dee']);
  });

  test('by last visit follows a visit that moves to another client', async () => {
    const annId = await createClient('Ann');
    const beaId = await createClient('Bea');
    const visit = await createRecord(session, 'visit', { clientId: annId, date: getInstant(-1) });
    await session.write(writer => writer.update('visit', visit.id, { clientId: beaId }));
    expect(await listNames('lastVisit')).toEqual(['Bea', 'Ann']);
  });

  test('by last visit counts a visit that arrived before its client', async () => {
    const id = crypto.randomUUID();
    await createClient('Ann');
    await createRecord(session, 'visit', { clientId: id, date: getInstant(-1) });
    await session.write(writer => writer.create('client', { name: 'Bea' }, { id }));
    expect(await listNames('lastVisit')).toEqual(['Bea', 'Ann']);
  });

  test('by last visit counts a visit that was pulled from the server', async () => {
    await createClient('Ann');
    const clientId = await createClient('Bea');
    const id = crypto.randomUUID();
    const date = getInstant(-1);
    const payload = parseNewRecord('visit', id, { clientId, date, createdAt: date });
    const record = { entity: 'visit', id, payload, updatedAt: date, deleted: false };
    await session.database.runTransaction(transaction =>
      applyPulledRecords(transaction, [record], []),
    );
    expect(await listNames('lastVisit')).toEqual(['Bea', 'Ann']);
  });

  test('continues on the next page', async () => {
    for (const name of ['Ann', 'Bea', 'Cam']) await createClient(name);
    expect(await listNames('lastVisit', '', { limit: 2, offset: 2 })).toEqual(['Cam']);
  });
});

describe('rebook due', () => {
  test.each([
    ['the median gap ends today', [-290, -260, -60, -30], true],
    ['the median gap ends tomorrow', [-289, -259, -59, -29], false],
    ['the mean of two gaps has passed', [-90, -70, -30], true],
    ['the mean of two gaps has not passed', [-89, -69, -29], false],
    ['the only visits were on one day', [-10, -10], false],
    ['there is no visit', [], false],
  ])('when %s', async (_description, visitDayOffsets, isDue) => {
    await createClient('Ruth', visitDayOffsets);
    expect(await listNames('rebookDue')).toEqual(isDue ? ['Ruth'] : []);
  });

  test('uses the rebook interval of the service after one visit', async () => {
    await createClient('Ruth', [-28]);
    await createClient('Noor', [-27]);
    await createRecord(session, 'service', {
      name: 'cut',
      durationMin: 60,
      rebookIntervalWeeks: 4,
    });
    expect(await listNames('rebookDue')).toEqual(['Ruth']);
  });

  test('uses the rebook interval of a service that was renamed after the visit', async () => {
    const clientId = await createClient('Ruth');
    const service = { name: 'Haircut', durationMin: 60, rebookIntervalWeeks: 4 };
    const { id: serviceId } = await createRecord(session, 'service', service);
    const booking = { clientId, service: 'Cut' };
    const date = getInstant(-28);
    const { id: appointmentId } = await createRecord(session, 'appointment', {
      ...booking,
      serviceId,
      start: date,
      durationMin: 60,
    });
    await createRecord(session, 'visit', { ...booking, appointmentId, date });
    expect(await listNames('rebookDue')).toEqual(['Ruth']);
  });

  test('ends when an appointment is booked', async () => {
    const clientId = await createClient('Ruth', [-90, -60]);
    await createAppointment(clientId, 0);
    expect(await listNames('rebookDue')).toEqual([]);
  });

  test('resumes when that appointment is deleted', async () => {
    const { id } = await createAppointment(await createClient('Ruth', [-90, -60]), 7);
    await session.write(writer => writer.delete('appointment', id));
    expect(await listNames('rebookDue')).toEqual(['Ruth']);
  });

  test('ignores cancelled and past appointments', async () => {
    const clientId = await createClient('Ruth', [-90, -60]);
    await createAppointment(clientId, 7, 'cancelled');
    await createAppointment(clientId, -1);
    expect(await listNames('rebookDue')).toEqual(['Ruth']);
  });

  test('counts the clients beyond the limit', async () => {
    await createClient('Ruth', [-90, -60]);
    await createClient('Noor', [-70, -40]);
    expect(await listRebookDueClients(session.database, todayRange, 1)).toMatchObject({
      clients: [{ name: 'Noor', isRebookDue: true }],
      totalCount: 2,
    });
  });
});
