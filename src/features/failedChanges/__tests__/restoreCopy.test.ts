import { TEST_NOW } from '../../../../test/support/testClock';
import { openTestDevice, synchronizeInOrder } from '../../../../test/support/testDevices';
import { startTestServer } from '../../../../test/support/testServer';
import { createSupply, deleteSupply, listSupplies } from '../../supplies/supplies.repository';
import { readVisitDraft } from '../../visits/visitDraft';
import { deleteVisit, saveVisit } from '../../visits/visits.repository';
import { discardFailedChange, listFailedChanges } from '../failedChanges.repository';
import { restoreCopy } from '../restoreCopy';

const TIME_ZONE = 'America/Chicago';
const TIMING = { start: TEST_NOW, durationMin: 60 };

let server, device, otherDevice, clientId;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  const account = await server.createAccount();
  device = await openTestDevice(server, account);
  otherDevice = await openTestDevice(server, account);
  clientId = (await device.create('client', { name: 'Maya Chen' })).id;
  await synchronizeInOrder(device, otherDevice);
});

const listChanges = () => listFailedChanges(device.database, { limit: 50, offset: 0 });

async function restore(entity, id, options = {}) {
  const request = { entity, id, timeZone: TIME_ZONE, ...options };
  const result = await device.write(writer => restoreCopy(writer, request));
  await synchronizeInOrder(device, otherDevice);
  return result;
}

/** Edits the record on `device` while `otherDevice` deletes it. */
async function overrideEdit(entity, id, changes) {
  await synchronizeInOrder(device, otherDevice);
  await device.update(entity, id, changes);
  await otherDevice.delete(entity, id);
  await synchronizeInOrder(otherDevice, device);
}

function submitVisit(source, changes) {
  return device.write(async writer => {
    const draft = await readVisitDraft(writer, source, TEST_NOW);
    await saveVisit(writer, draft, { ...draft.fields, ...changes }, TIME_ZONE);
  });
}

describe('a client', () => {
  it('gets a new id and keeps the unsent edit', async () => {
    await overrideEdit('client', clientId, { allergyTags: ['PPD'] });
    const { id } = await restore('client', clientId);
    expect(id).not.toBe(clientId);
    expect(await otherDevice.list('client')).toMatchObject([{ id, allergyTags: ['PPD'] }]);
  });

  it('is no longer listed', async () => {
    await overrideEdit('client', clientId, { notes: 'Edited' });
    await restore('client', clientId);
    expect(await listChanges()).toEqual([]);
  });

  it('gets their past visits back', async () => {
    await submitVisit({ clientId }, {});
    await overrideEdit('client', clientId, { notes: 'Edited' });
    const { id } = await restore('client', clientId);
    expect(await otherDevice.list('visit')).toMatchObject([{ clientId: id }]);
  });

  it('is followed by the copy of their formula', async () => {
    await otherDevice.delete('client', clientId);
    await device.update('client', clientId, { notes: 'Edited' });
    const formula = await device.create('formula', { clientId, title: 'Roots' });
    await synchronizeInOrder(otherDevice, device);
    const { id } = await restore('client', clientId);
    await restore('formula', formula.id);
    expect(await otherDevice.list('formula')).toMatchObject([{ clientId: id, title: 'Roots' }]);
  });
});

describe('a formula of a deleted client', () => {
  let formulaId;

  beforeEach(async () => {
    await otherDevice.delete('client', clientId);
    formulaId = (await device.create('formula', { clientId, title: 'Roots' })).id;
    await synchronizeInOrder(otherDevice, device);
  });

  it('needs a client', async () => {
    expect(await restore('formula', formulaId)).toEqual({ outcome: 'needsClient' });
  });

  it('is restored for a chosen client', async () => {
    const { id } = await device.create('client', { name: 'Ava' });
    await restore('formula', formulaId, { clientId: id });
    expect(await otherDevice.list('formula')).toMatchObject([{ clientId: id }]);
  });

  it('stays a copy at the free limit', async () => {
    const { id } = await device.create('client', { name: 'Ava' });
    for (const title of 'ABCDE') await device.create('formula', { clientId: id, title });
    expect((await restore('formula', formulaId, { clientId: id })).outcome).toBe('limitReached');
    expect(await listChanges()).toHaveLength(1);
  });
});

describe('an appointment', () => {
  let appointmentId;

  beforeEach(async () => {
    appointmentId = (await device.create('appointment', { clientId, ...TIMING })).id;
    await overrideEdit('appointment', appointmentId, { note: 'Edited' });
  });

  it('is restored at a free time', async () => {
    await restore('appointment', appointmentId);
    expect(await otherDevice.list('appointment')).toMatchObject([{ ...TIMING, note: 'Edited' }]);
  });

  it('reports the appointment that took its time', async () => {
    const { id } = await device.create('appointment', { clientId, ...TIMING });
    expect(await restore('appointment', appointmentId)).toMatchObject({ conflict: { id } });
  });
});

describe('a visit', () => {
  let appointmentId, visit;

  beforeEach(async () => {
    appointmentId = (await device.create('appointment', { clientId, ...TIMING })).id;
    await submitVisit({ appointmentId }, { priceChargedCents: 8000, tipCents: 1500 });
    [visit] = await device.list('visit');
    await synchronizeInOrder(device, otherDevice);
    await otherDevice.write(writer => deleteVisit(writer, visit));
  });

  async function overrideVisitEdit(changes) {
    await submitVisit({ visitId: visit.id }, changes);
    await synchronizeInOrder(otherDevice, device);
  }

  it.each([
    ['visit', { service: 'Gloss' }],
    ['payment', { method: 'cash' }],
  ])('gets its payment back after an edit of only the %s', async (_entity, changes) => {
    await overrideVisitEdit(changes);
    const { id } = await restore('visit', visit.id);
    expect(await otherDevice.list('payment')).toMatchObject([
      { visitId: id, amountCents: 9500, tipCents: 1500 },
    ]);
  });

  it('is listed once with its payment', async () => {
    await overrideVisitEdit({ priceChargedCents: 9000 });
    expect(await listChanges()).toMatchObject([{ entity: 'visit', kind: 'overridden' }]);
  });

  it('completes its appointment again', async () => {
    await overrideVisitEdit({ service: 'Gloss' });
    await restore('visit', visit.id);
    expect((await otherDevice.find('appointment', appointmentId)).status).toBe('completed');
  });

  it('is not counted twice after a second check-out', async () => {
    await overrideVisitEdit({ service: 'Gloss' });
    await submitVisit({ appointmentId }, {});
    expect(await restore('visit', visit.id)).toEqual({ outcome: 'alreadyCheckedOut' });
  });

  it('is discarded with the copy of its payment', async () => {
    await overrideVisitEdit({ service: 'Gloss' });
    await device.write(writer => discardFailedChange(writer, { entity: 'visit', id: visit.id }));
    expect(await device.listOps()).toEqual([]);
  });
});

it('restores a supply with its stock', async () => {
  const id = await device.write(writer =>
    createSupply(writer, { name: '6N', category: 'color', unit: 'tube', quantity: 7 }),
  );
  await synchronizeInOrder(device, otherDevice);
  await device.update('supplyItem', id, { brand: 'Wella' });
  await otherDevice.write(writer => deleteSupply(writer, id));
  await synchronizeInOrder(otherDevice, device);
  await restore('supplyItem', id);
  expect(await listSupplies(otherDevice.database)).toMatchObject([{ brand: 'Wella', quantity: 7 }]);
});
