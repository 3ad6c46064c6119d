import { createTestClock } from '../../../../test/support/testClock';
import { startTestServer } from '../../../../test/support/testServer';
import { openDeviceSession, openOfflineSession } from '../../../../test/support/testSession';
import { listRecords } from '../../../core/database/readRecords';
import {
  countLowSupplies,
  createSupply,
  deleteSupply,
  findSupply,
  listSupplies,
  setStockCount,
  stepStock,
  updateSupply,
} from '../supplies.repository';

const COLOR = { name: 'Permanent 6N', category: 'color', unit: 'tube', lowThreshold: 2 };

function createColor(session, quantity) {
  return session.write(writer => createSupply(writer, { ...COLOR, quantity }));
}

async function applySteps(session, id, deltas) {
  for (const delta of deltas) await session.write(writer => stepStock(writer, id, delta));
}

async function readQuantity(session, id) {
  return (await findSupply(session.database, id)).quantity;
}

describe('on one device', () => {
  let session;
  beforeEach(async () => {
    session = await openOfflineSession();
  });
  afterEach(() => session.close());

  test('a decrease stops at 0, and the next increase counts from there', async () => {
    const id = await createColor(session, 0.5);
    await applySteps(session, id, [-1, -1, 1]);
    expect(await readQuantity(session, id)).toBe(1);
  });

  test('decimal steps do not drift', async () => {
    const id = await createColor(session, 0);
    await applySteps(session, id, [0.1, 0.1, 0.1]);
    expect(await readQuantity(session, id)).toBe(0.3);
  });

  test('adjustments within one millisecond keep their order', async () => {
    const id = await createColor(session, 0);
    for (let count = 1; count <= 20; count++) {
      await session.write(writer => setStockCount(writer, id, count));
      expect(await readQuantity(session, id)).toBe(count);
    }
  });

  test('lists shades in numeric order', async () => {
    for (const shade of ['10N', '4N', '09V']) {
      await session.write(writer => createSupply(writer, { ...COLOR, shade, quantity: 1 }));
    }
    const supplies = await listSupplies(session.database);
    expect(supplies.map(supply => supply.shade)).toEqual(['4N', '09V', '10N']);
  });

  test('counts the items at or below their threshold', async () => {
    for (const quantity of [0, 2, 3]) await createColor(session, quantity);
    expect(await countLowSupplies(session.database)).toBe(2);
  });

  test('a deleted item is not counted as low', async () => {
    const id = await createColor(session, 0);
    await session.write(writer => deleteSupply(writer, id));
    expect(await countLowSupplies(session.database)).toBe(0);
  });

  test('deleting an item deletes its adjustments and no others', async () => {
    const deletedId = await createColor(session, 6);
    const retainedId = await createColor(session, 2);
    await applySteps(session, deletedId, [-1, -1]);
    await session.write(writer => deleteSupply(writer, deletedId));
    expect(await listRecords(session.database, 'supplyAdjustment')).toMatchObject([
      { supplyItemId: retainedId },
    ]);
  });

  test('an edit that leaves the quantity alone keeps a step made after the form opened', async () => {
    const id = await createColor(session, 6);
    const baseline = await findSupply(session.database, id);
    await applySteps(session, id, [-1]);
    await session.write(writer =>
      updateSupply(writer, baseline, { ...COLOR, name: '6N', quantity: 6 }),
    );
    expect(await findSupply(session.database, id)).toMatchObject({ name: '6N', quantity: 5 });
  });
});

describe('on two offline devices', () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  /** Each device uses one tube while offline. Returns their quantities after both have synced. */
  async function consumeOnBothDevices(initialQuantity) {
    const account = await server.createAccount();
    const clock = createTestClock();
    const devices = [
      await openDeviceSession(server, account, { clock }),
      await openDeviceSession(server, account, { clock }),
    ];
    const id = await createColor(devices[0], initialQuantity);
    for (const device of devices) await device.synchronize();
    for (const device of devices) await applySteps(device, id, [-1]);
    for (const device of [...devices, devices[0]]) await device.synchronize();
    return Promise.all(devices.map(device => readQuantity(device, id)));
  }

  test('stock of 6 with one tube used on each ends at 4', async () => {
    expect(await consumeOnBothDevices(6)).toEqual([4, 4]);
  });

  test('stock of 1 with one tube used on each ends at 0', async () => {
    expect(await consumeOnBothDevices(1)).toEqual([0, 0]);
  });
});
