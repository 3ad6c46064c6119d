import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Banner } from '../../ui/components/Banner';
import { useGutter } from '../../ui/layout/useGutter';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { describeAllergyTags, hasAllergy } from './allergies';
import type { ClientAllergies } from './clientSummary';

const MAX_PINNED_HEIGHT_RATIO = 0.22;

interface AllergyBannerProps {
  client: ClientAllergies | null | undefined;
}

/** Renders nothing for a client who has neither an allergy nor notes to review. */
export function AllergyBanner({ client }: AllergyBannerProps) {
  const { t } = useTranslation();
  if (!client) return null;
  if (!hasAllergy(client)) {
    return client.needsAllergyReview ? (
      <Banner tone="warning" icon="alert-circle" title={t('clients.allergy.reviewTitle')} />
    ) : null;
  }
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={describeAllergyTags(client.allergyTags)}
      message={client.allergyNotes}
    />
  );
}

/** For a screen's header. Long text scrolls inside it, so that none of it is cut off. */
export function PinnedAllergyBanner({ client }: AllergyBannerProps) {
  const styles = useStyles();
  const gutter = useGutter();
  const { height } = useWindowDimensions();
  if (!client || !hasAllergy(client)) return null;
  return (
    <ScrollView
      persistentScrollbar
      alwaysBounceVertical={false}
      style={[styles.strip, { maxHeight: height * MAX_PINNED_HEIGHT_RATIO }]}
      contentContainerStyle={{ paddingHorizontal: gutter - spacing.md }}
    >
      <AllergyBanner client={client} />
    </ScrollView>
  );
}

const useStyles = createStyles(colors => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    marginBottom: spacing.sm,
    backgroundColor: colors.dangerSurface,
  },
}));
