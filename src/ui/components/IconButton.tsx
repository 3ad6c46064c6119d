import { StyleSheet } from 'react-native';
import { useColor, type ColorName } from '../theme';
import { heights, radii } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { background: null, foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  heroPlain: { background: null, foreground: 'onHero' },
  heroSurface: { background: 'heroBorder', foreground: 'onHero' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps) {
  const { background, foreground } = VARIANTS[variant];
  const backgroundColor = useColor(background ?? 'background');
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor }]}
    >
      <Icon name={icon} size={24} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: heights.touchTarget,
    height: heights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
