import type { Service } from '@foilio/domain/entities/scheduling';
import { formatDuration } from '@foilio/domain/formatters';
import { i18n } from '../../core/i18n/i18n';

/** For example `2 h · 35 min gap · every 5 weeks`. */
export function describeService({
  durationMin,
  processingDurationMin,
  rebookIntervalWeeks,
}: Pick<Service, 'durationMin' | 'processingDurationMin' | 'rebookIntervalWeeks'>): string {
  const parts = [formatDuration(durationMin)];
  if (processingDurationMin !== null) {
    const duration = formatDuration(processingDurationMin);
    parts.push(i18n.t('today.services.gapSummary', { duration }));
  }
  if (rebookIntervalWeeks !== null) {
    parts.push(i18n.t('today.services.rebookInterval', { count: rebookIntervalWeeks }));
  }
  return parts.join(' · ');
}
