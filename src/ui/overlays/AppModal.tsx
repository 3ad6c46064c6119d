import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactNode,
} from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { overlayColors } from '../tokens';
import { ToastHost } from './toast';

/** A native modal lies above every other view, so the lock's cover is rendered inside it too. */
export const ModalCoverContext = createContext<ReactNode>(null);

export interface AppModalProps {
  isVisible: boolean;
  /** The user asked to close it. */
  onClose: () => void;
  /** It has left the screen. iOS cannot present another modal, picker or share sheet before then. */
  onClosed?: () => void;
  children: ReactNode;
}

export function AppModal({ isVisible, onClose, onClosed, children }: AppModalProps) {
  const cover = useContext(ModalCoverContext);
  const isMotionReduced = useReducedMotion();
  const wasVisible = useRef(false);
  const reportClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    // Android never calls onDismiss.
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) reportClosed();
    wasVisible.current = isVisible;
  }, [isVisible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      visible={isVisible}
      onRequestClose={() => !cover && onClose()}
      onDismiss={onClosed}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <View
          aria-hidden={Boolean(cover)}
          // Otherwise a change of aria-hidden reparents the children, and a field loses its focus.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={styles.content}
        >
          {children}
          <ToastHost />
        </View>
        {cover}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  content: { flex: 1, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: overlayColors.scrim },
});
