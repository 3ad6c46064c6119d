import { generateKeyPairSync } from 'node:crypto';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { jwtVerify, UnsecuredJWT } from 'jose';
import { createAppStoreClient } from '../appStoreClient';
import { createGooglePlayClient } from '../googlePlayClient';

const APP_ID = 'app.foilio';
const ISSUER_ID = 'issuer-id';
const SERVICE_ACCOUNT_EMAIL = 'billing@foilio.test';
const ACCESS_TOKEN = 'google-access-token';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

export const encodeJws = payload => new UnsecuredJWT(payload).encode();

/** Serves both stores' APIs on loopback, and returns real clients for them. */
export async function startMockStores(clock) {
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const appleSubscriptions = new Map();
  const googleSubscriptions = new Map();
  /** Requests whose path contains `pathPart` get `status`. */
  const state = { failure: null as { pathPart: string; status: number } | null, requestCount: 0 };

  const app = Fastify({ forceCloseConnections: true }).register(formbody);
  app.addHook('onRequest', async (request, reply) => {
    state.requestCount += 1;
    if (state.failure && request.url.includes(state.failure.pathPart)) {
      return reply.status(state.failure.status).send();
    }
  });

  async function verifyServiceToken(token, publicKey, issuer, audience) {
    const currentDate = new Date(clock.getNowMs());
    const options = { issuer, audience, currentDate, typ: 'JWT', maxTokenAge: '1h' };
    return (await jwtVerify(token, publicKey, options)).payload;
  }

  app.get('/:environment/inApps/v1/subscriptions/:id', async ({ headers, params }, reply) => {
    const token = headers.authorization.replace('Bearer ', '');
    const { bid } = await verifyServiceToken(
      token,
      appleKeys.publicKey,
      ISSUER_ID,
      'appstoreconnect-v1',
    );
    if (bid !== APP_ID) return reply.status(401).send();

    const subscription = appleSubscriptions.get(params.id);
    if (subscription?.environment !== params.environment) {
      return reply.status(404).send({ errorCode: 4040010 });
    }
    const { status, gracePeriodExpiresDate, ...transaction } = subscription;
    const lastTransaction = {
      status,
      signedTransactionInfo: encodeJws(transaction),
      signedRenewalInfo: encodeJws({ gracePeriodExpiresDate }),
    };
    return { bundleId: APP_ID, data: [{ lastTransactions: [lastTransaction] }] };
  });

  app.post('/token', async ({ body }, reply) => {
    const { scope } = await verifyServiceToken(
      body.assertion,
      googleKeys.publicKey,
      SERVICE_ACCOUNT_EMAIL,
      `${url}/token`,
    );
    const isValid =
      scope === 'https://www.googleapis.com/auth/androidpublisher' &&
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer';
    return isValid ? { access_token: ACCESS_TOKEN, expires_in: 3599 } : reply.status(400).send();
  });

  async function requireAccessToken({ headers }, reply) {
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return reply.status(401).send();
  }
  app.get(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    { preHandler: requireAccessToken },
    async ({ params }, reply) => googleSubscriptions.get(params.token) ?? reply.status(400).send(),
  );
  app.post(
    `${PURCHASES_PATH}/subscriptions/foilio_pro_monthly/tokens/:action`,
    { preHandler: requireAccessToken },
    async ({ params }, reply) => {
      const subscription = googleSubscriptions.get(params.action.replace(/:acknowledge$/, ''));
      subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return reply.status(204).send();
    },
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const clients = {
    apple: createAppStoreClient(
      { bundleId: APP_ID, issuerId: ISSUER_ID, keyId: 'key', privateKey: appleKeys.privateKey },
      clock,
      { production: `${url}/production`, sandbox: `${url}/sandbox` },
    ),
    google: createGooglePlayClient(
      {
        packageName: APP_ID,
        serviceAccountEmail: SERVICE_ACCOUNT_EMAIL,
        keyId: 'key',
        privateKey: googleKeys.privateKey,
      },
      clock,
      { token: `${url}/token`, api: url },
    ),
  };
  return { clients, state, appleSubscriptions, googleSubscriptions, close: () => app.close() };
}
