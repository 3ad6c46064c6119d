import { randomUUID } from 'node:crypto';
import { getMediaPath } from '@foilio/domain/mediaUrl';
import { DAY_MS, MINUTE_MS } from '@foilio/domain/time/durations';
import { REJECTED_TEXT } from '../../../../test/support/rejectedText';
import { TEST_NOW } from '../../../../test/support/testClock';
import { openTestDevice, synchronizeInOrder } from '../../../../test/support/testDevices';
import { startTestServer } from '../../../../test/support/testServer';
import { RECORD_DELETED_CODE } from '../opQueue';

let server, account, deviceA, deviceB, clientId;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  account = await server.createAccount();
  deviceA = await openTestDevice(server, account);
  deviceB = await openTestDevice(server, account);
  clientId = (await deviceA.create('client', { name: 'Maya Chen' })).id;
  await synchronizeInOrder(deviceA, deviceB);
});

/** Runs `callback` once, after the server has answered and before the device sees the response. */
function interceptNextResponse(device, callback) {
  const interceptorId = device.api.interceptors.response.use(async response => {
    device.api.interceptors.response.eject(interceptorId);
    await callback(response);
    return response;
  });
}

const createClients = (device, count, fields = {}) =>
  device.write(writer =>
    writer.createMany('client', Array(count).fill({ input: { name: 'Ava', ...fields } })),
  );

describe('timestamps', () => {
  it('corrects a wrong device clock after a sync', async () => {
    deviceA.clock.advance(DAY_MS);
    await deviceA.synchronize();
    expect((await deviceA.create('client', { name: 'Ava' })).updatedAt).toBe(TEST_NOW);
  });

  it('lets an edit win over the state that it saw when the clock is behind', async () => {
    deviceB.clock.advance(-DAY_MS);
    await deviceB.update('client', clientId, { name: 'Maya C' });
    await deviceB.synchronize();
    expect((await account.findRecord(clientId)).payload.name).toBe('Maya C');
  });
});

describe('a request in flight', () => {
  it('keeps an edit that is made before the response arrives', async () => {
    await deviceA.update('client', clientId, { notes: 'First' });
    interceptNextResponse(deviceA, () => deviceA.update('client', clientId, { notes: 'Second' }));
    await synchronizeInOrder(deviceA, deviceB);
    expect((await deviceB.find('client', clientId)).notes).toBe('Second');
  });

  it('keeps its ops queued when a captive portal answers', async () => {
    await deviceA.update('client', clientId, { notes: 'Kept' });
    interceptNextResponse(deviceA, response => (response.data = '<html>Sign in to Wi-Fi</html>'));
    await expect(deviceA.synchronize()).rejects.toThrow('no cursor');
    expect(await deviceA.listOps()).toMatchObject([{ attempts: 1, errorCode: null }]);
  });
});

describe('a push of new records', () => {
  it('does not download them again', async () => {
    await deviceA.create('client', { name: 'Ava' });
    const pulledRecords = [];
    interceptNextResponse(deviceA, ({ data }) => pulledRecords.push(...data.records));
    await deviceA.synchronize();
    expect(pulledRecords).toEqual([]);
  });

  it('still pulls what another device pushed before it', async () => {
    await deviceB.create('client', { name: 'Zoe' });
    await deviceA.create('client', { name: 'Ava' });
    await synchronizeInOrder(deviceB, deviceA);
    expect(await deviceA.list('client')).toHaveLength(3);
  });
});

describe('an upload', () => {
  const [photoId, otherPhotoId] = [randomUUID(), randomUUID()];
  const url = getMediaPath({ stylistId: randomUUID(), mediaId: randomUUID() });
  let postId;

  beforeEach(async () => {
    postId = (await deviceA.create('post', { afterPhotoId: photoId, isPublic: true })).id;
    await synchronizeInOrder(deviceA, deviceB);
    deviceA.clock.advance(MINUTE_MS);
    await deviceA.update('post', postId, { afterUrl: url });
  });

  it('gives other devices the URL', async () => {
    await synchronizeInOrder(deviceA, deviceB);
    expect((await deviceB.find('post', postId)).afterUrl).toBe(url);
  });

  it.each(['before', 'after'])(
    'loses to an earlier replacement that arrives %s it',
    async order => {
      await deviceB.update('post', postId, { afterPhotoId: otherPhotoId });
      if (order === 'after') await deviceA.synchronize();
      await synchronizeInOrder(deviceB, deviceA);
      expect(await deviceA.find('post', postId)).toMatchObject({
        afterPhotoId: otherPhotoId,
        afterUrl: null,
      });
    },
  );
});

describe('large queues', () => {
  it('sends more ops than one request holds', async () => {
    await createClients(deviceA, 2500);
    await synchronizeInOrder(deviceA, deviceB);
    expect(await deviceB.list('client')).toHaveLength(2501);
  });

  it('sends more bytes than one request holds', async () => {
    await createClients(deviceA, 200, { notes: '髪'.repeat(10_000) });
    await synchronizeInOrder(deviceA, deviceB);
    expect(await deviceB.list('client')).toHaveLength(201);
  });
});

describe('a rejected op', () => {
  it('does not block later ops', async () => {
    await deviceA.update('client', clientId, { notes: REJECTED_TEXT });
    const { id } = await deviceA.create('client', { name: 'Ava' });
    await deviceA.synchronize();
    expect(await account.findRecord(id)).toBeDefined();
  });

  it('stays on top of a pulled record', async () => {
    await deviceA.update('client', clientId, { notes: REJECTED_TEXT });
    await deviceB.update('client', clientId, { name: 'Maya C' });
    await synchronizeInOrder(deviceA, deviceB, deviceA);
    expect(await deviceA.find('client', clientId)).toMatchObject({
      name: 'Maya C',
      notes: REJECTED_TEXT,
    });
  });

  it('is sent again after an edit corrects it', async () => {
    await deviceA.update('client', clientId, { name: 'Maya C', notes: REJECTED_TEXT });
    await deviceA.synchronize();
    await deviceA.update('client', clientId, { notes: 'Corrected' });
    await deviceA.synchronize();
    expect((await account.findRecord(clientId)).payload).toMatchObject({
      name: 'Maya C',
      notes: 'Corrected',
    });
  });

  it('keeps its allergy tag when the correction adds another', async () => {
    await deviceA.update('client', clientId, { allergyTags: ['PPD'], notes: REJECTED_TEXT });
    await deviceA.synchronize();
    await deviceA.update('client', clientId, { allergyTags: ['PPD', 'Latex'], notes: '' });
    await deviceA.synchronize();
    expect((await account.findRecord(clientId)).payload.allergyTags).toEqual(['PPD', 'Latex']);
  });

  it('does not fail when it was corrected before it was sent', async () => {
    const { id } = await deviceA.create('client', { name: 'Ava', notes: REJECTED_TEXT });
    await deviceA.update('client', id, { notes: 'Corrected' });
    await deviceA.synchronize();
    expect(await deviceA.listOps()).toEqual([]);
  });

  it('holds back the later ops of its record when it is a create', async () => {
    const { id } = await deviceA.create('client', { name: 'Ava', notes: REJECTED_TEXT });
    await deviceA.update('client', id, { name: 'Ava Lopez' });
    await synchronizeInOrder(deviceA, deviceA);
    expect(await account.findRecord(id)).toBeUndefined();
  });
});

describe('a delete on another device', () => {
  beforeEach(async () => {
    await deviceB.delete('client', clientId);
    await deviceB.synchronize();
  });

  it('leaves no copy of a record without unsent changes', async () => {
    await deviceA.synchronize();
    expect(await deviceA.listOps()).toEqual([]);
  });

  it('leaves one copy of an edited record', async () => {
    await deviceA.update('client', clientId, { notes: 'First' });
    deviceA.clock.advance(MINUTE_MS);
    await deviceA.update('client', clientId, { notes: 'Second' });
    await deviceA.synchronize();
    expect(await deviceA.listOps()).toMatchObject([
      { errorCode: RECORD_DELETED_CODE, payload: expect.stringContaining('Second') },
    ]);
  });

  it('leaves a copy of a new formula when its tombstone is beyond the first page', async () => {
    await createClients(deviceB, 2000);
    await deviceA.create('formula', { clientId, title: 'Roots' });
    await synchronizeInOrder(deviceB, deviceA);
    expect(await deviceA.listOps()).toMatchObject([
      { entity: 'formula', errorCode: RECORD_DELETED_CODE },
    ]);
  });
});
