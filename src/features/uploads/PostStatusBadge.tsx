import type { Post } from '@foilio/domain/entities/post';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/components/Badge';
import { useUploadStore } from './uploads.store';
import { getUploadState } from './uploadState';

const BADGE_STYLES = {
  private: { icon: 'lock', tone: 'onPhoto' },
  local: { icon: 'cloud-clock-outline', tone: 'onPhoto' },
  uploading: { icon: 'cloud-upload-outline', tone: 'onPhoto' },
  failed: { icon: 'alert-circle', tone: 'danger' },
} as const;

/** Lies on a post's photo. A post that is on the public page has no badge. */
export function PostStatusBadge({ post }: { post: Post }) {
  const { t } = useTranslation();
  const uploadState = useUploadStore(({ status }) => getUploadState(post, status));
  if (uploadState === 'uploaded') return null;
  const badgeName = post.isPublic ? uploadState : 'private';
  return <Badge label={t(`portfolio.upload.badge.${badgeName}`)} {...BADGE_STYLES[badgeName]} />;
}
