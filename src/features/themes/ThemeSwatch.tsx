import type { Theme } from '@foilio/domain/themes';
import { View, type DimensionValue } from 'react-native';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

interface ThemeSwatchProps {
  theme: Theme;
  width: DimensionValue;
  isSelected: boolean;
  onPress: () => void;
}

/** A miniature screen in `theme`, as a radio button. */
export function ThemeSwatch({
  theme: { name, colors },
  width,
  isSelected,
  onPress,
}: ThemeSwatchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.swatch, { width }]}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View
          style={[
            styles.screen,
            { borderColor: colors.border, backgroundColor: colors.background },
          ]}
        >
          <View style={[styles.hero, { backgroundColor: colors.hero }]}>
            <Text variant="title" allowFontScaling={false} style={{ color: colors.heroAccent }}>
              Aa
            </Text>
          </View>
          <View style={styles.body}>
            <View
              style={[
                styles.bar,
                styles.accentBar,
                { borderColor: colors.accent, backgroundColor: colors.accentSurface },
              ]}
            />
            <View style={[styles.bar, { backgroundColor: colors.primary }]} />
          </View>
        </View>
      </View>
      <Text variant="badge" isCentered maxFontSizeMultiplier={1.1}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  swatch: { gap: 2, paddingBottom: spacing.sm },
  ring: {
    padding: 3,
    borderRadius: radii.button + 5,
    borderWidth: 2,
    borderColor: colors.background,
  },
  selectedRing: { borderColor: colors.primary },
  screen: { overflow: 'hidden', borderRadius: radii.button, borderWidth: 1 },
  hero: { height: 50, alignItems: 'center', justifyContent: 'center' },
  body: { gap: spacing.xs, padding: 8, paddingBottom: 12 },
  bar: { height: 21, borderRadius: 7 },
  accentBar: { borderLeftWidth: 3 },
}));
