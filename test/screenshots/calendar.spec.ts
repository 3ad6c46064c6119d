import { dragBlock, openCalendarView } from '../e2e/support/calendarActions';
import { createAccount, postJson, pushRecord } from '../e2e/support/serverApi';
import { test } from './fixtures';

test('a busy calendar', async ({ phone, page, capture, themeId }) => {
  await phone.launch(await createAccount({ themeId, hasSalonData: true }));
  await phone.openTab('Calendar');
  await capture('day');
  await dragBlock(phone, phone.getButton(/^Theo Park,/), '10:30 AM', { x: 0, y: -44 });
  await capture('drag');
  await page.mouse.up();
  await capture('drag-conflict');
  await phone.tap('Close');
  await openCalendarView(phone, 'Week');
  await capture('week');
  await openCalendarView(phone, 'Month');
  await capture('month');

  await phone.tap(/^10:00 AM.*Maya Chen/);
  await capture('detail');
  await phone.getText('Visit history').scrollIntoViewIfNeeded();
  await capture('detail-briefing');
  await phone.tap('More actions');
  await capture('detail-actions');
  await phone.tap('Close');
  await phone.tap('Rebook');
  await capture('rebook');
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await phone.pickDateTime('Date', '2027-04-14');
  for (let count = 0; count < 4; count++) await phone.tap('Decrease How often');
  await phone.getField('Note').scrollIntoViewIfNeeded();
  await capture('repeat');
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await phone.pickDateTime('Date', '2027-04-13');
  await phone.pickDateTime('Start', '11:30');
  await capture('conflict');
});

test('an empty calendar', async ({ phone, capture, themeId }) => {
  await phone.launch(await createAccount({ themeId }));
  await phone.openTab('Calendar');
  await capture('empty-day');
  await openCalendarView(phone, 'Month');
  await capture('empty-month');
  await phone.tap('Add appointment');
  await phone.tap('Save appointment');
  await capture('form-error');
});

test('overlaps, long names and cancellations', async ({ phone, capture, themeId }) => {
  const account = await createAccount({ themeId });
  const clientId = await pushRecord(account, 'client', {
    name: 'Alexandria Montgomery-Featherstonehaugh',
    allergyTags: ['PPD', 'latex'],
  });
  const service = 'Color correction with bond treatment and a long blowout';
  for (const fields of [
    { start: '2027-04-13T15:00:00Z', durationMin: 60, note: 'Bring the reference photo.' },
    { start: '2027-04-13T15:30:00Z', durationMin: 90 },
    { start: '2027-04-13T17:00:00Z', durationMin: 15 },
    { start: '2027-04-13T17:15:00Z', durationMin: 45, status: 'completed' as const },
    { start: '2027-04-13T15:00:00Z', durationMin: 60, status: 'cancelled' as const },
    { start: '2027-04-14T04:00:00Z', durationMin: 180 },
  ]) {
    await pushRecord(account, 'appointment', { clientId, service, ...fields });
  }
  await pushRecord(account, 'timeOff', {
    title: 'Hair show',
    start: '2027-04-15T05:00:00Z',
    end: '2027-04-17T05:00:00Z',
  });
  await phone.launch(account);
  await phone.openTab('Calendar');
  await capture('overlap');
  await phone.tap(/10:00–11:00 AM/);
  await capture('overlap-detail');
  await phone.tap('Back');
  await phone.tap('1 cancelled or no-show');
  await capture('cancelled-list');
  await phone.tap(/Cancelled$/);
  await phone.tap('Restore appointment');
  await capture('restore-conflict');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tap('Next day');
  await capture('overnight');
  await openCalendarView(phone, 'Week');
  await capture('week-time-off');
});

test('accepting a booking request', async ({ phone, capture, themeId }) => {
  const account = await createAccount({ themeId });
  await pushRecord(account, 'client', {
    name: 'Maya Chen',
    phone: '+13125550100',
    allergyTags: ['PPD'],
  });
  await postJson(`/public/${account.stylist.handle}/requests`, {
    name: 'Lily Chen',
    phone: '+13125550100',
    preferredStart: '2027-04-15T19:00:00Z',
    service: 'Gloss',
    message: 'My sister Maya sent me. I am allergic to latex.',
  });
  await phone.launch(account);
  await phone.openTab('More');
  await phone.tap(/^Booking requests/);
  await capture('request-same-phone');
  await phone.tap(/^Other time/);
  await capture('other-time');
  await phone.tap('Close');
  await phone.tap(/^Accept/);
  await capture('accept');
  await phone.page.getByRole('radio', { name: 'New client' }).click();
  await phone.tap('Save appointment');
  await capture('accepted');
});
