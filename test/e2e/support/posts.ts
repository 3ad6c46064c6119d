import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { randomUUID } from 'node:crypto';
import type { EntityInput } from '@foilio/domain/entities/entities';
import { expect } from '@playwright/test';
import type { DevAccount } from '../../../dev/seed/createDevAccount';
import { uploadPhoto } from '../../support/photoUpload';
import type { Phone } from './Phone';
import { getServerUrl, pushRecord } from './serverApi';

/** Takes and crops a photo in the open post form. */
export async function takePhoto(phone: Phone, side: 'before' | 'after'): Promise<void> {
  await phone.tap(`Add ${side} photo`);
  await phone.tap('Take photo');
  await phone.tap('Use photo');
  await expect(phone.getButton(`Change ${side} photo`)).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
}

/** Picks `content` from the library, in the open sheet of photo sources. */
export async function chooseFromLibrary(phone: Phone, content: Buffer): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose from library');
  await (await fileChooser).setFiles({ name: 'image', mimeType: 'image/*', buffer: content });
}

/** Adds a post with an after photo, starting and ending on the Portfolio tab. */
export async function addPost(phone: Phone, caption: string, visibility: 'public' | 'private') {
  await phone.tap('Add post');
  await takePhoto(phone, 'after');
  await phone.getField('Caption').fill(caption);
  if (visibility === 'public') await phone.page.getByRole('switch').click();
  await phone.tap('Save post');
  await expect(phone.getButton(new RegExp(caption))).toBeVisible();
}

async function uploadSamplePhoto(account: DevAccount, fileName: string): Promise<string> {
  const content = await readFile(path.join(__dirname, '../../../dev/samplePhotos', fileName));
  return (await uploadPhoto(getServerUrl(), account.token, content)).url;
}

/** Publishes a post with both photos, as another device would. Returns its id. */
export async function pushPublishedPost(
  account: DevAccount,
  fields: Partial<EntityInput<'post'>> = {},
): Promise<string> {
  return pushRecord(account, 'post', {
    caption: 'Copper gloss',
    isPublic: true,
    beforePhotoId: randomUUID(),
    beforeUrl: await uploadSamplePhoto(account, 'copper-gloss-before.jpg'),
    afterPhotoId: randomUUID(),
    afterUrl: await uploadSamplePhoto(account, 'copper-gloss-after.jpg'),
    ...fields,
  });
}
