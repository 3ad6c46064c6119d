import type { PlanResponse, PurchaseProof } from '@foilio/domain/api/billing';
import { ApiError } from '../../core/api/apiClient';
import type { Billing } from '../../core/device/identity.types';
import type { AccountSession } from '../../core/session/AccountSession';

export type PurchaseOutcome =
  | 'activated'
  | 'pending'
  | 'cancelled'
  | 'storeFailed'
  /** The server could not be asked. The purchase stays unfinished and is sent again later. */
  | 'unconfirmed'
  | 'refused'
  | 'otherAccount'
  | 'nothingToRestore';

/** The server alone decides the plan, which then arrives through sync. */
export async function redeemPurchase(
  session: AccountSession,
  billing: Billing,
  proof: PurchaseProof,
): Promise<PurchaseOutcome> {
  try {
    const { data } = await session.api.post<PlanResponse>('/billing/verify', proof);
    await session.synchronize();
    await billing.finishPurchase(proof);
    return data.plan === 'pro' ? 'activated' : 'nothingToRestore';
  } catch (error) {
    if (!(error instanceof ApiError) || error.isTransient) return 'unconfirmed';
    return error.code === 'purchase_belongs_to_other_account' ? 'otherAccount' : 'refused';
  }
}

export async function redeemPurchases(
  session: AccountSession,
  billing: Billing,
  proofs: PurchaseProof[],
): Promise<PurchaseOutcome> {
  let outcome: PurchaseOutcome = 'nothingToRestore';
  for (const proof of proofs) {
    outcome = await redeemPurchase(session, billing, proof);
    if (outcome === 'activated') break;
  }
  return outcome;
}

export async function purchasePro(
  session: AccountSession,
  billing: Billing,
): Promise<PurchaseOutcome> {
  const result = await billing.purchase(session.stylistId).catch(() => null);
  if (!result) return 'storeFailed';
  return result.status === 'purchased'
    ? redeemPurchase(session, billing, result.proof)
    : result.status;
}

export async function restorePro(
  session: AccountSession,
  billing: Billing,
): Promise<PurchaseOutcome> {
  const proofs = await billing.restore().catch(() => null);
  return proofs ? redeemPurchases(session, billing, proofs) : 'storeFailed';
}
