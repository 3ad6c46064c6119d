import type { DevAccount } from '../../../dev/seed/createDevAccount';
import type { Phone } from './Phone';

export async function launchOnScreen(
  phone: Phone,
  account: DevAccount,
  screenName: 'Money' | 'Supplies',
): Promise<void> {
  await phone.launch(account);
  await phone.openTab('More');
  await phone.tap(new RegExp(`^${screenName}`));
}

export function chooseOption(phone: Phone, role: 'radio' | 'tab', name: string): Promise<void> {
  return phone.page.getByRole(role, { name, exact: true }).click();
}
