import { z } from 'zod';
import type { Stylist } from '../entities/stylist';

export const PRO_PRODUCT_ID = 'foilio_pro_monthly';

export const purchaseProofSchema = z.discriminatedUnion('store', [
  z.object({ store: z.literal('apple'), signedTransaction: z.string().min(1).max(32_768) }),
  z.object({ store: z.literal('google'), purchaseToken: z.string().min(1).max(4096) }),
]);

export type PurchaseProof = z.output<typeof purchaseProofSchema>;
export type PlanResponse = Pick<Stylist, 'plan' | 'proUntil'>;
