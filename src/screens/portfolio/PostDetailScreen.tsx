import { isPostPublished, type Post } from '@foilio/domain/entities/post';
import { formatShortDate } from '@foilio/domain/formatters';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecord } from '../../core/query/useLocalQuery';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import {
  getPostPhoto,
  hasBeforePhoto,
  POST_PHOTO_ASPECT_RATIO,
} from '../../features/photos/photoReference';
import { PostPhoto } from '../../features/photos/PostPhoto';
import { MetricsCard } from '../../features/portfolioMetrics/MetricsCard';
import { getPostMetrics } from '../../features/portfolioMetrics/portfolioMetrics.repository';
import { usePortfolioMetrics } from '../../features/portfolioMetrics/usePortfolioMetrics';
import { BeforeAfterSlider } from '../../features/posts/BeforeAfterSlider';
import { isCaptionTitle } from '../../features/posts/isCaptionTitle';
import { PostLinks } from '../../features/posts/PostLinks';
import { PostMenu } from '../../features/posts/PostMenu';
import { PublicSwitch } from '../../features/posts/PublicSwitch';
import { UploadBanner } from '../../features/uploads/UploadBanner';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Badge } from '../../ui/components/Badge';
import { Button } from '../../ui/components/Button';
import { Text } from '../../ui/components/Text';
import { Header } from '../../ui/layout/Header';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';
import { Screen } from '../../ui/layout/Screen';
import { Column, Row } from '../../ui/layout/Stacks';
import { radii } from '../../ui/tokens';

function PostDetail({ post }: { post: Post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useStylist();
  const today = useToday();
  const metrics = getPostMetrics(usePortfolioMetrics(), post.id);
  const setIsPublic = useWriteMutation((writer, isPublic: boolean) =>
    writer.update('post', post.id, { isPublic }),
  );
  const hasMetrics = isPostPublished(post) || metrics.viewCount + metrics.requestCount > 0;

  return (
    <Screen
      header={<Header title={t('portfolio.postDetail.title')} action={<PostMenu post={post} />} />}
      footer={
        <Row align="stretch">
          <Button
            label={t('common.edit')}
            icon="pencil-outline"
            variant="secondary"
            isFlexible
            onPress={() => navigation.navigate('PostEdit', { postId: post.id })}
          />
          <Button
            label={t('portfolio.studio.title')}
            icon="auto-fix"
            isFlexible
            onPress={() => navigation.navigate('Studio', { postId: post.id })}
          />
        </Row>
      }
    >
      <UploadBanner post={post} />
      <View style={styles.photo}>
        {hasBeforePhoto(post) ? (
          <BeforeAfterSlider post={post} />
        ) : (
          <PostPhoto
            {...getPostPhoto(post, 'after')}
            size="full"
            accessibilityLabel={t('portfolio.photo.afterTitle')}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Column gap="xs">
        <Text variant={isCaptionTitle(post.caption) ? 'title' : 'body'}>
          {post.caption || t('portfolio.untitledPost')}
        </Text>
        <Row gap="xs" style={styles.tags}>
          {post.tags.map(tag => (
            <Badge key={tag} label={tag} />
          ))}
          <Text variant="caption" color="textMuted">
            {formatShortDate(toLocalDate(post.createdAt, timeZone), today)}
          </Text>
        </Row>
      </Column>
      <PublicSwitch isPublic={post.isPublic} onChange={setIsPublic.mutate} />
      {hasMetrics && <MetricsCard title={t('portfolio.metrics.title')} metrics={metrics} />}
      <PostLinks post={post} />
    </Screen>
  );
}

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>) {
  const post = useRecord('post', route.params.postId);
  return post ? (
    <PostDetail post={post} />
  ) : (
    <RecordFallbackScreen isLoading={post === undefined} />
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    maxWidth: 560,
    aspectRatio: POST_PHOTO_ASPECT_RATIO,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  tags: { flexWrap: 'wrap' },
});
