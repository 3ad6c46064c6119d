import type { Payment } from '@foilio/domain/entities/money';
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
import { ClientPickerField } from '../../features/clients/ClientPickerField';
import { AmountField } from '../../features/money/AmountField';
import { FormDateField } from '../../features/money/FormDateField';
import { HeroAmount } from '../../features/money/HeroAmount';
import { PaymentMethodField } from '../../features/money/PaymentMethodField';
import { createPaymentFormSchema } from '../../features/money/transactionForms';
import {
  deletePayment,
  savePayment,
  type PaymentInput,
} from '../../features/money/transactions.repository';
import { RecordFormScreen } from '../../features/recordForms/RecordFormScreen';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';
import { Row } from '../../ui/layout/Stacks';
import { showToast } from '../../ui/overlays/toast';

function PaymentForm({ payment }: { payment: Payment | null }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { decimalSeparator } = useDevice().getLocaleSettings();
  const today = useToday();
  const schema = createPaymentFormSchema(decimalSeparator);
  const { control, handleSubmit, formState, watch } = useZodForm(schema, {
    amount: payment
      ? formatAmountInput(payment.amountCents - payment.tipCents, decimalSeparator)
      : '',
    tip: payment?.tipCents ? formatAmountInput(payment.tipCents, decimalSeparator) : '',
    date: payment?.date ?? today,
    method: payment?.method ?? 'card',
    clientId: payment?.clientId ?? null,
  });
  const totalCents = schema.safeParse(watch()).data?.amountCents ?? 0;
  const leaveForm = useDiscardGuard(formState.isDirty);
  const saveMutation = useWriteMutation((writer, input: PaymentInput) =>
    savePayment(writer, input, payment),
  );

  function closeForm(message: string): void {
    showToast(message);
    leaveForm();
  }

  return (
    <RecordFormScreen
      title={t(payment ? 'money.payment.editTitle' : 'money.payment.newTitle')}
      saveLabel={t('money.payment.save')}
      isSaving={saveMutation.isPending || saveMutation.isSuccess}
      onSave={handleSubmit(input =>
        saveMutation.mutate(input, { onSuccess: () => closeForm(t('money.payment.saved')) }),
      )}
      deletion={
        payment && {
          label: t('money.payment.delete'),
          confirmationTitle: t('money.payment.deleteTitle', {
            amount: formatMoney(payment.amountCents),
          }),
          confirmationMessage: t('money.payment.deleteMessage'),
          write: writer => deletePayment(writer, payment),
          onDeleted: () => closeForm(t('money.payment.deleted')),
        }
      }
    >
      <Card variant="hero">
        <HeroAmount label={t('money.payment.total')} amountCents={totalCents} />
      </Card>
      <Row align="flex-start">
        <AmountField
          control={control}
          name="amount"
          label={t('money.amount')}
          autoFocus={!payment}
          returnKeyType="next"
          isFlexible
        />
        <AmountField control={control} name="tip" label={t('money.payment.tip')} isFlexible />
      </Row>
      <Controller
        control={control}
        name="method"
        render={({ field }) => <PaymentMethodField value={field.value} onChange={field.onChange} />}
      />
      <FormDateField control={control} name="date" label={t('money.date')} />
      <Controller
        control={control}
        name="clientId"
        render={({ field }) => (
          <ClientPickerField
            label={t('money.payment.client')}
            placeholder={t('money.payment.clientPlaceholder')}
            clientId={field.value}
            onChange={field.onChange}
            isOptional
          />
        )}
      />
      <Text variant="caption" color="textMuted">
        {t('money.payment.visitNote')}
      </Text>
    </RecordFormScreen>
  );
}

export function PaymentEditScreen({ route }: ScreenProps<'PaymentEdit'>) {
  const paymentId = route.params?.paymentId;
  const payment = useBaseline(useRecord('payment', paymentId));
  if (paymentId && !payment) return <RecordFallbackScreen isLoading={payment === undefined} />;
  return <PaymentForm payment={payment ?? null} />;
}
