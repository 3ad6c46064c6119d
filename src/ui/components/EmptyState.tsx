import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme';
import { radii, spacing } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  /** Drawn on two tilted cards behind the main icon. */
  sideIcons?: readonly [IconName, IconName];
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, sideIcons, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        {sideIcons?.map((sideIcon, index) => (
          <View
            key={index}
            style={[styles.card, styles.sideCard, index === 0 ? styles.leftCard : styles.rightCard]}
          >
            <Icon name={sideIcon} size={26} color="textMuted" />
          </View>
        ))}
        <View style={[styles.card, styles.mainCard]}>
          <Icon name={icon} size={44} color="accentText" />
        </View>
      </View>
      <Text variant="title" role="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  illustration: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.lg },
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  mainCard: {
    width: 96,
    height: 122,
    backgroundColor: colors.accentSurface,
    boxShadow: '0 8px 20px rgba(0, 0, 0, 0.08)',
  },
  sideCard: { position: 'absolute', width: 84, height: 102, backgroundColor: colors.surface },
  leftCard: { transform: [{ translateX: -68 }, { translateY: 10 }, { rotate: '-9deg' }] },
  rightCard: { transform: [{ translateX: 68 }, { translateY: 10 }, { rotate: '9deg' }] },
  title: { fontSize: 24, lineHeight: 30 },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
}));
