import { randomUUID } from 'node:crypto';
import { openOfflineSession } from '../../../../test/support/testSession';
import { countRecords } from '../../../core/database/readRecords';
import { createPost, listPosts, listPostTags, updatePost } from '../posts.repository';

const FIRST_PAGE = { limit: 50, offset: 0 };
const MEDIA_URL = `/media/${randomUUID()}/${randomUUID()}.jpg`;
const PRO_PLAN = { plan: 'pro', proUntil: '2028-01-01T00:00:00.000Z' };

async function addPost(session, fields = {}) {
  session.clock.advance(1000);
  return session.write(writer => createPost(writer, { afterPhotoId: randomUUID(), ...fields }));
}

async function countPostsAfterElevenSaves(stylistOverrides) {
  const session = await openOfflineSession(stylistOverrides);
  for (let index = 0; index < 11; index++) await addPost(session);
  return countRecords(session.database, 'post');
}

test('does not create an eleventh post on the free plan', async () => {
  expect(await countPostsAfterElevenSaves({})).toBe(10);
});

test('creates an eleventh post on Pro', async () => {
  expect(await countPostsAfterElevenSaves(PRO_PLAN)).toBe(11);
});

test('clears only the URL of a replaced photo', async () => {
  const session = await openOfflineSession();
  const post = await addPost(session, {
    beforePhotoId: randomUUID(),
    beforeUrl: MEDIA_URL,
    afterUrl: MEDIA_URL,
  });
  const draft = { ...post, afterPhotoId: randomUUID() };
  expect(await session.write(writer => updatePost(writer, post, draft))).toMatchObject({
    beforeUrl: MEDIA_URL,
    afterUrl: null,
  });
});

test('keeps a URL that was stored while the form was open', async () => {
  const session = await openOfflineSession();
  const baseline = await addPost(session);
  await session.write(writer => writer.update('post', baseline.id, { afterUrl: MEDIA_URL }));
  const draft = { ...baseline, caption: 'Edited' };
  expect((await session.write(writer => updatePost(writer, baseline, draft))).afterUrl).toBe(
    MEDIA_URL,
  );
});

test('lists the posts with exactly the given tag, newest first', async () => {
  const session = await openOfflineSession();
  await addPost(session, { caption: 'First', tags: ['Red'] });
  await addPost(session, { caption: 'Second', tags: ['Redhead'] });
  await addPost(session, { caption: 'Third', tags: ['Curls', 'Red'] });
  const posts = await listPosts(session.database, 'Red', FIRST_PAGE);
  expect(posts.map(post => post.caption)).toEqual(['Third', 'First']);
});

test('lists the most used tag first', async () => {
  const session = await openOfflineSession();
  await addPost(session, { tags: ['Curls', 'Red'] });
  await addPost(session, { tags: ['Red'] });
  expect(await listPostTags(session.database)).toEqual(['Red', 'Curls']);
});
