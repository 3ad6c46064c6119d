import { randomUUID } from 'node:crypto';
import type { EntityName } from '@foilio/domain/entities/entities';
import type { DevAccount } from '../../../dev/seed/createDevAccount';
import { corruptRejectedText } from '../../support/rejectedText';
import { TEST_NOW } from '../../support/testClock';
import { expect } from './fixtures';
import type { Phone } from './Phone';
import { postJson } from './serverApi';

/** Makes the server reject each of the phone's ops that holds `REJECTED_TEXT`. */
export async function startRejectingOps({ page }: Phone): Promise<void> {
  await page.route('**/sync', route =>
    route.continue({ postData: corruptRejectedText(route.request().postDataJSON()) }),
  );
}

/** Deletes a record as another device would. */
export async function deleteServerRecord(account: DevAccount, entity: EntityName, id: string) {
  const op = { id: randomUUID(), entity, entityId: id, op: 'delete', createdAt: TEST_NOW };
  await postJson('/sync', { ops: [op] }, account.token);
}

/** Opens the client's card from the Clients tab, runs `edit`, and returns to the tab. */
async function editOnClientCard(phone: Phone, name: string, edit: () => Promise<void>) {
  await phone.openTab('Clients');
  await phone.tap(new RegExp(name));
  await edit();
  await expect(phone.getButton('Add visit')).toBeVisible();
  await phone.tap('Back');
}

export function editClientNotes(phone: Phone, name: string, notes: string): Promise<void> {
  return editOnClientCard(phone, name, async () => {
    await phone.tap(/^(Add|Edit) notes/);
    await phone.getField('Notes').fill(notes);
    await phone.tap('Save client');
  });
}

export function addFormula(phone: Phone, name: string, title: string): Promise<void> {
  return editOnClientCard(phone, name, async () => {
    await phone.getButton('Add formula').first().click();
    await phone.getField('Title').fill(title);
    await phone.tap('Save formula');
  });
}

export async function openFailedChanges(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.tap(/didn’t sync/);
}
