import { randomUUID } from 'node:crypto';
import { toInstant } from '@foilio/domain/time/instant';
import type { ServerDependencies } from '../../dependencies';
import { runAccountTransaction, type AccountTransaction } from '../../sync/accountTransaction';
import { createServerRecord } from '../../sync/serverWrites';
import { findById, type PublicProfile } from '../profile/publicProfile';
import { hasSchedule, isSlotAvailable } from './availableSlots';
import { countSubmission } from './rateLimit';
import { enqueueRequestEmail } from './requestEmailQueue';
import { createFieldError, type BookingRequestInput } from './submission';

async function findIdenticalRequestId(
  { client, stylistId }: AccountTransaction,
  input: BookingRequestInput,
): Promise<string | undefined> {
  const { rows } = await client.query<{ id: string }>(
    "SELECT id FROM records WHERE stylist_id = $1 AND entity = 'bookingRequest' AND payload @> $2",
    [stylistId, input],
  );
  return rows[0]?.id;
}

/** A repeated submission returns the first request, even after its slot has been booked. */
export async function saveBookingRequest(
  dependencies: ServerDependencies,
  profile: PublicProfile,
  input: BookingRequestInput,
  ipAddress: string,
): Promise<{ requestId: string; isNew: boolean }> {
  const nowMs = dependencies.clock.getNowMs();
  const service = hasSchedule(profile) ? findById(profile.services, input.serviceId) : undefined;
  const isAvailable =
    !service || (await isSlotAvailable(dependencies, profile, service, input.preferredStart));

  return runAccountTransaction(dependencies.pool, profile.stylistId, async transaction => {
    const existingId = await findIdenticalRequestId(transaction, input);
    if (existingId) return { requestId: existingId, isNew: false };
    if (!isAvailable) {
      throw createFieldError({ preferredStart: 'That time isn’t open any more. Choose another.' });
    }
    await countSubmission(transaction, ipAddress, nowMs);
    const { id } = await createServerRecord(
      transaction,
      'bookingRequest',
      randomUUID(),
      { ...input, stylistHandle: profile.handle },
      toInstant(nowMs),
    );
    await enqueueRequestEmail(transaction, id, nowMs);
    return { requestId: id, isNew: true };
  });
}
