import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/components/Button';
import { Row } from '../../ui/layout/Stacks';

export function AddTransactionButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row align="stretch">
      <Button
        label={t('money.expense.add')}
        variant="secondary"
        isFlexible
        onPress={() => navigation.navigate('ExpenseEdit')}
      />
      <Button
        label={t('money.payment.add')}
        isFlexible
        onPress={() => navigation.navigate('PaymentEdit')}
      />
    </Row>
  );
}
