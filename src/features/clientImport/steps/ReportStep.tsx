import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/components/Banner';
import { Button } from '../../../ui/components/Button';
import { HeroCard } from '../../../ui/components/HeroCard';
import { Header } from '../../../ui/layout/Header';
import { Screen } from '../../../ui/layout/Screen';
import { NotificationPermissionExplainer } from '../../notifications/NotificationPermissionExplainer';
import type { ClientTable, ImportRows } from '../clientImport.types';
import { ImportRowList } from './ImportRowList';

interface ReportStepProps {
  source: ClientTable['source'];
  rows: ImportRows;
  onDone: () => void;
}

export function ReportStep({ source, rows, onDone }: ReportStepProps) {
  const { t } = useTranslation();
  const reviewCount = rows.clientRows.filter(row => row.client.needsAllergyReview).length;
  const hasBirthdays = rows.clientRows.some(row => row.client.birthDay);
  return (
    <Screen
      header={<Header title={t('clientImport.report.title')} backIcon="close" />}
      isScrollable={false}
      footer={<Button label={t('clientImport.report.done')} onPress={onDone} />}
    >
      <ImportRowList source={source} rows={rows} preferredFilters={['skipped', 'flagged']}>
        <HeroCard
          icon="check-circle-outline"
          title={t('clientImport.report.heading', { count: rows.clientRows.length })}
          message={t('clientImport.report.message')}
        />
        {reviewCount > 0 && (
          <Banner
            tone="warning"
            icon="alert-circle"
            title={t('clientImport.report.allergyReview', { count: reviewCount })}
            message={t('clientImport.report.allergyReviewMessage')}
          />
        )}
        {hasBirthdays && <NotificationPermissionExplainer purpose="birthdays" />}
      </ImportRowList>
    </Screen>
  );
}
