import { deriveId } from '@foilio/domain/deriveId';
import { PAYMENT_METHODS } from '@foilio/domain/entities/money';
import { getWeekday } from '@foilio/domain/time/localDate';
import { toLocalTime } from '@foilio/domain/time/localTime';
import type { SalonBuilder } from './SalonBuilder';
import { getSeedClient, type SeedClient } from './seedClients';
import { SEED_SERVICES, type ServiceIds } from './seedServices';

export const WORKING_WEEKDAYS = [2, 3, 4, 5, 6];
export const HISTORY_DAY_COUNT = 190;
const BOOKED_AHEAD_DAY_COUNT = 18;
const OPENING_MINUTE = 9 * 60;
const CLOSING_MINUTE = 18 * 60;
const TODAY_BOOKINGS = [
  ['Maya Chen', '10:00'],
  ['Theo Park', '10:30'],
  ['Priya Nair', '13:00'],
  ['Sofia Reyes', '16:30'],
] as const;

function addBooking(
  salon: SalonBuilder,
  serviceIds: ServiceIds,
  client: SeedClient,
  dayOffset: number,
  time: string,
): void {
  const { name, priceCents, rebookIntervalWeeks, ...timing } = SEED_SERVICES[client.serviceKey];
  const start = salon.getInstant(dayOffset, time);
  const isPast = dayOffset < 0;
  const appointmentId = salon.addRecord('appointment', {
    clientId: client.id,
    service: name,
    serviceId: serviceIds[client.serviceKey],
    start,
    ...timing,
    status: isPast ? 'completed' : 'booked',
  });
  if (!isPast) return;

  const visitId = salon.addRecord(
    'visit',
    {
      clientId: client.id,
      date: start,
      service: name,
      formulaId: client.formula?.id,
      formulaCopy: client.formula?.content,
      priceChargedCents: priceCents,
      productCostCents: client.formula ? priceCents / 10 : 0,
      appointmentId,
    },
    { id: deriveId('visit', appointmentId), createdAt: start },
  );
  const tipCents = Math.round((priceCents * 0.15) / 500) * 500;
  const method = PAYMENT_METHODS[Math.abs(dayOffset) % 4 === 0 ? 0 : 1];
  salon.addRecord(
    'payment',
    {
      visitId,
      clientId: client.id,
      date: salon.getDate(dayOffset),
      amountCents: priceCents + tipCents,
      tipCents,
      method,
    },
    { id: deriveId('payment', visitId), createdAt: start },
  );
}

/** Books each client at their service's interval. A few stop coming, and so become due back. */
export function seedSchedule(
  salon: SalonBuilder,
  serviceIds: ServiceIds,
  clients: SeedClient[],
): void {
  for (const [name, time] of TODAY_BOOKINGS)
    addBooking(salon, serviceIds, getSeedClient(clients, name), 0, time);
  salon.addRecord('timeOff', {
    title: 'Lunch',
    start: salon.getInstant(0, '12:00'),
    end: salon.getInstant(0, '12:45'),
  });

  const nextVisits = clients.map((client, index) => ({
    client,
    dueDayOffset:
      -HISTORY_DAY_COUNT +
      ((index * 11) % (SEED_SERVICES[client.serviceKey].rebookIntervalWeeks * 7)),
    lastDayOffset:
      index < TODAY_BOOKINGS.length ? -12 : index % 14 === 7 ? -70 : BOOKED_AHEAD_DAY_COUNT,
  }));
  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset <= BOOKED_AHEAD_DAY_COUNT; dayOffset++) {
    if (dayOffset === 0 || !WORKING_WEEKDAYS.includes(getWeekday(salon.getDate(dayOffset))))
      continue;
    // Future days keep open times for the booking form.
    const lastMinute = dayOffset > 1 ? 14 * 60 : CLOSING_MINUTE;
    let minuteOfDay = OPENING_MINUTE;
    for (const visit of nextVisits) {
      const { durationMin, rebookIntervalWeeks } = SEED_SERVICES[visit.client.serviceKey];
      const isDue = visit.dueDayOffset <= dayOffset && dayOffset <= visit.lastDayOffset;
      if (!isDue || minuteOfDay + durationMin > lastMinute) continue;
      addBooking(salon, serviceIds, visit.client, dayOffset, toLocalTime(minuteOfDay));
      minuteOfDay += durationMin + 15;
      visit.dueDayOffset = dayOffset + rebookIntervalWeeks * 7;
    }
  }
}
