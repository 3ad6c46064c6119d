import { formatShortDate } from '@foilio/domain/formatters';
import type { Instant } from '@foilio/domain/time/instant';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../core/session/useNow';
import { useFormatters, useStylist } from '../../core/session/useStylist';
import { Card } from '../../ui/components/Card';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { Column, Row } from '../../ui/layout/Stacks';
import { createStyles } from '../../ui/theme';
import { overlayColors, radii, spacing } from '../../ui/tokens';
import { DISPLAY_STATE_ICONS } from './displayState';
import type { SyncStatus } from './useSyncStatus';

function StatTile({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <Text variant="caption" color="onHeroMuted">
        {label}
      </Text>
      <Text variant="heading" color="onHero">
        {value}
      </Text>
    </View>
  );
}

export function SyncStatusCard({ status }: { status: SyncStatus }) {
  const { state, lastSyncedAt, pendingCount } = status;
  const { t } = useTranslation();
  const styles = useStyles();
  const { timeZone } = useStylist();
  const { formatTime } = useFormatters();
  const today = useToday();

  function formatSyncTime(instant: Instant): string {
    const date = toLocalDate(instant, timeZone);
    const time = formatTime(instant);
    return date === today ? time : t('sync.dateAt', { date: formatShortDate(date, today), time });
  }

  return (
    <Card variant="hero" style={styles.card}>
      <Icon
        name={DISPLAY_STATE_ICONS[state]}
        size={40}
        color={state === 'failed' || state === 'diskFull' ? 'heroDanger' : 'heroAccent'}
      />
      <Column gap="xs" role="status" aria-live="polite">
        <Text variant="title" color="onHero">
          {t(`sync.states.${state}.title`)}
        </Text>
        <Text color="onHeroMuted">{t(`sync.states.${state}.message`)}</Text>
      </Column>
      <Row align="stretch" style={styles.tiles}>
        <StatTile
          label={t('sync.lastSynced')}
          value={lastSyncedAt ? formatSyncTime(lastSyncedAt) : t('sync.never')}
        />
        <StatTile
          label={t('sync.waiting')}
          value={
            pendingCount > 0 ? t('sync.changeCount', { count: pendingCount }) : t('sync.noChanges')
          }
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { paddingVertical: spacing.lg, paddingHorizontal: spacing.lg, borderRadius: radii.hero },
  tiles: { marginTop: spacing.xs },
  tile: {
    flex: 1,
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: overlayColors.heroSurface,
  },
}));
