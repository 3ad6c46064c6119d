import { usePreventRemove } from '@react-navigation/native';
import { ColumnsStep } from '../../features/clientImport/steps/ColumnsStep';
import { ContactsStep } from '../../features/clientImport/steps/ContactsStep';
import { DateOrderStep } from '../../features/clientImport/steps/DateOrderStep';
import { PreviewStep } from '../../features/clientImport/steps/PreviewStep';
import { ProgressStep } from '../../features/clientImport/steps/ProgressStep';
import { ReportStep } from '../../features/clientImport/steps/ReportStep';
import { SourceStep } from '../../features/clientImport/steps/SourceStep';
import { useClientImport } from '../../features/clientImport/useClientImport';
import type { ScreenProps } from '../../navigation/routes/root.routes';

export function ClientImportScreen({ navigation }: ScreenProps<'ClientImport'>) {
  const clientImport = useClientImport();
  const { step, isSaving } = clientImport;
  const isBusy = clientImport.isReading || isSaving;

  // The header's button, the swipe and Android's back button all return to the previous step.
  usePreventRemove(clientImport.hasPreviousStep, () => {
    if (!isBusy) clientImport.goToPreviousStep();
  });

  if (isBusy) return <ProgressStep isSaving={isSaving} progress={clientImport.progress} />;

  switch (step.name) {
    case 'source':
      return (
        <SourceStep
          isContactsAccessDenied={step.isContactsAccessDenied}
          error={clientImport.readError}
          onOpenContacts={clientImport.openContacts}
          onOpenFile={clientImport.openFile}
        />
      );
    case 'contacts':
      return (
        <ContactsStep
          contacts={step.contacts}
          selectedIds={step.selectedIds}
          onChange={selectedIds => clientImport.replaceStep({ ...step, selectedIds })}
          onContinue={clientImport.previewContacts}
        />
      );
    case 'columns':
      return (
        <ColumnsStep
          tables={step.tables}
          table={step.table}
          onChange={table => clientImport.replaceStep({ ...step, table })}
          onContinue={() => clientImport.previewTable(step.table)}
        />
      );
    case 'dateOrder':
      return (
        <DateOrderStep
          dateText={step.ambiguousDate.value}
          onChoose={dateOrder => clientImport.previewTable(step.table, dateOrder)}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          source={step.source}
          rows={step.rows}
          onImport={() => clientImport.save(step.source, step.rows)}
          onRestart={clientImport.restart}
        />
      );
    case 'report':
      return (
        <ReportStep
          source={step.source}
          rows={step.rows}
          onDone={() => navigation.popTo('Tabs', { screen: 'Clients' })}
        />
      );
  }
}
