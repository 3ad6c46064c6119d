import { openSettings } from './support/accountFlows';
import { openClientCard } from './support/clientFlows';
import { expect, test } from './support/fixtures';
import { createAccount, pushRecord } from './support/serverApi';

test('turns Pro on when a pending purchase is approved', async ({ phone }) => {
  await phone.launch(await createAccount());
  await phone.page.evaluate(() => window.foilioPreview.billing.setOutcome('pending'));
  await openSettings(phone);
  await phone.tap(/^Upgrade to Pro/);
  await phone.tap('Start Pro');
  await expect(phone.getText('waiting for approval')).toBeVisible();
  await phone.page.evaluate(() => window.foilioPreview.billing.approvePendingPurchase());
  await expect(phone.getButton(/^Foilio Pro/)).toBeVisible();
});

test('restores a subscription that the store account owns', async ({ phone }) => {
  const account = await createAccount();
  await phone.launch(account);
  await openSettings(phone);
  await phone.tap(/^Upgrade to Pro/);
  await phone.page.evaluate(id => window.foilioPreview.billing.purchase(id), account.stylist.id);

  await phone.tap('Restore purchase');

  await expect(phone.getText('Pro is restored')).toBeVisible();
  await expect(phone.getButton(/^Foilio Pro/)).toBeVisible();
});

test('says that Pro has ended when a lapsed account adds a formula', async ({ phone }) => {
  const account = await createAccount({ plan: 'lapsed' });
  const clientId = await pushRecord(account, 'client', { name: 'Maya Chen' });
  for (const title of ['One', 'Two', 'Three', 'Four', 'Five', 'Six']) {
    await pushRecord(account, 'formula', { clientId, title });
  }
  await phone.launch(account);
  await openClientCard(phone);

  await phone.tap('Add formula');
  await phone.getField('Title').fill('Seven');
  await phone.tap('Save formula');

  await expect(phone.getText('Your Pro plan ended on April 6, 2027')).toBeVisible();
});
