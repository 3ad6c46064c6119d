import { StyleSheet, View } from 'react-native';
import { useColor } from '../theme';
import { radii } from '../tokens';
import { TONE_COLORS, type Tone } from '../tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Badge({ label, tone = 'accent', icon, accessibilityLabel }: BadgeProps) {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColor(background) }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="badge"
        color={foreground}
        numberOfLines={1}
        // At a larger size it leaves no room for the text beside it.
        maxFontSizeMultiplier={1.3}
        aria-label={accessibilityLabel}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    maxWidth: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 9,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
