import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useColor, type ColorName } from '../theme';
import { typography } from '../tokens';

/** Titles are already large, and would break inside words at twice their size. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  display: 1.4,
  title: 1.6,
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Equal-width digits, for times and money. */
  isTabular?: boolean;
  isCentered?: boolean;
  /** React Native maps this prop to Android's live region on a `View`, but not on a `Text`. */
  'aria-live'?: 'polite';
}

export function Text({
  variant = 'body',
  color = 'text',
  isTabular,
  isCentered,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      accessibilityLiveRegion={props['aria-live']}
      {...props}
      style={[
        typography[variant],
        { color: useColor(color) },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
