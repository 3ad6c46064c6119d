import { TEST_NOW } from '../support/testClock';
import { createAccountWithClient, openClientCard } from './support/clientFlows';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { createAccount, listServerRecords, pushRecord } from './support/serverApi';

async function addFirstClient(phone: Phone, name: string) {
  await phone.tap('Add a client');
  await phone.getField('Name').fill(name);
  await phone.tap('Save client');
  await expect(phone.getButton('Add visit')).toBeVisible();
}

test('acceptance check 1: the first client replaces the empty state', async ({ phone }) => {
  await phone.launch(await createAccount());
  await phone.openTab('Clients');
  await expect(phone.getText('Start your client book')).toBeVisible();

  await addFirstClient(phone, 'Mia Test');
  await phone.tap('Back');

  await expect(phone.getButton(/^Mia Test/)).toBeVisible();
  await expect(phone.getText('Start your client book')).toBeHidden();
});

test('acceptance check 2: a sixth formula opens the upsell and is not saved', async ({ phone }) => {
  const { account, clientId } = await createAccountWithClient();
  for (const title of ['One', 'Two', 'Three', 'Four', 'Five']) {
    await pushRecord(account, 'formula', { clientId, title });
  }
  await phone.launch(account);
  await openClientCard(phone);

  await phone.tap('Add formula');
  await phone.getField('Title').fill('Sixth');
  await phone.tap('Save formula');
  await expect(phone.getButton('Start Pro')).toBeVisible();

  await phone.tap('Close');
  await expect(phone.getField('Title')).toHaveValue('Sixth');
  await phone.tap('Close');
  await phone.tap('Discard');
  await expect(phone.getButton('Show all 5 formulas')).toBeVisible();
});

test('acceptance check 5: a client and visit added offline survive a restart and reach a second device', async ({
  phone,
  secondPhone,
}) => {
  const account = await createAccount();
  await phone.launch(account);
  await phone.changeSettings({ isOnline: false });
  await phone.openTab('Clients');
  await addFirstClient(phone, 'Mia Test');
  await phone.tap('Add visit');
  await phone.getField('Service').fill('Gloss');
  await phone.getField('Price').fill('60');
  await phone.tap('Save visit');
  await expect(phone.getButton(/^Gloss.*\$60/)).toBeVisible();

  await phone.restart();
  await phone.openTab('Clients');
  await expect(phone.getButton(/^Mia Test.*Gloss/)).toBeVisible();
  expect(await listServerRecords(account, 'client')).toEqual([]);

  await phone.changeSettings({ isOnline: true });
  await expect.poll(() => listServerRecords(account, 'payment')).toHaveLength(1);
  await secondPhone.launch(account);
  await openClientCard(secondPhone, 'Mia Test');
  await expect(secondPhone.getButton(/^Gloss.*\$60/)).toBeVisible();
});

test('a check-out records the prefilled visit and offers to rebook', async ({ phone }) => {
  const { account, clientId } = await createAccountWithClient();
  const service = { name: 'Gloss', durationMin: 60, priceCents: 6000 };
  const serviceId = await pushRecord(account, 'service', service);
  await pushRecord(account, 'formula', { clientId, title: 'Shine' });
  await pushRecord(account, 'appointment', {
    clientId,
    serviceId,
    service: 'Gloss',
    start: TEST_NOW,
    durationMin: 60,
  });
  await phone.launch(account);

  await phone.tap('Check out');
  await phone.page.getByRole('checkbox', { name: '20% tip' }).click();
  await phone.tap('Save visit');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Rebook' }).click();

  await expect(phone.getButton('Save appointment')).toBeVisible();
  await expect
    .poll(() => listServerRecords(account, 'payment'))
    .toMatchObject([{ amountCents: 7200, tipCents: 1200 }]);
  expect(await listServerRecords(account, 'visit')).toMatchObject([
    { service: 'Gloss', formulaCopy: { title: 'Shine' } },
  ]);
});

test('a formula that is added from Visit Log is linked to the visit', async ({ phone }) => {
  const { account } = await createAccountWithClient();
  await phone.launch(account);
  await openClientCard(phone);

  await phone.tap('Add visit');
  await phone.tap('New formula');
  await phone.getField('Title').fill('Copper');
  await phone.tap('Save formula');
  await expect(phone.page.getByRole('radio', { name: 'Copper' })).toBeChecked();
  await phone.getField('Price').fill('90');
  await phone.tap('Save visit');

  await expect(phone.getText('Last used today')).toBeVisible();
});

test('reviewing imported notes replaces the prompt with the allergy', async ({ phone }) => {
  const { account } = await createAccountWithClient({
    notes: 'Reacts to PPD',
    needsAllergyReview: true,
  });
  await phone.launch(account);
  await openClientCard(phone);

  await phone.tap('Review notes');
  await phone.page.getByRole('checkbox', { name: 'PPD' }).click();
  await phone.tap('Save client');

  await expect(phone.getText('Allergic to PPD.')).toBeVisible();
  await expect(phone.getButton('Review notes')).toBeHidden();
});

test('a pinned reminder is added, edited and removed', async ({ phone }) => {
  await phone.launch((await createAccountWithClient()).account);
  await openClientCard(phone);

  await phone.tap('More actions');
  await phone.tap('Pin a reminder');
  await phone.getField('Reminder').fill('Keep the length');
  await phone.tap('Save reminder');
  await phone.tap('Keep the length');
  await phone.getField('Reminder').fill('Go shorter');
  await phone.tap('Save reminder');
  await phone.tap('Go shorter');
  await phone.tap('Remove reminder');

  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(phone.getButton('Go shorter')).toBeHidden();
});

test('deleting a client returns to the list without them', async ({ phone }) => {
  await phone.launch((await createAccountWithClient()).account);
  await openClientCard(phone);

  await phone.tap('More actions');
  await phone.tap('Delete client');
  await expect(phone.getText('Delete Maya Chen?')).toBeVisible();
  await phone.tap('Delete client');

  await expect(phone.getText('Start your client book')).toBeVisible();
});
