import type { EntityInput } from '@foilio/domain/entities/entities';
import type { FakeNotifier } from '../../fakes/createFakeNotifier';
import { expect } from './fixtures';
import type { Phone } from './Phone';
import { createAccount, pushRecord } from './serverApi';

export async function createAccountWithClient(fields: Partial<EntityInput<'client'>> = {}) {
  const account = await createAccount();
  const clientId = await pushRecord(account, 'client', { name: 'Maya Chen', ...fields });
  return { account, clientId };
}

export async function openClientCard(phone: Phone, name = 'Maya Chen'): Promise<void> {
  await phone.openTab('Clients');
  await expect(phone.page.getByRole('searchbox')).toBeVisible();
  await phone.tap(new RegExp(`^${name}`));
}

/** The app reads the permissions again when it returns to the foreground. */
export function setNotificationAccess(
  phone: Phone,
  access: Partial<Pick<FakeNotifier, 'permission' | 'permissionAnswer' | 'allowsExactAlarms'>>,
): Promise<void> {
  return phone.page.evaluate(values => {
    Object.assign(window.foilioPreview.notifier, values);
    window.foilioPreview.setAppState('active');
  }, access);
}
