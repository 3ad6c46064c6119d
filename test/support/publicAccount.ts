import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { EntityName, Payload } from '@foilio/domain/entities/entities';
import { toInstant } from '@foilio/domain/time/instant';
import type { DevAccountOptions } from '../../dev/seed/createDevAccount';
import * as photoUpload from './photoUpload';
import { createUpsertOp, type TestServer } from './testServer';

export type PublicAccount = Awaited<ReturnType<typeof createPublicAccount>>;

/** Thursday 15 April 2027, 13:00 in Chicago. */
export const VALID_SUBMISSION = {
  name: 'Lily Vega',
  phone: '(312) 555-0142',
  service: 'Gloss',
  preferredStart: '2027-04-15T18:00:00.000Z',
};

export function readSamplePhoto(name: string): Promise<Buffer> {
  return readFile(path.join(__dirname, '../../dev/samplePhotos', `${name}.jpg`));
}

/** An account with shortcuts for what its public page shows. Every write uses the HTTP API. */
export async function createPublicAccount(server: TestServer, options?: DevAccountOptions) {
  const account = await server.createAccount(options);
  const { handle } = account.stylist;
  let writeCount = 0;

  async function updateRecord(entity: EntityName, id: string, payload: Payload): Promise<string> {
    // The offset makes each write win over the previous one while the clock is stopped.
    const createdAt = toInstant(server.clock.getNowMs() + ++writeCount);
    const { rejectedOps } = await account.sync([createUpsertOp(entity, id, payload, createdAt)]);
    if (rejectedOps[0]) throw new Error(`POST /sync rejected ${entity}: ${rejectedOps[0].message}`);
    return id;
  }

  function createRecord(entity: EntityName, payload: Payload): Promise<string> {
    return updateRecord(entity, randomUUID(), payload);
  }

  function updateStylist(payload: Payload): Promise<string> {
    return updateRecord('stylist', account.stylist.id, payload);
  }

  async function uploadPhoto(content?: Buffer): Promise<string> {
    const { status, url } = await photoUpload.uploadPhoto(
      server.url,
      account.token,
      content ?? (await readSamplePhoto('espresso-bob-after')),
    );
    if (status !== 200) throw new Error(`POST /media returned ${status}`);
    return url;
  }

  async function createPost(payload: Payload = {}) {
    const afterUrl = (payload.afterUrl as string | undefined) ?? (await uploadPhoto());
    const id = await createRecord('post', { isPublic: true, afterUrl, ...payload });
    return { id, afterUrl };
  }

  /** Adds a 60-minute service and working hours on Thursdays. Returns the service's id. */
  async function createSchedule(): Promise<string> {
    await updateStylist({ workingHours: [{ weekday: 4, start: '12:00', end: '15:00' }] });
    return createRecord('service', { name: 'Gloss', durationMin: 60, priceCents: 6000 });
  }

  async function createAppointment(payload: Payload = {}): Promise<string> {
    const clientId = await createRecord('client', { name: 'Maya Chen' });
    const start = VALID_SUBMISSION.preferredStart;
    return createRecord('appointment', { clientId, start, durationMin: 60, ...payload });
  }

  function submitRequest(fields: Payload = {}, remoteAddress?: string) {
    const body = { ...VALID_SUBMISSION, ...fields };
    const url = `/public/${handle}/requests`;
    return server.app.inject({ method: 'POST', url, body, remoteAddress });
  }

  async function createRequest(fields: Payload = {}): Promise<{ id: string; statusUrl: string }> {
    const response = await submitRequest(fields);
    if (response.statusCode !== 201) throw new Error(`Booking request failed: ${response.body}`);
    return response.json();
  }

  async function listRecords(entity: EntityName) {
    return (await account.sync()).records.filter(record => record.entity === entity);
  }

  return {
    ...account,
    handle,
    pageUrl: `${server.url}/@${handle}`,
    createRecord,
    updateRecord,
    listRecords,
    updateStylist,
    uploadPhoto,
    createPost,
    createSchedule,
    createAppointment,
    submitRequest,
    createRequest,
  };
}
