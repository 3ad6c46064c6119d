import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../core/session/useStylist';
import { Text } from '../../../ui/components/Text';
import { Row } from '../../../ui/layout/Stacks';
import { spacing } from '../../../ui/tokens';
import { ClientAvatar } from '../ClientAvatar';
import type { ClientCard } from '../clientCard.repository';

const MIN_DAYS_SHOWN_AS_WEEKS = 14;

export function ClientOverview({ card: { client, statistics, posts } }: { card: ClientCard }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const [latestPost] = posts;

  function formatInterval(dayCount: number | null): string {
    if (dayCount === null) return '–';
    return dayCount < MIN_DAYS_SHOWN_AS_WEEKS
      ? t('clients.card.intervalDays', { count: Math.round(dayCount) })
      : t('clients.card.intervalWeeks', { count: Math.round(dayCount / 7) });
  }

  const figures = [
    {
      label: t('clients.card.visitCount', { count: statistics.visitCount }),
      value: String(statistics.visitCount),
    },
    { label: t('clients.card.spent'), value: formatPrice(statistics.spentCents) },
    { label: t('clients.card.interval'), value: formatInterval(statistics.medianGapDays) },
  ];
  return (
    <Row gap="md">
      <ClientAvatar
        client={{
          name: client.name,
          photoId: latestPost?.afterPhotoId ?? null,
          photoUrl: latestPost?.afterUrl ?? null,
        }}
        size={64}
      />
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="title">{value}</Text>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1 },
});
