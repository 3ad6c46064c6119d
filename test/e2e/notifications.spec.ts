import {
  createAccountWithClient,
  openClientCard,
  setNotificationAccess,
} from './support/clientFlows';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { pushRecord } from './support/serverApi';

function listScheduledNotifications(phone: Phone) {
  return phone.page.evaluate(() => window.foilioPreview.notifier.listScheduled());
}

function listDeliveredNotifications(phone: Phone) {
  return phone.page.evaluate(() => window.foilioPreview.notifier.listDelivered());
}

async function launchWithFormula(phone: Phone) {
  const { account, clientId } = await createAccountWithClient();
  await pushRecord(account, 'formula', { clientId, title: 'Honey', processMinutes: 35 });
  await phone.launch(account);
}

test('acceptance check 11: a birthday notification names the client at 09:00', async ({
  phone,
}) => {
  const { account } = await createAccountWithClient({ birthMonth: 4, birthDay: 13 });
  const nineOClock = '2027-04-13T14:00:00.000Z';
  await phone.launch(account, { clockOffsetMs: Date.parse('2027-04-13T13:30:00Z') - Date.now() });
  await expect.poll(() => listScheduledNotifications(phone)).toMatchObject([{ date: nineOClock }]);
  expect(await listDeliveredNotifications(phone)).toEqual([]);

  await phone.setNow(nineOClock);
  await expect
    .poll(() => listDeliveredNotifications(phone))
    .toMatchObject([{ title: expect.stringContaining('Maya Chen') }]);

  await phone.page.evaluate(() => {
    const { notifier } = window.foilioPreview;
    notifier.press(notifier.listDelivered()[0].target);
  });
  await expect(phone.getButton('Call Maya Chen')).toBeVisible();
});

test('a processing timer survives a restart and notifies', async ({ phone }) => {
  await launchWithFormula(phone);
  await openClientCard(phone);
  await phone.tap('Start timer');
  await expect(phone.getButton('Stop timer for Maya Chen')).toBeVisible();

  await phone.restart();
  await expect.poll(() => listScheduledNotifications(phone)).toMatchObject([{ isExact: true }]);
  await phone.setNow('2027-04-13T15:25:00.000Z');

  await expect(phone.getText('Time’s up')).toBeVisible();
  expect(await listDeliveredNotifications(phone)).toMatchObject([
    { title: 'Time to check Maya Chen' },
  ]);
});

test('saving a first birthday asks for permission and schedules its reminder', async ({
  phone,
}) => {
  await phone.launch((await createAccountWithClient()).account);
  await setNotificationAccess(phone, { permission: 'undetermined' });
  await openClientCard(phone);

  await phone.tap('Edit details');
  await phone.tap(/^Month/);
  await phone.tap('May');
  await phone.getField('Day').fill('4');
  await phone.tap('Save client');

  await expect
    .poll(() => listScheduledNotifications(phone))
    .toMatchObject([{ date: '2027-05-04T14:00:00.000Z' }]);
});

test('a timer offers Settings after the permission prompt is refused', async ({ phone }) => {
  await launchWithFormula(phone);
  await setNotificationAccess(phone, { permission: 'undetermined', permissionAnswer: 'denied' });
  await openClientCard(phone);

  await phone.tap('Start timer');
  await phone.tap('Open Settings');

  expect((await phone.getOutput()).openedUrls).toEqual(['app-settings:']);
});

test('a timer warns of a late alert until exact alarms are allowed', async ({ phone }) => {
  await launchWithFormula(phone);
  await setNotificationAccess(phone, { allowsExactAlarms: false });
  await openClientCard(phone);

  await phone.tap('Start timer');
  await expect(phone.getText('This alert may come late')).toBeVisible();
  await phone.tap('Allow alarms');

  await expect(phone.getText('This alert may come late')).toBeHidden();
});
