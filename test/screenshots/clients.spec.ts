import { setNotificationAccess } from '../e2e/support/clientFlows';
import type { Phone } from '../e2e/support/Phone';
import { createAccount, pushRecord } from '../e2e/support/serverApi';
import { test } from './fixtures';

async function openClientCard(phone: Phone, name: string) {
  await phone.page.getByRole('searchbox').fill(name);
  await phone.tap(new RegExp(`^${name}`));
}

function scrollTo(phone: Phone, text: string, block: 'start' | 'end' = 'start') {
  return phone
    .getText(new RegExp(`^${text}$`))
    .last()
    .evaluate((element, position) => element.scrollIntoView({ block: position }), block);
}

test('a full client book', async ({ phone, capture, themeId }) => {
  await phone.launch(await createAccount({ themeId, plan: 'pro', hasSalonData: true }));
  await phone.tap('Last formula');
  await capture('last-formula');
  await phone.tap('Close');
  await phone.getButton('Check out').first().click();
  await capture('check-out');
  await scrollTo(phone, 'After photos');
  await capture('check-out-end');
  await phone.tap('Save visit');
  await capture('checked-out');
  await phone.tap('Not now');

  await phone.openTab('Clients');
  await capture('list');
  await phone.page.getByRole('radio', { name: /^Due back/ }).click();
  await capture('due-back');
  await phone.page.getByRole('radio', { name: 'A–Z' }).click();
  await phone.page.getByRole('searchbox').fill('Xavier');
  await capture('no-match');

  await openClientCard(phone, 'Maya Chen');
  await capture('card');
  await phone.tap('Start timer');
  await capture('timer');
  await scrollTo(phone, 'Visit history');
  await capture('card-middle');
  await scrollTo(phone, 'Details');
  await capture('card-end');
  await phone.tap('See all');
  await capture('visit-history');
  await phone
    .getButton(/^Root touch-up/)
    .last()
    .click();
  await capture('visit-edit');
  await phone.tap('Close');
  await phone.tap('Back');

  await phone.tap(/^Actions for/);
  await capture('formula-menu');
  await phone.tap(/^Duplicate/);
  await capture('formula-edit');
  await phone.tap('Close');
  await phone.tap(/^Wedding/);
  await capture('reminder');
  await phone.tap('Close');
  await phone.tap('Edit details');
  await capture('edit');
  await scrollTo(phone, 'Good to know');
  await capture('edit-end');
  await phone.tap(/^Referred by/);
  await capture('picker');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await phone.tap('Close');
  await phone.tap('More actions');
  await phone.tap('Delete client');
  await phone.getButton('Cancel').click({ trial: true });
  await capture('delete');
});

test('a new client book', async ({ phone, capture, themeId }) => {
  await phone.launch(await createAccount({ themeId }));
  await phone.openTab('Clients');
  await capture('empty');
  await phone.tap('Add a client');
  await phone.getField('Phone').fill('555');
  await phone.tap('Save client');
  await capture('edit-errors');
  await phone.getField('Name').fill('Mia Test');
  await phone.getField('Phone').fill('');
  await phone.tap('Save client');
  await capture('card-empty');
  await phone.tap('Add visit');
  await capture('visit-new');
  await phone.tap('Save visit');
  await capture('visit-errors');
  await phone.tap(/^Client:/);
  await phone.tap('New client');
  await capture('picker-new-client');
});

test('long content and denied notifications', async ({ phone, capture, themeId }) => {
  const account = await createAccount({ themeId });
  const clientId = await pushRecord(account, 'client', {
    name: 'Maximiliana Featherstonehaugh-Castellanos de la Vega',
    allergyTags: ['PPD', 'bleach (persulfates)', 'latex', 'nut oils'],
    allergyNotes: 'Swelling after a patch test in March. Keep an antihistamine close. '.repeat(5),
  });
  await pushRecord(account, 'formula', {
    clientId,
    title: 'Color correction over two years of box dye, second session',
    baseColor:
      'Roots: 30 g 6N + 10 g 6A\nMids: 20 g 7N + 20 g 7G, diluted for the last ten minutes',
    developerVol: 10,
    processMinutes: 120,
  });
  await pushRecord(account, 'appointment', {
    clientId,
    service: 'Gloss',
    start: '2027-03-09T16:00:00.000Z',
    durationMin: 60,
    status: 'noShow',
  });
  await pushRecord(account, 'client', {
    name: 'Noor Haddad',
    notes: 'Curly cut, dry. Itchy scalp after color in 2024, maybe PPD.',
    needsAllergyReview: true,
  });
  await phone.launch(account, { allowsNotifications: false });
  await phone.openTab('Clients');
  await capture('list-long');
  await openClientCard(phone, 'Maximiliana');
  await capture('card-long');
  await phone.tap('Start timer');
  await scrollTo(phone, 'Open Settings', 'end');
  await capture('timer-denied');
  await setNotificationAccess(phone, { permission: 'granted', allowsExactAlarms: false });
  await scrollTo(phone, 'Allow alarms', 'end');
  await capture('timer-inexact');
  await phone.tap('Add formula');
  await capture('formula-new');
  await phone.tap('Close');
  await phone.tap('Back');
  await openClientCard(phone, 'Noor');
  await capture('review-prompt');
  await phone.tap('Review notes');
  await capture('review-form');
});
