import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MetricsCard } from '../../features/portfolioMetrics/MetricsCard';
import { formatMetrics } from '../../features/portfolioMetrics/formatMetrics';
import {
  useMetricsRefresh,
  usePortfolioMetrics,
  useTopPosts,
} from '../../features/portfolioMetrics/usePortfolioMetrics';
import { PostRow } from '../../features/posts/PostRow';
import { OfflineBanner } from '../../features/sync/OfflineBanner';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { Section } from '../../ui/components/Section';
import { VirtualList } from '../../ui/components/VirtualList';
import { Header } from '../../ui/layout/Header';
import { Screen, useContentPadding } from '../../ui/layout/Screen';
import { Column } from '../../ui/layout/Stacks';
import { spacing } from '../../ui/tokens';

export function PortfolioMetricsScreen({ navigation }: ScreenProps<'PortfolioMetrics'>) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding(true);
  const refresh = useMetricsRefresh();
  const pageMetrics = usePortfolioMetrics()?.page;
  const topPosts = useTopPosts();

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('portfolio.metrics.title')} />}
      footer={
        <Button
          label={t('portfolio.metrics.sharePage')}
          icon="export-variant"
          onPress={() => navigation.navigate('ShareLink')}
        />
      }
    >
      <VirtualList
        {...refresh}
        data={topPosts}
        keyExtractor={({ post }) => post.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        renderItem={({ item: { post, metrics } }) => (
          <PostRow
            post={post}
            subtitle={formatMetrics(metrics)}
            hasChevron
            onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
          />
        )}
        ListHeaderComponent={
          <Column gap="md">
            <OfflineBanner message={t('portfolio.metrics.offline')} />
            {pageMetrics && (
              <MetricsCard title={t('portfolio.metrics.pageTitle')} metrics={pageMetrics} isHero />
            )}
            {Boolean(topPosts?.length) && <Section title={t('portfolio.metrics.topPosts')} />}
          </Column>
        }
        ListEmptyComponentStyle={styles.emptyState}
        ListEmptyComponent={
          topPosts && (
            <EmptyState
              icon="chart-line"
              sideIcons={['eye-outline', 'calendar-check-outline']}
              title={t('portfolio.metrics.emptyTitle')}
              message={t('portfolio.metrics.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ emptyState: { paddingTop: spacing.xl } });
