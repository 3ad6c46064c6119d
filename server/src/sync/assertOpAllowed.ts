import type { SyncOp } from '@foilio/domain/sync/protocol';
import { SERVER_OWNED_STYLIST_FIELDS } from '@foilio/domain/sync/serverOwnedFields';
import { OpRejection } from './OpRejection';

const WRITABLE_BOOKING_REQUEST_FIELDS = ['status', 'clientId'];

function findReadOnlyField({ entity, payload }: SyncOp): string | undefined {
  if (entity === 'stylist') return SERVER_OWNED_STYLIST_FIELDS.find(field => field in payload);
  if (entity !== 'bookingRequest') return undefined;
  return Object.keys(payload).find(field => !WRITABLE_BOOKING_REQUEST_FIELDS.includes(field));
}

/** Only the server creates the stylist and booking requests, and it owns some of their fields. */
export function assertOpAllowed(op: SyncOp, recordExists: boolean): void {
  if (op.op === 'delete') {
    if (op.entity === 'stylist')
      throw new OpRejection('read_only', 'stylist cannot be deleted through sync');
    return;
  }
  if (!recordExists && (op.entity === 'stylist' || op.entity === 'bookingRequest')) {
    throw new OpRejection('read_only', `${op.entity} cannot be created through sync`);
  }
  const readOnlyField = findReadOnlyField(op);
  if (readOnlyField !== undefined) {
    throw new OpRejection(
      'read_only',
      `${op.entity}.${readOnlyField.slice(0, 100)} cannot be written through sync`,
    );
  }
}
