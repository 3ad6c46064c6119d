import { expect, test } from './support/fixtures';
import { launchOnScreen } from './support/moneyScreens';
import type { Phone } from './support/Phone';
import { createAccount, listServerRecords, pushRecord } from './support/serverApi';

async function launchWithColor(phone: Phone, quantity: number) {
  const account = await createAccount();
  const supplyItemId = await pushRecord(account, 'supplyItem', {
    name: 'Permanent 6N',
    category: 'color',
    unit: 'tube',
    lowThreshold: 2,
    reorderQty: 6,
  });
  await pushRecord(account, 'supplyAdjustment', { supplyItemId, kind: 'count', quantity });
  await launchOnScreen(phone, account, 'Supplies');
  return account;
}

test('acceptance check 7: one decrease makes a supply low and lists it for reorder', async ({
  phone,
  page,
}) => {
  await launchOnScreen(phone, await createAccount(), 'Supplies');
  await phone.tap('Add custom');
  await phone.getField('Name').fill('Permanent 6N');
  await phone.getField('Quantity').fill('3');
  await phone.getField('Low at').fill('2');
  await phone.tap('Save supply');
  await expect(phone.getButton('Quantity of Permanent 6N: 3 tubes')).toBeVisible();
  await expect(phone.getText(/^Low$/)).toBeHidden();

  await phone.tap('Decrease Permanent 6N');
  await expect(phone.getText(/^Low$/)).toBeVisible();
  await phone.tap(/Open your reorder list/);
  await expect(page.getByRole('checkbox', { name: /^Permanent 6N/ })).toBeChecked();
});

test('a typed decimal quantity steps down to 0 and stops', async ({ phone }) => {
  await launchWithColor(phone, 3);
  await phone.tap(/^Quantity of Permanent 6N/);
  await phone.getField('Quantity').fill('0,5');
  await phone.tap('Set quantity');
  await expect(phone.getButton('Quantity of Permanent 6N: 0.5 tubes')).toBeVisible();

  await phone.tap('Decrease Permanent 6N');
  await expect(phone.getButton('Quantity of Permanent 6N: 0 tubes')).toBeVisible();
  await expect(phone.getButton('Decrease Permanent 6N')).toBeDisabled();
});

test('Add common adds each selected preset once', async ({ phone, page }) => {
  await launchOnScreen(phone, await createAccount(), 'Supplies');
  await phone.tap('Add common');
  await page.getByRole('checkbox', { name: /^Permanent color 4N/ }).click();
  await page.getByRole('checkbox', { name: /^Direct dye/ }).click();
  await phone.tap('Increase Direct dye');
  await phone.tap('Add 2 supplies');
  await expect(phone.getButton('Quantity of Direct dye: 3 tubes')).toBeVisible();

  await phone.tap('Add common');
  await expect(page.getByRole('checkbox', { name: /^Permanent color 4N/ })).toBeDisabled();
});

test('the reorder list is shared as text', async ({ phone }) => {
  await launchWithColor(phone, 1);
  await phone.tap(/Open your reorder list/);
  await phone.tap('Share list');

  await expect
    .poll(async () => (await phone.getOutput()).sharedTexts)
    .toEqual(['Supply order for Juniper Hair\n\nPermanent 6N: 6 tubes']);
});

test('Mark received adds the quantity that was shared before a restart', async ({ phone }) => {
  await launchWithColor(phone, 1);
  await phone.tap(/Open your reorder list/);
  await phone.tap('Increase Permanent 6N');
  await phone.tap('Share list');
  await expect.poll(async () => (await phone.getOutput()).sharedTexts).toHaveLength(1);
  await phone.restart();
  await phone.openTab('More');
  await phone.tap(/^Supplies/);
  await phone.tap(/Open your reorder list/);
  await phone.tap('Mark received');
  await phone.tap('Not now');
  await phone.tap('Back');

  await expect(phone.getButton('Quantity of Permanent 6N: 8 tubes')).toBeVisible();
});

test('Mark received adds the stock and logs the expense', async ({ phone }) => {
  const account = await launchWithColor(phone, 1);
  await phone.tap(/Open your reorder list/);
  await phone.tap('Mark received');
  await phone.tap('Log expense');
  await phone.getField('Amount').fill('52.80');
  await phone.tap('Save expense');
  await phone.tap('Back');

  await expect(phone.getButton('Quantity of Permanent 6N: 7 tubes')).toBeVisible();
  await expect
    .poll(() => listServerRecords(account, 'expense'))
    .toMatchObject([{ amountCents: 5280, category: 'products', note: 'Permanent 6N: 6 tubes' }]);
});
