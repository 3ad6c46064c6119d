import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { heights, spacing } from '../tokens';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** A serif heading with an optional action, above its content. */
export function Section({ title, action, children }: SectionProps) {
  return (
    <View>
      <View style={styles.header}>
        <Text variant="title" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: heights.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
});
