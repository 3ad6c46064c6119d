import { chooseClient, dragBlock, openCalendarView } from './support/calendarActions';
import { expect, test } from './support/fixtures';
import { createAccount, listServerRecords, pushRecord } from './support/serverApi';

const HOUR_HEIGHT = 88;

/** Maya Chen is booked at `start` for an hour, and Theo Park has nothing booked. */
async function createSalon(start = '2027-04-13T15:00:00Z') {
  const account = await createAccount();
  const clientId = await pushRecord(account, 'client', { name: 'Maya Chen' });
  const otherClientId = await pushRecord(account, 'client', { name: 'Theo Park' });
  await pushRecord(account, 'appointment', { clientId, service: 'Gloss', start, durationMin: 60 });
  return { account, otherClientId };
}

test('acceptance check 3: a conflict blocks saving, and the next free time saves', async ({
  phone,
}) => {
  await phone.launch((await createSalon()).account);
  await phone.openTab('Calendar');
  await expect(phone.getButton('Maya Chen, Gloss, 10:00–11:00 AM')).toBeVisible();

  await phone.tap('Add appointment');
  await chooseClient(phone, 'Theo Park');
  await phone.pickDateTime('Start', '10:30');
  await phone.tap('45 min');
  await expect(phone.getText('Maya Chen is booked 10:00–11:00 AM.')).toBeVisible();
  await expect(phone.getButton('Save appointment')).toBeDisabled();

  await phone.tap('11:00 AM');
  await phone.tap('Save appointment');
  await expect(phone.getButton('Send confirmation')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.getButton('Theo Park, 11:00–11:45 AM')).toBeVisible();
});

test('rebooking from Client Card takes three taps and keeps 10:00 across a clock change', async ({
  phone,
}) => {
  const { account } = await createSalon('2027-03-02T16:00:00Z');
  await phone.launch(account);
  await phone.openTab('Clients');
  await phone.tap(/Maya Chen/);

  await phone.tap('Rebook');
  await phone.page.getByRole('radio', { name: '6 weeks' }).click();
  await phone.tap('Save appointment');

  await expect(phone.getText('10:00–11:00 AM')).toBeVisible();
  await expect
    .poll(() => listServerRecords(account, 'appointment'))
    .toContainEqual(
      expect.objectContaining({ service: 'Gloss', start: '2027-04-13T15:00:00.000Z' }),
    );
});

test('a repeating booking from a tapped slot lists and skips the date that conflicts', async ({
  phone,
}) => {
  const { account } = await createSalon('2027-05-11T18:00:00Z');
  await phone.launch(account);
  await phone.openTab('Calendar');
  await phone.tap('Book Tue, Apr 13 at 1:00 PM');
  await chooseClient(phone, 'Theo Park');
  await phone.page.getByRole('switch', { name: 'Repeat' }).click();
  await expect(phone.getText('Tue, May 11 · Maya Chen is booked')).toBeVisible();

  await phone.tap('Save appointment');
  await phone.tap('More actions');
  await phone.tap('Delete this and 4 later repeats');
  await phone.tap('Delete');
  await expect(phone.getText('Nothing booked. Tap a time to book it.')).toBeVisible();
});

test('a drag onto a taken time is blocked, and a drag to a free time moves', async ({
  phone,
  page,
}) => {
  const { account, otherClientId } = await createSalon();
  const start = '2027-04-13T17:00:00Z';
  await pushRecord(account, 'appointment', { clientId: otherClientId, start, durationMin: 60 });
  await phone.launch(account);
  await phone.openTab('Calendar');
  const block = phone.getButton(/^Maya Chen,/);

  await dragBlock(phone, block, '10:00 AM', { x: 0, y: 1.5 * HOUR_HEIGHT });
  await page.mouse.up();
  await expect(phone.getText('Theo Park is booked 12:00–1:00 PM.')).toBeVisible();
  await phone.tap('Close');

  await dragBlock(phone, block, '10:00 AM', { x: 0, y: HOUR_HEIGHT });
  await page.mouse.up();
  await expect(block).toHaveAccessibleName('Maya Chen, Gloss, 11:00 AM–12:00 PM');
});

test('a swipe and the buttons move between periods', async ({ phone, page }) => {
  await phone.launch((await createSalon('2027-04-14T15:00:00Z')).account);
  await phone.openTab('Calendar');
  await phone.getButton('Book Tue, Apr 13 at 11:00 AM').hover({ position: { x: 280, y: 20 } });
  const { y } = (await phone.getButton('Book Tue, Apr 13 at 11:00 AM').boundingBox()) ?? { y: 0 };
  await page.mouse.down();
  await page.mouse.move(90, y + 20, { steps: 10 });
  await page.mouse.up();
  await expect(phone.getButton(/^Maya Chen,/)).toBeVisible();

  await openCalendarView(phone, 'Month');
  await phone.tap('Next month');
  await expect(page.getByRole('heading', { name: 'May', exact: true })).toBeVisible();
});

test('restoring a cancelled appointment runs the conflict check', async ({ phone }) => {
  const { account, otherClientId } = await createSalon();
  await pushRecord(account, 'appointment', {
    clientId: otherClientId,
    start: '2027-04-13T15:00:00Z',
    durationMin: 30,
    status: 'cancelled',
  });
  await phone.launch(account);
  await phone.openTab('Calendar');
  await phone.tap('1 cancelled or no-show');
  await phone.tap(/Theo Park.*Cancelled/);
  await phone.tap('Restore appointment');
  await expect(phone.getText('Maya Chen is booked 10:00–11:00 AM.')).toBeVisible();

  await phone.tap('11:00 AM');
  await expect(phone.getText('11:00–11:30 AM')).toBeVisible();
  await expect(phone.getButton('Check out')).toBeVisible();
});

test('a drag to the bottom edge scrolls the timeline to later hours', async ({ phone, page }) => {
  await phone.launch((await createSalon()).account);
  await phone.openTab('Calendar');
  const block = phone.getButton(/^Maya Chen,/);

  await dragBlock(phone, block, '10:00 AM', { x: 0, y: 4.5 * HOUR_HEIGHT });
  await expect(phone.getButton('Book Tue, Apr 13 at 11:30 PM')).toBeInViewport();
  await page.mouse.up();
  await expect(block).toHaveAccessibleName(/^Maya Chen, Gloss, 11:\d\d PM/);
});
