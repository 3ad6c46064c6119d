import { formatWeekdayDate, type Formatters } from '@foilio/domain/formatters';
import { sync } from '../../core/i18n/en/sync';
import { i18n } from '../../core/i18n/i18n';
import type { FailedChange } from './failedChanges.repository';

export interface ChangeDescription {
  title: string;
  /** The kind of record, and what tells it from others of that kind. */
  subtitle: string;
  reason: string;
}

/** The first text that is not empty becomes the title. */
function listIdentifyingTexts(change: FailedChange, formatters: Formatters): (string | null)[] {
  const { formatDate, formatDateTime, formatPrice } = formatters;
  const { entity, fields, clientName } = change;
  switch (entity) {
    case 'stylist':
      return [fields.businessName];
    case 'client':
    case 'service':
      return [fields.name];
    case 'pinnedReminder':
      return [fields.text, clientName];
    case 'formula':
      return [fields.title, clientName];
    case 'visit':
      return [
        clientName,
        fields.service,
        formatDate(fields.date),
        formatPrice(fields.priceChargedCents),
      ];
    case 'appointment':
      return [clientName, formatDateTime(fields.start)];
    case 'bookingRequest':
      return [fields.name, formatDateTime(fields.preferredStart)];
    case 'post':
      return [fields.caption, formatDate(fields.createdAt)];
    case 'payment':
      return [formatPrice(fields.amountCents), clientName, formatWeekdayDate(fields.date)];
    case 'expense':
      return [fields.note, formatPrice(fields.amountCents), formatWeekdayDate(fields.date)];
    case 'supplyItem':
      return [fields.name, fields.brand, fields.shade];
    case 'supplyAdjustment':
      return [formatDateTime(fields.createdAt)];
    case 'timeOff':
      return [fields.title, formatDate(fields.start)];
    case 'rentRate':
      return [formatPrice(fields.amountCents), formatWeekdayDate(fields.effectiveDate)];
  }
}

function hasFieldLabel(field: string | null): field is keyof typeof sync.fields {
  return field !== null && field in sync.fields;
}

function describeReason({ kind, invalidField }: FailedChange): string {
  const reason = i18n.t(`sync.failed.reasons.${kind}`);
  if (kind === 'overridden') return reason;
  const field = i18n.t(`sync.fields.${hasFieldLabel(invalidField) ? invalidField : 'other'}`);
  return i18n.t('sync.failed.reasonWithField', { reason, field });
}

export function describeFailedChange(
  change: FailedChange,
  formatters: Formatters,
): ChangeDescription {
  const entityLabel = i18n.t(`sync.entities.${change.entity}`);
  const [title, ...details] = listIdentifyingTexts(change, formatters).filter(Boolean);
  return {
    title: title ?? entityLabel,
    subtitle: [entityLabel, ...details].join(' · '),
    reason: describeReason(change),
  };
}
