import { test as base, expect } from '@playwright/test';
import { Phone } from './Phone';

export { expect };

export const test = base.extend<{ phone: Phone; secondPhone: Phone }>({
  async phone({ page }, use) {
    const phone = new Phone(page);
    await use(phone);
    expect(phone.uncaughtErrors).toEqual([]);
  },

  async secondPhone({ browser }, use) {
    const context = await browser.newContext();
    await use(new Phone(await context.newPage()));
    await context.close();
  },
});
