import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../ui/components/Badge';
import { ChipRow } from '../../ui/components/ChipRow';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { useIsPro } from '../plan/useIsPro';
import { CARD_LAYOUTS, type CardLayout } from './cardLayouts';

interface LayoutPickerProps {
  value: CardLayout;
  onChange: (layout: CardLayout) => void;
}

export function LayoutPicker({ value, onChange }: LayoutPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPro = useIsPro();
  return (
    <View role="radiogroup" aria-label={t('portfolio.studio.layout')}>
      <ChipRow isScrollable>
        {CARD_LAYOUTS.map(layout => (
          <Touchable
            key={layout.name}
            role="radio"
            aria-checked={layout === value}
            onPress={() => onChange(layout)}
            style={styles.option}
          >
            <View style={[styles.tile, layout === value && styles.selectedTile]}>
              <Icon name={layout.icon} size={26} />
              <Text variant="badge">{t(`portfolio.studio.layouts.${layout.name}`)}</Text>
            </View>
            {layout.requiresPro && !isPro && (
              <View style={styles.proBadge}>
                <Badge label={t('common.pro')} />
              </View>
            )}
          </Touchable>
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  option: { paddingTop: spacing.sm },
  tile: {
    minWidth: 76,
    alignItems: 'center',
    gap: 4,
    padding: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.background },
  proBadge: { position: 'absolute', top: 0, right: 0 },
}));
