import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { UnsecuredJWT } from 'jose';
import { startTestServer, type TestServer } from '../../../../test/support/testServer';
import { resumeAccountDeletions } from '../../account/deleteAccount';
import { APPLE_ISSUER, BUNDLE_ID, GOOGLE_CLIENT_ID, startMockProviders } from './mockProviders';

const NONCE = 'raw-nonce';
const GOOGLE_CLAIMS = { iss: 'https://accounts.google.com', aud: GOOGLE_CLIENT_ID };
const APPLE_CLAIMS = {
  iss: APPLE_ISSUER,
  aud: BUNDLE_ID,
  nonce: createHash('sha256').update(NONCE).digest('hex'),
};

let server: TestServer;
let providers: Awaited<ReturnType<typeof startMockProviders>>;
let subject: string;

beforeAll(async () => {
  server = await startTestServer();
  providers = await startMockProviders(server.clock);
});
afterAll(() => Promise.all([server.close(), providers.close()]));

beforeEach(() => {
  subject = randomUUID();
  providers.state.isAvailable = true;
  server.dependencies.identityClients = providers.createClients();
});

async function createGoogleRequest(claims = {}, privateKey?) {
  const idToken = await providers.signIdToken(
    { ...GOOGLE_CLAIMS, sub: subject, ...claims },
    privateKey,
  );
  return { provider: 'google', idToken };
}

async function createAppleRequest(claims = {}, privateKey?) {
  const idToken = await providers.signIdToken(
    { ...APPLE_CLAIMS, sub: subject, ...claims },
    privateKey,
  );
  const authorizationCode = providers.createAuthorizationCode(subject);
  return { provider: 'apple', idToken, nonce: NONCE, authorizationCode };
}

async function signIn(body) {
  return (await server.app.inject({ method: 'POST', url: '/auth/social', body })).json();
}

const getErrorCode = async body => (await signIn(body)).error?.code;

describe.each([
  ['Google', createGoogleRequest],
  ['Apple', createAppleRequest],
])('%s', (_name, createRequest) => {
  it('creates an account for a new identity', async () => {
    const email = `${subject}@foilio.test`;
    expect(await signIn(await createRequest({ email, email_verified: true }))).toEqual({
      token: expect.any(String),
      email,
      stylist: null,
    });
  });

  it.each([true, 'true'])('links by email when email_verified is %p', async isVerified => {
    const { email, stylist } = await server.createAccount();
    const request = await createRequest({ email: email.toUpperCase(), email_verified: isVerified });
    expect((await signIn(request)).stylist.id).toBe(stylist.id);
  });

  it.each([false, 'false', undefined])(
    'ignores the email when email_verified is %p',
    async isVerified => {
      const { email } = await server.createAccount();
      const request = await createRequest({ email, email_verified: isVerified });
      expect(await signIn(request)).toMatchObject({ email: null, stylist: null });
    },
  );

  it('keeps the account of an identity whose email changed', async () => {
    const { email, stylist } = await server.createAccount();
    await signIn(await createRequest({ email, email_verified: true }));
    const request = await createRequest({ email: 'new@foilio.test', email_verified: true });
    expect((await signIn(request)).stylist.id).toBe(stylist.id);
  });

  it.each([
    ['another issuer', { iss: 'https://issuer.test' }],
    ['another audience', { aud: 'another-app' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('refuses a token with %s', async (_description, claims) => {
    expect(await getErrorCode(await createRequest(claims))).toBe('identity_invalid');
  });

  it('refuses a token signed with another key', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    expect(await getErrorCode(await createRequest({}, privateKey))).toBe('identity_invalid');
  });

  it.each([
    ['an unsigned token', new UnsecuredJWT({ ...GOOGLE_CLAIMS, sub: 'a', exp: 4e9 }).encode()],
    ['a dev token', 'fake:pro@foilio.test'],
    ['an empty token', ''],
  ])('refuses %s', async (_description, idToken) => {
    expect(await getErrorCode({ ...(await createRequest()), idToken })).toBe('identity_invalid');
  });

  it('reports an unreachable provider', async () => {
    providers.state.isAvailable = false;
    expect(await getErrorCode(await createRequest())).toBe('provider_unavailable');
  });

  it('reports a provider that is not configured', async () => {
    server.dependencies.identityClients = {};
    expect(await getErrorCode(await createRequest())).toBe('provider_unavailable');
  });
});

describe('Google tokens', () => {
  it('accepts the issuer without its scheme', async () => {
    const request = await createGoogleRequest({ iss: 'accounts.google.com' });
    expect(await signIn(request)).toHaveProperty('token');
  });

  it('accepts a token once, also when it is sent concurrently', async () => {
    const request = await createGoogleRequest();
    const errorCodes = await Promise.all([1, 2, 3].map(() => getErrorCode(request)));
    expect(errorCodes.sort()).toEqual(['identity_invalid', 'identity_invalid', undefined]);
  });

  it('refuses a used token whose signature is encoded differently', async () => {
    const request = await createGoogleRequest();
    await signIn(request);
    const paddedRequest = { ...request, idToken: `${request.idToken}==` };
    expect(await getErrorCode(paddedRequest)).toBe('identity_invalid');
  });
});

describe('Apple tokens', () => {
  function deleteAccount(token: string) {
    const headers = { authorization: `Bearer ${token}` };
    return server.app.inject({ method: 'DELETE', url: '/account', headers });
  }

  it.each(['another-hash', undefined])('refuses the nonce claim %p', async nonce => {
    expect(await getErrorCode(await createAppleRequest({ nonce }))).toBe('identity_invalid');
  });

  it('refuses an unknown authorization code', async () => {
    const request = { ...(await createAppleRequest()), authorizationCode: 'unknown' };
    expect(await getErrorCode(request)).toBe('identity_invalid');
  });

  it("refuses another user's authorization code", async () => {
    const authorizationCode = providers.createAuthorizationCode('another-user');
    const request = { ...(await createAppleRequest()), authorizationCode };
    expect(await getErrorCode(request)).toBe('identity_invalid');
  });

  it('revokes the refresh token when the account is deleted', async () => {
    await deleteAccount((await signIn(await createAppleRequest())).token);
    expect(providers.state.revokedTokens).toContain(`refresh-${subject}`);
  });

  it('revokes the refresh token later when Apple is unreachable during the deletion', async () => {
    const { token } = await signIn(await createAppleRequest());
    providers.state.isAvailable = false;
    expect((await deleteAccount(token)).statusCode).toBe(204);

    providers.state.isAvailable = true;
    await resumeAccountDeletions(server.dependencies, server.app.log);
    expect(providers.state.revokedTokens).toContain(`refresh-${subject}`);
  });
});
