import type { Post } from '@foilio/domain/entities/post';
import type { Appointment, BookingRequest } from '@foilio/domain/entities/scheduling';
import type { AppointmentTiming } from '@foilio/domain/scheduling/conflicts';
import { DEFAULT_TIMING, pickTiming } from '@foilio/domain/scheduling/processingGap';
import type { SqlExecutor } from '../../core/database/Database';
import { countRecords, findRecord, listRecords } from '../../core/database/readRecords';
import type { TableName } from '../../core/database/TableName';
import type { Page } from '../../core/query/usePagedQuery';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import type { AppointmentWithClient } from '../appointments/appointments.repository';
import { findConflict } from '../appointments/availability.repository';
import { findClientsByPhone, type ClientSummary } from '../clients/clientSummary';

export type RequestStatus = BookingRequest['status'];

export interface RequestListItem {
  /** Its `status` is the effective one. */
  request: BookingRequest;
  post: Post | null;
  appointment: Appointment | null;
  /** Set only for a pending request. */
  conflict: AppointmentWithClient | null;
  /** Set only for a pending request. */
  clientsWithSamePhone: ClientSummary[];
}

export const REQUEST_TABLES: readonly TableName[] = [
  'bookingRequest',
  'appointment',
  'client',
  'post',
  'service',
];

const PREVIEW_COUNT = 3;

// One device can decline a request while another accepts it. The appointment decides.
const HAS_APPOINTMENT =
  'EXISTS (SELECT 1 FROM appointment WHERE bookingRequestId = bookingRequest.id)';
const STATUS_CONDITIONS: Record<RequestStatus, string> = {
  pending: `status = 'pending' AND NOT ${HAS_APPOINTMENT}`,
  accepted: `status = 'accepted' OR ${HAS_APPOINTMENT}`,
  declined: `status = 'declined' AND NOT ${HAS_APPOINTMENT}`,
};

export function countPendingRequests(database: SqlExecutor): Promise<number> {
  return countRecords(database, 'bookingRequest', `WHERE ${STATUS_CONDITIONS.pending}`);
}

/**
 * Pending requests come in the order that they need an answer, and the others newest first. A
 * request that has an appointment is accepted, whatever its stored status.
 */
export async function listRequests(
  database: SqlExecutor,
  status: RequestStatus,
  { limit, offset }: Page,
): Promise<BookingRequest[]> {
  const order = status === 'pending' ? 'preferredStart, createdAt' : 'createdAt DESC';
  const clauses = `WHERE ${STATUS_CONDITIONS[status]} ORDER BY ${order}, id LIMIT ? OFFSET ?`;
  const requests = await listRecords(database, 'bookingRequest', clauses, [limit, offset]);
  return requests.map(request => ({ ...request, status }));
}

export async function readPendingRequests(database: SqlExecutor) {
  return {
    earliest: await listRequests(database, 'pending', { limit: PREVIEW_COUNT, offset: 0 }),
    totalCount: await countPendingRequests(database),
  };
}

export async function readRequestTiming(
  database: SqlExecutor,
  { serviceId, preferredStart }: BookingRequest,
): Promise<AppointmentTiming> {
  const service = serviceId === null ? null : await findRecord(database, 'service', serviceId);
  return { ...pickTiming(service ?? DEFAULT_TIMING), start: preferredStart };
}

export async function listRequestItems(
  database: SqlExecutor,
  status: RequestStatus,
  page: Page,
): Promise<RequestListItem[]> {
  const requests = await listRequests(database, status, page);
  const isPending = status === 'pending';
  const posts = await listRecords(
    database,
    'post',
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(requests.map(request => request.postId))],
  );
  const appointments = await listRecords(
    database,
    'appointment',
    'WHERE bookingRequestId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(requests.map(request => request.id))],
  );

  const items: RequestListItem[] = [];
  for (const request of requests) {
    items.push({
      request,
      post: posts.find(post => post.id === request.postId) ?? null,
      appointment:
        appointments.find(({ bookingRequestId }) => bookingRequestId === request.id) ?? null,
      conflict: isPending
        ? await findConflict(database, await readRequestTiming(database, request))
        : null,
      clientsWithSamePhone: isPending ? await findClientsByPhone(database, request.phone) : [],
    });
  }
  return items;
}

export function setRequestStatus(
  writer: RecordWriter,
  { id, status }: { id: string; status: 'pending' | 'declined' },
): Promise<BookingRequest> {
  return writer.update('bookingRequest', id, { status });
}
