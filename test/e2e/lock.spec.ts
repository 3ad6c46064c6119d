import { backgroundApp, enableLock, openSettings, signIn } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { createAccount } from './support/serverApi';

const TWO_MINUTES_MS = 120_000;

test('acceptance check 10: the lock appears after two minutes away, and biometrics unlock it', async ({
  phone,
}) => {
  await phone.launch(await createAccount());
  await enableLock(phone);
  await phone.changeSettings({ acceptsBiometrics: false });

  await backgroundApp(phone, TWO_MINUTES_MS);
  await expect(phone.getText('Foilio is locked')).toBeVisible();
  await expect(phone.getButton(/^Theme/)).toBeHidden();

  await phone.changeSettings({ acceptsBiometrics: true });
  await phone.tap('Unlock');
  await expect(phone.getButton(/^Theme/)).toBeVisible();
});

test('locks on launch', async ({ phone }) => {
  await phone.launch(await createAccount());
  await enableLock(phone);
  await phone.changeSettings({ acceptsBiometrics: false });
  await phone.restart();
  await expect(phone.getText('Foilio is locked')).toBeVisible();
});

test('keeps an open form under the lock', async ({ phone }) => {
  await phone.launch(await createAccount());
  await enableLock(phone);
  await phone.tap(/^Business profile/);
  await phone.getField('Short bio').fill('Curls only');
  await backgroundApp(phone, TWO_MINUTES_MS);
  await expect
    .poll(async () => (await phone.getOutput()).biometricPrompts)
    .toContain('Unlock Foilio');
  await expect(phone.getField('Short bio')).toHaveValue('Curls only');
});

test('covers an open dialog', async ({ phone }) => {
  await phone.launch(await createAccount());
  await enableLock(phone);
  await phone.changeSettings({ acceptsBiometrics: false });
  await phone.tap(/^Sign out/);
  await expect(phone.getText('Sign out?')).toBeVisible();
  await backgroundApp(phone, TWO_MINUTES_MS);
  await expect(phone.page.getByRole('dialog').getByText('Foilio is locked')).toBeVisible();
  await expect(phone.getText('Sign out?')).toBeHidden();
});

test('opens the locked book after signing in again by email', async ({ phone }) => {
  const account = await createAccount();
  await phone.launch(account);
  await enableLock(phone);
  await phone.changeSettings({ acceptsBiometrics: false });
  await backgroundApp(phone, TWO_MINUTES_MS);

  await phone.tap('Sign in with email instead');
  await phone.tap('Continue to sign-in');
  await signIn(phone, account.email);

  await expect(phone.page.getByRole('tab', { name: 'Clients' })).toBeVisible();
});

test('does not sign out from the lock while offline', async ({ phone }) => {
  await phone.launch(await createAccount());
  await enableLock(phone);
  await phone.changeSettings({ acceptsBiometrics: false, isOnline: false });
  await backgroundApp(phone, TWO_MINUTES_MS);
  await phone.tap('Sign in with email instead');
  await expect(phone.getButton('Continue to sign-in')).toBeDisabled();
});

test('disables the toggle without biometrics', async ({ phone }) => {
  await phone.launch(await createAccount(), { hasBiometrics: false });
  await openSettings(phone);
  await expect(phone.page.getByRole('switch', { name: 'Lock Foilio' })).toBeDisabled();
});
