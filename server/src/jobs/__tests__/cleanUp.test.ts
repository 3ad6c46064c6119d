import { randomUUID } from 'node:crypto';
import { parseMediaUrl } from '@foilio/domain/mediaUrl';
import { DAY_MS, MINUTE_MS } from '@foilio/domain/time/durations';
import { uploadPhoto } from '../../../../test/support/photoUpload';
import { setUpAccount, setUpServer } from '../../../../test/support/serverSetUp';
import { createDeleteOp, createUpsertOp } from '../../../../test/support/testServer';
import { getOriginalKey } from '../../media/mediaStore';
import { deleteExpiredRows } from '../deleteExpiredRows';
import { deleteUnreferencedMedia } from '../deleteUnreferencedMedia';

const server = setUpServer();
const account = setUpAccount(server);

/** Runs the jobs twice concurrently, as two instances do. */
async function runJobsAfter(durationMs: number) {
  server.clock.advance(durationMs);
  const jobs = [deleteExpiredRows, deleteUnreferencedMedia];
  await Promise.all([...jobs, ...jobs].map(job => job(server.dependencies, server.app.log)));
}

describe('expired rows', () => {
  const postJson = (url, body) =>
    server.app.inject({ method: 'POST', url, body, headers: account.headers });

  it.each([
    [59, 1],
    [61, 0],
  ])('after %i minutes keeps %i sign-in codes', async (minuteCount, expectedRowCount) => {
    await postJson('/auth/code', { email: account.email });
    await runJobsAfter(minuteCount * MINUTE_MS);
    const { rowCount } = await server.dependencies.pool.query(
      'SELECT 1 FROM sign_in_codes WHERE email = $1',
      [account.email],
    );
    expect(rowCount).toBe(expectedRowCount);
  });

  it.each([
    [364, 'account_deleted'],
    [366, 'unauthorized'],
  ])("after %i days answers a deleted account's token with %s", async (dayCount, expectedCode) => {
    await server.app.inject({ method: 'DELETE', url: '/account', headers: account.headers });
    await runJobsAfter(dayCount * DAY_MS);
    expect((await postJson('/sync', {})).json().error.code).toBe(expectedCode);
  });

  it('keeps the session of an existing account', async () => {
    await runJobsAfter(1000 * DAY_MS);
    expect((await postJson('/sync', {})).statusCode).toBe(200);
  });
});

describe('unreferenced media', () => {
  let url: string;

  beforeEach(async () => {
    ({ url } = await uploadPhoto(server.url, account.token));
    await runJobsAfter(0);
  });

  async function isPhotoStored() {
    const key = getOriginalKey(parseMediaUrl(url));
    return (await server.dependencies.mediaStore.getObject(key)) !== null;
  }

  it.each([
    [89, true],
    [91, false],
  ])('after %i days the photo is stored: %p', async (dayCount, expectedIsStored) => {
    await runJobsAfter(dayCount * DAY_MS);
    expect(await isPhotoStored()).toBe(expectedIsStored);
  });

  it.each([
    ['post', 'beforeUrl'],
    ['post', 'afterUrl'],
    ['stylist', 'logoUrl'],
  ])('keeps a photo that %s.%s references since the previous run', async (entity, field) => {
    const id = entity === 'stylist' ? account.stylist.id : randomUUID();
    await account.sync([createUpsertOp(entity, id, { [field]: url })]);
    await runJobsAfter(91 * DAY_MS);
    expect(await isPhotoStored()).toBe(true);
  });

  it('starts the grace period when the last reference is removed', async () => {
    const postId = randomUUID();
    await account.sync([createUpsertOp('post', postId, { afterUrl: url })]);
    await runJobsAfter(200 * DAY_MS);
    await account.sync([createDeleteOp('post', postId)]);
    await runJobsAfter(DAY_MS);
    expect(await isPhotoStored()).toBe(true);

    await runJobsAfter(91 * DAY_MS);
    expect(await isPhotoStored()).toBe(false);
  });
});
