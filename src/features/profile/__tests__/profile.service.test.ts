import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { findOrCreateAccount } from '../../../../server/src/account/accounts';
import { createSession } from '../../../../server/src/auth/sessions';
import { createFakePhotoDevice } from '../../../../test/fakes/createFakePhotoDevice';
import { createNodeSqliteDriver } from '../../../../test/fakes/createNodeSqliteDriver';
import { startTestServer } from '../../../../test/support/testServer';
import { openDeviceSession, openOfflineSession } from '../../../../test/support/testSession';
import { getRecord, listRecords } from '../../../core/database/readRecords';
import { readLocalLogo } from '../../logo/localLogo';
import { getPhotoPath } from '../../photos/photoPaths';
import { completeBusinessSetup, saveProfile } from '../profile.service';

let server;
let databaseDirectory;
beforeAll(async () => {
  server = await startTestServer();
  databaseDirectory = await mkdtemp(path.join(tmpdir(), 'foilio-profile-'));
});
afterAll(async () => {
  await server.close();
  await rm(databaseDirectory, { recursive: true });
});

const readStylist = session => getRecord(session.database, 'stylist', session.stylistId);

describe('completeBusinessSetup', () => {
  let device;
  let credentials;
  let values;
  let session;

  beforeEach(async () => {
    const handle = `stylist-${randomUUID().slice(0, 8)}`;
    const account = await findOrCreateAccount(server.dependencies, `${handle}@foilio.test`);
    credentials = await createSession(server.dependencies, account);
    device = {
      ...createFakePhotoDevice(server.url),
      sqlite: createNodeSqliteDriver(databaseDirectory),
      clock: server.clock,
      secureStorage: { setItem: jest.fn() },
    };
    const logo = sharp({ create: { width: 8, height: 8, channels: 3, background: 'gold' } });
    values = {
      businessName: 'Juniper Hair',
      handle,
      themeId: 3,
      currency: 'USD',
      timeZone: 'America/Chicago',
      country: 'US',
      logoUri: device.writeTemporaryFile(await logo.jpeg().toBuffer()),
      rent: { amountCents: 60_000, period: 'month' },
    };
  });
  afterEach(() => session?.close());

  /** Opens `session` from the stored credentials, as the app does after setup. */
  async function completeSetup(changes = {}) {
    await completeBusinessSetup(device, credentials, { ...values, ...changes });
    const [, credentialsJson] = device.secureStorage.setItem.mock.lastCall;
    session = await openDeviceSession(server, JSON.parse(credentialsJson), device);
  }

  async function failSetupAtLastStep(changes = {}) {
    device.secureStorage.setItem.mockRejectedValueOnce(new Error('Keychain is unavailable'));
    const setup = completeBusinessSetup(device, credentials, { ...values, ...changes });
    await expect(setup).rejects.toThrow('Keychain is unavailable');
  }

  async function hasLogoFile() {
    const { photoId } = await readLocalLogo(session.database);
    return device.files.hasFile(getPhotoPath(session.stylistId, photoId));
  }

  const listRates = () => listRecords(session.database, 'rentRate');

  test('stores the rent from the first day of the month', async () => {
    await completeSetup();
    expect(await listRates()).toMatchObject([{ ...values.rent, effectiveDate: '2027-04-01' }]);
  });

  test('stores no rate for a rent of zero', async () => {
    await completeSetup({ rent: { amountCents: 0, period: 'month' } });
    expect(await listRates()).toEqual([]);
  });

  test('stores the logo', async () => {
    await completeSetup();
    expect(await hasLogoFile()).toBe(true);
  });

  test('stores no credentials when the handle is taken', async () => {
    const { handle } = (await server.createAccount()).stylist;
    await expect(completeSetup({ handle })).rejects.toMatchObject({ code: 'handle_taken' });
    expect(device.secureStorage.setItem).not.toHaveBeenCalled();
  });

  test('stores the same logo file again when repeated', async () => {
    await failSetupAtLastStep();
    await completeSetup();
    expect(await hasLogoFile()).toBe(true);
  });

  test('drops the logo when repeated without one', async () => {
    await failSetupAtLastStep();
    await completeSetup({ logoUri: null });
    expect(await readLocalLogo(session.database)).toBeNull();
  });

  test('keeps one rate, with the latest rent, when repeated', async () => {
    const rent = { amountCents: 15_000, period: 'week' };
    await failSetupAtLastStep();
    await completeSetup({ rent });
    expect(await listRates()).toMatchObject([rent]);
  });

  test('syncs the latest name when repeated', async () => {
    await failSetupAtLastStep();
    await failSetupAtLastStep({ businessName: 'Wren Studio' });
    await completeSetup();
    await session.synchronize();
    expect((await readStylist(session)).businessName).toBe('Juniper Hair');
  });
});

describe('saveProfile', () => {
  let session;
  beforeEach(async () => {
    session = await openOfflineSession();
  });
  afterEach(() => session.close());

  function saveChanges(changes) {
    const { businessName, handle, themeId, currency, timeZone, country } = session.stylist;
    const values = { businessName, handle, themeId, currency, timeZone, country, ...changes };
    return saveProfile(session, {}, session.stylist, values);
  }

  test('works offline while the handle is unchanged', async () => {
    await saveChanges({ businessName: 'Wren Studio' });
    expect((await readStylist(session)).businessName).toBe('Wren Studio');
  });

  test('changes nothing when a new handle cannot reach the server', async () => {
    const saving = saveChanges({ businessName: 'Wren Studio', handle: 'wren-studio' });
    await expect(saving).rejects.toMatchObject({ code: 'unreachable' });
    expect(await readStylist(session)).toEqual(session.stylist);
  });
});
