import { gunzipSync } from 'node:zlib';
import { setUpAccount, setUpServer } from '../../../../test/support/serverSetUp';
import { buildApp } from '../../buildApp';

const server = setUpServer();
const account = setUpAccount(server);

const getBody = async (url: string) => (await server.app.inject(url)).body;

function changeHandle(handle: string) {
  const { businessName, themeId, currency, timeZone, country } = account.stylist;
  const body = { businessName, themeId, currency, timeZone, country, handle };
  return server.app.inject({ method: 'PUT', url: '/account', headers: account.headers, body });
}

describe('content', () => {
  it('shows only published posts', async () => {
    await account.createPost({ caption: 'Honey balayage' });
    await account.createPost({ caption: 'Caramel curls', isPublic: false });
    const body = await getBody(account.pageUrl);
    expect(body).toContain('Honey balayage');
    expect(body).not.toContain('Caramel curls');
  });

  it('returns 404 for the page of a private post', async () => {
    const { id } = await account.createPost({ isPublic: false });
    expect((await server.app.inject(`${account.pageUrl}/posts/${id}`)).statusCode).toBe(404);
  });

  it('filters the gallery by tag', async () => {
    await account.createPost({ caption: 'Honey balayage', tags: ['Blonde & warm'] });
    await account.createPost({ caption: 'Copper gloss', tags: ['Red'] });
    const body = await getBody(`${account.pageUrl}/posts?tag=Blonde+%26+warm`);
    expect(body).toContain('Honey balayage');
    expect(body).not.toContain('Copper gloss');
  });

  it('uses the after photo as the link preview of a post', async () => {
    const { id, afterUrl } = await account.createPost();
    expect(await getBody(`${account.pageUrl}/posts/${id}`)).toContain(
      `property="og:image" content="${afterUrl}"`,
    );
  });

  it('returns exactly the public fields of a post as JSON', async () => {
    const { id, afterUrl } = await account.createPost({ caption: 'Bob', tags: ['Cuts'] });
    expect((await server.app.inject(`/public/${account.handle}`)).json().posts).toEqual([
      { id, beforeUrl: null, afterUrl, caption: 'Bob', tags: ['Cuts'], serviceId: null },
    ]);
  });
});

describe('caching', () => {
  it('shows an edit on the next request, on another instance too', async () => {
    const otherInstance = buildApp(server.dependencies);
    await otherInstance.inject(account.pageUrl);
    await account.updateStylist({ bio: 'Curls only' });
    expect((await otherInstance.inject(account.pageUrl)).body).toContain('Curls only');
    await otherInstance.close();
  });

  it('does not share a version check that started before the request', async () => {
    const { pool } = server.dependencies;
    const runQuery = pool.query.bind(pool);
    await getBody(account.pageUrl);
    let bodyAfterEdit = '';
    // The edit and the second request happen while the first check's result is in transit.
    jest.spyOn(pool, 'query').mockImplementationOnce(async query => {
      const result = await runQuery(query);
      await account.updateStylist({ bio: 'Curls only' });
      bodyAfterEdit = await getBody(account.pageUrl);
      return result;
    });
    await getBody(account.pageUrl);
    expect(bodyAfterEdit).toContain('Curls only');
  });

  it('returns 404 once the account is deleted', async () => {
    await getBody(account.pageUrl);
    await server.app.inject({ method: 'DELETE', url: '/account', headers: account.headers });
    expect((await server.app.inject(account.pageUrl)).statusCode).toBe(404);
  });

  it('returns 304 for an unchanged page', async () => {
    const headers = { 'if-none-match': (await server.app.inject(account.pageUrl)).headers.etag };
    expect((await server.app.inject({ url: account.pageUrl, headers })).statusCode).toBe(304);
  });

  it('compresses the page for a client that accepts gzip', async () => {
    const headers = { 'accept-encoding': 'gzip, br' };
    const { rawPayload } = await server.app.inject({ url: account.pageUrl, headers });
    expect(gunzipSync(rawPayload).toString()).toBe(await getBody(account.pageUrl));
  });
});

describe('addresses', () => {
  it.each(['/@HANDLE', '/@HANDLE/posts?tag=Red', '/@HANDLE/book', '/public/HANDLE'])(
    'redirects %s from a former handle',
    async path => {
      const newHandle = `${account.handle}-new`;
      await changeHandle(newHandle);
      const { statusCode, headers } = await server.app.inject(
        path.replace('HANDLE', account.handle),
      );
      expect([statusCode, headers.location]).toEqual([301, path.replace('HANDLE', newHandle)]);
    },
  );

  it('accepts a booking request for a former handle', async () => {
    await changeHandle(`${account.handle}-new`);
    expect((await account.submitRequest()).statusCode).toBe(201);
  });

  it('renders a page for a link with a broken percent escape', async () => {
    const { headers } = await server.app.inject(`/@${account.handle}%e2`);
    expect(headers['content-type']).toContain('text/html');
  });

  it.each([
    ['upper case', (handle: string) => `/@${handle.toUpperCase()}`],
    ['a trailing slash', (handle: string) => `/@${handle}/`],
    ['an encoded @', (handle: string) => `/%40${handle}`],
  ])('opens a link with %s', async (_, getPath) => {
    const response = await fetch(server.url + getPath(account.handle));
    expect([response.status, response.url]).toEqual([200, account.pageUrl]);
  });

  it.each(['/@nobody-here', '/@a%00b', '/@nobody-here/unknown'])(
    'renders a 404 page for %s',
    async url => {
      const { statusCode, body } = await server.app.inject(url);
      expect([statusCode, body]).toEqual([404, expect.stringContaining('Page not found')]);
    },
  );

  it.each(['/unknown', '/public/nobody-here'])('returns a JSON 404 for %s', async url => {
    const response = await server.app.inject(url);
    expect([response.statusCode, response.json().error.code]).toEqual([404, 'not_found']);
  });

  it('renders an error page when the database fails', async () => {
    jest.spyOn(server.dependencies.pool, 'query').mockRejectedValueOnce(new Error('ECONNRESET'));
    const { statusCode, body } = await server.app.inject(account.pageUrl);
    expect([statusCode, body]).toEqual([500, expect.stringContaining('Something went wrong')]);
  });
});
