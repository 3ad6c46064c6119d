import { randomBytes, randomUUID } from 'node:crypto';
import { ENTITY_NAMES } from '@foilio/domain/entities/entities';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import {
  createImportFile,
  importClients,
  listClientsInOrder,
} from '../../../../test/support/importClients';
import { openOfflineSession } from '../../../../test/support/testSession';
import { getPhotoPath } from '../../photos/photoPaths';
import { exportAccount } from '../exportAccount';

async function createExporter() {
  const session = await openOfflineSession();
  const storedFiles = new Map<string, Uint8Array>();
  const chunks: Uint8Array[] = [];
  const device = {
    clock: session.clock,
    configuration: { serverUrl: 'https://foilio.test' },
    imageProcessor: { encodeJpeg: async () => ({ uri: 'thumbnail' }) },
    files: {
      getUri: path => path,
      hasFile: async path => storedFiles.has(path),
      readBytes: async uri => storedFiles.get(uri),
      moveFile: async () => {},
      downloadFile: jest.fn().mockRejectedValue(new Error('Network request failed')),
      async writeCacheFile(fileName, content) {
        for await (const chunk of content) chunks.push(chunk);
        return fileName;
      },
    },
  };

  async function runExport(options?) {
    const result = await exportAccount(session, device, options);
    const entries = unzipSync(Buffer.concat(chunks));
    const readCsv = (name: string) =>
      Papa.parse(strFromU8(entries[`csv/${name}.csv`]), { header: true }).data;
    return { ...result, entries, readCsv, json: JSON.parse(strFromU8(entries['foilio.json'])) };
  }
  const create = (entity, input) => session.write(writer => writer.create(entity, input));
  const createClients = (count: number) => {
    const items = Array.from({ length: count }, (_, index) => ({ input: { name: `C${index}` } }));
    return session.write(writer => writer.createMany('client', items));
  };
  const createMediaUrl = () => `/media/${session.stylistId}/${randomUUID()}.jpg`;
  return { session, device, storedFiles, chunks, runExport, create, createClients, createMediaUrl };
}

describe('records', () => {
  test('has a JSON list and a CSV file for every table', async () => {
    const { entries, json } = await (await createExporter()).runExport();
    expect(Object.keys(json.records)).toEqual(ENTITY_NAMES);
    expect(Object.keys(entries).filter(path => path.endsWith('.csv'))).toHaveLength(
      ENTITY_NAMES.length,
    );
  });

  test('writes every record of a table that spans several pages', async () => {
    const { createClients, runExport } = await createExporter();
    const clients = await createClients(600);
    const { json, readCsv } = await runExport();
    expect(json.records.client).toEqual(clients);
    expect(readCsv('clients')).toMatchObject(clients.map(({ id, name }) => ({ id, name })));
  });

  test('escapes text that a spreadsheet would run as a formula', async () => {
    const { create, runExport } = await createExporter();
    await create('client', { name: '=1+1' });
    expect((await runExport()).readCsv('clients')).toMatchObject([{ name: "'=1+1" }]);
  });

  test('writes a payment in currency units with its client’s name', async () => {
    const { create, runExport } = await createExporter();
    const client = await create('client', { name: 'Mia' });
    await create('payment', { clientId: client.id, date: '2027-04-13', amountCents: 8550 });
    expect((await runExport()).readCsv('payments')).toMatchObject([
      { clientName: 'Mia', amount: '85.5' },
    ]);
  });

  test('writes an evening visit on its day in the business time zone', async () => {
    const { create, runExport } = await createExporter();
    const amounts = { priceChargedCents: 0, productCostCents: 0 };
    await create('visit', { date: '2027-04-13T01:30:00.000Z', service: 'Cut', ...amounts });
    expect((await runExport()).readCsv('visits')).toMatchObject([{ date: '2027-04-12 20:30' }]);
  });

  test('starts the clients file with the name', async () => {
    const { create, runExport } = await createExporter();
    await create('client', { name: 'Mia' });
    const [row] = (await runExport()).readCsv('clients');
    expect(Object.keys(row)[0]).toBe('name');
  });

  test('writes the current quantity of a supply', async () => {
    const { create, runExport } = await createExporter();
    const item = await create('supplyItem', { name: 'Foils', category: 'foils', unit: 'box' });
    await create('supplyAdjustment', { supplyItemId: item.id, kind: 'count', quantity: 2.5 });
    expect((await runExport()).readCsv('supplies')).toMatchObject([{ quantity: '2.5' }]);
  });

  test('writes a clients file that imports as the same clients', async () => {
    const { create, runExport } = await createExporter();
    const zoe = {
      name: 'Zoë O’Neil',
      phone: '+447700900123',
      email: 'zoe@example.com',
      birthDay: 3,
      birthMonth: 4,
      birthYear: 1985,
      allergyTags: ['PPD', 'latex'],
      allergyNotes: 'Nitrile only',
      notes: '- 6N, "warm"\n- 20 vol',
    };
    const mia = { name: 'Mia', birthDay: 29, birthMonth: 2, birthYear: null, notes: '' };
    const { id: referredByClientId } = await create('client', zoe);
    await create('client', { ...mia, referredByClientId });
    const { entries } = await runExport();

    const otherSession = await openOfflineSession();
    await importClients(otherSession, createImportFile(entries['csv/clients.csv']));
    const clients = await listClientsInOrder(otherSession);
    expect(clients).toMatchObject([zoe, { ...mia, referredByClientId: clients[0].id }]);
  });
});

describe('photos', () => {
  test('includes a stored photo byte for byte, without a connection', async () => {
    const { session, storedFiles, create, runExport } = await createExporter();
    const post = await create('post', { afterPhotoId: randomUUID() });
    const bytes = randomBytes(300_000);
    storedFiles.set(getPhotoPath(session.stylistId, post.afterPhotoId), bytes);
    const { entries } = await runExport();
    expect(bytes.equals(entries[`photos/2027-04-13-${post.id}-after.jpg`])).toBe(true);
  });

  test('downloads a logo that is only on the server', async () => {
    const { session, device, storedFiles, createMediaUrl, runExport } = await createExporter();
    const logoUrl = createMediaUrl();
    await session.write(writer => writer.update('stylist', session.stylistId, { logoUrl }));
    device.files.downloadFile.mockImplementation(async (_url, path) =>
      storedFiles.set(path, Uint8Array.of(1, 2)),
    );
    expect([...(await runExport()).entries['photos/logo.jpg']]).toEqual([1, 2]);
  });

  test('counts the missing photos by reason', async () => {
    const { create, createMediaUrl, runExport } = await createExporter();
    await create('post', { beforePhotoId: randomUUID(), afterPhotoId: randomUUID() });
    await create('post', { afterPhotoId: randomUUID(), afterUrl: createMediaUrl() });
    expect((await runExport()).missingPhotoCounts).toEqual({
      onAnotherPhone: 2,
      needsConnection: 1,
    });
  });

  test('stops downloading after three failures in a row', async () => {
    const { device, create, createMediaUrl, runExport } = await createExporter();
    for (let index = 0; index < 5; index++) await create('post', { afterUrl: createMediaUrl() });
    await runExport();
    expect(device.files.downloadFile).toHaveBeenCalledTimes(3);
  });
});

describe('progress', () => {
  test('writes chunks before the export is complete', async () => {
    const { chunks, createClients, runExport } = await createExporter();
    await createClients(600);
    const chunkCounts: number[] = [];
    await runExport({ onProgress: () => chunkCounts.push(chunks.length) });
    expect(chunkCounts.at(-1)).toBeGreaterThan(0);
  });

  test('ends at 1', async () => {
    const onProgress = jest.fn();
    await (await createExporter()).runExport({ onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('rejects once the signal aborts', async () => {
    const { runExport } = await createExporter();
    await expect(runExport({ signal: AbortSignal.abort() })).rejects.toThrow('aborted');
  });
});
