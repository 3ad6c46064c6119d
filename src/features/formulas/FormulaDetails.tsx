import type { FormulaContent } from '@foilio/domain/entities/clientBook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/components/Badge';
import { Text } from '../../ui/components/Text';
import { Column, Row } from '../../ui/layout/Stacks';
import { spacing } from '../../ui/tokens';

const LABEL_WIDTH = 74;

interface FormulaDetailsProps {
  formula: FormulaContent;
  /** Shown after the developer and the process time. */
  action?: ReactNode;
}

export function FormulaDetails({ formula, action }: FormulaDetailsProps) {
  const { t } = useTranslation();
  const { developerVol, processMinutes } = formula;
  const lines = [
    { label: t('clients.formulas.base'), text: formula.baseColor },
    { label: t('clients.formulas.form.highlights'), text: formula.highlights },
    { label: t('clients.formulas.form.toner'), text: formula.toner },
    { label: t('clients.formulas.form.notes'), text: formula.notes },
  ].filter(line => line.text.trim() !== '');

  return (
    <Column gap="xs">
      {lines.map(({ label, text }) => (
        <View key={label} style={styles.line}>
          <Text variant="caption" color="textMuted" style={styles.label}>
            {label}
          </Text>
          <Text variant="bodyMedium" selectable style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
      {(developerVol !== null || processMinutes !== null) && (
        <View style={styles.footer}>
          <Row gap="xs">
            {developerVol !== null && (
              <Badge label={t('clients.formulas.volume', { volume: developerVol })} />
            )}
            {processMinutes !== null && (
              <Badge label={t('clients.formulas.minutes', { count: processMinutes })} />
            )}
          </Row>
          {action}
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // A mix that does not fit beside its label moves below it, so that it breaks less often.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  label: { minWidth: LABEL_WIDTH, paddingTop: 1 },
  text: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingTop: 2,
  },
});
