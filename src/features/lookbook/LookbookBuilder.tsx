import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { ProgressPanel } from '../../ui/components/ProgressPanel';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { PdfPreviewScreen } from '../documents/PdfPreviewScreen';
import { createLookbook, type LookbookProgress } from './createLookbook';
import { LOOKBOOK_ICONS } from './lookbookIcons';

/** The rest of the bar is the PDF rendering, which reports no progress. */
const PREPARATION_FRACTION = 0.85;

function BuildProgress({ preparedCount, postCount }: LookbookProgress) {
  const { t } = useTranslation();
  return (
    <ProgressPanel
      {...LOOKBOOK_ICONS}
      title={t('portfolio.lookbook.buildingTitle')}
      message={
        preparedCount < postCount
          ? t('portfolio.lookbook.preparing', { current: preparedCount + 1, total: postCount })
          : t('portfolio.lookbook.rendering')
      }
      progress={(PREPARATION_FRACTION * preparedCount) / postCount}
    />
  );
}

/** Builds the PDF on each mount, and stops building on unmount. */
export function LookbookBuilder() {
  const { t } = useTranslation();
  const session = useSession();
  const device = useDevice();
  const [progress, setProgress] = useState<LookbookProgress>();
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['lookbook'],
    queryFn: ({ signal }) => createLookbook(session, device, setProgress, signal),
    gcTime: 0,
  });
  const title = t('portfolio.lookbook.title');

  if (data && !isFetching) {
    const { skippedCount: count, ...file } = data;
    const warning = count > 0 ? t('portfolio.lookbook.skipped', { count }) : undefined;
    return <PdfPreviewScreen title={title} warning={warning} {...file} />;
  }

  const failureKey = isError ? 'failed' : 'noPhotos';
  return (
    <Screen header={<Header title={title} />}>
      {isFetching ? (
        progress && <BuildProgress {...progress} />
      ) : (
        <EmptyState
          icon="book-alert-outline"
          title={t(`portfolio.lookbook.${failureKey}Title`)}
          message={t(`portfolio.lookbook.${failureKey}Message`)}
        >
          <Button label={t('common.retry')} onPress={() => void refetch()} />
        </EmptyState>
      )}
    </Screen>
  );
}
