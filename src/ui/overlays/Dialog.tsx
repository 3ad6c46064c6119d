import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/Text';
import { createStyles } from '../theme';
import { radii, spacing } from '../tokens';
import { AppModal, type AppModalProps } from './AppModal';

interface DialogProps extends AppModalProps {
  title: string;
  message: string;
}

/** A centered question. The children are its controls. */
export function Dialog({ title, message, children, ...modalProps }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <AppModal {...modalProps}>
      <View style={[styles.container, { paddingVertical: insets.top + spacing.xl }]}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text variant="title" role="heading" isCentered>
            {title}
          </Text>
          <Text color="textMuted" isCentered style={styles.message}>
            {message}
          </Text>
          {children}
        </ScrollView>
      </View>
    </AppModal>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    flexGrow: 0,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  message: { marginBottom: spacing.xs },
}));
