import { act, screen } from '@testing-library/react-native';
import {
  listUnlabeledControls,
  openRoute,
  pressButton,
  renderApp,
  runPendingWork,
  setUpAppTest,
} from '../../../test/support/renderApp';
import { storeAccount, storeSampleAccount } from '../../../test/support/sampleAccount';
import { saveCredentials } from '../../features/account/credentials';
import { LOCK_ENABLED_KEY } from '../../features/lock/lockSetting';

const context = setUpAppTest();

describe.each([
  ['Sign-in', /Foilio/, async () => {}],
  [
    'Business Setup',
    /business/i,
    device => saveCredentials(device, { token: 'token', email: null, stylist: null }),
  ],
  ['Today', /./, device => storeAccount(device)],
  [
    'the lock',
    /locked/i,
    device => storeAccount(device, writer => writer.setLocalValue(LOCK_ENABLED_KEY, true)),
  ],
])('a launch into %s', (_screenName, heading, prepareDevice) => {
  beforeEach(async () => {
    await prepareDevice(context.device);
    await renderApp(context.device);
  });

  test('renders the screen with labeled controls', () => {
    expect(screen.getAllByRole('heading', { name: heading })).not.toEqual([]);
    expect(listUnlabeledControls()).toEqual([]);
  });

  test('hides the splash screen', () => {
    expect(context.device.hideSplashScreen).toHaveBeenCalled();
  });
});

test('locks when Android recreates the activity after a new sign-in', async () => {
  const { device } = context;
  await storeAccount(device, writer => writer.setLocalValue(LOCK_ENABLED_KEY, true));
  const credentials = JSON.parse(await device.secureStorage.getItem('credentials'));
  await device.secureStorage.removeItem('credentials');
  await renderApp(device);
  await act(() => saveCredentials(device, credentials));
  await runPendingWork();

  await screen.unmountAsync();
  await renderApp(device);
  expect(screen.getByRole('heading', { name: /locked/i })).toBeOnTheScreen();
});

describe('the recovery screen', () => {
  // React logs each error that a boundary catches.
  afterEach(() => context.consoleMessages.splice(0));

  async function causeRenderError() {
    await storeSampleAccount(context.device);
    await renderApp(context.device);
    jest.spyOn(context.device.components, 'PdfView').mockImplementation(() => {
      throw new Error('PdfView failed to render');
    });
    await openRoute('StatementPreview', { uri: 'statement.pdf', fileName: 'Statement.pdf' });
  }

  test('replaces a screen that fails to render', async () => {
    await causeRenderError();
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('reloads the app with its records', async () => {
    await causeRenderError();
    await pressButton('Reload Foilio');
    expect(screen.getAllByText('Maya Chen')).not.toEqual([]);
  });

  test('replaces the splash screen when the database fails to open', async () => {
    await storeAccount(context.device);
    jest.spyOn(context.device.sqlite, 'openDatabase').mockRejectedValue(new Error('SQLITE_IOERR'));
    await renderApp(context.device);
    expect(context.device.hideSplashScreen).toHaveBeenCalled();
  });

  test('reads the credentials again after the keychain failed', async () => {
    await storeSampleAccount(context.device);
    jest.spyOn(context.device.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
    await renderApp(context.device);
    await pressButton('Reload Foilio');
    expect(screen.getAllByText('Maya Chen')).not.toEqual([]);
  });
});
