import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'sm', isFlexible, style, ...props }: StackProps) {
  return <View {...props} style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]} />;
}

export function Row({
  align = 'center',
  style,
  ...props
}: StackProps & { align?: 'center' | 'flex-start' | 'stretch' }) {
  return <Column {...props} style={[styles.row, { alignItems: align }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
});
