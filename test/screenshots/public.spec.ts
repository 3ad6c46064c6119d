import { expect, type Page } from '@playwright/test';
import { createPublicAccount } from '../support/publicAccount';
import {
  getSharedSalon,
  openPublicPageState,
  PUBLIC_PAGE_STATES,
} from '../support/publicPageStates';
import { startTestServer, type TestServer } from '../support/testServer';
import { test } from './fixtures';

let server: TestServer;

test.beforeAll(async () => {
  server = await startTestServer();
});
test.afterAll(() => server.close());

/** A full-page screenshot would omit lazy photos and put the sticky bar in the middle. */
async function expandViewport(page: Page): Promise<void> {
  const height = await page.evaluate(() => document.documentElement.scrollHeight);
  await page.setViewportSize({ ...page.viewportSize(), height });
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
}

async function showEmail(page: Page, address: string): Promise<void> {
  const findEmail = () => server.inbox.emails.find(({ to }) => to === address);
  await expect.poll(findEmail).toBeDefined();
  await page.setContent(findEmail().html);
  await expandViewport(page);
}

for (const state of PUBLIC_PAGE_STATES) {
  test(state.name, async ({ page, themeId, capture }) => {
    await openPublicPageState(page, server, state, themeId);
    await expandViewport(page);
    await capture(state.name);
  });
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('portfolio', async ({ page, themeId, capture }) => {
    await page.goto((await getSharedSalon(server, themeId)).pageUrl);
    await capture('portfolio-without-javascript');
  });
});

test('booking request email', async ({ page, capture }) => {
  const account = await createPublicAccount(server);
  const post = await account.createPost({ caption: 'Espresso bob' });
  await account.createRequest({
    postId: post.id,
    message: 'I love this look!\nMy hair has never been colored.',
  });
  await showEmail(page, account.email);
  await capture('email-booking-request');
});

test('sign-in code email', async ({ page, capture }) => {
  const { email } = await server.createAccount();
  await server.app.inject({ method: 'POST', url: '/auth/code', body: { email } });
  await showEmail(page, email);
  await capture('email-sign-in-code');
});
