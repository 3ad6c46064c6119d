import {
  backgroundApp,
  createUniqueName,
  enableLock,
  openSettings,
  requestCode,
} from '../e2e/support/accountFlows';
import { createAccount, getServerUrl } from '../e2e/support/serverApi';
import { test } from './fixtures';

test('sign-in and setup', async ({ phone, capture }) => {
  const email = `${createUniqueName()}@foilio.test`;
  await phone.launch(undefined, { isOnline: false });
  await capture('sign-in');
  await phone.getField('Email').fill(email);
  await phone.tap('Email me a code');
  await capture('sign-in-offline');
  await phone.changeSettings({ isOnline: true });
  const code = await requestCode(phone, email);
  await phone.getField('Code').fill('000000');
  await capture('code-incorrect');
  await phone.getField('Code').fill(code);
  await phone.tap('Open my book');
  await capture('setup-errors');
  await phone.getField('Business name').fill('Juniper & Wren Color Studio');
  await phone.page.getByRole('radio', { name: 'Rose Gold' }).click();
  await phone.getField('Business name').scrollIntoViewIfNeeded();
  await capture('setup');
  await phone.getField('Rent amount').fill('600');
  await capture('setup-rent');
  await phone.tap(/^Time zone/);
  await phone.page.getByRole('searchbox').fill('time');
  await capture('setup-time-zone');
});

test('settings', async ({ phone, capture, themeId }) => {
  await phone.launch(await createAccount({ themeId, plan: 'pro', hasSalonData: true }));
  await phone.openTab('More');
  await capture('more');
  await enableLock(phone);
  await phone.getButton(/^Foilio Pro/).scrollIntoViewIfNeeded();
  await capture('settings');
  for (const [row, name, exit] of [
    [/^Foilio Pro/, 'pro-active', 'Close'],
    [/^Business profile/, 'profile', 'Close'],
    [/^Theme/, 'themes', 'Back'],
    [/^Birthday reminder/, 'birthday-time', 'Close'],
    [/^Delete account/, 'delete', 'Back'],
    [/^Remove from this phone/, 'remove', 'Cancel'],
  ] as const) {
    await phone.tap(row);
    await capture(name);
    await phone.tap(exit);
  }
  await phone.changeSettings({ acceptsBiometrics: false });
  await backgroundApp(phone, 120_000);
  await capture('lock');
  await phone.tap('Sign in with email instead');
  await capture('lock-sign-out');
});

test('upsell', async ({ phone, capture, themeId }) => {
  await phone.launch(await createAccount({ themeId }));
  await openSettings(phone);
  await phone.tap(/^Upgrade to Pro/);
  await capture('upsell');
  for (const outcome of ['pending', 'cancelled', 'failed'] as const) {
    await phone.page.evaluate(value => window.foilioPreview.billing.setOutcome(value), outcome);
    await phone.tap('Start Pro');
    await capture(`upsell-${outcome}`);
  }
  await phone.changeSettings({ isOnline: false });
  await capture('upsell-offline');
});

test('a lapsed plan that is restored', async ({ phone, capture, themeId }) => {
  const account = await createAccount({ themeId, plan: 'lapsed' });
  await phone.launch(account);
  await openSettings(phone);
  await phone.tap(/^Upgrade to Pro/);
  await capture('upsell-lapsed');
  await phone.tap('Restore purchase');
  await capture('upsell-nothing-to-restore');
  await phone.page.evaluate(id => window.foilioPreview.billing.purchase(id), account.stylist.id);
  await phone.tap('Restore purchase');
  await phone.getText('Pro is restored').waitFor();
  await capture('upsell-restored');
});

for (const [name, path] of [
  ['session-ended', '/auth/session'],
  ['deleted-elsewhere', '/account'],
]) {
  test(`sign-in after DELETE ${path}`, async ({ phone, capture, request }) => {
    const account = await createAccount();
    await phone.launch(account);
    const headers = { authorization: `Bearer ${account.token}` };
    await request.delete(getServerUrl(path), { headers });
    await phone.sync();
    await phone.getField('Email').waitFor();
    await capture(`sign-in-${name}`);
  });
}
