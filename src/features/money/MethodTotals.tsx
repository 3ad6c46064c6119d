import type { Period } from '@foilio/domain/money/period';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { Card } from '../../ui/components/Card';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { Row } from '../../ui/layout/Stacks';
import { AmountText } from './AmountText';
import { PAYMENT_METHOD_ICONS } from './moneyIcons';
import { listMethodTotals } from './profit.repository';

/** The period's revenue by payment method. Renders nothing without payments. */
export function MethodTotals({ period }: { period: Period }) {
  const { t } = useTranslation();
  const totals = useLocalQuery({
    queryKey: ['methodTotals', period],
    tables: ['payment'],
    read: database => listMethodTotals(database, period),
  });
  if (!totals?.length) return null;
  return (
    <Card>
      <Row gap="md" style={styles.totals}>
        {totals.map(({ method, amountCents }) => (
          <View key={method} accessible style={styles.total}>
            <Row gap="xs">
              <Icon name={PAYMENT_METHOD_ICONS[method]} size={16} color="accentText" />
              <Text variant="caption" color="textMuted">
                {t(`money.methods.${method}`)}
              </Text>
            </Row>
            <AmountText amountCents={amountCents} />
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ totals: { flexWrap: 'wrap' }, total: { flexGrow: 1, gap: 2 } });
