import type { Formula, FormulaContent } from '@foilio/domain/entities/clientBook';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useBaseline } from '../../core/forms/useBaseline';
import { useZodForm } from '../../core/forms/useZodForm';
import { useRecord } from '../../core/query/useLocalQuery';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { AllergyBanner } from '../../features/clients/AllergyBanner';
import { ClientHeading } from '../../features/clients/ClientHeading';
import { useClientSummary } from '../../features/clients/useClientSummary';
import { FormulaFields } from '../../features/formulas/FormulaFields';
import { formulaFormSchema, toFormulaFormValues } from '../../features/formulas/formulaForm';
import { saveFormula } from '../../features/formulas/formulas.repository';
import { useFreeUsageText } from '../../features/formulas/useFreeUsageText';
import { RecordFormScreen } from '../../features/recordForms/RecordFormScreen';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';
import { showToast } from '../../ui/overlays/toast';

interface FormulaFormProps extends ScreenProps<'FormulaEdit'> {
  formula: Formula | null;
}

function FormulaForm({ formula, navigation, route }: FormulaFormProps) {
  const { t } = useTranslation();
  const { clientId, isDuplicate } = route.params;
  const client = useClientSummary(clientId);
  const freeUsageText = useFreeUsageText();
  const baseline = isDuplicate ? null : formula;
  const initialValues = toFormulaFormValues(formula);
  const { control, handleSubmit, formState } = useZodForm(
    formulaFormSchema,
    isDuplicate
      ? {
          ...initialValues,
          title: t('clients.formulas.duplicateTitle', { title: initialValues.title }),
        }
      : initialValues,
  );
  const leaveForm = useDiscardGuard(formState.isDirty);
  const saving = useWriteMutation((writer, content: FormulaContent) =>
    saveFormula(writer, { clientId, content, baseline }),
  );

  const submitForm = handleSubmit(content =>
    saving.mutate(content, {
      onSuccess(outcome) {
        Keyboard.dismiss();
        if (outcome === 'limitReached') {
          navigation.navigate('Upsell', { reason: 'formulaLimit' });
          return;
        }
        showToast(t('clients.formulas.form.saved'));
        leaveForm();
      },
    }),
  );

  return (
    <RecordFormScreen
      title={t(baseline ? 'clients.formulas.edit' : 'clients.formulas.form.newTitle')}
      saveLabel={t('clients.formulas.form.save')}
      isSaving={formState.isSubmitting || saving.isPending || saving.data === 'saved'}
      onSave={submitForm}
      deletion={null}
    >
      {client && (
        <ClientHeading
          client={client}
          subtitle={baseline ? t('clients.formulas.form.historyHint') : freeUsageText}
        />
      )}
      <AllergyBanner client={client} />
      <FormulaFields control={control} />
    </RecordFormScreen>
  );
}

export function FormulaEditScreen(props: ScreenProps<'FormulaEdit'>) {
  const { formulaId } = props.route.params;
  const formula = useBaseline(useRecord('formula', formulaId));
  if (formula === undefined || (formulaId && !formula)) {
    return <RecordFallbackScreen isLoading={formula === undefined} />;
  }
  return <FormulaForm {...props} formula={formula} />;
}
