import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColor, type ColorName } from '../theme';
import { heights, radii, spacing } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'background', border: 'border', foreground: 'text' },
  danger: { background: 'dangerSurface', border: 'dangerSurface', foreground: 'danger' },
  heroPrimary: { background: 'heroAccent', border: 'heroAccent', foreground: 'hero' },
  heroSecondary: { background: 'heroSurface', border: 'heroBorder', foreground: 'onHero' },
} satisfies Record<string, Record<'background' | 'border' | 'foreground', ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares the width of a `Row` equally with its siblings. */
  isFlexible?: boolean;
  /** When the visible label needs context, as in a list. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall,
  isDisabled,
  isLoading,
  isFlexible,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { background, border, foreground } = VARIANTS[variant];
  const colorStyle = { backgroundColor: useColor(background), borderColor: useColor(border) };
  const foregroundColor = useColor(foreground);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        colorStyle,
        isSmall && styles.small,
        isFlexible && styles.flexible,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={foregroundColor} />
      ) : (
        icon && <Icon name={icon} size={isSmall ? 18 : 22} color={foreground} />
      )}
      <Text
        variant={isSmall ? 'bodyStrong' : 'heading'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: heights.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  small: { minHeight: heights.touchTarget },
  flexible: { flex: 1, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
