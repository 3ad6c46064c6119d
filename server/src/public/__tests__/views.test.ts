import { createPublicAccount } from '../../../../test/support/publicAccount';
import { setUpAccount, setUpServer } from '../../../../test/support/serverSetUp';
import { buildApp } from '../../buildApp';
import { createViewCounter } from '../views/viewCounter';

const server = setUpServer();
const account = setUpAccount(server);

const getViewCounts = async ({ headers } = account) =>
  (await server.app.inject({ url: '/metrics/views', headers })).json();

it('counts views of the page and of each post', async () => {
  const { id } = await account.createPost();
  await server.app.inject(account.pageUrl);
  await server.app.inject(account.pageUrl);
  await server.app.inject(`${account.pageUrl}/posts/${id}`);
  expect(await getViewCounts()).toEqual({ pageViewCount: 2, viewCountByPostId: { [id]: 1 } });
});

it('adds new views to the stored count', async () => {
  await server.app.inject(account.pageUrl);
  await getViewCounts();
  await server.app.inject(account.pageUrl);
  expect((await getViewCounts()).pageViewCount).toBe(2);
});

it('stores buffered views when an instance closes', async () => {
  const otherInstance = buildApp(server.dependencies);
  await otherInstance.inject(account.pageUrl);
  expect((await getViewCounts()).pageViewCount).toBe(0);
  await otherInstance.close();
  expect((await getViewCounts()).pageViewCount).toBe(1);
});

it('sets no cookie', async () => {
  expect((await server.app.inject(account.pageUrl)).cookies).toEqual([]);
});

it('does not count a link preview', async () => {
  const headers = { 'user-agent': 'facebookexternalhit/1.1' };
  await server.app.inject({ url: account.pageUrl, headers });
  expect((await getViewCounts()).pageViewCount).toBe(0);
});

it('keeps other counts when a viewed account is deleted before the flush', async () => {
  const otherAccount = await createPublicAccount(server);
  await server.app.inject(otherAccount.pageUrl);
  await server.app.inject(account.pageUrl);
  await server.app.inject({ method: 'DELETE', url: '/account', headers: otherAccount.headers });
  expect((await getViewCounts()).pageViewCount).toBe(1);
});

it('keeps buffered views after a failed flush', async () => {
  const viewCounter = createViewCounter(server.dependencies.pool);
  viewCounter.countView(account.stylist.id);
  jest.spyOn(server.dependencies.pool, 'query').mockRejectedValueOnce(new Error('ECONNRESET'));
  await expect(viewCounter.flushCounts()).rejects.toThrow('ECONNRESET');
  expect((await viewCounter.getViewCounts(account.stylist.id)).pageViewCount).toBe(1);
});

it('returns only the counts of the signed-in account', async () => {
  await server.app.inject(account.pageUrl);
  const otherAccount = await createPublicAccount(server);
  expect(await getViewCounts(otherAccount)).toEqual({ pageViewCount: 0, viewCountByPostId: {} });
});

it('requires a session', async () => {
  expect((await server.app.inject('/metrics/views')).statusCode).toBe(401);
});
