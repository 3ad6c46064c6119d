import type { Expense } from '@foilio/domain/entities/money';
import { hasChairRentOn } from '@foilio/domain/money/rent';
import { formatAmountInput } from '@foilio/domain/parseAmount';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { useBaseline } from '../../core/forms/useBaseline';
import { useZodForm } from '../../core/forms/useZodForm';
import { useRecord } from '../../core/query/useLocalQuery';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useToday } from '../../core/session/useNow';
import { useFormatters } from '../../core/session/useStylist';
import { AmountField } from '../../features/money/AmountField';
import { ExpenseCategoryField } from '../../features/money/ExpenseCategoryField';
import { FormDateField } from '../../features/money/FormDateField';
import { createExpenseFormSchema } from '../../features/money/transactionForms';
import { saveExpense, type ExpenseInput } from '../../features/money/transactions.repository';
import { RecordFormScreen } from '../../features/recordForms/RecordFormScreen';
import { useRentRates } from '../../features/rent/useRentRates';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Card } from '../../ui/components/Card';
import { FormTextField } from '../../ui/forms/FormTextField';
import { SwitchRow } from '../../ui/forms/SwitchRow';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';
import { Row } from '../../ui/layout/Stacks';
import { showToast } from '../../ui/overlays/toast';

interface ExpenseFormProps extends Partial<Pick<Expense, 'category' | 'note'>> {
  expense: Expense | null;
}

function ExpenseForm({ expense, category = 'other', note = '' }: ExpenseFormProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { decimalSeparator } = useDevice().getLocaleSettings();
  const today = useToday();
  const rates = useRentRates() ?? [];
  const { control, handleSubmit, formState, watch } = useZodForm(
    createExpenseFormSchema(decimalSeparator),
    {
      amount: expense ? formatAmountInput(expense.amountCents, decimalSeparator) : '',
      date: expense?.date ?? today,
      category: expense?.category ?? category,
      isExtraRent: expense?.isExtraRent ?? false,
      note: expense?.note ?? note,
    },
  );
  const canBeChairRent = watch('category') === 'rent' && hasChairRentOn(rates, watch('date'));
  const leaveForm = useDiscardGuard(formState.isDirty);
  const saveMutation = useWriteMutation((writer, input: ExpenseInput) =>
    saveExpense(writer, input, expense),
  );

  function closeForm(message: string): void {
    showToast(message);
    leaveForm();
  }

  return (
    <RecordFormScreen
      title={t(expense ? 'money.expense.editTitle' : 'money.expense.newTitle')}
      saveLabel={t('money.expense.save')}
      isSaving={saveMutation.isPending || saveMutation.isSuccess}
      onSave={handleSubmit(input =>
        saveMutation.mutate(input, { onSuccess: () => closeForm(t('money.expense.saved')) }),
      )}
      deletion={
        expense && {
          label: t('money.expense.delete'),
          confirmationTitle: t('money.expense.deleteTitle', {
            amount: formatMoney(expense.amountCents),
          }),
          confirmationMessage: t('money.expense.deleteMessage'),
          write: writer => writer.delete('expense', expense.id),
          onDeleted: () => closeForm(t('money.expense.deleted')),
        }
      }
    >
      <Row align="flex-start">
        <AmountField
          control={control}
          name="amount"
          label={t('money.amount')}
          autoFocus={!expense}
          isFlexible
        />
        <FormDateField control={control} name="date" label={t('money.date')} isFlexible />
      </Row>
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <ExpenseCategoryField value={field.value} onChange={field.onChange} />
        )}
      />
      {canBeChairRent && (
        <Controller
          control={control}
          name="isExtraRent"
          render={({ field }) => (
            <Card variant="list">
              <SwitchRow
                label={t('money.expense.extraRent')}
                description={t(
                  field.value ? 'money.expense.extraRentOn' : 'money.expense.extraRentOff',
                )}
                value={field.value}
                onChange={field.onChange}
              />
            </Card>
          )}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('money.expense.note')}
        placeholder={t('money.expense.notePlaceholder')}
        multiline
      />
    </RecordFormScreen>
  );
}

export function ExpenseEditScreen({ route }: ScreenProps<'ExpenseEdit'>) {
  const { expenseId, ...defaults } = route.params ?? {};
  const expense = useBaseline(useRecord('expense', expenseId));
  if (expenseId && !expense) return <RecordFallbackScreen isLoading={expense === undefined} />;
  return <ExpenseForm expense={expense ?? null} {...defaults} />;
}
