import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { useColor } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { TONE_COLORS } from '../../ui/tones';

/** Also shown without low items, so that the list does not shift under a finger on a stepper. */
export function LowStockBanner({ lowCount }: { lowCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { foreground, background } = TONE_COLORS[lowCount > 0 ? 'warning' : 'success'];
  return (
    <Touchable
      onPress={() => navigation.navigate('ReorderList')}
      style={[styles.banner, { backgroundColor: useColor(background) }]}
    >
      <Icon name={lowCount > 0 ? 'cart-outline' : 'check-circle-outline'} color={foreground} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={foreground}>
          {lowCount > 0
            ? t('money.supplies.lowCount', { count: lowCount })
            : t('money.supplies.noneLow')}
        </Text>
        <Text variant="caption" color={foreground}>
          {t('money.supplies.openReorderList')}
        </Text>
      </View>
      <Icon name="chevron-right" color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 2 },
});
