import type { Post } from '@foilio/domain/entities/post';
import { formatShortDate } from '@foilio/domain/formatters';
import { FREE_PLAN_LIMITS } from '@foilio/domain/plan';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { useIsPro } from '../../features/plan/useIsPro';
import { formatLeadingMetric } from '../../features/portfolioMetrics/formatMetrics';
import { getPostMetrics } from '../../features/portfolioMetrics/portfolioMetrics.repository';
import {
  useMetricsRefresh,
  usePortfolioMetrics,
} from '../../features/portfolioMetrics/usePortfolioMetrics';
import { POST_TILE_PADDING, PostTile } from '../../features/posts/PostTile';
import { TagFilter } from '../../features/posts/TagFilter';
import { usePostCount, usePosts, usePostTags } from '../../features/posts/usePosts';
import { PublicPageCard } from '../../features/shareLink/PublicPageCard';
import type { TabScreenProps } from '../../navigation/routes/root.routes';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { VirtualList } from '../../ui/components/VirtualList';
import { TabHeader } from '../../ui/layout/Header';
import { Screen, useContentPadding } from '../../ui/layout/Screen';
import { Column } from '../../ui/layout/Stacks';
import { spacing } from '../../ui/tokens';

const MIN_THREE_COLUMN_WIDTH = 600;

function FreePlanUsage() {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const postCount = usePostCount();
  if (isPro || !postCount) return null;
  return (
    <Text variant="caption" color="textMuted" isCentered>
      {t('portfolio.freeUsage', { postCount, limit: FREE_PLAN_LIMITS.post })}
    </Text>
  );
}

export function PortfolioScreen({ navigation }: TabScreenProps<'Portfolio'>) {
  const { t } = useTranslation();
  const { timeZone } = useStylist();
  const today = useToday();
  const { width } = useWindowDimensions();
  const { paddingHorizontal, paddingBottom } = useContentPadding();
  const refresh = useMetricsRefresh();
  const metrics = usePortfolioMetrics();
  const tags = usePostTags() ?? [];
  const [chosenTag, setChosenTag] = useState<string | null>(null);
  // The last post with the chosen tag can be edited or deleted.
  const activeTag = tags.find(tag => tag === chosenTag) ?? null;
  const { items: posts, loadMore } = usePosts(activeTag);

  const addPost = () => navigation.navigate('PostEdit');

  function renderPost({ item: post }: { item: Post }) {
    const subtitle =
      formatLeadingMetric(getPostMetrics(metrics, post.id)) ??
      formatShortDate(toLocalDate(post.createdAt, timeZone), today);
    return <PostTile post={post} subtitle={subtitle} />;
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t('common.tabs.portfolio')}>
          <IconButton
            icon="book-open-page-variant-outline"
            variant="surface"
            label={t('portfolio.lookbook.title')}
            onPress={() => navigation.navigate('Lookbook')}
          />
          <IconButton
            icon="plus"
            variant="primary"
            label={t('portfolio.addPost')}
            onPress={addPost}
          />
        </TabHeader>
      }
    >
      <VirtualList
        {...refresh}
        data={posts}
        numColumns={width < MIN_THREE_COLUMN_WIDTH ? 2 : 3}
        keyExtractor={post => post.id}
        renderItem={renderPost}
        onEndReached={loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: paddingHorizontal - POST_TILE_PADDING,
          paddingBottom,
        }}
        ListHeaderComponent={
          <Column style={styles.listHeader}>
            <PublicPageCard />
            <TagFilter tags={tags} activeTag={activeTag} onChange={setChosenTag} />
          </Column>
        }
        ListFooterComponent={FreePlanUsage}
        ListEmptyComponentStyle={styles.emptyState}
        ListEmptyComponent={
          posts && (
            <EmptyState
              icon="camera-outline"
              sideIcons={['content-cut', 'creation-outline']}
              title={t('portfolio.empty.title')}
              message={t('portfolio.empty.message')}
            >
              <Button label={t('portfolio.empty.action')} icon="plus" onPress={addPost} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingTop: spacing.xl },
  listHeader: { paddingHorizontal: POST_TILE_PADDING, paddingBottom: spacing.sm },
});
