import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';
import { createPublicAccount, type PublicAccount } from '../support/publicAccount';
import {
  fillScheduledForm,
  getSharedSalon,
  openPublicPageState,
  PUBLIC_PAGE_STATES,
  sendForm,
  sendFormOfHiddenService,
} from '../support/publicPageStates';
import { startTestServer, type TestServer } from '../support/testServer';

const LIGHT_THEME_ID = 1;
const DARK_THEME_ID = 13;
/** Each page is audited in both layouts and both kinds of theme. */
const AUDITS = [
  { themeName: 'light', themeId: LIGHT_THEME_ID, viewport: { width: 320, height: 568 } },
  { themeName: 'dark', themeId: DARK_THEME_ID, viewport: { width: 1440, height: 900 } },
];

let server: TestServer;

test.beforeAll(async () => {
  server = await startTestServer();
});
test.afterAll(() => server.close());

/** axe does not check reflow, so horizontal overflow is added to its violations. */
async function listAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  const overflowPx = await page.evaluate(() => document.documentElement.scrollWidth - innerWidth);
  return [
    ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ...(overflowPx > 0 ? [`reflow: the page overflows by ${overflowPx} px`] : []),
  ];
}

for (const { themeName, themeId, viewport } of AUDITS) {
  test.describe(`in a ${themeName} theme at a width of ${viewport.width}`, () => {
    test.use({ viewport });

    for (const state of PUBLIC_PAGE_STATES) {
      test(`${state.name} has no accessibility violation`, async ({ page }) => {
        await openPublicPageState(page, server, state, themeId);
        expect(await listAccessibilityViolations(page)).toEqual([]);
      });
    }
  });
}

test.describe('the portfolio page', () => {
  let account: PublicAccount;

  test.beforeEach(async () => {
    account = await getSharedSalon(server, LIGHT_THEME_ID);
  });

  test('moves the slider with the keyboard', async ({ page }) => {
    await page.goto(account.pageUrl);
    await page.keyboard.press('Tab');
    await expect(page.getByRole('slider', { name: 'Compare before and after' })).toBeFocused();
    await page.keyboard.press('Home');
    await page.keyboard.press('ArrowRight');
    await expect(page.getByRole('img', { name: /^Before/ })).toHaveCSS('clip-path', /99%/);
  });

  test('moves the slider with a drag', async ({ page }) => {
    await page.goto(account.pageUrl);
    const { x, y, width } = await page.getByRole('slider').boundingBox();
    await page.mouse.move(x + width / 2, y + 100);
    await page.mouse.down();
    await page.mouse.move(x + width * 0.8, y + 100);
    await expect(page.getByRole('slider')).toHaveValue('80');
  });

  test('leaves the slider in place when a swipe on it scrolls the page', async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    await page.goto(account.pageUrl);
    const sendTouch = (type: 'touchStart' | 'touchMove', y: number) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 60, y }] });
    await sendTouch('touchStart', 600);
    for (const y of [570, 500, 400]) await sendTouch('touchMove', y);
    await page.waitForFunction(() => scrollY > 0);
    await expect(page.getByRole('slider')).toHaveValue('50');
  });

  test('requests nothing from another origin', async ({ page }) => {
    const origins = new Set<string>();
    page.on('request', request => origins.add(new URL(request.url()).origin));
    await page.goto(account.pageUrl, { waitUntil: 'networkidle' });
    expect([...origins]).toEqual([server.url]);
  });

  test('loads without a console error', async ({ page }) => {
    const messages: string[] = [];
    page.on('console', message => message.type() === 'error' && messages.push(message.text()));
    page.on('pageerror', error => messages.push(error.message));
    await page.goto(account.pageUrl, { waitUntil: 'networkidle' });
    expect(messages).toEqual([]);
  });

  test('keeps typed text when the service is changed', async ({ page }) => {
    await page.goto(account.pageUrl);
    await page.getByRole('link', { name: 'Book this look' }).click();
    await fillScheduledForm(page);
    await page.getByRole('link', { name: 'Change service' }).click();
    await page.getByRole('link', { name: 'Skin fade' }).click();
    await expect(page.getByLabel('Your name')).toHaveValue('Lily Vega');
  });
});

test.describe('booking without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  let account: PublicAccount;

  test.beforeEach(async () => {
    account = await createPublicAccount(server);
  });

  test('sends the chosen post, service, day and time', async ({ page }) => {
    const serviceId = await account.createSchedule();
    const post = await account.createPost({ serviceId });
    await page.goto(account.pageUrl);
    await page.getByRole('link', { name: 'Book this look' }).click();
    await page.getByRole('radio', { name: 'Thu 22 Apr' }).check();
    await fillScheduledForm(page);
    await sendForm(page);

    await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
    expect(await account.listRecords('bookingRequest')).toMatchObject([
      { payload: { postId: post.id, serviceId, preferredStart: '2027-04-22T17:00:00.000Z' } },
    ]);
  });

  test('sends free text and any time to a stylist without services', async ({ page }) => {
    await page.goto(`${account.pageUrl}/book`);
    await page.getByLabel('Service').fill('Wedding updo');
    await page.getByLabel('Preferred date and time').fill('2027-09-04T07:15');
    await page.getByLabel('Your name').fill('Lily Vega');
    await page.getByLabel('Mobile number').fill('312 555 0142');
    await sendForm(page);

    expect(await account.listRecords('bookingRequest')).toMatchObject([
      { payload: { service: 'Wedding updo', preferredStart: '2027-09-04T12:15:00.000Z' } },
    ]);
  });

  test('keeps what was entered beside an inline error', async ({ page }) => {
    await account.createSchedule();
    await page.goto(`${account.pageUrl}/book`);
    await page.getByRole('radio', { name: 'Thu 22 Apr' }).check();
    await fillScheduledForm(page);
    await page.getByLabel('Mobile number').fill('555');
    await page.getByLabel('Message').fill('First line\nSecond line');
    await sendForm(page);

    await expect(page.getByLabel('Mobile number')).toHaveAccessibleDescription(/area code/);
    await expect(page.getByLabel('Your name')).toHaveValue('Lily Vega');
    await expect(page.getByLabel('Message')).toHaveValue('First line\nSecond line');
    await expect(page.getByRole('radio', { name: 'Thu 22 Apr' })).toBeChecked();
    await expect(page.getByRole('radio', { name: '12:00 PM' })).toBeChecked();
  });

  test('keeps what was entered when a hidden service is replaced', async ({ page }) => {
    await sendFormOfHiddenService(page, account);
    await page.getByRole('radio', { name: /^Cut/ }).check();
    await page.getByRole('button', { name: 'See open times' }).click();
    await page.getByRole('radio', { name: '1:00 PM' }).check();
    await sendForm(page);

    expect(await account.listRecords('bookingRequest')).toMatchObject([
      { payload: { service: 'Cut', name: 'Lily Vega', phone: '+13125550142' } },
    ]);
  });

  test('downloads the calendar file of an accepted request', async ({ page }) => {
    const { id, statusUrl } = await account.createRequest();
    await account.createAppointment({ bookingRequestId: id });
    await page.goto(statusUrl);
    const download = page.waitForEvent('download');
    await page.getByRole('link', { name: 'Add to calendar' }).click();
    expect((await download).suggestedFilename()).toBe('appointment.ics');
  });
});
