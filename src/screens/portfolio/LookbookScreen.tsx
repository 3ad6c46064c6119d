import { useTranslation } from 'react-i18next';
import { LockedDocumentScreen } from '../../features/documents/LockedDocumentScreen';
import { LookbookBuilder } from '../../features/lookbook/LookbookBuilder';
import { LOOKBOOK_ICONS } from '../../features/lookbook/lookbookIcons';
import { useIsPro } from '../../features/plan/useIsPro';
import { usePostCount, usePublicPostCount } from '../../features/posts/usePosts';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';

export function LookbookScreen({ navigation }: ScreenProps<'Lookbook'>) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const postCount = usePostCount();
  const publicPostCount = usePublicPostCount();

  if (!isPro) {
    return (
      <LockedDocumentScreen
        {...LOOKBOOK_ICONS}
        screenTitle={t('portfolio.lookbook.title')}
        reason="lookbook"
        title={t('portfolio.lookbook.lockedTitle')}
        message={t('portfolio.lookbook.lockedMessage')}
      />
    );
  }
  if (publicPostCount) return <LookbookBuilder />;
  return (
    <Screen header={<Header title={t('portfolio.lookbook.title')} />}>
      {publicPostCount === 0 && (
        <EmptyState
          {...LOOKBOOK_ICONS}
          title={t('portfolio.lookbook.emptyTitle')}
          message={t('portfolio.lookbook.emptyMessage')}
        >
          {postCount ? (
            <Button label={t('portfolio.lookbook.openPosts')} onPress={navigation.goBack} />
          ) : (
            <Button
              label={t('portfolio.addPost')}
              icon="plus"
              onPress={() => navigation.navigate('PostEdit')}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
