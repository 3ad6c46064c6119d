import { DAY_MS } from '@foilio/domain/time/durations';
import type { Page } from '@playwright/test';
import { createPublicAccount, readSamplePhoto, type PublicAccount } from './publicAccount';
import type { TestServer } from './testServer';

export interface PublicPageState {
  name: string;
  /** A heading or message that only this state shows. */
  expectedText: string;
  /** The account is shared, so `open` must not change it. */
  hasSalonData?: boolean;
  open(page: Page, account: PublicAccount, server: TestServer): Promise<unknown>;
}

const LONG_CAPTION =
  'Six hours from box-dye black to a soft honey melt, with a bond builder in every bowl, a root shadow for an easy grow-out and long layers to show it off';

async function followLinks(page: Page, { pageUrl }: PublicAccount, ...linkNames: string[]) {
  await page.goto(pageUrl);
  for (const name of linkNames) await page.getByRole('link', { name }).click();
}

export async function sendForm(page: Page): Promise<void> {
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: 'Send request' }).click(),
  ]);
}

/** Fills the form of a stylist with services and working hours. */
export async function fillScheduledForm(page: Page): Promise<void> {
  await page.getByRole('radio', { name: /[AP]M/ }).first().check();
  await page.getByLabel('Your name').fill('Lily Vega');
  await page.getByLabel('Mobile number').fill('(312) 555-0142');
}

/** Sends the form of a service that the stylist hid after the form was opened. */
export async function sendFormOfHiddenService(page: Page, account: PublicAccount): Promise<void> {
  const serviceId = await account.createSchedule();
  await account.createRecord('service', {
    name: 'Root touch-up',
    durationMin: 90,
    priceCents: 9500,
  });
  await account.createRecord('service', { name: 'Cut', durationMin: 45, priceCents: 7000 });
  await page.goto(`${account.pageUrl}/book?serviceId=${serviceId}`);
  await fillScheduledForm(page);
  await account.updateRecord('service', serviceId, { isPublic: false });
  await sendForm(page);
}

async function addLongContent(account: PublicAccount): Promise<string> {
  const serviceId = await account.createSchedule();
  await account.updateRecord('service', serviceId, {
    name: 'Full color correction with bond treatment, toner and blow-dry',
    priceCents: 125050,
  });
  await account.createRecord('service', { name: 'Consultation', durationMin: 15, priceCents: 0 });
  await account.updateStylist({
    businessName: 'Małgorzata Wiśniewska-Featherstonehaugh Hair Atelier',
    bio: `${LONG_CAPTION}.\nNew clients welcome.`,
    location: '1200 North Milwaukee Avenue, second floor, Chicago, Illinois 60642',
    logoUrl: await account.uploadPhoto(await readSamplePhoto('rose-gold-after')),
  });
  await account.createPost({ serviceId });
  const tags = ['Color correction', 'Honey blonde', 'Long layers', 'Before the wedding'];
  return (await account.createPost({ caption: LONG_CAPTION, tags, serviceId })).id;
}

function createStatusState(
  name: string,
  expectedText: string,
  change: (account: PublicAccount, requestId: string) => Promise<unknown>,
): PublicPageState {
  return {
    name: `status-${name}`,
    expectedText,
    async open(page, account) {
      const post = await account.createPost();
      const { id, statusUrl } = await account.createRequest({ postId: post.id });
      await change(account, id);
      await page.goto(statusUrl);
    },
  };
}

const PORTFOLIO_STATES: PublicPageState[] = [
  {
    name: 'portfolio',
    expectedText: 'Services and prices',
    hasSalonData: true,
    open: (page, account) => followLinks(page, account),
  },
  {
    name: 'portfolio-empty',
    expectedText: 'Photos are on their way',
    open: (page, account) => followLinks(page, account),
  },
  {
    name: 'portfolio-long-content',
    expectedText: 'New clients welcome',
    async open(page, account) {
      await addLongContent(account);
      await page.goto(account.pageUrl);
    },
  },
  {
    name: 'gallery',
    expectedText: '7 looks',
    hasSalonData: true,
    open: (page, account) => followLinks(page, account, 'See all'),
  },
  {
    name: 'post',
    expectedText: 'Book this look',
    hasSalonData: true,
    open: (page, account) => followLinks(page, account, 'Copper gloss'),
  },
  {
    name: 'post-long-content',
    expectedText: 'Before the wedding',
    open: async (page, account) =>
      page.goto(`${account.pageUrl}/posts/${await addLongContent(account)}`),
  },
];

const BOOKING_STATES: PublicPageState[] = [
  {
    name: 'booking-services',
    expectedText: 'Choose a service',
    hasSalonData: true,
    open: (page, account) => followLinks(page, account, 'Request booking'),
  },
  {
    name: 'booking',
    expectedText: 'Open times',
    hasSalonData: true,
    async open(page, account) {
      await followLinks(page, account, 'Book this look');
      await fillScheduledForm(page);
    },
  },
  {
    name: 'booking-errors',
    expectedText: 'Enter your name.',
    hasSalonData: true,
    async open(page, account) {
      await followLinks(page, account, 'Book this look');
      await sendForm(page);
    },
  },
  {
    name: 'booking-hidden-service',
    expectedText: 'no longer listed',
    open: sendFormOfHiddenService,
  },
  {
    name: 'booking-unscheduled',
    expectedText: 'Preferred date and time',
    open: (page, account) => followLinks(page, account, 'Request booking'),
  },
  {
    name: 'booking-no-slots',
    expectedText: 'Fully booked for now',
    async open(page, account) {
      await account.updateRecord('service', await account.createSchedule(), { durationMin: 480 });
      await followLinks(page, account, 'Request booking');
    },
  },
  {
    name: 'booking-rate-limited',
    expectedText: 'Too many requests',
    async open(page, account) {
      await account.createSchedule();
      for (let index = 0; index < 10; index++)
        await account.createRequest({ name: `Guest ${index}` });
      await followLinks(page, account, 'Request booking');
      await fillScheduledForm(page);
      await sendForm(page);
    },
  },
];

const STATUS_STATES: PublicPageState[] = [
  createStatusState('pending', 'Request sent', async () => {}),
  createStatusState('booked', 'You’re booked', (account, bookingRequestId) =>
    account.createAppointment({ bookingRequestId }),
  ),
  createStatusState('declined', 'That time didn’t work out', (account, id) =>
    account.updateRecord('bookingRequest', id, { status: 'declined' }),
  ),
  createStatusState('cancelled', 'Appointment cancelled', (account, bookingRequestId) =>
    account.createAppointment({ bookingRequestId, status: 'cancelled' }),
  ),
  createStatusState('ended', 'Ready for the next one?', (account, bookingRequestId) =>
    account.createAppointment({ bookingRequestId, status: 'completed' }),
  ),
  {
    name: 'status-expired',
    expectedText: 'That time has passed',
    async open(page, account, { clock }) {
      const { statusUrl } = await account.createRequest();
      clock.advance(7 * DAY_MS);
      await page.goto(statusUrl).finally(() => clock.advance(-7 * DAY_MS));
    },
  },
];

const ERROR_STATES: PublicPageState[] = [
  {
    name: 'page-not-found',
    expectedText: 'Page not found',
    open: (page, { pageUrl }) => page.goto(`${pageUrl}-unknown`),
  },
  {
    name: 'post-not-found',
    expectedText: 'This look isn’t here',
    open: (page, { pageUrl }) => page.goto(`${pageUrl}/posts/unknown`),
  },
  {
    name: 'request-not-found',
    expectedText: 'Request not found',
    open: (page, { pageUrl }) => page.goto(`${pageUrl}/requests/unknown`),
  },
  {
    name: 'server-error',
    expectedText: 'Something went wrong',
    async open(page, { pageUrl }, { dependencies: { pool } }) {
      await pool.query('ALTER TABLE handles RENAME TO unavailable_handles');
      await page.goto(pageUrl);
      await pool.query('ALTER TABLE unavailable_handles RENAME TO handles');
    },
  },
];

/** Every page that a visitor can see. Some change the clock or schema, so the server must be exclusive. */
export const PUBLIC_PAGE_STATES = [
  ...PORTFOLIO_STATES,
  ...BOOKING_STATES,
  ...STATUS_STATES,
  ...ERROR_STATES,
];

const salonByKey = new Map<string, PublicAccount>();

/** Seeding is slow, so tests that only read a salon share one. */
export async function getSharedSalon(server: TestServer, themeId: number): Promise<PublicAccount> {
  const key = `${server.databaseUrl} ${themeId}`;
  const salon =
    salonByKey.get(key) ?? (await createPublicAccount(server, { themeId, hasSalonData: true }));
  salonByKey.set(key, salon);
  return salon;
}

export async function openPublicPageState(
  page: Page,
  server: TestServer,
  { hasSalonData, open, expectedText }: PublicPageState,
  themeId: number,
): Promise<void> {
  const account = hasSalonData
    ? await getSharedSalon(server, themeId)
    : await createPublicAccount(server, { themeId });
  await open(page, account, server);
  await page.getByText(expectedText).visible().first().waitFor();
}
