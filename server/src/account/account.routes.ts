import { accountRequestSchema } from '@foilio/domain/api/account';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { deleteAccount } from './deleteAccount';
import { saveStylist } from './saveStylist';

export function registerAccountRoutes(app: App, dependencies: ServerDependencies): void {
  app.put('/account', { schema: { body: accountRequestSchema } }, async request => ({
    stylist: await saveStylist(dependencies, request.stylistId, request.body),
  }));

  app.delete('/account', async (request, reply) => {
    await deleteAccount(dependencies, request.log, request.stylistId);
    return reply.status(204).send();
  });
}
