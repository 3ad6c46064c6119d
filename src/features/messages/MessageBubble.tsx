import { View } from 'react-native';
import { Text } from '../../ui/components/Text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

/** A text as it looks once sent. */
export function MessageBubble({ body }: { body: string }) {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text color="onPrimary">{body}</Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bubble: {
    maxWidth: '88%',
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderBottomRightRadius: 4,
    backgroundColor: colors.primary,
  },
}));
