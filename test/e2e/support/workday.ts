import type { EntityInput } from '@foilio/domain/entities/entities';
import type { DevAccount } from '../../../dev/seed/createDevAccount';
import { postJson, pushRecord } from './serverApi';

/** Creates a client and a 60-minute appointment for them. */
export async function pushBooking(
  account: DevAccount,
  client: EntityInput<'client'>,
  start: string,
  service = 'Cut and style',
) {
  const clientId = await pushRecord(account, 'client', client);
  await pushRecord(account, 'appointment', { clientId, service, start, durationMin: 60 });
}

/** Sends a booking request as a visitor of the public page would. */
export function submitRequest(account: DevAccount, fields: object = {}) {
  return postJson<{ id: string }>(`/public/${account.stylist.handle}/requests`, {
    name: 'Lily Vega',
    phone: '+17735550142',
    service: 'Balayage',
    preferredStart: '2027-04-15T15:00:00Z',
    ...fields,
  });
}
