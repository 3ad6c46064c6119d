import { randomUUID } from 'node:crypto';
import { TEST_NOW } from '../../../../test/support/testClock';
import { openOfflineSession } from '../../../../test/support/testSession';
import {
  listTopPosts,
  readPortfolioMetrics,
  refreshViewCounts,
} from '../portfolioMetrics.repository';

let session;

beforeEach(async () => {
  session = await openOfflineSession();
});

const addPost = caption => session.write(writer => writer.create('post', { caption }));

function addRequest(fields) {
  const request = {
    stylistHandle: 'juniper-hair',
    name: 'Lily Vega',
    phone: '+17735550142',
    preferredStart: TEST_NOW,
    service: 'Gloss',
  };
  return session.write(writer => writer.create('bookingRequest', { ...request, ...fields }));
}

function receiveViewCounts(data) {
  return refreshViewCounts({ ...session, api: { get: async () => ({ data }) } });
}

test('counts every request for the page, with or without a post', async () => {
  await addRequest({ postId: randomUUID(), status: 'accepted' });
  await addRequest({ status: 'declined' });
  expect((await readPortfolioMetrics(session.database)).page).toEqual({
    viewCount: 0,
    requestCount: 2,
    bookingCount: 1,
  });
});

test('counts a pending request that has an appointment as a booking', async () => {
  const request = await addRequest({ status: 'pending' });
  const appointment = {
    clientId: randomUUID(),
    start: TEST_NOW,
    durationMin: 60,
    bookingRequestId: request.id,
  };
  await session.write(writer => writer.create('appointment', appointment));
  expect((await readPortfolioMetrics(session.database)).page.bookingCount).toBe(1);
});

test('joins the stored view counts and the requests of a post', async () => {
  const postId = randomUUID();
  await addRequest({ postId });
  await receiveViewCounts({ pageViewCount: 30, viewCountByPostId: { [postId]: 12 } });
  expect((await readPortfolioMetrics(session.database)).metricsByPostId).toEqual({
    [postId]: { viewCount: 12, requestCount: 1, bookingCount: 0 },
  });
});

test('keeps the stored view counts when the response is not view counts', async () => {
  await receiveViewCounts({ pageViewCount: 30, viewCountByPostId: {} });
  await expect(receiveViewCounts('<html>Wi-Fi sign-in</html>')).rejects.toThrow();
  expect((await readPortfolioMetrics(session.database)).page.viewCount).toBe(30);
});

test('ranks posts by bookings, then requests, then views', async () => {
  const viewedPost = await addPost('Viewed');
  await addPost('Unseen');
  await addRequest({ postId: (await addPost('Requested')).id });
  await addRequest({ postId: (await addPost('Booked')).id, status: 'accepted' });
  await receiveViewCounts({ pageViewCount: 99, viewCountByPostId: { [viewedPost.id]: 99 } });
  const topPosts = await listTopPosts(session.database);
  expect(topPosts.map(({ post }) => post.caption)).toEqual(['Booked', 'Requested', 'Viewed']);
});
