import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme';
import { radii, spacing } from '../tokens';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** `list` has no vertical padding, for `ListRow` children. */
  variant?: 'surface' | 'hero' | 'list';
  /** A pressable card must not contain other controls. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, variant = 'surface', onPress, style }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  surface: { gap: spacing.sm, paddingVertical: spacing.md },
  hero: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderColor: colors.hero,
    backgroundColor: colors.hero,
  },
  list: {},
}));
