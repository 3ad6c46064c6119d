import type { ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeroStatusBar } from '../../ui/layout/HeroStatusBar';
import { createStyles, useTheme } from '../../ui/theme';
import { useSyncRefresh } from '../sync/useSyncRefresh';

/** Keeps the hero's color behind the status bar while scrolling, and above the hero on a pull. */
export function TodayScrollView({ ref, children }: { ref: Ref<ScrollView>; children: ReactNode }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refresh = useSyncRefresh();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <HeroStatusBar />
      <View style={styles.backdrop} />
      <ScrollView
        ref={ref}
        refreshControl={<RefreshControl {...refresh} tintColor={colors.onHero} />}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '50%',
    backgroundColor: colors.hero,
  },
  content: { flexGrow: 1, backgroundColor: colors.background },
}));
