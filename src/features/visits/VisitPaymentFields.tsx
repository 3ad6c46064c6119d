import { formatAmountInput } from '@foilio/domain/parseAmount';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../core/session/useStylist';
import { Chip } from '../../ui/components/Chip';
import { ChipRow } from '../../ui/components/ChipRow';
import { Text } from '../../ui/components/Text';
import { Column, Row } from '../../ui/layout/Stacks';
import { AmountField } from '../money/AmountField';
import { PaymentMethodField } from '../money/PaymentMethodField';
import { parseTypedCents, type VisitForm } from './visitForm';

const TIP_PERCENTAGES = [15, 20, 25];

interface VisitPaymentProps {
  form: VisitForm;
  decimalSeparator: string;
}

function useTypedAmounts({ form: { control }, decimalSeparator }: VisitPaymentProps) {
  const [priceText, tipText] = useWatch({ control, name: ['priceChargedCents', 'tipCents'] });
  return {
    priceCents: parseTypedCents(priceText, decimalSeparator),
    tipCents: parseTypedCents(tipText, decimalSeparator),
  };
}

export function VisitPaymentFields(props: VisitPaymentProps) {
  const { t } = useTranslation();
  const { control, setValue } = props.form;
  const { field: method } = useController({ control, name: 'method' });
  const { priceCents, tipCents } = useTypedAmounts(props);

  function renderTipChip(percent: number) {
    const suggestedCents = Math.round((priceCents * percent) / 100);
    const isSelected = suggestedCents === tipCents;
    const tipText = isSelected ? '' : formatAmountInput(suggestedCents, props.decimalSeparator);
    return (
      <Chip
        key={percent}
        role="checkbox"
        label={t('clients.visits.form.tipPercent', { percent })}
        isSelected={isSelected}
        onPress={() => setValue('tipCents', tipText, { shouldDirty: true, shouldValidate: true })}
      />
    );
  }

  return (
    <>
      <Column gap="xs">
        <Row align="flex-start">
          <AmountField
            control={control}
            name="priceChargedCents"
            label={t('clients.visits.form.price')}
            placeholder=""
            isFlexible
          />
          <AmountField
            control={control}
            name="tipCents"
            label={t('clients.visits.form.tip')}
            isFlexible
          />
        </Row>
        {priceCents > 0 && <ChipRow>{TIP_PERCENTAGES.map(renderTipChip)}</ChipRow>}
      </Column>
      <PaymentMethodField value={method.value} onChange={method.onChange} />
    </>
  );
}

export function VisitTotal(props: VisitPaymentProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { priceCents, tipCents } = useTypedAmounts(props);
  return (
    <View accessible style={styles.total}>
      <Text variant="caption" color="textMuted">
        {t('clients.visits.form.total')}
      </Text>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {formatPrice(priceCents + tipCents)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ total: { minWidth: 88, maxWidth: '50%' } });
