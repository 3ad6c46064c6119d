import { generateKeyPairSync, randomUUID } from 'node:crypto';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { createAppleIdentityClient } from '../appleIdentityClient';
import { createGoogleIdentityClient } from '../googleIdentityClient';

export const APPLE_ISSUER = 'https://appleid.apple.com';
export const BUNDLE_ID = 'app.foilio';
export const GOOGLE_CLIENT_ID = 'web-client.apps.googleusercontent.com';
const TEAM_ID = 'TEAM123456';
const KEY_ID = 'provider-key';

/** Serves the key, token and revocation endpoints on loopback, and returns real clients for them. */
export async function startMockProviders(clock) {
  const providerKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const developerKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subjectByCode = new Map<string, string>();
  const state = { isAvailable: true, revokedTokens: [] as string[] };

  function signIdToken(claims, privateKey = providerKeys.privateKey) {
    const exp = clock.getNowMs() / 1000 + 600;
    return new SignJWT({ exp, jti: randomUUID(), ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign(privateKey);
  }

  function createAuthorizationCode(subject: string) {
    const code = randomUUID();
    subjectByCode.set(code, subject);
    return code;
  }

  async function authenticateClient({ body }, reply) {
    await jwtVerify(body.client_secret, developerKeys.publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      subject: body.client_id,
      audience: APPLE_ISSUER,
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(clock.getNowMs()),
    }).catch(() => reply.status(400).send({ error: 'invalid_client' }));
  }

  const app = Fastify({ forceCloseConnections: true }).register(formbody);
  app.addHook('onRequest', async (_request, reply) => {
    if (!state.isAvailable) return reply.status(503).send();
  });
  app.get('/auth/keys', async () => ({
    keys: [{ ...providerKeys.publicKey.export({ format: 'jwk' }), kid: KEY_ID, alg: 'RS256' }],
  }));
  app.post('/auth/token', { preHandler: authenticateClient }, async ({ body }, reply) => {
    const subject = subjectByCode.get(body.code);
    subjectByCode.delete(body.code);
    if (!subject || body.grant_type !== 'authorization_code') {
      return reply.status(400).send({ error: 'invalid_grant' });
    }
    return { id_token: await signIdToken({ sub: subject }), refresh_token: `refresh-${subject}` };
  });
  app.post('/auth/revoke', { preHandler: authenticateClient }, async ({ body }, reply) => {
    state.revokedTokens.push(body.token);
    return reply.send();
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const appleConfig = {
    bundleId: BUNDLE_ID,
    teamId: TEAM_ID,
    keyId: 'developer-key',
    privateKey: developerKeys.privateKey,
  };
  const createClients = () => ({
    apple: createAppleIdentityClient(appleConfig, clock, url),
    google: createGoogleIdentityClient([GOOGLE_CLIENT_ID], clock, `${url}/auth/keys`),
  });
  return { state, createClients, signIdToken, createAuthorizationCode, close: () => app.close() };
}
