import { DAY_MS, HOUR_MS } from '@foilio/domain/time/durations';
import { toInstant } from '@foilio/domain/time/instant';
import type { SalonBuilder } from './SalonBuilder';
import type { SeedClient } from './seedClients';
import type { PostCaption, PostIds } from './seedPortfolio';
import { SEED_SERVICES, type ServiceIds, type ServiceKey } from './seedServices';

const UNBOOKED_REQUESTS = [
  {
    name: 'Lily Vega',
    phone: '+17735550142',
    status: 'pending',
    serviceKey: 'balayage',
    caption: 'Honey balayage',
    dayOffset: 3,
    ageHours: 2,
    message: 'I love this look! My hair is dark brown and has never been colored.',
  },
  {
    name: 'Marcus Webb',
    phone: '+17735550188',
    status: 'pending',
    serviceKey: 'fade',
    caption: null,
    dayOffset: 4,
    ageHours: 11,
    message: '',
  },
  {
    name: 'Carmen Diaz',
    phone: '+17735550117',
    status: 'declined',
    serviceKey: 'highlights',
    caption: 'Icy blonde',
    dayOffset: -12,
    ageHours: 16 * 24,
    message: 'Could we go from box-dye black to this in one visit?',
  },
] as const;

/** A null caption is a request from the portfolio page. */
const ACCEPTED_REQUESTS: [ServiceKey, PostCaption | null][] = [
  ['balayage', 'Honey balayage'],
  ['balayage', 'Honey balayage'],
  ['balayage', 'Honey balayage'],
  ['highlights', 'Icy blonde'],
  ['highlights', 'Icy blonde'],
  ['gloss', 'Copper gloss'],
  ['color', 'Cherry cola'],
  ['cut', 'Espresso bob'],
  ['cut', null],
];
const ACCEPTED_REQUEST_AGE_MS = 20 * DAY_MS;

/** Each accepted request is the origin of one client's latest appointment. */
export function seedRequests(
  salon: SalonBuilder,
  serviceIds: ServiceIds,
  postIds: PostIds,
  clients: SeedClient[],
): void {
  const getReferenceFields = (serviceKey: ServiceKey, caption: PostCaption | null) => ({
    stylistHandle: salon.stylist.handle,
    service: SEED_SERVICES[serviceKey].name,
    serviceId: serviceIds[serviceKey],
    postId: caption && postIds[caption],
  });

  for (const { serviceKey, caption, dayOffset, ageHours, ...fields } of UNBOOKED_REQUESTS) {
    const preferredStart = salon.getInstant(dayOffset, '14:30');
    salon.addRecord(
      'bookingRequest',
      { ...fields, ...getReferenceFields(serviceKey, caption), preferredStart },
      { createdAt: toInstant(salon.nowMs - ageHours * HOUR_MS) },
    );
  }

  for (const [index, [serviceKey, caption]] of ACCEPTED_REQUESTS.entries()) {
    const client = clients.filter(candidate => candidate.serviceKey === serviceKey).at(-1 - index);
    const appointment = client && salon.listClientRecords('appointment', client.id).at(-1);
    if (!appointment) throw new Error(`Service ${serviceKey} has no booked client at ${index}`);
    const preferredStart = String(appointment.payload.start);
    appointment.payload.bookingRequestId = salon.addRecord(
      'bookingRequest',
      {
        ...getReferenceFields(serviceKey, caption),
        name: client.name,
        phone: client.phone,
        clientId: client.id,
        status: 'accepted',
        preferredStart,
      },
      { createdAt: toInstant(Date.parse(preferredStart) - ACCEPTED_REQUEST_AGE_MS) },
    );
  }
}
