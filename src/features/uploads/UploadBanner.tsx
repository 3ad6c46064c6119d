import type { Post } from '@foilio/domain/entities/post';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../stores/connectivity.store';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { useUploadStore } from './uploads.store';
import { findUploadErrorCode, getUploadState } from './uploadState';

/** Says why a public post is not on the public page yet. Renders nothing for other posts. */
export function UploadBanner({ post }: { post: Post }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, uploadNow } = useUploadStore();
  const uploadState = getUploadState(post, status);
  if (!post.isPublic || uploadState === 'uploaded') return null;

  if (!isOnline || uploadState === 'local') {
    return (
      <Banner
        tone="warning"
        icon="cloud-clock-outline"
        title={t('portfolio.upload.waitingTitle')}
        message={t(
          isOnline ? 'portfolio.upload.waitingForPhone' : 'portfolio.upload.waitingForConnection',
        )}
      />
    );
  }
  if (uploadState === 'uploading') {
    return (
      <Banner
        tone="accent"
        icon="cloud-upload-outline"
        message={t('portfolio.upload.inProgress')}
      />
    );
  }

  const isStorageFull = findUploadErrorCode(post, status) === 'storage_full';
  return (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      title={t('portfolio.upload.failedTitle')}
      message={t(isStorageFull ? 'portfolio.upload.storageFull' : 'portfolio.upload.failedMessage')}
    >
      <Button
        label={t('common.retry')}
        variant="secondary"
        isSmall
        onPress={() => void uploadNow()}
      />
    </Banner>
  );
}
