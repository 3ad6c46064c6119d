import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColor } from '../theme';
import { radii, spacing } from '../tokens';
import { TONE_COLORS, type Tone } from '../tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  /** Shown in bold, on the same line as `message`. */
  title?: string;
  message?: string;
  /** Makes the whole banner a button with a chevron. */
  onPress?: () => void;
  /** Controls below the text. */
  children?: ReactNode;
}

export function Banner({ tone, icon, title, message, onPress, children }: BannerProps) {
  const { foreground, background } = TONE_COLORS[tone];
  const style = [styles.banner, { backgroundColor: useColor(background) }];
  const content = (
    <View style={styles.row}>
      <Icon name={icon} size={20} color={foreground} />
      <Text color={foreground} style={styles.text}>
        {title ? <Text variant="bodyStrong" color={foreground}>{`${title} `}</Text> : null}
        {message}
      </Text>
      {onPress && <Icon name="chevron-right" size={20} color={foreground} />}
    </View>
  );

  if (onPress)
    return (
      <Touchable onPress={() => onPress()} style={style}>
        {content}
      </Touchable>
    );
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={style}>
      {content}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.button },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
