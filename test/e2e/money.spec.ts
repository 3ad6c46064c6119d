import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { chooseOption, launchOnScreen } from './support/moneyScreens';
import type { Phone } from './support/Phone';
import { createAccount, pushRecord } from './support/serverApi';

const TODAY = '2027-04-13';
const MONTHLY_600 = { effectiveDate: '2027-03-01', amountCents: 60000, period: 'month' } as const;

function expectProfit(phone: Phone, amountText: string): Promise<void> {
  return expect(phone.page.getByRole('group', { name: `Profit: ${amountText}` })).toBeVisible();
}

async function addTransaction(phone: Phone, kind: 'payment' | 'expense', amount: string) {
  await phone.tap(`Add ${kind}`);
  await phone.getField('Amount').fill(amount);
  await phone.tap(`Save ${kind}`);
}

test('acceptance check 6: weekly profit is 1000 − 50 − 140 = 810', async ({ phone }) => {
  const account = await createAccount();
  await pushRecord(account, 'rentRate', MONTHLY_600);
  await launchOnScreen(phone, account, 'Money');
  await addTransaction(phone, 'payment', '1,000');
  await addTransaction(phone, 'expense', '50');

  await expect(phone.getButton(/^Chair rent/)).toContainText('−$140.00');
  await expectProfit(phone, '$810.00');
});

test('a payment taken at 19:30 on 31 March in Chicago counts in March', async ({ phone }) => {
  await launchOnScreen(phone, await createAccount(), 'Money');
  await phone.setNow('2027-04-01T00:30:00Z');
  await chooseOption(phone, 'tab', 'Month');
  await expect(phone.getText('March 2027')).toBeVisible();
  await addTransaction(phone, 'payment', '85,50');

  await expectProfit(phone, '$85.50');
});

test('editing and deleting the records behind a line updates the profit', async ({ phone }) => {
  const account = await createAccount();
  await pushRecord(account, 'payment', { date: TODAY, amountCents: 11500, tipCents: 1500 });
  await pushRecord(account, 'expense', { date: TODAY, amountCents: 4500, category: 'tools' });
  await launchOnScreen(phone, account, 'Money');

  await phone.tap(/^Revenue/);
  await phone.tap(/^Payment/);
  await phone.getField('Tip').fill('20');
  await phone.tap('Save payment');
  await phone.tap('Back');
  await expectProfit(phone, '$75.00');

  await phone.tap(/^Other expenses/);
  await phone.tap(/^Tools/);
  await phone.tap('Delete expense');
  await phone.tap('Delete');
  await phone.tap('Back');
  await expectProfit(phone, '$120.00');
});

test('the payment of a deleted client’s visit opens that visit', async ({ phone }) => {
  const account = await createAccount();
  const clientId = randomUUID();
  const visitId = await pushRecord(account, 'visit', {
    clientId,
    date: '2027-04-12T15:00:00Z',
    priceChargedCents: 6000,
  });
  await pushRecord(account, 'payment', {
    clientId,
    visitId,
    date: '2027-04-12',
    amountCents: 6000,
  });
  await launchOnScreen(phone, account, 'Money');
  await phone.tap(/^Deleted client/);

  await expect(phone.getButton('Save visit')).toBeVisible();
});

test('a rent change applies from its date and leaves the earlier month alone', async ({
  phone,
}) => {
  const account = await createAccount();
  await pushRecord(account, 'rentRate', MONTHLY_600);
  await launchOnScreen(phone, account, 'Money');
  await phone.tap(/^Chair rent/);
  await phone.tap(/^7 days of \$600 a month/);
  await phone.tap('Change rent');
  await phone.getField('Rent').fill('700');
  await phone.pickDateTime('Starting', '2027-04-01');
  await phone.tap('Save rent');
  await phone.tap('Back');
  await phone.tap('Back');

  await chooseOption(phone, 'tab', 'Month');
  await expectProfit(phone, '−$700.00');
  await phone.tap('Previous month');
  await expectProfit(phone, '−$600.00');
});

test('a free account gets the upsell, and the statement as CSV after upgrading', async ({
  phone,
}) => {
  const account = await createAccount();
  await pushRecord(account, 'rentRate', MONTHLY_600);
  await launchOnScreen(phone, account, 'Money');
  await phone.tap('Annual statement');
  await phone.tap(/^Start Pro/);
  await phone.tap('Share CSV');

  const { content } = await phone.readSharedFile();
  expect(content.toString()).toContain('Total,0,0,0,0,0,1200,0,0,0,0,1200,-1200,USD,Juniper Hair');
});

test('the statement is previewed and shared as a two-page PDF', async ({ phone }) => {
  const account = await createAccount({ plan: 'pro' });
  await pushRecord(account, 'payment', { date: TODAY, amountCents: 11500 });
  await launchOnScreen(phone, account, 'Money');
  await phone.tap('Annual statement');
  await phone.tap('Preview PDF');
  await phone.tap('Share PDF');

  const { fileName, content } = await phone.readSharedFile();
  expect(fileName).toBe(`${account.stylist.handle}-income-statement-2027.pdf`);
  expect(content.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
});
