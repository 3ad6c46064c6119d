import { createUniqueName, requestCode, signIn } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { createAccount, getServerUrl } from './support/serverApi';

test('shows an inline error for a wrong code', async ({ phone }) => {
  await phone.launch();
  const code = await requestCode(phone, `${createUniqueName()}@foilio.test`);
  await phone.getField('Code').fill(code === '000000' ? '111111' : '000000');
  await expect(phone.getText('That code isn’t right')).toBeVisible();
});

test('shows an inline error for a code that is no longer valid', async ({ phone, request }) => {
  const email = `${createUniqueName()}@foilio.test`;
  await phone.launch();
  const code = await requestCode(phone, email);
  await request.post(getServerUrl('/auth/verify'), { data: { email, code } });
  await phone.getField('Code').fill(code);
  await expect(phone.getText('That code has expired')).toBeVisible();
});

test('offers a retry while the server is unreachable', async ({ phone }) => {
  await phone.launch(undefined, { isOnline: false });
  await phone.getField('Email').fill(`${createUniqueName()}@foilio.test`);
  await phone.tap('Email me a code');
  await expect(phone.getText('Can’t reach Foilio')).toBeVisible();
  await phone.changeSettings({ isOnline: true });
  await phone.tap('Try again');
  await expect(phone.getText('Check your email')).toBeVisible();
});

test('leads from social sign-in to Business Setup', async ({ phone }) => {
  await phone.launch();
  await phone.tap('Continue with Apple');
  await expect(phone.getText('Set up your business')).toBeVisible();
});

test('keeps Business Setup open when the handle is taken', async ({ phone }) => {
  const { stylist } = await createAccount();
  await phone.launch();
  await signIn(phone, `${createUniqueName()}@foilio.test`);
  await phone.getField('Business name').fill('Second Studio');
  await phone.getField('Handle').fill(stylist.handle);
  await phone.tap('Open my book');
  await expect(phone.getText('That handle is taken')).toBeVisible();
});

test('returns to sign-in when the session has ended', async ({ phone, request }) => {
  const account = await createAccount();
  await phone.launch(account);
  await request.delete(getServerUrl('/auth/session'), {
    headers: { authorization: `Bearer ${account.token}` },
  });
  await phone.sync();
  await expect(phone.getText('Please sign in again')).toBeVisible();
});

test('offers to erase the copy of an account that was deleted elsewhere', async ({
  phone,
  request,
}) => {
  const account = await createAccount();
  await phone.launch(account);
  await request.delete(getServerUrl('/account'), {
    headers: { authorization: `Bearer ${account.token}` },
  });
  await phone.sync();
  await phone.tap('Erase the copy');
  await expect.poll(() => phone.listStoredFiles()).toEqual([]);
});
