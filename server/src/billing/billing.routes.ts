import { purchaseProofSchema } from '@foilio/domain/api/billing';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { verifyPurchase } from './verifyPurchase';

export function registerBillingRoutes(app: App, dependencies: ServerDependencies): void {
  app.post('/billing/verify', { schema: { body: purchaseProofSchema } }, request =>
    verifyPurchase(dependencies, request.log, request.stylistId, request.body),
  );
}
