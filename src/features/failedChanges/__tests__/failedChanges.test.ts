import { REJECTED_TEXT } from '../../../../test/support/rejectedText';
import { TEST_NOW } from '../../../../test/support/testClock';
import { openTestDevice } from '../../../../test/support/testDevices';
import { startTestServer } from '../../../../test/support/testServer';
import { readSyncSummary } from '../../sync/syncSummary.repository';
import { readVisitDraft } from '../../visits/visitDraft';
import { saveVisit } from '../../visits/visits.repository';
import {
  discardFailedChange,
  listFailedChanges,
  retryFailedChange,
} from '../failedChanges.repository';

let server, account, device, client;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  account = await server.createAccount();
  device = await openTestDevice(server, account);
  client = await device.create('client', { name: 'Maya Chen', notes: 'Synced' });
  await device.synchronize();
});

const listChanges = () => listFailedChanges(device.database, { limit: 50, offset: 0 });

async function applyToFirstChange(action) {
  const [change] = await listChanges();
  await device.write(writer => action(writer, change));
  await device.synchronize();
}

describe('a rejected edit', () => {
  beforeEach(async () => {
    await device.update('client', client.id, { notes: REJECTED_TEXT });
    await device.synchronize();
  });

  it('is listed with the local values', async () => {
    expect(await listChanges()).toMatchObject([
      { entity: 'client', id: client.id, kind: 'rejectedUpdate', fields: { notes: REJECTED_TEXT } },
    ]);
  });

  it('names the invalid field', async () => {
    expect(await listChanges()).toMatchObject([{ invalidField: 'notes' }]);
  });

  it('counts as failed and not as pending', async () => {
    await device.create('client', { name: 'Ava' });
    expect(await readSyncSummary(device.database)).toEqual({
      lastSyncedAt: TEST_NOW,
      pendingCount: 1,
      failedCount: 1,
    });
  });

  it('reaches the server on a retry that is accepted', async () => {
    device.stopRejecting();
    await applyToFirstChange(retryFailedChange);
    expect((await account.findRecord(client.id)).payload.notes).toBe(REJECTED_TEXT);
  });

  it('is listed again after a retry that is rejected', async () => {
    await applyToFirstChange(retryFailedChange);
    expect(await listChanges()).toHaveLength(1);
  });

  it('returns to the values of the server when discarded', async () => {
    await applyToFirstChange(discardFailedChange);
    expect(await device.find('client', client.id)).toEqual(client);
  });
});

describe('a rejected create', () => {
  it('is listed with the name of its client', async () => {
    await device.create('formula', { clientId: client.id, title: REJECTED_TEXT });
    await device.synchronize();
    expect(await listChanges()).toMatchObject([
      { kind: 'rejectedCreate', clientName: 'Maya Chen' },
    ]);
  });

  it('removes the local record when discarded', async () => {
    await device.create('formula', { clientId: client.id, title: REJECTED_TEXT });
    await device.synchronize();
    await applyToFirstChange(discardFailedChange);
    expect(await device.list('formula')).toEqual([]);
  });

  it('takes the accepted formula of a discarded client with it', async () => {
    const { id: clientId } = await device.create('client', { name: REJECTED_TEXT });
    const formula = await device.create('formula', { clientId, title: 'Roots' });
    await device.synchronize();
    await applyToFirstChange(discardFailedChange);
    expect((await account.findRecord(formula.id)).deleted).toBe(true);
  });

  it('takes the accepted payment of a discarded visit with it', async () => {
    await device.write(async writer => {
      const draft = await readVisitDraft(writer, {}, TEST_NOW);
      await saveVisit(writer, draft, { ...draft.fields, service: REJECTED_TEXT }, 'UTC');
    });
    await device.synchronize();
    await applyToFirstChange(discardFailedChange);
    expect(await device.list('payment')).toEqual([]);
  });
});
