import { PAYMENT_METHODS, type Payment } from '@foilio/domain/entities/money';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../ui/forms/ChoiceField';

type PaymentMethod = Payment['method'];

interface PaymentMethodFieldProps {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

export function usePaymentMethodLabel(): (method: PaymentMethod) => string {
  const { t } = useTranslation();
  return method => t(`money.methods.${method}`);
}

export function PaymentMethodField(props: PaymentMethodFieldProps) {
  const { t } = useTranslation();
  const getMethodLabel = usePaymentMethodLabel();
  return (
    <ChoiceField
      label={t('money.payment.method')}
      options={PAYMENT_METHODS.map(value => ({ value, label: getMethodLabel(value) }))}
      {...props}
    />
  );
}
