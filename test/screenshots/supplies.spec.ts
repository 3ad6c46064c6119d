import { launchOnScreen } from '../e2e/support/moneyScreens';
import { createAccount, pushRecord } from '../e2e/support/serverApi';
import { test } from './fixtures';

test('supplies with salon data', async ({ phone, page, capture, themeId }) => {
  const account = await createAccount({ themeId, hasSalonData: true });
  await pushRecord(account, 'supplyItem', {
    name: 'Ultra-lift ammonia-free permanent cream color',
    brand: 'Schwarzkopf Professional',
    shade: '12/49',
    category: 'color',
    unit: '60 ml tube',
    lowThreshold: 1.5,
  });
  await launchOnScreen(phone, account, 'Supplies');
  await capture('list');
  await phone.tap(/^Quantity of Permanent 7G/);
  await capture('quantity');
  await phone.tap('Close');
  await phone.tap(/^Permanent 7G/);
  await capture('edit');
  await phone.tap('Close');
  await phone.tap('Search');
  await page.getByRole('searchbox').fill('gloss');
  await capture('search');
  await page.getByRole('searchbox').fill('wax');
  await capture('search-empty');
  await phone.tap('Close search');
  await phone.tap(/Open your reorder list/);
  await capture('reorder');
  await phone.tap('Mark received');
  await capture('received');
  await phone.tap('Log expense');
  await capture('expense');
  await phone.tap('Close');
  await capture('reorder-empty');
});

test('supplies on a new account', async ({ phone, page, capture, themeId }) => {
  await launchOnScreen(phone, await createAccount({ themeId }), 'Supplies');
  await capture('empty');
  await phone.tap('Add custom');
  await phone.getField('Quantity').fill('a few');
  await phone.tap('Save supply');
  await capture('form-error');
  await phone.tap('Close');
  await phone.tap('Discard');
  await phone.tap('Add common');
  await page.getByRole('checkbox', { name: /^Permanent color 5N/ }).click();
  await page.getByRole('checkbox', { name: /^Permanent color 6N/ }).click();
  await capture('presets');
  await phone.tap('Add 2 supplies');
  await capture('stocked');
});
