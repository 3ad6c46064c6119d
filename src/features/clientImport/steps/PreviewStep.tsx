import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/components/Button';
import { HeroCard } from '../../../ui/components/HeroCard';
import { Header } from '../../../ui/layout/Header';
import { Screen } from '../../../ui/layout/Screen';
import type { ClientTable, ImportRows } from '../clientImport.types';
import { ImportRowList } from './ImportRowList';

interface PreviewStepProps {
  source: ClientTable['source'];
  rows: ImportRows;
  onImport: () => void;
  onRestart: () => void;
}

export function PreviewStep({ source, rows, onImport, onRestart }: PreviewStepProps) {
  const { t } = useTranslation();
  const count = rows.clientRows.length;
  return (
    <Screen
      header={<Header title={t('clientImport.preview.title')} />}
      isScrollable={false}
      footer={
        count > 0 ? (
          <Button label={t('clientImport.preview.import', { count })} onPress={onImport} />
        ) : (
          <Button label={t('clientImport.preview.startOver')} onPress={onRestart} />
        )
      }
    >
      <ImportRowList source={source} rows={rows} preferredFilters={['new', 'skipped']}>
        {count > 0 ? (
          <HeroCard
            icon="account-multiple-plus-outline"
            title={t('clientImport.preview.heading', { count })}
            message={t('clientImport.preview.message')}
          />
        ) : (
          <HeroCard
            icon="account-multiple-check-outline"
            title={t('clientImport.preview.emptyHeading')}
            message={t('clientImport.preview.emptyMessage')}
          />
        )}
      </ImportRowList>
    </Screen>
  );
}
