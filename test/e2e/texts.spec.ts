import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { createAccount, listServerRecords } from './support/serverApi';
import { pushBooking } from './support/workday';

const PHONE_NUMBER = '+13125550100';
const TODAY_AT_TEN = '2027-04-13T15:00:00.000Z';

async function listComposedTexts(phone: Phone) {
  return (await phone.getOutput()).composedTexts;
}

test('acceptance check 4: Send confirmation opens the composer and is recorded on return', async ({
  phone,
}) => {
  const account = await createAccount({ businessName: 'Cut & Color #1' });
  await pushBooking(account, { name: 'Zoë O’Neil', phone: PHONE_NUMBER }, TODAY_AT_TEN);
  await phone.launch(account);
  await phone.tap(/Zoë O’Neil/);
  await phone.tap('Send confirmation');

  await expect(phone.getText(/^Confirmation sent/)).toBeVisible();
  expect(await listComposedTexts(phone)).toEqual([
    {
      phone: PHONE_NUMBER,
      body: 'Hi Zoë, you’re booked at Cut & Color #1 on Tue, Apr 13 at 10:00 AM. See you then!',
    },
  ]);
  await expect
    .poll(() => listServerRecords(account, 'appointment'))
    .toMatchObject([{ confirmationSentAt: expect.any(String), confirmedStart: TODAY_AT_TEN }]);
});

test('Send confirmation is disabled with a hint when the client has no phone', async ({
  phone,
}) => {
  const account = await createAccount();
  await pushBooking(account, { name: 'Maya Chen' }, TODAY_AT_TEN);
  await phone.launch(account);
  await phone.tap(/Maya Chen/);
  await expect(phone.getButton('Send confirmation')).toBeDisabled();
  await expect(phone.getText(/Add a phone number to this client/)).toBeVisible();
});

test('an edited template is copied when the device has no composer', async ({ phone }) => {
  const account = await createAccount();
  await pushBooking(account, { name: '$& {time}', phone: PHONE_NUMBER }, TODAY_AT_TEN);
  await phone.launch(account, { hasSmsComposer: false });
  await phone.openTab('More');
  await phone.tap(/Settings/);
  await phone.tap(/Message template/);
  await phone.getField('Confirmation text').clear();
  await phone.getField('Confirmation text').pressSequentially('{firstName}: see you at');
  await phone.tap('Time');
  await expect(phone.getText('Maya: see you at 10:00 AM')).toBeVisible();
  await phone.tap('Save template');
  await phone.tap('Back');

  await phone.openTab('Today');
  await phone.tap(/\$& \{time\}/);
  await phone.tap('Send confirmation');
  await expect(phone.getText(/the message was copied/)).toBeVisible();
  expect((await phone.getOutput()).copiedTexts).toEqual(['$&: see you at 10:00 AM']);
});

test('reminders continue with the next client after a restart', async ({ phone }) => {
  const account = await createAccount();
  await pushBooking(account, { name: 'Maya Chen', phone: PHONE_NUMBER }, '2027-04-14T15:00:00Z');
  await pushBooking(account, { name: 'Theo Park', phone: '+13125550101' }, '2027-04-14T17:00:00Z');
  await phone.launch(account);
  await phone.tap(/Remind tomorrow’s clients/);
  await phone.tap('Text Maya');
  await expect(phone.getText('1 of 2 reminded')).toBeVisible();

  await phone.restart();
  await phone.tap(/1 text ready to send/);
  await phone.tap('Text Theo');
  await expect(phone.getText(/Everyone has been reminded/)).toBeVisible();
  expect(await listComposedTexts(phone)).toEqual([
    { phone: '+13125550101', body: expect.stringContaining('tomorrow, Wed, Apr 14 at 12:00 PM') },
  ]);
});
