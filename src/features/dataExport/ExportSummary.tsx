import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { HeroCard } from '../../ui/components/HeroCard';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';
import type { ExportResult } from './exportAccount';

interface ExportSummaryProps {
  result: ExportResult;
  onRetry: () => void;
}

export function ExportSummary({ result, onRetry }: ExportSummaryProps) {
  const { t } = useTranslation();
  const { onAnotherPhone, needsConnection } = result.missingPhotoCounts;
  const contents = [
    t('dataExport.ready.records', { count: result.recordCount }),
    t('dataExport.ready.photos', { count: result.includedPhotoCount }),
  ];
  return (
    <>
      <HeroCard
        icon="check-circle-outline"
        title={t('dataExport.ready.title')}
        message={t('dataExport.ready.message')}
      />
      <Card variant="list">
        <ListRow
          title={result.file.fileName}
          subtitle={contents.join(' · ')}
          leading={<IconCircle icon="folder-zip-outline" />}
          hasDivider={false}
        />
      </Card>
      {onAnotherPhone > 0 && (
        <Banner
          tone="warning"
          icon="cellphone"
          title={t('dataExport.missing.onAnotherPhone', { count: onAnotherPhone })}
          message={t('dataExport.missing.onAnotherPhoneHint')}
        />
      )}
      {needsConnection > 0 && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('dataExport.missing.needsConnection', { count: needsConnection })}
          message={t('dataExport.missing.needsConnectionHint')}
        >
          <Button label={t('dataExport.retry')} variant="secondary" isSmall onPress={onRetry} />
        </Banner>
      )}
    </>
  );
}
