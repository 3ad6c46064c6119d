import { expect } from '../e2e/support/fixtures';
import { chooseOption, launchOnScreen } from '../e2e/support/moneyScreens';
import { createAccount, pushRecord } from '../e2e/support/serverApi';
import { saveExport, waitForPdfPreview } from './exports';
import { test } from './fixtures';

test('money with salon data', async ({ phone, capture, themeId }) => {
  const account = await createAccount({ themeId, plan: 'pro', hasSalonData: true });
  await pushRecord(account, 'expense', {
    date: '2027-04-01',
    amountCents: 60000,
    category: 'rent',
  });
  await pushRecord(account, 'rentRate', {
    effectiveDate: '2027-07-01',
    amountCents: 17500,
    period: 'week',
  });
  await launchOnScreen(phone, account, 'Money');
  await phone.tap('Previous week');
  await capture('week');
  await chooseOption(phone, 'tab', 'Year');
  await capture('year');
  await chooseOption(phone, 'tab', 'Month');
  await capture('month');
  await phone.getText('Top services').scrollIntoViewIfNeeded();
  await capture('activity');
  await phone.getText('Ready for tax time').scrollIntoViewIfNeeded();
  await capture('categories');

  for (const line of ['Revenue', 'Product costs', 'Other expenses']) {
    await phone.tap(new RegExp(`^${line}`));
    await capture(`records-${line.toLowerCase().replace(' ', '-')}`);
    await phone.tap('Back');
  }
  await phone.tap(/^Chair rent/);
  await capture('records-rent');
  await phone.tap(/Already counted/);
  await capture('expense-rent');
  await phone.tap('Delete expense');
  await capture('expense-delete');
  await phone.tap('Cancel');
  await phone.tap('Close');
  await phone.tap(/^30 days of/);
  await capture('chair-rent');
  await phone.tap('Change rent');
  await capture('rent-change');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tap('Annual statement');
  await capture('statement');
  await phone.tap(/^March/);
  await phone.getButton(/^April/).scrollIntoViewIfNeeded();
  await capture('statement-month');
  await phone.tap('Preview PDF');
  await waitForPdfPreview(phone);
  await capture('statement-preview');
  await saveExport(phone, 'Share PDF', 'statement.pdf');
});

test('money on a new free account', async ({ phone, capture, themeId }) => {
  await launchOnScreen(phone, await createAccount({ themeId }), 'Money');
  await capture('empty');
  await phone.tap(/^Revenue/);
  await capture('records-empty');
  await phone.tap('Add payment');
  await phone.getField('Amount').fill('85.505');
  await phone.tap('Save payment');
  await capture('payment-error');
  await phone.getField('Amount').fill('85,50');
  await phone.getField('Tip').fill('15');
  await capture('payment');
  await phone.tap('Save payment');
  await phone.tap('Back');
  await phone.tap(/^Chair rent/);
  await phone.tap(/^No chair rent/);
  await capture('chair-rent-empty');
  await phone.tap('Add chair rent');
  await phone.getField('Rent').fill('600');
  await phone.tap('Save rent');
  await phone.tap('Back');
  await phone.tap('Back');
  await capture('loss');
  await phone.tap('Annual statement');
  await expect(phone.getButton(/^Start Pro/)).toBeVisible();
  await phone.tap(/^(Close|Back)$/);
  await capture('statement-locked');
});

test('money with long content', async ({ phone, capture, themeId }) => {
  const businessName = 'The <Very> Long & Winding "Salon" of Montgomery-Featherstonehaugh '.repeat(
    3,
  );
  const account = await createAccount({ themeId, plan: 'pro', businessName });
  await pushRecord(account, 'rentRate', {
    effectiveDate: '2026-01-01',
    amountCents: 900_000_000,
    period: 'month',
  });
  await pushRecord(account, 'payment', {
    date: '2026-12-13',
    amountCents: 8_765_432_100,
    tipCents: 123_456_700,
  });
  for (const category of ['products', 'tools', 'education', 'marketing', 'other'] as const) {
    await pushRecord(account, 'expense', {
      date: '2026-12-12',
      amountCents: 1_234_567_800,
      category,
      note: businessName,
    });
  }
  await launchOnScreen(phone, account, 'Money');
  await chooseOption(phone, 'tab', 'Year');
  await phone.tap('Previous year');
  await capture('long');
  await phone.tap('See all');
  await capture('long-records');
  await phone.tap('Back');
  await phone.tap('Annual statement');
  await phone.tap('Previous year');
  await capture('statement-empty');
  await phone.tap('Next year');
  await phone.tap('Preview PDF');
  await saveExport(phone, 'Share PDF', 'statement-long.pdf');
});
