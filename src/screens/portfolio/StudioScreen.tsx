import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../core/query/useLocalQuery';
import { usePosts } from '../../features/posts/usePosts';
import { StudioEditor } from '../../features/studio/StudioEditor';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';

export function StudioScreen({ navigation, route }: ScreenProps<'Studio'>) {
  const { t } = useTranslation();
  const { items: listedPosts } = usePosts();
  const [pickedPostId, setPickedPostId] = useState<string>();
  const linkedPost = useRecord('post', route.params?.postId);
  const latestPost = listedPosts?.find(({ isPublic }) => isPublic) ?? listedPosts?.[0];
  const defaultPost = linkedPost === null ? latestPost : linkedPost;
  const post = listedPosts?.find(({ id }) => id === pickedPostId) ?? defaultPost;

  if (post) return <StudioEditor post={post} onSelectPost={setPickedPostId} />;
  return (
    <Screen header={<Header title={t('portfolio.studio.title')} />}>
      {listedPosts?.length === 0 && (
        <EmptyState
          icon="auto-fix"
          sideIcons={['compare', 'polaroid']}
          title={t('portfolio.studio.emptyTitle')}
          message={t('portfolio.studio.emptyMessage')}
        >
          <Button
            label={t('portfolio.addPost')}
            icon="plus"
            onPress={() => navigation.navigate('PostEdit')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
