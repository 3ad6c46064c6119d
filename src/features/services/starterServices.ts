import type { EntityInput } from '@foilio/domain/entities/entities';
import { normalizeForSearch } from '@foilio/domain/text';
import type { services } from '../../core/i18n/en/today/services';
import { i18n } from '../../core/i18n/i18n';

export const STARTER_GROUPS = ['styling', 'color', 'barbering'] as const;

export interface StarterService {
  key: keyof typeof services.starter.names;
  durationMin: number;
  priceUsd: number;
  rebookWeeks?: number;
  gapMin?: [offset: number, duration: number];
}

/** Suggestions from general trade knowledge, not from a price survey. */
// prettier-ignore
export const STARTER_SERVICES: Record<(typeof STARTER_GROUPS)[number], StarterService[]> = {
  styling: [
    { key: 'cutAndStyle', durationMin: 60, priceUsd: 70, rebookWeeks: 8 },
    { key: 'blowout', durationMin: 45, priceUsd: 50 },
    { key: 'kidsCut', durationMin: 30, priceUsd: 25, rebookWeeks: 4 },
    { key: 'keratin', durationMin: 150, priceUsd: 275, rebookWeeks: 16 },
    { key: 'consultation', durationMin: 15, priceUsd: 0 },
  ],
  color: [
    { key: 'roots', durationMin: 95, priceUsd: 90, rebookWeeks: 5, gapMin: [30, 35] },
    { key: 'rootsAndCut', durationMin: 120, priceUsd: 140, rebookWeeks: 5, gapMin: [30, 35] },
    { key: 'allOverColor', durationMin: 120, priceUsd: 125, rebookWeeks: 6, gapMin: [40, 35] },
    { key: 'partialHighlights', durationMin: 135, priceUsd: 145, rebookWeeks: 8, gapMin: [60, 30] },
    { key: 'fullHighlights', durationMin: 180, priceUsd: 195, rebookWeeks: 10, gapMin: [90, 35] },
    { key: 'balayage', durationMin: 195, priceUsd: 240, rebookWeeks: 12, gapMin: [90, 45] },
    { key: 'gloss', durationMin: 60, priceUsd: 60, rebookWeeks: 6, gapMin: [10, 20] },
    { key: 'colorCorrection', durationMin: 300, priceUsd: 400 },
  ],
  barbering: [
    { key: 'barberCut', durationMin: 30, priceUsd: 35, rebookWeeks: 3 },
    { key: 'skinFade', durationMin: 45, priceUsd: 45, rebookWeeks: 2 },
    { key: 'cutAndBeard', durationMin: 60, priceUsd: 60, rebookWeeks: 3 },
    { key: 'beardTrim', durationMin: 20, priceUsd: 20, rebookWeeks: 2 },
    { key: 'lineUp', durationMin: 15, priceUsd: 15, rebookWeeks: 1 },
    { key: 'shave', durationMin: 40, priceUsd: 40 },
  ],
};

function getStarterName({ key }: StarterService): string {
  return i18n.t(`today.services.starter.names.${key}`);
}

/** Ignores letter case and accents. */
export function findStarterByName(name: string): StarterService | undefined {
  const searchKey = normalizeForSearch(name);
  return Object.values(STARTER_SERVICES)
    .flat()
    .find(starter => normalizeForSearch(getStarterName(starter)) === searchKey);
}

export function findSuggestedGap(serviceName: string) {
  const gapMin = findStarterByName(serviceName)?.gapMin;
  return gapMin && { processingOffsetMin: gapMin[0], processingDurationMin: gapMin[1] };
}

/** The suggested prices are in US dollars, so any other `currency` gets none. */
export function createStarterInput(
  starter: StarterService,
  { currency, includesGap }: { currency: string; includesGap: boolean },
) {
  const gapMin = includesGap ? starter.gapMin : undefined;
  return {
    name: getStarterName(starter),
    durationMin: starter.durationMin,
    processingOffsetMin: gapMin?.[0] ?? null,
    processingDurationMin: gapMin?.[1] ?? null,
    priceCents: currency === 'USD' ? starter.priceUsd * 100 : null,
    rebookIntervalWeeks: starter.rebookWeeks ?? null,
  } satisfies EntityInput<'service'>;
}
