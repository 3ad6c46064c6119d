import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../core/device/DeviceServices';
import { PdfPreview } from '../../features/documents/PdfPreview';
import type { Lookbook } from '../../features/lookbook/createLookbook';
import { LookbookProgressView } from '../../features/lookbook/LookbookProgressView';
import { useLookbook } from '../../features/lookbook/useLookbook';
import { useIsPro } from '../../features/plan/useIsPro';
import { usePublicPostCount } from '../../features/posts/usePosts';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { Header } from '../../ui/layout/Header';
import { Screen, useContentPadding } from '../../ui/layout/Screen';

function LookbookPreview({ lookbook: { uri, fileName, skippedCount } }: { lookbook: Lookbook }) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const contentPadding = useContentPadding(true);
  const share = useMutation({
    mutationFn: () => sharing.shareFile({ uri, fileName, mimeType: 'application/pdf' }),
  });
  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('portfolio.lookbook.title')} />}
      footer={
        <Button
          label={t('portfolio.lookbook.share')}
          icon="export-variant"
          onPress={() => share.mutate()}
        />
      }
    >
      {skippedCount > 0 && (
        <View style={contentPadding}>
          <Banner
            tone="warning"
            icon="image-off-outline"
            message={t('portfolio.lookbook.skipped', { count: skippedCount })}
          />
        </View>
      )}
      <PdfPreview uri={uri} />
    </Screen>
  );
}

function LookbookBuilder() {
  const { t } = useTranslation();
  const { lookbook, progress, isBuilding, hasFailed, rebuild } = useLookbook();
  if (lookbook && !isBuilding) return <LookbookPreview lookbook={lookbook} />;

  const problem = hasFailed ? 'failed' : 'noPhotos';
  return (
    <Screen header={<Header title={t('portfolio.lookbook.title')} />}>
      {isBuilding ? (
        progress && <LookbookProgressView {...progress} />
      ) : (
        <EmptyState
          icon="book-alert-outline"
          title={t(`portfolio.lookbook.${problem}Title`)}
          message={t(`portfolio.lookbook.${problem}Message`)}
        >
          <Button label={t('common.retry')} onPress={rebuild} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function LookbookScreen({ navigation }: ScreenProps<'Lookbook'>) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const [wasOpenedOnFreePlan] = useState(!isPro);
  const publicPostCount = usePublicPostCount();

  useEffect(() => {
    if (wasOpenedOnFreePlan) navigation.navigate('Upsell', { reason: 'lookbook' });
  }, [wasOpenedOnFreePlan, navigation]);

  if (isPro && publicPostCount) return <LookbookBuilder />;
  return (
    <Screen header={<Header title={t('portfolio.lookbook.title')} />}>
      {publicPostCount !== undefined && (
        <EmptyState
          icon="book-open-page-variant-outline"
          sideIcons={['image-outline', 'qrcode']}
          title={t(isPro ? 'portfolio.lookbook.emptyTitle' : 'portfolio.lookbook.lockedTitle')}
          message={t(
            isPro ? 'portfolio.lookbook.emptyMessage' : 'portfolio.lookbook.lockedMessage',
          )}
        >
          {isPro ? (
            <Button
              label={t('portfolio.addPost')}
              icon="plus"
              onPress={() => navigation.navigate('PostEdit')}
            />
          ) : (
            <Button
              label={t('portfolio.unlockWithPro')}
              onPress={() => navigation.navigate('Upsell', { reason: 'lookbook' })}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
