import { randomUUID } from 'node:crypto';
import type { Stylist } from '@foilio/domain/entities/stylist';
import { DAY_MS } from '@foilio/domain/time/durations';
import { toInstant } from '@foilio/domain/time/instant';
import { z } from 'zod';
import { findOrCreateAccount } from '../../server/src/account/accounts';
import { saveStylist } from '../../server/src/account/saveStylist';
import { createSession } from '../../server/src/auth/sessions';
import type { ServerDependencies } from '../../server/src/dependencies';
import { runAccountTransaction } from '../../server/src/sync/accountTransaction';
import { updateServerRecord } from '../../server/src/sync/serverWrites';
import { seedSalon } from './seedSalon';

export const devAccountOptionsSchema = z.object({
  email: z.email().optional(),
  handle: z.string().optional(),
  businessName: z.string().default('Juniper Hair'),
  themeId: z.int().default(1),
  timeZone: z.string().default('America/Chicago'),
  /** A lapsed account is free, and its Pro plan ended a week ago. */
  plan: z.enum(['free', 'pro', 'lapsed']).default('free'),
  /** Fills the account with clients, appointments, posts, money and supplies. */
  hasSalonData: z.boolean().default(false),
});

export type DevAccountOptions = z.input<typeof devAccountOptionsSchema>;

export interface DevAccount {
  token: string;
  email: string;
  stylist: Stylist;
}

/** Creates an account that has completed Business Setup, and a session for it. */
export async function createDevAccount(
  dependencies: ServerDependencies,
  options: DevAccountOptions = {},
): Promise<DevAccount> {
  const uniqueName = `stylist-${randomUUID().slice(0, 8)}`;
  const {
    email = `${uniqueName}@foilio.test`,
    handle = uniqueName,
    plan,
    hasSalonData,
    ...profile
  } = devAccountOptionsSchema.parse(options);

  const account = await findOrCreateAccount(dependencies, email);
  const stylist = await saveStylist(dependencies, account.stylistId, {
    ...profile,
    handle,
    currency: 'USD',
    country: 'US',
  });
  if (plan !== 'free') {
    const isPro = plan === 'pro';
    const proUntil = toInstant(dependencies.clock.getNowMs() + (isPro ? 365 : -7) * DAY_MS);
    await runAccountTransaction(dependencies.pool, stylist.id, transaction =>
      updateServerRecord(transaction, 'stylist', stylist.id, {
        plan: isPro ? 'pro' : 'free',
        proUntil,
      }),
    );
  }
  if (hasSalonData) await seedSalon(dependencies, stylist);

  const session = await createSession(dependencies, account);
  return { token: session.token, email, stylist: session.stylist ?? stylist };
}
