import { useTranslation } from 'react-i18next';
import { isDiskFullError } from '../../core/database/Database';
import { ExportContents } from '../../features/dataExport/ExportContents';
import { ExportSummary } from '../../features/dataExport/ExportSummary';
import { useDataExport } from '../../features/dataExport/useDataExport';
import { useIsOnline } from '../../stores/connectivity.store';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { HeroCard } from '../../ui/components/HeroCard';
import { ProgressPanel } from '../../ui/components/ProgressPanel';
import { Text } from '../../ui/components/Text';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';

export function DataExportScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isExporting, progress, result, error, startExport, cancelExport, shareFile } =
    useDataExport();
  const header = <Header title={t('dataExport.title')} />;

  if (isExporting) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common.cancel')} variant="secondary" onPress={cancelExport} />}
      >
        <ProgressPanel
          icon="folder-zip-outline"
          sideIcons={['table', 'image-outline']}
          title={t('dataExport.progress.title')}
          message={t('dataExport.progress.message')}
          progress={progress}
        />
      </Screen>
    );
  }

  if (result) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t('dataExport.share')}
            icon="export-variant"
            onPress={() => shareFile(result.file)}
          />
        }
      >
        <ExportSummary result={result} onRetry={startExport} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<Button label={t('dataExport.start')} icon="tray-arrow-up" onPress={startExport} />}
    >
      {error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('dataExport.errors.title')}
          message={t(`dataExport.errors.${isDiskFullError(error) ? 'diskFull' : 'generic'}`)}
        />
      )}
      <HeroCard
        icon="folder-zip-outline"
        title={t('dataExport.heading')}
        message={t('dataExport.message')}
      />
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          title={t('common.offline.title')}
          message={t('dataExport.offline')}
        />
      )}
      <ExportContents />
      <Text variant="caption" color="textMuted">
        {t('dataExport.contents.others')}
      </Text>
    </Screen>
  );
}
