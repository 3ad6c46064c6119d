import { expect } from '../e2e/support/fixtures';
import type { Phone } from '../e2e/support/Phone';
import { createAccount, pushRecord } from '../e2e/support/serverApi';
import { pushBooking, submitRequest } from '../e2e/support/workday';
import { test } from './fixtures';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';
const LONG_SERVICE = 'Full highlights with a root shadow, bond treatment and a long layered cut';

async function openFromMore(phone: Phone, label: string): Promise<void> {
  await phone.openTab('More');
  await phone.tap(new RegExp(label));
}

test('a working day', async ({ phone, capture, themeId }) => {
  await phone.launch(await createAccount({ themeId, hasSalonData: true }));
  await expect(phone.getText('Later today')).toBeVisible();
  await capture('morning');
  await phone.tap(/^1\s*Birthday$/);
  await capture('follow-ups');
  await phone.tap('Add something new');
  await capture('add-sheet');
  await phone.tap('Close');

  await phone.tap(/Remind tomorrow’s clients/);
  await capture('reminders');
  await phone.tap(/^Text /);
  await expect(phone.getText(/^1 of \d+ reminded/)).toBeVisible();
  await capture('reminders-progress');
  await phone.tap('Back');

  await phone.tap('Last formula');
  await phone.tap(/Start timer/);
  await phone.tap('Close');
  await phone.setNow('2027-04-13T15:40:00Z');
  await phone.getText('Juniper Hair').scrollIntoViewIfNeeded();
  await expect(phone.getText(/processing now/)).toBeVisible();
  await capture('processing');

  await phone.setNow('2027-04-13T18:20:00Z');
  await phone.changeSettings({ isOnline: false });
  await expect(phone.getText('Still to check out')).toBeVisible();
  await capture('afternoon-offline');
});

test('a new stylist', async ({ phone, capture, themeId }) => {
  await phone.launch(await createAccount({ themeId }), { isOnline: false });
  await capture('first-sync-offline');
  await phone.changeSettings({ isOnline: true });
  await expect(phone.getText('No appointments today')).toBeVisible();
  await capture('checklist');

  await phone.tap(/Add services and hours/);
  await capture('services-empty');
  await phone.tap('Choose common services');
  await phone.page.getByRole('checkbox', { name: /Cut and style/ }).click();
  await phone.page.getByRole('checkbox', { name: /Blowout/ }).click();
  await capture('starter-services');
  await phone.tap('Add 2 services');
  await phone.tap('Add service');
  await phone.getField('Price').fill('85.555');
  await phone.tap('Save service');
  await capture('service-errors');
  await phone.tap('Close');
  await phone.tap('Discard');
  await phone.tap('Back');

  await phone.tap(/Add services and hours/);
  await capture('hours-empty');
  await phone.tap('Set my hours');
  await phone.tap('Add a break');
  await capture('working-day');
  await phone.tap('Save hours');
  await phone.tap('Back');
  await phone.tap(/Requests/);
  await capture('requests-empty');
});

test('booking requests', async ({ phone, capture, themeId }) => {
  await phone.launch(await createAccount({ themeId, hasSalonData: true }));
  await phone.tap(/Requests/);
  await capture('requests');
  await phone.tap('Decline: Marcus Webb');
  await capture('request-declined-sheet');
  await phone.tap('Close');
  await phone.tap('Accept: Lily Vega');
  await phone.tap('Save appointment');
  await expect(phone.getButton('Send confirmation')).toBeVisible();
  await phone.tap('Back');
  await phone.page.getByRole('tab', { name: 'Accepted' }).click();
  await capture('requests-accepted');
  await phone.changeSettings({ isOnline: false });
  await phone.page.getByRole('tab', { name: 'Declined' }).click();
  await capture('requests-declined-offline');
});

test('services, hours and texts', async ({ phone, capture, themeId }) => {
  const account = await createAccount({ themeId, hasSalonData: true });
  await pushRecord(account, 'service', { name: LONG_SERVICE, durationMin: 300, isPublic: false });
  await pushRecord(account, 'timeOff', {
    title: 'Vacation',
    start: '2027-05-24T05:00:00Z',
    end: '2027-05-31T05:00:00Z',
  });
  await phone.launch(account);
  await openFromMore(phone, 'Services');
  await capture('services');
  await phone.tap(/Root touch-up and cut/);
  await capture('service-edit');
  await phone.tap('Close');
  await phone.tap('Back');

  await openFromMore(phone, 'Working hours');
  await capture('hours');
  await phone.tap('Add time off');
  await capture('time-off');
  await phone.page.getByRole('tab', { name: 'Some hours' }).click();
  await phone.pickDateTime('Until', '11:00');
  await capture('time-off-error');
  await phone.tap('Close');
  await phone.tap('Discard');
  await phone.tap('Back');

  await openFromMore(phone, 'Settings');
  await phone.tap(/Message template/);
  await capture('message-template');
});

test('long content and conflicts', async ({ phone, capture, themeId }) => {
  const account = await createAccount({
    themeId,
    businessName: 'The Gilded Shears Hair and Color Studio',
  });
  const client = { name: LONG_NAME, phone: '+17735550142', allergyTags: ['PPD', 'latex'] };
  await pushBooking(account, client, '2027-04-13T15:00:00Z', LONG_SERVICE);
  await pushBooking(account, { name: 'Theo Park' }, '2027-04-13T15:30:00Z');
  await pushBooking(account, { name: 'Noor Haddad' }, '2027-04-12T15:00:00Z');
  await pushBooking(account, { name: 'Ruth Okafor' }, '2027-04-14T15:00:00Z');
  await submitRequest(account, { preferredStart: '2027-04-14T15:00:00Z' });
  await submitRequest(account, {
    name: LONG_NAME,
    service: LONG_SERVICE,
    preferredStart: '2027-04-13T14:55:00Z',
    message: 'My hair has been box-dyed black for six years. Is silver possible in one day?',
  });
  await phone.launch(account);
  await expect(phone.getText(/Double-booked/)).toBeVisible();
  await capture('long-content');
  await phone.tap(/Remind tomorrow’s clients/);
  await capture('reminders-no-phone');
  await phone.tap('Back');
  await phone.setNow('2027-04-13T15:00:00Z');
  await phone.tap(/Requests/);
  await expect(phone.getText(/This time has passed/)).toBeVisible();
  await capture('requests-unavailable');
});

test('the end of the day', async ({ phone, capture, themeId }) => {
  const account = await createAccount({ themeId });
  const clientId = await pushRecord(account, 'client', { name: 'Maya Chen' });
  await pushRecord(account, 'appointment', {
    clientId,
    service: 'Blowout',
    start: '2027-04-13T13:00:00Z',
    durationMin: 45,
    status: 'completed',
  });
  await pushRecord(account, 'visit', {
    date: '2027-04-13T14:15:00Z',
    service: 'Beard trim',
    priceChargedCents: 2000,
  });
  await pushRecord(account, 'payment', { date: '2027-04-13', amountCents: 2000, method: 'cash' });
  await pushBooking(
    account,
    { name: 'Ruth Okafor', phone: '+13125550107' },
    '2027-04-14T15:00:00Z',
  );
  await phone.launch(account);
  await expect(phone.getText('That’s a wrap')).toBeVisible();
  await capture('finished');
  await phone.tap(/Remind tomorrow’s clients/);
  await phone.tap('Mark as reminded');
  await capture('reminders-finished');
});
