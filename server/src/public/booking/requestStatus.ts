import { idSchema } from '@foilio/domain/entities/fields';
import type { Appointment, BookingRequest } from '@foilio/domain/entities/scheduling';
import { addMinutes, toInstant, type Instant } from '@foilio/domain/time/instant';
import type { Queryable } from '../../database/pool';
import type { ServerDependencies } from '../../dependencies';
import { findRecord } from '../../sync/readRecords';
import { findById, type PublicPost, type PublicProfile } from '../profile/publicProfile';

export type RequestState = 'pending' | 'expired' | 'declined' | 'booked' | 'cancelled' | 'ended';

type LinkedAppointment = Pick<Appointment, 'id' | 'start' | 'durationMin' | 'status' | 'serviceId'>;

/** All that the holder of a status link may see. */
export interface RequestStatus {
  requestId: string;
  state: RequestState;
  serviceName: string;
  /** Absent unless the service is listed. */
  serviceId: string | undefined;
  /** The appointment's start when there is one, and the requested start otherwise. */
  start: Instant;
  appointment: Pick<Appointment, 'id' | 'durationMin'> | undefined;
  post: PublicPost | undefined;
}

/** Prefers an appointment that is not cancelled. */
async function findLinkedAppointment(
  database: Queryable,
  stylistId: string,
  requestId: string,
): Promise<LinkedAppointment | undefined> {
  const { rows } = await database.query<LinkedAppointment>(
    `SELECT id, payload ->> 'start' AS start, payload -> 'durationMin' AS "durationMin",
            payload ->> 'status' AS status, payload ->> 'serviceId' AS "serviceId"
     FROM records
     WHERE stylist_id = $1 AND entity = 'appointment' AND payload ->> 'bookingRequestId' = $2
     ORDER BY payload ->> 'status' = 'cancelled', updated_at DESC LIMIT 1`,
    [stylistId, requestId],
  );
  return rows[0];
}

function getRequestState(
  request: BookingRequest,
  appointment: LinkedAppointment | undefined,
  now: Instant,
): RequestState {
  if (appointment?.status === 'cancelled') return 'cancelled';
  if (appointment) {
    const isUpcoming = addMinutes(appointment.start, appointment.durationMin) > now;
    return appointment.status === 'booked' && isUpcoming ? 'booked' : 'ended';
  }
  // Accepting creates an appointment, so an accepted request without one had it deleted.
  if (request.status === 'accepted') return 'cancelled';
  if (request.status === 'declined') return 'declined';
  return request.preferredStart > now ? 'pending' : 'expired';
}

/** Returns null for an unknown or erased request. */
export async function findRequestStatus(
  { pool, clock }: ServerDependencies,
  profile: PublicProfile,
  requestId: string,
): Promise<RequestStatus | null> {
  if (!idSchema.safeParse(requestId).success) return null;
  const request = await findRecord(pool, profile.stylistId, 'bookingRequest', requestId);
  if (!request) return null;
  const appointment = await findLinkedAppointment(pool, profile.stylistId, request.id);
  const bookedService = findById(profile.services, appointment?.serviceId);
  return {
    requestId: request.id,
    state: getRequestState(request, appointment, toInstant(clock.getNowMs())),
    // The appointment's own service text is the stylist's private wording.
    serviceName: bookedService?.name ?? request.service,
    serviceId: (bookedService ?? findById(profile.services, request.serviceId))?.id,
    start: appointment?.start ?? request.preferredStart,
    appointment: appointment && { id: appointment.id, durationMin: appointment.durationMin },
    post: findById(profile.posts, request.postId),
  };
}
