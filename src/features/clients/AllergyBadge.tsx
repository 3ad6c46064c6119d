import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/components/Badge';
import { describeAllergyTags, formatAllergyTag, hasAllergy } from './allergies';
import type { ClientAllergies } from './clientSummary';

const MAX_NAMED_TAG_LENGTH = 15;

/** Renders nothing for a client who has neither an allergy nor notes to review. */
export function AllergyBadge({ client }: { client: ClientAllergies | null | undefined }) {
  const { t } = useTranslation();
  if (!client) return null;
  if (!hasAllergy(client)) {
    return client.needsAllergyReview ? (
      <Badge tone="warning" icon="alert-circle" label={t('clients.allergy.reviewBadge')} />
    ) : null;
  }

  const [firstTag, ...otherTags] = client.allergyTags;
  const isTagNamed =
    firstTag !== undefined && otherTags.length === 0 && firstTag.length <= MAX_NAMED_TAG_LENGTH;
  return (
    <Badge
      tone="danger"
      icon="alert-circle"
      label={
        isTagNamed
          ? formatAllergyTag(firstTag)
          : t('clients.allergy.badge', { count: otherTags.length + 1 })
      }
      accessibilityLabel={firstTag && describeAllergyTags(client.allergyTags)}
    />
  );
}
