import {
  codeRequestSchema,
  socialSignInRequestSchema,
  verifyRequestSchema,
} from '@foilio/domain/api/account';
import { findOrCreateAccount } from '../account/accounts';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { authenticateIdentity } from '../identity/authenticateIdentity';
import { createSession, deleteSession } from './sessions';
import { consumeSignInCode, sendSignInCode } from './signInCodes';

export function registerAuthRoutes(app: App, dependencies: ServerDependencies): void {
  app.post('/auth/code', { schema: { body: codeRequestSchema } }, async (request, reply) => {
    await sendSignInCode(dependencies, request.body.email, request.ip);
    return reply.status(204).send();
  });

  app.post('/auth/verify', { schema: { body: verifyRequestSchema } }, async request => {
    const { email, code } = request.body;
    await consumeSignInCode(dependencies, email, code);
    return createSession(dependencies, await findOrCreateAccount(dependencies, email));
  });

  app.post('/auth/social', { schema: { body: socialSignInRequestSchema } }, async request =>
    createSession(dependencies, await authenticateIdentity(dependencies, request.body)),
  );

  app.delete('/auth/session', async (request, reply) => {
    await deleteSession(dependencies.pool, request);
    return reply.status(204).send();
  });
}
