import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useColor } from '../theme';
import { spacing } from '../tokens';
import { useBottomInset } from './useBottomInset';
import { useGutter } from './useGutter';

interface ScreenProps {
  /** Stays above the scrolling content: a `Header` or `TabHeader`, and anything pinned below it. */
  header: ReactNode;
  children?: ReactNode;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** When false, the children fill the screen without padding and scroll themselves. */
  isScrollable?: boolean;
  refresh?: { refreshing: boolean; onRefresh: () => void };
}

/** The padding for a screen's scrolling content, clear of the home indicator. */
export function useContentPadding(hasFooter = false) {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: useGutter(),
    paddingBottom: spacing.xl + (hasFooter || isInTab ? 0 : insets.bottom),
  };
}

export function Screen({ header, children, footer, isScrollable = true, refresh }: ScreenProps) {
  const styles = useStyles();
  const spinnerColor = useColor('textMuted');
  const contentPadding = useContentPadding(Boolean(footer));
  const [footerHeight, setFooterHeight] = useState(0);
  const footerInset = Math.max(useBottomInset() - spacing.md, 0);

  return (
    <View style={styles.screen}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + spacing.xl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={refresh && <RefreshControl {...refresh} tintColor={spinnerColor} />}
          style={styles.body}
          contentContainerStyle={[styles.content, contentPadding]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: footerInset }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                paddingHorizontal: contentPadding.paddingHorizontal,
                paddingBottom: spacing.md + footerInset,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: 4 },
  footer: {
    gap: spacing.sm,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
