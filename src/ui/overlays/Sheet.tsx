import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { useBottomInset } from '../layout/useBottomInset';
import { createStyles } from '../theme';
import { MOTION_DURATION_MS, radii, spacing } from '../tokens';
import { AppModal, type AppModalProps } from './AppModal';

const SLIDE_DISTANCE = 48;

interface SheetProps extends AppModalProps {
  title: string;
  /** Takes the full height and does not scroll, for children that hold their own list. */
  isFullHeight?: boolean;
}

function SheetPanel({ title, isFullHeight, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const contentStyle = [styles.content, { paddingBottom: Math.max(useBottomInset(), spacing.lg) }];

  useEffect(() => offsetY.set(withTiming(0, { duration: MOTION_DURATION_MS })), [offsetY]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View style={[styles.panel, isFullHeight && styles.fullHeight, slideStyle]}>
        <View style={styles.header}>
          <Text variant="title" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {isFullHeight ? (
          <View style={[contentStyle, styles.fullHeight]}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet. Its children mount each time it opens. */
export function Sheet(props: SheetProps) {
  return (
    <AppModal isVisible={props.isVisible} onClose={props.onClose} onClosed={props.onClosed}>
      <SheetPanel {...props} />
    </AppModal>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    padding: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
