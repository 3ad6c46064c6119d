import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useGutter } from '../layout/useGutter';
import { spacing } from '../tokens';

interface ChipRowProps {
  children: ReactNode;
  /** One line that scrolls to the edges of the screen. The default wraps. */
  isScrollable?: boolean;
}

export function ChipRow({ children, isScrollable }: ChipRowProps) {
  const gutter = useGutter();
  if (!isScrollable) return <View style={[styles.row, styles.wrapping]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.row, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
