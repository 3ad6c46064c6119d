import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { Row } from '../../ui/layout/Stacks';
import type { Metrics } from './portfolioMetrics.repository';

const METRIC_NAMES = ['viewCount', 'requestCount', 'bookingCount'] as const;

interface MetricsCardProps {
  title: string;
  metrics: Metrics;
  isHero?: boolean;
}

export function MetricsCard({ title, metrics, isHero }: MetricsCardProps) {
  const { t } = useTranslation();
  return (
    <Card variant={isHero ? 'hero' : 'surface'}>
      <Text variant="overline" color={isHero ? 'heroAccent' : 'accentText'}>
        {title}
      </Text>
      <Row align="flex-start" gap="md" style={styles.metrics}>
        {METRIC_NAMES.map(name => (
          <View
            key={name}
            accessible
            role="group"
            aria-label={t(`portfolio.metrics.${name}`, { count: metrics[name] })}
            style={styles.metric}
          >
            <Text variant={isHero ? 'display' : 'title'} color={isHero ? 'onHero' : 'text'}>
              {t('portfolio.metrics.value', { value: metrics[name] })}
            </Text>
            <Text variant="caption" color={isHero ? 'onHeroMuted' : 'textMuted'}>
              {t(`portfolio.metrics.labels.${name}`, { count: metrics[name] })}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ metrics: { flexWrap: 'wrap' }, metric: { flexGrow: 1 } });
