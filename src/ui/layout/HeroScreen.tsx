import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme';
import { radii, spacing } from '../tokens';
import { HeroStatusBar } from './HeroStatusBar';
import { Screen } from './Screen';
import { useGutter } from './useGutter';

interface HeroScreenProps {
  /** Content on the hero color. It scrolls with the screen. */
  hero: ReactNode;
  /** Fills the hero behind its content. */
  heroBackground?: ReactNode;
  heroMinHeight?: number;
  children: ReactNode;
  footer?: ReactNode;
}

export function HeroScreen({
  hero,
  heroBackground,
  heroMinHeight,
  children,
  footer,
}: HeroScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  return (
    <Screen
      header={<View style={[styles.statusBarBackdrop, { height: insets.top }]} />}
      footer={footer}
    >
      <HeroStatusBar />
      <View
        style={[
          styles.hero,
          { minHeight: heroMinHeight, marginHorizontal: -gutter, paddingHorizontal: gutter },
        ]}
      >
        {heroBackground}
        {hero}
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  statusBarBackdrop: { backgroundColor: colors.hero },
  hero: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    marginTop: -4,
    marginBottom: spacing.xs,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.hero,
  },
}));
