import { createRecord, submitVisitLog } from '../../../../test/support/clientBook';
import { createTestClock, TEST_NOW } from '../../../../test/support/testClock';
import { startTestServer } from '../../../../test/support/testServer';
import { openDeviceSession } from '../../../../test/support/testSession';
import { countRecords, listRecords } from '../../../core/database/readRecords';
import { deleteClient } from '../../clients/clients.repository';
import { deleteVisit } from '../visits.repository';

let server;
let phone;
let tablet;
let tabletClock;
let clientId;
let appointmentId;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  const account = await server.createAccount();
  tabletClock = createTestClock();
  phone = await openDeviceSession(server, account);
  tablet = await openDeviceSession(server, account, { clock: tabletClock });
  clientId = (await createRecord(phone, 'client', { name: 'Maya Chen' })).id;
  await createRecord(phone, 'formula', { clientId, title: 'Honey' });
  const appointment = { clientId, start: TEST_NOW, durationMin: 60 };
  appointmentId = (await createRecord(phone, 'appointment', appointment)).id;
  await synchronizeDevices();
});
afterEach(() => Promise.all([phone.close(), tablet.close()]));

async function synchronizeDevices() {
  for (const device of [phone, tablet, phone]) await device.synchronize();
}

async function expectOnBothDevices(expectedVisit, expectedPayment) {
  for (const { database } of [phone, tablet]) {
    expect(await listRecords(database, 'visit')).toMatchObject([expectedVisit]);
    expect(await listRecords(database, 'payment')).toMatchObject([expectedPayment]);
    expect(await countRecords(database, 'syncOp')).toBe(0);
  }
}

test.each([
  ['offline', async () => {}],
  ['syncing after each step', synchronizeDevices],
])(
  'checking out, deleting the visit and checking out again, %s, leaves one visit and one payment',
  async (_description, finishStep) => {
    await submitVisitLog(phone, { appointmentId }, { priceChargedCents: 14_000 });
    await finishStep();
    const [visit] = await listRecords(phone.database, 'visit');
    await phone.write(writer => deleteVisit(writer, visit));
    await finishStep();
    await submitVisitLog(phone, { appointmentId }, { priceChargedCents: 16_000 });
    await synchronizeDevices();
    await expectOnBothDevices({ priceChargedCents: 16_000 }, { amountCents: 16_000 });
  },
);

test('a check-out on two offline devices counts once', async () => {
  await submitVisitLog(phone, { appointmentId }, { priceChargedCents: 14_000 });
  tabletClock.advance(1000);
  await submitVisitLog(tablet, { appointmentId }, { priceChargedCents: 15_000 });
  await synchronizeDevices();
  await expectOnBothDevices({ priceChargedCents: 15_000 }, { amountCents: 15_000 });
});

test('concurrent edits of the price and the tip leave an amount that adds up', async () => {
  await submitVisitLog(phone, { appointmentId }, { priceChargedCents: 14_000 });
  await synchronizeDevices();
  await submitVisitLog(phone, { appointmentId }, { priceChargedCents: 16_000 });
  tabletClock.advance(1000);
  await submitVisitLog(tablet, { appointmentId }, { tipCents: 2000 });
  await synchronizeDevices();
  await expectOnBothDevices({ priceChargedCents: 14_000 }, { amountCents: 16_000, tipCents: 2000 });
});

test('deleting a client keeps the payment and erases the formula copy everywhere', async () => {
  await submitVisitLog(phone, { appointmentId }, { priceChargedCents: 12_000 });
  await phone.write(writer => deleteClient(writer, clientId, { unpublishesPosts: true }));
  await synchronizeDevices();
  await expectOnBothDevices({ formulaCopy: null }, { amountCents: 12_000 });
});
