import { useTranslation } from 'react-i18next';
import { ProgressPanel } from '../../../ui/components/ProgressPanel';
import { Header } from '../../../ui/layout/Header';
import { Screen } from '../../../ui/layout/Screen';

interface ProgressStepProps {
  isSaving: boolean;
  progress: number | null;
}

export function ProgressStep({ isSaving, progress }: ProgressStepProps) {
  const { t } = useTranslation();
  const activity = isSaving ? 'saving' : 'reading';
  return (
    <Screen header={<Header title={t('clientImport.title')} />}>
      <ProgressPanel
        icon="account-multiple-plus-outline"
        sideIcons={['contacts-outline', 'file-table-outline']}
        title={t(`clientImport.progress.${activity}Title`)}
        message={t(`clientImport.progress.${activity}Message`)}
        progress={progress}
      />
    </Screen>
  );
}
