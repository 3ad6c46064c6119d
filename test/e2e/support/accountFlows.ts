import { randomUUID } from 'node:crypto';
import { expect } from './fixtures';
import type { Phone } from './Phone';
import { listEmails } from './serverApi';

export function createUniqueName(): string {
  return `stylist-${randomUUID().slice(0, 8)}`;
}

/** Asks for a code on the sign-in screen, and returns it from the inbox. */
export async function requestCode(phone: Phone, email: string): Promise<string> {
  await phone.getField('Email').fill(email);
  await phone.tap('Email me a code');
  await expect(phone.getText('Check your email')).toBeVisible();
  const [{ text }] = await listEmails(email);
  return text.match(/\d{6}/)?.[0] ?? '';
}

export async function signIn(phone: Phone, email: string): Promise<void> {
  const code = await requestCode(phone, email);
  await phone.getField('Code').fill(code);
}

export async function openSettings(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.tap(/^Settings/);
}

export async function enableLock(phone: Phone): Promise<void> {
  await openSettings(phone);
  const lockSwitch = phone.page.getByRole('switch', { name: 'Lock Foilio' });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
}

export function backgroundApp(phone: Phone, durationMs: number): Promise<void> {
  return phone.page.evaluate(elapsedMs => {
    window.foilioPreview.setAppState('background');
    window.foilioPreview.advanceClock(elapsedMs);
    window.foilioPreview.setAppState('active');
  }, durationMs);
}
