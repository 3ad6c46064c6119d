import { TEST_NOW } from '../support/testClock';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { createAccount, getServerUrl, listServerRecords, pushRecord } from './support/serverApi';
import { pushBooking, submitRequest } from './support/workday';

async function checkOutAppointment(phone: Phone, price: string) {
  await phone.tap(/^Check out/);
  await phone.getField('Price').fill(price);
  await phone.tap('Save visit');
  await phone.tap('Not now');
}

async function openMoney(phone: Phone) {
  await phone.openTab('More');
  await phone.tap(/^Money/);
}

test('an appointment that is checked out on two devices counts once in Money', async ({
  phone,
  secondPhone,
}) => {
  const account = await createAccount();
  await pushBooking(account, { name: 'Maya Chen' }, TEST_NOW);
  await phone.launch(account);
  await phone.changeSettings({ isOnline: false });
  await secondPhone.launch(account);

  await checkOutAppointment(phone, '70');
  await secondPhone.setNow('2027-04-13T15:30:00Z');
  await checkOutAppointment(secondPhone, '75');
  await expect.poll(() => listServerRecords(account, 'payment')).toHaveLength(1);
  await phone.changeSettings({ isOnline: true });

  await openMoney(phone);
  await expect(phone.getButton(/^Revenue/)).toContainText('$75.00');
});

test('a check-out that replaces a deleted visit counts on a second device', async ({
  phone,
  secondPhone,
}) => {
  const account = await createAccount();
  const listPayments = () => listServerRecords(account, 'payment');
  await pushBooking(account, { name: 'Maya Chen' }, TEST_NOW);
  await phone.launch(account);
  await checkOutAppointment(phone, '700');
  await expect.poll(listPayments).toHaveLength(1);

  await openMoney(phone);
  await phone.tap(/^Maya Chen/);
  await phone.tap('Delete visit');
  await phone.tap('Delete');
  await expect.poll(listPayments).toHaveLength(0);
  await phone.tap('Back');
  await phone.openTab('Today');
  await checkOutAppointment(phone, '70');
  await expect.poll(listPayments).toHaveLength(1);

  await secondPhone.launch(account);
  await openMoney(secondPhone);
  await expect(secondPhone.getButton(/^Revenue/)).toContainText('$70.00');
});

test('a check-out on the next day counts on the day of the appointment', async ({ phone }) => {
  const account = await createAccount();
  await pushBooking(account, { name: 'Maya Chen' }, '2027-04-12T20:00:00Z');
  await phone.launch(account);

  await checkOutAppointment(phone, '240');

  await expect
    .poll(() => listServerRecords(account, 'payment'))
    .toMatchObject([{ date: '2027-04-12', amountCents: 24000 }]);
});

test('accepting a request with only a first name shows that client’s allergy', async ({
  phone,
}) => {
  const account = await createAccount();
  const client = { name: 'Maya Chen', phone: '+13125550101', allergyTags: ['PPD'] };
  await pushRecord(account, 'client', client);
  await submitRequest(account, { name: 'maya', phone: client.phone });
  await phone.launch(account);

  await phone.tap(/^maya/);
  await phone.tap('Accept: maya');
  await phone.tap('Save appointment');

  await expect(phone.getButton('Send confirmation')).toBeVisible();
  await expect(phone.page.getByRole('alert')).toContainText('Allergic to PPD');
});

test('the visitor’s status page shows the time that the stylist booked', async ({
  phone,
  request,
}) => {
  const account = await createAccount();
  const { id } = await submitRequest(account, { preferredStart: '2027-04-15T15:00:00Z' });
  const statusUrl = getServerUrl(`/@${account.stylist.handle}/requests/${id}`);
  await phone.launch(account);

  await phone.tap(/Lily Vega/);
  await phone.tap('Accept: Lily Vega');
  await phone.pickDateTime('Date', '2027-04-16');
  await phone.tap('Save appointment');

  await expect
    .poll(async () => (await request.get(statusUrl)).text())
    .toContain('Friday, April 16');
});
