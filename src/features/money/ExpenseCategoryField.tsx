import { EXPENSE_CATEGORIES } from '@foilio/domain/entities/money';
import type { ExpenseCategory } from '@foilio/domain/money/profit';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { Field } from '../../ui/forms/Field';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { EXPENSE_CATEGORY_ICONS } from './moneyIcons';

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

interface ExpenseCategoryFieldProps {
  value: ExpenseCategory;
  onChange: (category: ExpenseCategory) => void;
}

export function ExpenseCategoryField({ value, onChange }: ExpenseCategoryFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%';
  const label = t('money.expense.category');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {EXPENSE_CATEGORIES.map(category => {
          const isSelected = category === value;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              style={[styles.tile, { flexBasis }, isSelected && styles.selectedTile]}
            >
              <Icon
                name={EXPENSE_CATEGORY_ICONS[category]}
                color={isSelected ? 'onPrimary' : 'accentText'}
              />
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'text'}
                isCentered
                maxFontSizeMultiplier={1.6}
              >
                {t(`money.categories.${category}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
