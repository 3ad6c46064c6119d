import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createStyles } from '../theme';
import { heights, MOTION_DURATION_MS, overlayColors, radii, spacing } from '../tokens';

const DISPLAY_DURATIONS_MS = { success: 3000, error: 6000 };

interface Toast {
  message: string;
  tone: keyof typeof DISPLAY_DURATIONS_MS;
}

interface ToastState {
  toast: Toast | null;
  /** The mounted hosts, from back to front. */
  hostIds: string[];
}

const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Each native modal has its own host, because it covers the one below. Only the front one shows. */
function useHostedToast(): Toast | null {
  const hostId = useId();
  useEffect(() => {
    useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter(id => id !== hostId) }));
  }, [hostId]);
  return useToastStore(({ toast, hostIds }) => (hostIds.at(-1) === hostId ? toast : null));
}

/** Shows toasts at the top, where neither the keyboard nor a footer covers them. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useHostedToast();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useToastStore.setState({ toast: null }),
      DISPLAY_DURATIONS_MS[toast.tone],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const isError = toast.tone === 'error';
  return (
    <View style={[styles.container, { top: insets.top + spacing.xs }]}>
      <Animated.View
        key={toast.message}
        role="status"
        entering={FadeInUp.duration(MOTION_DURATION_MS)}
        style={styles.toast}
      >
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          size={20}
          color={isError ? 'heroDanger' : 'heroAccent'}
        />
        <Text variant="bodyMedium" color="onHero" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    minHeight: heights.touchTarget,
    // A narrower toast would leave parts of the header's title showing.
    width: '100%',
    maxWidth: 560,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: overlayColors.heroBorder,
    backgroundColor: colors.hero,
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.25)',
  },
  message: { flexShrink: 1 },
}));
