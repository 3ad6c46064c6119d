import { expect, type Locator } from '@playwright/test';
import type { Phone } from './Phone';

/** Picks an existing client in the appointment form. */
export async function chooseClient(phone: Phone, name: string): Promise<void> {
  await phone.tap(/^Client:/);
  await phone.page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(phone.getButton(`Client: ${name}`)).toBeVisible();
}

/** Presses a block until the timeline shows `liftedTime`, then drags it without releasing. */
export async function dragBlock(
  phone: Phone,
  block: Locator,
  liftedTime: string,
  offset: { x: number; y: number },
): Promise<void> {
  await block.hover({ position: { x: 12, y: 12 } });
  const { x, y } = (await block.boundingBox()) ?? { x: 0, y: 0 };
  await phone.page.mouse.down();
  await expect(phone.getText(new RegExp(`^${liftedTime}$`))).toBeVisible();
  await phone.page.mouse.move(x + 12 + offset.x, y + 12 + offset.y, { steps: 8 });
}

export function openCalendarView(phone: Phone, name: 'Day' | 'Week' | 'Month'): Promise<void> {
  return phone.page.getByRole('tab', { name, exact: true }).click();
}
