import type { ProfitReport } from '@foilio/domain/money/profit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { AmountText } from '../money/AmountText';
import { getStatementAmounts, isTotalLine, STATEMENT_LINES } from './statementLines';

export function StatementTable({ report }: { report: ProfitReport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const amounts = getStatementAmounts(report);
  return (
    <Card variant="list" style={styles.table}>
      {STATEMENT_LINES.map(line => {
        const isTotal = isTotalLine(line);
        const variant = isTotal ? 'bodyStrong' : 'body';
        const color = isTotal ? 'text' : 'textMuted';
        return (
          <View
            key={line}
            accessible
            style={[styles.row, isTotal && line !== 'profit' && styles.subtotalRow]}
          >
            <Text variant={variant} color={color} style={styles.label}>
              {t(`money.statement.lines.${line}`)}
            </Text>
            <AmountText
              amountCents={amounts[line]}
              variant={variant}
              color={amounts[line] < 0 ? 'danger' : color}
            />
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  table: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 4 },
  subtotalRow: {
    marginBottom: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  label: { flex: 1 },
}));
