import type { SalonBuilder } from './SalonBuilder';

const NO_GAP = { processingOffsetMin: null, processingDurationMin: null };

export const SEED_SERVICES = {
  cut: {
    name: 'Cut and style',
    durationMin: 60,
    priceCents: 7000,
    rebookIntervalWeeks: 8,
    ...NO_GAP,
  },
  roots: {
    name: 'Root touch-up and cut',
    durationMin: 120,
    priceCents: 14000,
    rebookIntervalWeeks: 5,
    processingOffsetMin: 30,
    processingDurationMin: 35,
  },
  color: {
    name: 'All-over color',
    durationMin: 120,
    priceCents: 12500,
    rebookIntervalWeeks: 6,
    ...NO_GAP,
  },
  highlights: {
    name: 'Full highlights',
    durationMin: 180,
    priceCents: 19500,
    rebookIntervalWeeks: 10,
    ...NO_GAP,
  },
  balayage: {
    name: 'Balayage and toner',
    durationMin: 195,
    priceCents: 24000,
    rebookIntervalWeeks: 12,
    ...NO_GAP,
  },
  gloss: { name: 'Gloss', durationMin: 60, priceCents: 6000, rebookIntervalWeeks: 6, ...NO_GAP },
  barberCut: {
    name: 'Barber cut',
    durationMin: 30,
    priceCents: 3500,
    rebookIntervalWeeks: 3,
    ...NO_GAP,
  },
  fade: { name: 'Skin fade', durationMin: 45, priceCents: 4500, rebookIntervalWeeks: 2, ...NO_GAP },
};

export type ServiceKey = keyof typeof SEED_SERVICES;
export type ServiceIds = Record<ServiceKey, string>;

export function seedServices(salon: SalonBuilder): ServiceIds {
  const entries = Object.entries(SEED_SERVICES).map(([key, service]) => [
    key,
    salon.addRecord('service', service),
  ]);
  return Object.fromEntries(entries) as ServiceIds;
}
