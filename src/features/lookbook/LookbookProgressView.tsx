import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/components/EmptyState';
import { ProgressBar } from '../../ui/components/ProgressBar';
import type { LookbookProgress } from './createLookbook';

/** The rest of the bar is the PDF rendering, which reports no progress. */
const PREPARATION_SHARE = 0.85;

export function LookbookProgressView({ preparedCount, postCount }: LookbookProgress) {
  const { t } = useTranslation();
  const title = t('portfolio.lookbook.buildingTitle');
  const message =
    preparedCount < postCount
      ? t('portfolio.lookbook.preparing', { current: preparedCount + 1, total: postCount })
      : t('portfolio.lookbook.rendering');
  return (
    <EmptyState
      icon="book-open-page-variant-outline"
      sideIcons={['image-outline', 'qrcode']}
      title={title}
      message={message}
    >
      <ProgressBar label={title} progress={(PREPARATION_SHARE * preparedCount) / postCount} />
    </EmptyState>
  );
}
